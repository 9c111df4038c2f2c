import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Project } from '@/engine/project/project.schema';
import { EmptyState } from '@/shared/components/EmptyState';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { useSessionStore } from '@/stores/sessionStore';

import { CheckoutFlow } from '../components/CheckoutFlow';
import { CheckoutMessageLayout } from '../components/CheckoutMessageLayout';
import { OfflineState } from '../components/OfflineState';

interface CheckoutScreenProps {
  project: Project;
  kitOnly?: boolean;
}

export function CheckoutScreen({ project, kitOnly = false }: CheckoutScreenProps): ReactElement {
  const navigation = useNavigation();
  const user = useSessionStore((state) => state.user);
  const isOnline = useIsOnline();

  if (user) {
    return <CheckoutFlow key={user.id} project={project} userId={user.id} isKitOnly={kitOnly} />;
  }
  return (
    <CheckoutMessageLayout>
      {isOnline ? (
        <EmptyState
          title="Sign in to order"
          message="We’ll email you a code, then bring you straight back here with your shopping list as it is."
          action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
        />
      ) : (
        <OfflineState />
      )}
    </CheckoutMessageLayout>
  );
}
