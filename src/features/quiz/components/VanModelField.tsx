import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ChipGroup } from '@/shared/components/ChipGroup';
import { FormTextField } from '@/shared/components/FormTextField';

import type { StepFieldsProps } from '../utils/quizValues';
import { suggestVanModels } from '../utils/vanModels';

export function VanModelField({ control }: StepFieldsProps): ReactElement {
  const { field } = useController({ control, name: 'vanModel' });
  const text = field.value ?? '';
  const suggestions = suggestVanModels(text);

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
        <ChipGroup
          label="Suggested vans"
          options={suggestions.map((model) => ({ value: model, label: model }))}
          value={text}
          onChange={field.onChange}
        />
      )}
    </>
  );
}
