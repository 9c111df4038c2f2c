import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatWholePounds } from '@/engine/format';
import { MONITOR_TIER_LABELS, SYSTEM_TIER_LABELS } from '@/engine/project/labels';
import { MONITOR_TIERS } from '@/engine/project/project.schema';
import { setMonitorTier, setSystemTier } from '@/engine/project/projectChange';
import { layout, sizes, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { updateProject } from '@/stores/projectStore';

import { useProjectSelector } from '../hooks/useProjectSelector';
import { useTierPrices } from '../hooks/useTierPrices';
import { TierGuideSheet } from './TierGuideSheet';

const MONITOR_OPTIONS = MONITOR_TIERS.map((value) => ({
  value,
  label: MONITOR_TIER_LABELS[value],
}));

export function TierSelectors({ projectId }: { projectId: string }): ReactElement | null {
  const tiers = useProjectSelector(projectId, ({ systemTier, monitorTier }) => ({
    systemTier,
    monitorTier,
  }));
  const [isGuideVisible, setIsGuideVisible] = useState(false);
  const systemOptions = useTierPrices(projectId).map(({ tier, totalPence }) => ({
    value: tier,
    label: SYSTEM_TIER_LABELS[tier],
    caption: formatWholePounds(totalPence),
  }));

  if (!tiers) return null;
  return (
    <View style={styles.selectors}>
      <SectionLabel
        label="System"
        trailing={
          <PressableScale
            role="button"
            onPress={() => setIsGuideVisible(true)}
            style={styles.guideButton}
          >
            <Icon name="help-circle-outline" size={16} color="info" />
            <AppText variant="captionStrong" color="info">
              Compare tiers
            </AppText>
          </PressableScale>
        }
      />
      <SegmentedControl
        label="System tier"
        options={systemOptions}
        value={tiers.systemTier}
        onChange={(tier) => updateProject(projectId, (current) => setSystemTier(current, tier))}
      />
      <SectionLabel label="Monitor" />
      <SegmentedControl
        label="Monitoring tier"
        options={MONITOR_OPTIONS}
        value={tiers.monitorTier}
        onChange={(tier) => updateProject(projectId, (current) => setMonitorTier(current, tier))}
      />
      <TierGuideSheet visible={isGuideVisible} onClose={() => setIsGuideVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  selectors: { gap: spacing.sm, paddingTop: spacing.sm },
  guideButton: {
    ...layout.row,
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.md,
  },
});
