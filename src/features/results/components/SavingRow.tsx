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

import { bindUnits } from '../utils/bindUnits';

export function SavingRow({
  projectId,
  saving,
}: {
  projectId: string;
  saving: Saving;
}): ReactElement {
  const { title, tradeOff, applianceId, effects, changes } = saving;
  const amount = formatPence(saving.savingPence);

  function applySaving(): void {
    updateProjectWithUndo(
      projectId,
      (project) => applyChanges(project, changes),
      `You’ve saved ${amount}.`,
    );
  }

  return (
    <View role="group" aria-label={title} style={styles.row}>
      <View style={layout.row}>
        <IconTile icon={applianceId ? getApplianceIcon(applianceId) : 'pricetag-outline'} />
        <View style={layout.fill}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="title" color="success">
            Save {amount}
          </AppText>
        </View>
      </View>
      <AppText variant="caption" color="secondary">
        {bindUnits(tradeOff)}
      </AppText>
      <View style={layout.row}>
        <View style={styles.effects}>
          {effects.map((effect) => (
            <Badge key={effect} label={bindUnits(effect)} tone="neutral" />
          ))}
        </View>
        <Button
          label="Apply"
          aria-label={`Apply: ${title}`}
          variant="secondary"
          size="compact"
          onPress={applySaving}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.lg },
  effects: { ...layout.wrap, flex: 1, gap: spacing.xs },
});
