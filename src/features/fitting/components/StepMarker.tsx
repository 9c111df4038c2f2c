import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FittingStep } from '@/engine/fitting/fitting.types';
import type { Cable } from '@/engine/wiring/wiring.types';
import { colors, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { CableLabel } from '@/shared/components/CableLabel';

/** The label of a step's cable or fuse, coloured as in the diagram. */
export function StepMarker({
  step,
  cable,
}: {
  step: FittingStep;
  cable?: Cable;
}): ReactElement | null {
  if (cable) return <CableLabel cable={cable} />;
  if (!step.label) return null;
  return (
    <View style={styles.fuse}>
      <AppText variant="small" align="center">
        {step.label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fuse: {
    minWidth: 38,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
