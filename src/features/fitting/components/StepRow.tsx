import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FittingStep } from '@/engine/fitting/fitting.types';
import type { Cable } from '@/engine/wiring/wiring.types';
import { layout, sizes, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';
import { SelectionMark } from '@/shared/components/SelectionMark';

import { StepMarker } from './StepMarker';

interface StepRowProps {
  step: FittingStep;
  cable?: Cable;
  isComplete: boolean;
  hasChanged: boolean;
  onOpen: () => void;
  onToggle: () => void;
}

export function StepRow({
  step,
  cable,
  isComplete,
  hasChanged,
  onOpen,
  onToggle,
}: StepRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <PressableScale
        role="checkbox"
        aria-checked={isComplete}
        aria-label={step.label ? `${step.label}, ${step.title}` : step.title}
        disabled={Boolean(cable?.fault)}
        onPress={onToggle}
        style={styles.checkbox}
      >
        {cable?.fault ? (
          <Icon name="warning" color="error" />
        ) : (
          <SelectionMark selected={isComplete} shape="checkbox" />
        )}
      </PressableScale>
      <PressableScale role="button" onPress={onOpen} style={styles.body}>
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={isComplete ? 'muted' : 'primary'}>
            {step.title}
          </AppText>
          <View style={styles.details}>
            <StepMarker step={step} cable={cable} />
            <AppText variant="caption" color={cable?.fault ? 'error' : 'muted'} style={layout.fill}>
              {step.summary}
            </AppText>
          </View>
          {hasChanged && (
            <Badge label="Changed since you ticked it" tone="warning" icon="refresh" />
          )}
        </View>
        <Icon name="chevron-forward" size={16} color="muted" />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  checkbox: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: spacing.xs,
  },
  body: { ...layout.row, flex: 1, gap: spacing.sm, paddingVertical: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  details: { ...layout.row, gap: spacing.sm },
});
