import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/engine/format';
import type { Appliance } from '@/engine/project/appliance.schema';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { PressableScale } from '@/shared/components/PressableScale';
import { getApplianceIcon } from '@/shared/utils/getApplianceIcon';

/** Matches a trailing " (50 litres)", else the end of the name. */
const QUALIFIER_OR_END = / \(.*\)$|$/;

interface ApplianceSummaryProps {
  appliance: Appliance;
  onPress: () => void;
}

function formatRatings({ qty, watts, kind }: Appliance): string {
  const power = `${qty > 1 ? `${qty} × ` : ''}${formatNumber(watts, 1)} W`;
  return `${power} · ${kind === 'AC' ? '230 V' : '12 V'}`;
}

export function ApplianceSummary({ appliance, onPress }: ApplianceSummaryProps): ReactElement {
  const { id, name, enabled, custom } = appliance;
  const ratings = formatRatings(appliance);
  const qualifierIndex = name.search(QUALIFIER_OR_END);

  return (
    <PressableScale
      role="button"
      aria-label={`Edit ${name}, ${ratings}${custom ? ', custom' : ''}`}
      onPress={onPress}
      style={styles.summary}
    >
      <IconTile icon={getApplianceIcon(id)} tone={enabled ? 'accent' : 'neutral'} />
      <View style={layout.fill}>
        <AppText variant="bodyStrong">
          {name.slice(0, qualifierIndex)}
          <AppText variant="caption" color="muted">
            {name.slice(qualifierIndex)}
          </AppText>
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="muted">
            {ratings}
          </AppText>
          <Icon name="create-outline" size={14} color="muted" />
          {custom && <Badge label="Custom" tone="info" />}
        </View>
      </View>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  summary: { ...layout.row, flex: 1, paddingVertical: spacing.md },
  details: { ...layout.row, flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
});
