import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';

export function InstructionList({
  instructions,
}: {
  instructions: readonly string[];
}): ReactElement {
  return (
    <Card role="list">
      {instructions.map((instruction, index) => (
        <View accessible role="listitem" key={index} style={styles.instruction}>
          <View style={styles.number}>
            <AppText variant="captionStrong" align="center">
              {index + 1}
            </AppText>
          </View>
          <AppText style={layout.fill}>{instruction}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  instruction: { ...layout.row, alignItems: 'flex-start' },
  number: {
    minWidth: 22,
    padding: spacing.xxs,
    borderRadius: radii.pill,
    backgroundColor: colors.recessed,
  },
});
