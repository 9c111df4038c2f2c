import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { layout } from '@/lib/theme';
import { Chip } from '@/shared/components/Chip';
import { FormTextField } from '@/shared/components/FormTextField';

import type { StepFieldsProps } from '../utils/quizValues';
import { suggestVanModels } from '../utils/vanModels';

export function VanModelField({ control }: StepFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'vanModel' });
  const suggestions = suggestVanModels(field.value ?? '');

  return (
    <>
      <FormTextField
        control={control}
        name="vanModel"
        label="Make and model"
        placeholder="For example, Ford Transit"
        autoCapitalize="words"
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label="Suggested vans" style={layout.chips}>
          {suggestions.map((model) => (
            <Chip key={model} label={model} onPress={() => field.onChange(model)} />
          ))}
        </View>
      )}
    </>
  );
}
