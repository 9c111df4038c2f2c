import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ApplianceChanges, editAppliance } from '@/engine/appliances/applianceEdits';
import { formatNumber } from '@/engine/format';
import type { Appliance } from '@/engine/project/appliance.schema';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { CardSegment, type SegmentPosition } from '@/shared/components/CardSegment';
import { Icon } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';
import { PressableScale } from '@/shared/components/PressableScale';
import { Toggle } from '@/shared/components/Toggle';
import { getApplianceIcon } from '@/shared/utils/getApplianceIcon';
import { updateProject } from '@/stores/projectStore';

import { ApplianceUsage } from './ApplianceUsage';

/** Matches a trailing " (50 litres)", else the end of the name. */
const QUALIFIER_OR_END = / \(.*\)$|$/;

interface ApplianceRowProps extends SegmentPosition {
  projectId: string;
  appliance: Appliance;
}

function formatRatings({ qty, watts, kind }: Appliance): string {
  const power = `${qty > 1 ? `${qty} × ` : ''}${formatNumber(watts, 1)} W`;
  return `${power} · ${kind === 'AC' ? '230 V' : '12 V'}`;
}

/** Memoised: an edit keeps the identity of every other appliance, so only its own row renders. */
export const ApplianceRow = memo(function ApplianceRow({
  projectId,
  appliance,
  isFirst,
  isLast,
}: ApplianceRowProps): ReactElement {
  const navigation = useNavigation();
  const { id: applianceId, name, enabled } = appliance;
  const ratings = formatRatings(appliance);
  const qualifierIndex = name.search(QUALIFIER_OR_END);

  function saveChanges(changes: ApplianceChanges): void {
    updateProject(projectId, (project) => editAppliance(project, applianceId, changes));
  }

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <View style={layout.row}>
        <PressableScale
          role="button"
          aria-label={`Edit ${name}, ${ratings}`}
          onPress={() => navigation.navigate('ApplianceForm', { projectId, applianceId })}
          style={styles.summary}
        >
          <IconTile icon={getApplianceIcon(applianceId)} tone={enabled ? 'accent' : 'neutral'} />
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
              {appliance.custom && <Badge label="Custom" tone="info" />}
            </View>
          </View>
        </PressableScale>
        <Toggle
          label={name}
          value={enabled}
          onChange={(value) => saveChanges({ enabled: value })}
        />
      </View>
      {enabled && (
        <ApplianceUsage
          appliance={appliance}
          onChangeHours={(hoursPerDay) => saveChanges({ hoursPerDay })}
        />
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  summary: { ...layout.row, flex: 1, paddingVertical: spacing.md },
  details: { ...layout.row, flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
});
