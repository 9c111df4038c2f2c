import type { ReactElement } from 'react';

import { AccountBenefits } from '@/shared/components/AccountBenefits';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { useSessionStore } from '@/stores/sessionStore';

import { AuthHeading } from '../components/AuthHeading';
import { EmailForm } from '../components/EmailForm';
import { GuestButton } from '../components/GuestButton';

export function SignInScreen(): ReactElement {
  const previousEmail = useSessionStore((state) => state.expiredUser?.email);

  return (
    <Screen header={<ScreenHeader title="Sign in" variant="modal" />}>
      <AuthHeading icon="key-outline" title="Your email">
        We’ll send you a six-digit code, so there’s no password to remember. New to Vanloom? The
        same code creates your account.
      </AuthHeading>
      <EmailForm initialEmail={previousEmail} autoFocus />
      <GuestButton variant="text" />
      <AccountBenefits />
    </Screen>
  );
}
