import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/lib/theme';

import { useChangeAnnouncement } from '../hooks/useChangeAnnouncement';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableScale } from './PressableScale';

/** The touch targets extend this far beyond the visible track. */
const TRACK_INSET = 6;

interface StepperProps {
  /** Completes the buttons' names, "Decrease …" and "Increase …". */
  label: string;
  valueText: string;
  onDecrease: () => void;
  onIncrease: () => void;
  canDecrease?: boolean;
  canIncrease?: boolean;
  /** Turns the decrease button into a remove button with this name. */
  removeLabel?: string;
}

interface StepButtonProps {
  icon: IconName;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function StepButton({ icon, label, disabled, onPress }: StepButtonProps): ReactElement {
  return (
    <PressableScale
      role="button"
      aria-label={label}
      disabled={disabled}
      pressedScale={0.75}
      onPress={() => onPress()}
      style={[styles.button, disabled && styles.disabled]}
    >
      <Icon name={icon} size={16} />
    </PressableScale>
  );
}

export function Stepper({
  label,
  valueText,
  onDecrease,
  onIncrease,
  canDecrease = true,
  canIncrease = true,
  removeLabel,
}: StepperProps): ReactElement {
  useChangeAnnouncement(`${label}, ${valueText}`);

  return (
    <View style={styles.stepper}>
      <View style={styles.track} />
      <StepButton
        icon={removeLabel ? 'trash-outline' : 'remove'}
        label={removeLabel ?? `Decrease ${label}`}
        disabled={!canDecrease}
        onPress={onDecrease}
      />
      <View style={styles.value}>
        <AppText variant="captionStrong" align="center" tabular>
          {valueText}
        </AppText>
      </View>
      <StepButton
        icon="add"
        label={`Increase ${label}`}
        disabled={!canIncrease}
        onPress={onIncrease}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -TRACK_INSET },
  track: {
    position: 'absolute',
    inset: TRACK_INSET,
    borderRadius: radii.control,
    backgroundColor: colors.recessed,
  },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  disabled: { opacity: 0.3 },
  value: { minWidth: spacing.screen, marginHorizontal: -spacing.sm, pointerEvents: 'none' },
});
