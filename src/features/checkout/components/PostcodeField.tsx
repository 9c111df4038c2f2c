import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import { TextField } from '@/shared/components/TextField';

import type { AddressValues } from '../schemas/address.schema';
import { maskPostcode } from '../utils/postcode';

interface PostcodeFieldProps {
  control: Control<AddressValues>;
  onSubmit: () => void;
}

export function PostcodeField({ control, onSubmit }: PostcodeFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'postcode' });

  return (
    <TextField
      ref={ref}
      label="Postcode"
      hint="We deliver to UK addresses only."
      value={value}
      error={error?.message}
      autoCapitalize="characters"
      autoComplete="postal-code"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={(text) => onChange(maskPostcode(text))}
      onSubmitEditing={() => onSubmit()}
    />
  );
}
