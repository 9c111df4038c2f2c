import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { layout } from '@/lib/theme';
import { FieldError } from '@/shared/components/FieldError';
import { OptionCard } from '@/shared/components/OptionCard';

import { CHOICE_OPTIONS } from '../utils/choiceOptions';
import type { StepFieldsProps } from '../utils/quizValues';

interface ChoiceFieldProps extends StepFieldsProps {
  name: keyof typeof CHOICE_OPTIONS;
}

export function ChoiceField({ control, name }: ChoiceFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <>
      {fieldState.error?.message ? <FieldError message={fieldState.error.message} /> : null}
      <View role="radiogroup" style={layout.stack}>
        {Object.entries(CHOICE_OPTIONS[name]).map(([value, option]) => (
          <OptionCard
            key={value}
            {...option}
            selected={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </>
  );
}
