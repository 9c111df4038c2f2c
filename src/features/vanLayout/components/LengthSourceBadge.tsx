import type { ReactElement } from 'react';

import type { LengthSource } from '@/engine/wiring/wiring.types';
import { Badge } from '@/shared/components/Badge';

export function LengthSourceBadge({ source }: { source: LengthSource }): ReactElement {
  return source === 'measured' ? (
    <Badge label="Measured" tone="success" />
  ) : (
    <Badge label="Estimated" tone="warning" />
  );
}
