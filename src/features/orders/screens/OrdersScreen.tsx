import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { useSessionStore } from '@/stores/sessionStore';

import { OrderList } from '../components/OrderList';
import { SignInPrompt } from '../components/SignInPrompt';

export function OrdersScreen(): ReactElement {
  const user = useSessionStore((state) => state.user);

  return (
    <Screen scrollable={!user} header={<ScreenHeader variant="large" title="Your orders" />}>
      {user ? <OrderList key={user.id} /> : <SignInPrompt />}
    </Screen>
  );
}
