import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/lib/theme';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const SELECTION_INSET = 3;

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; caption?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'muted';
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => {
              if (isSelected) return;
              void selectionAsync();
              onChange(option.value);
            }}
          >
            <View style={[styles.content, isSelected && styles.selected]}>
              <AppText variant="captionStrong" color={color} align="center">
                {option.label}
              </AppText>
              {option.caption ? (
                <AppText variant="small" color={color} align="center" tabular>
                  {option.caption}
                </AppText>
              ) : null}
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.control + SELECTION_INSET,
    backgroundColor: colors.recessed,
  },
  // Segments take their text's width first, so that they wrap whole at large text sizes.
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    padding: SELECTION_INSET,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs + spacing.xxs,
    borderRadius: radii.control,
  },
  selected: { backgroundColor: colors.accent },
});
