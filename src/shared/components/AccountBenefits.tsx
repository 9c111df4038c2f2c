import type { ReactElement } from 'react';

import { ListCard } from './ListCard';
import { ListRow } from './ListRow';
import { SectionLabel } from './SectionLabel';

export function AccountBenefits(): ReactElement {
  return (
    <>
      <SectionLabel label="With a free account" />
      <ListCard>
        <ListRow
          icon="cloud-done-outline"
          title="Back up your builds"
          subtitle="Including the ones on this phone"
        />
        <ListRow
          icon="sync-outline"
          title="Carry on anywhere"
          subtitle="The same plans on every device"
        />
        <ListRow
          icon="cube-outline"
          title="Order parts and cables"
          subtitle="And unlock your full schematic"
        />
      </ListCard>
    </>
  );
}
