import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/shared/components/Button';
import { FormTextField } from '@/shared/components/FormTextField';

import { emailFormSchema } from '../schemas/emailForm.schema';
import { requestCode } from '../services/auth.service';
import { describeAuthError } from '../utils/describeAuthError';
import { AuthFailureBanner } from './AuthFailureBanner';

interface EmailFormProps {
  initialEmail?: string;
  autoFocus?: boolean;
}

/** Requests a sign-in code, then opens the screen that takes it. */
export function EmailForm({ initialEmail = '', autoFocus }: EmailFormProps): ReactElement {
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const request = useMutation({ mutationFn: (email: string) => requestCode({ email }) });
  const failure = request.error && describeAuthError(request.error);
  const mayHaveCode = failure?.kind === 'rateLimited' || failure?.kind === 'slow';

  const openCodeScreen = (email: string): void => navigation.navigate('VerifyCode', { email });
  const skipRequest = handleSubmit(({ email }) => openCodeScreen(email));
  const submitEmail = handleSubmit(({ email }) => {
    // A second request would replace the code that the first one sends.
    if (!request.isPending) {
      request.mutate(email, { onSuccess: () => openCodeScreen(email) });
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        isLabelHidden
        placeholder="Email address"
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="send"
        onSubmitEditing={() => submitEmail()}
      />
      {failure && (
        <AuthFailureBanner
          failure={failure}
          action={mayHaveCode ? { label: 'I have a code', onPress: skipRequest } : undefined}
        />
      )}
      <Button label="Email me a code" loading={request.isPending} onPress={submitEmail} />
    </>
  );
}
