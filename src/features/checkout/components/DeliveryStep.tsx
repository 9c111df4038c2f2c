import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/shared/components/Button';
import { FormTextField } from '@/shared/components/FormTextField';
import { useFormChangeListener } from '@/shared/hooks/useFormChangeListener';

import { addressSchema, type AddressValues } from '../schemas/address.schema';
import { CheckoutStepLayout } from './CheckoutStepLayout';
import { PostcodeField } from './PostcodeField';

const TEXT_FIELDS = [
  { name: 'recipientName', label: 'Full name', autoComplete: 'name' },
  { name: 'line1', label: 'House and street', autoComplete: 'address-line1' },
  { name: 'line2', label: 'Flat, unit or village (optional)', autoComplete: 'address-line2' },
  { name: 'city', label: 'Town or city', textContentType: 'addressCity' },
] as const;

interface DeliveryStepProps {
  initialValues: AddressValues;
  notices: ReactNode;
  onChange: (values: AddressValues) => void;
  onSubmit: (address: AddressValues) => void;
}

export function DeliveryStep({
  initialValues,
  notices,
  onChange,
  onSubmit,
}: DeliveryStepProps): ReactElement {
  const { control, handleSubmit, setFocus, subscribe } = useForm({
    resolver: zodResolver(addressSchema),
    defaultValues: initialValues,
  });
  const submitAddress = handleSubmit((address) => onSubmit(address));
  useFormChangeListener(subscribe, onChange);

  return (
    <CheckoutStepLayout
      stepName="Delivery"
      title="Where’s it going?"
      footer={<Button label="Continue" trailingIcon="arrow-forward" onPress={submitAddress} />}
    >
      {notices}
      {TEXT_FIELDS.map((field, index) => (
        <FormTextField
          key={field.name}
          {...field}
          control={control}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus(TEXT_FIELDS[index + 1]?.name ?? 'postcode')}
        />
      ))}
      <PostcodeField control={control} onSubmit={submitAddress} />
    </CheckoutStepLayout>
  );
}
