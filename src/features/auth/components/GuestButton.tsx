import type { ReactElement } from 'react';

import { useServices } from '@/platform/ServicesContext';
import { Button } from '@/shared/components/Button';
import { continueAsGuest } from '@/stores/sessionActions';

import { useExitSignIn } from '../hooks/useExitSignIn';

export function GuestButton({ variant }: { variant: 'secondary' | 'text' }): ReactElement {
  const services = useServices();
  const exitSignIn = useExitSignIn();

  function handlePress(): void {
    void continueAsGuest(services);
    exitSignIn();
  }

  return <Button label="Continue as guest" variant={variant} onPress={handlePress} />;
}
