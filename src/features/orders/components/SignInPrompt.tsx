import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/components/EmptyState';

import { ParcelIllustration } from './ParcelIllustration';

export function SignInPrompt(): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<ParcelIllustration />}
      title="Sign in to see your orders"
      message="Follow your parts and wiring kit from our shelves to your door."
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
