import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { Chip } from '@/shared/components/Chip';
import { Sheet } from '@/shared/components/Sheet';

interface ChoiceChipProps<Value> {
  title: string;
  values: readonly Value[];
  value: Value;
  formatValue: (value: Value) => string;
  onChange: (value: Value) => void;
  isHighlighted?: boolean;
}

/** Shows `value`, and opens a sheet of the other `values` when pressed. */
export function ChoiceChip<Value extends string | number>({
  title,
  values,
  value,
  formatValue,
  onChange,
  isHighlighted = false,
}: ChoiceChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function selectValue(selectedValue: Value): void {
    onChange(selectedValue);
    setIsOpen(false);
  }

  return (
    <>
      <Chip label={formatValue(value)} isSelected={isHighlighted} onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title} style={styles.options}>
          {values.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={formatValue(option)}
              isSelected={option === value}
              onPress={() => selectValue(option)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
