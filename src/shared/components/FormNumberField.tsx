import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

interface FormNumberFieldProps<Input extends FieldValues, Output> extends FormTextFieldProps<
  Input,
  Output
> {
  integer?: boolean;
}

/** Holds the typed text. `createNumberInputSchema` converts it to a number. */
export function FormNumberField<Input extends FieldValues, Output>({
  integer = false,
  ...fieldProps
}: FormNumberFieldProps<Input, Output>): ReactElement {
  return (
    <FormTextField
      inputMode={integer ? 'numeric' : 'decimal'}
      autoComplete="off"
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
