import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalculationStep } from '@/engine/components/component.types';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { ListCard } from '@/shared/components/ListCard';
import { SectionLabel } from '@/shared/components/SectionLabel';

export function CalculationTable({ steps }: { steps: readonly CalculationStep[] }): ReactElement {
  return (
    <>
      <SectionLabel label="How we worked it out" />
      <ListCard>
        {steps.map(({ label, value }) => (
          <View accessible key={label} style={styles.step}>
            <AppText variant="caption" color="secondary" style={layout.fill}>
              {label}
            </AppText>
            <AppText variant="captionStrong" align="right" style={styles.value}>
              {value}
            </AppText>
          </View>
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  step: { ...layout.row, paddingVertical: spacing.md },
  value: { maxWidth: '50%' },
});
