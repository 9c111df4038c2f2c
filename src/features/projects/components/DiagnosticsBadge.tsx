import type { ReactElement } from 'react';

import type { Diagnostic } from '@/engine/diagnostic.types';
import { Badge } from '@/shared/components/Badge';

export function DiagnosticsBadge({ diagnostics }: { diagnostics: Diagnostic[] }): ReactElement {
  const errorCount = diagnostics.filter(({ severity }) => severity === 'error').length;
  const warningCount = diagnostics.filter(({ severity }) => severity === 'warning').length;

  if (errorCount > 0) return <Badge tone="error" label={`${errorCount} to fix`} />;
  if (warningCount > 0) return <Badge tone="warning" label={`${warningCount} to check`} />;
  return <Badge tone="success" label="Checks pass" />;
}
