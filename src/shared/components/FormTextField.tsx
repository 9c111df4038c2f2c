import type { ReactElement } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange: setValue, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={(text) => {
        setValue(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
      {...fieldProps}
    />
  );
}
