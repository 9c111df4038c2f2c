import { type ReactElement, useState } from 'react';

import { formatCount } from '@/engine/format';
import type { Plan } from '@/engine/plan.types';
import { Banner } from '@/shared/components/Banner';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Sheet } from '@/shared/components/Sheet';

import { SAFETY_NOTICE } from '../utils/planText';

/** For a plan with no error diagnostic. */
export function PassedChecks({ plan }: { plan: Plan }): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Banner
        tone="success"
        icon="shield-checkmark"
        message="Cables, fuses and parts all match up"
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title="What we checked"
        onClose={() => setIsSheetVisible(false)}
      >
        <ListCard>
          <ListRow
            icon="git-network-outline"
            iconTone="success"
            title={formatCount(plan.cables.length, 'cable')}
            subtitle="Each power cable is thick enough for its current and its length."
          />
          <ListRow
            icon="shield-checkmark-outline"
            iconTone="success"
            title={formatCount(plan.fuses.length, 'fuse')}
            subtitle="Each is rated above its circuit’s normal load and within what its cable can carry."
          />
          <ListRow
            icon="hardware-chip-outline"
            iconTone="success"
            title={formatCount(plan.components.length, 'part')}
            subtitle="Each stays within the voltage and current that its maker allows."
          />
        </ListCard>
        <Banner tone="neutral" {...SAFETY_NOTICE} />
      </Sheet>
    </>
  );
}
