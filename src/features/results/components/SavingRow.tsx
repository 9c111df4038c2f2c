import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatPence } from '@/engine/format';
import { applyChanges } from '@/engine/project/projectChange';
import type { Saving } from '@/engine/savings/saving.types';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Button } from '@/shared/components/Button';
import { IconTile } from '@/shared/components/IconTile';
import { getApplianceIcon } from '@/shared/utils/getApplianceIcon';
import { updateProjectWithUndo } from '@/shared/utils/updateProjectWithUndo';

export function SavingRow({
  projectId,
  saving,
}: {
  projectId: string;
  saving: Saving;
}): ReactElement {
  const { title, tradeOff, applianceId, effects, changes } = saving;
  const amount = formatPence(saving.savingPence);

  return (
    <View role="group" aria-label={title} style={styles.row}>
      <IconTile icon={applianceId ? getApplianceIcon(applianceId) : 'pricetag-outline'} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="secondary">
          {tradeOff}
        </AppText>
        <View style={styles.effects}>
          {effects.map((effect) => (
            <Badge key={effect} label={effect} tone="neutral" />
          ))}
        </View>
        <View style={layout.rowBetween}>
          <AppText variant="title" color="success">
            Save {amount}
          </AppText>
          <Button
            label="Apply"
            aria-label={`Apply: ${title}`}
            variant="secondary"
            size="compact"
            onPress={() =>
              updateProjectWithUndo(
                projectId,
                (project) => applyChanges(project, changes),
                `You’ve saved ${amount}.`,
              )
            }
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  effects: { ...layout.wrap, gap: spacing.xs },
});
