import type { ReactElement } from 'react';

import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';

import { AuthFailureBanner } from '../components/AuthFailureBanner';
import { AuthHeading } from '../components/AuthHeading';
import { CodeField } from '../components/CodeField';
import { GuestButton } from '../components/GuestButton';
import { ResendButton } from '../components/ResendButton';
import { useCodeVerification } from '../hooks/useCodeVerification';
import { CODE_LENGTH } from '../utils/extractCode';

export function VerifyCodeScreen({ email }: { email: string }): ReactElement {
  const verification = useCodeVerification(email);
  const { code, failure, isVerifying } = verification;
  const isComplete = code.length === CODE_LENGTH;
  const isAwaitingCode = !isComplete && !failure;

  return (
    <Screen header={<ScreenHeader title="Sign in" />}>
      <AuthHeading icon="mail-unread-outline" title="Check your email">
        Enter the six-digit code we sent to{'\n'}
        <AppText variant="bodyStrong">{email}</AppText>
      </AuthHeading>
      <CodeField
        code={code}
        isInvalid={failure?.kind === 'wrongCode'}
        isDisabled={failure?.kind === 'locked'}
        onChange={verification.changeCode}
      />
      {failure && <AuthFailureBanner failure={failure} />}
      {verification.hasResent && isAwaitingCode && (
        <Banner tone="success" message="We’ve sent a new code" />
      )}
      {isComplete && (
        <Button
          label={isVerifying ? 'Signing in…' : 'Try again'}
          loading={isVerifying}
          onPress={verification.submitCode}
        />
      )}
      <ResendButton
        delaySeconds={verification.resendDelaySeconds}
        isPrimary={failure?.kind === 'expired'}
        isSending={verification.isResending}
        onPress={verification.resendCode}
      />
      <GuestButton variant="text" />
      {isAwaitingCode && (
        <Banner
          tone="accent"
          title="No email yet?"
          message="It can take a minute. Look in your junk folder, or go back to check the address."
        />
      )}
    </Screen>
  );
}
