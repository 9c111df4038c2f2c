import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/lib/theme';

import { Icon } from './Icon';

interface SelectionMarkProps {
  selected: boolean;
  shape?: 'radio' | 'checkbox';
}

/** Decorative: the enclosing control supplies the role and the checked state. */
export function SelectionMark({ selected, shape = 'radio' }: SelectionMarkProps): ReactElement {
  return (
    <View style={[styles.mark, styles[shape], selected && styles.selected]}>
      {selected && <Icon name="checkmark" size={16} color="inverse" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.controlOutline,
  },
  radio: { borderRadius: radii.pill },
  checkbox: { borderRadius: 6 },
  selected: { borderColor: colors.inverseSurface, backgroundColor: colors.inverseSurface },
});
