import type { ReactElement } from 'react';

import { MONITOR_TIER_LABELS, SYSTEM_TIER_LABELS } from '@/engine/project/labels';
import { AppText } from '@/shared/components/AppText';
import { GlossaryTerm } from '@/shared/components/GlossaryTerm';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { Sheet } from '@/shared/components/Sheet';

interface TierGuideSheetProps {
  visible: boolean;
  onClose: () => void;
}

export function TierGuideSheet({ visible, onClose }: TierGuideSheetProps): ReactElement {
  return (
    <Sheet visible={visible} title="Compare tiers" onClose={onClose}>
      <AppText color="secondary">
        Every tier is sized for your appliances and gets the same safety checks. A higher tier can
        cost less when one of its parts does the job of several.
      </AppText>
      <SectionLabel label="System" />
      <ListCard>
        <ListRow
          icon="wallet-outline"
          title={SYSTEM_TIER_LABELS.budget}
          subtitle="Simple lithium batteries, a separate inverter and mains charger, and the cheapest busbars that fit."
        />
        <ListRow
          icon="star-outline"
          title={SYSTEM_TIER_LABELS.premium}
          subtitle="Batteries that heat themselves in frost, an inverter and charger in one box, and tidy Lynx busbars."
        />
        <ListRow
          icon="diamond-outline"
          title={SYSTEM_TIER_LABELS.topspec}
          subtitle="The largest batteries, with a separate controller that looks after them and every charger."
        />
      </ListCard>
      <GlossaryTerm term="busbar" />
      <SectionLabel label="Monitor" />
      <ListCard>
        <ListRow
          icon="phone-portrait-outline"
          title={MONITOR_TIER_LABELS.shunt}
          subtitle="No screen. You read the battery level on your phone."
        />
        <ListRow
          icon="speedometer-outline"
          title={MONITOR_TIER_LABELS.compact}
          subtitle="Adds a small round gauge on the wall."
        />
        <ListRow
          icon="tablet-landscape-outline"
          title={MONITOR_TIER_LABELS.touchscreen}
          subtitle="One colour screen shows and controls the whole system."
        />
      </ListCard>
      <GlossaryTerm term="shunt" />
    </Sheet>
  );
}
