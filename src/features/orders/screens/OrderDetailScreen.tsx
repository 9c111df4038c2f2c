import type { ReactElement } from 'react';

import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { useSessionStore } from '@/stores/sessionStore';

import { OrderDetails } from '../components/OrderDetails';
import { SignInPrompt } from '../components/SignInPrompt';

export function OrderDetailScreen({ orderId }: { orderId: string }): ReactElement {
  const user = useSessionStore((state) => state.user);

  if (user) return <OrderDetails key={user.id} orderId={orderId} />;

  return (
    <Screen header={<ScreenHeader title="Order" />}>
      <SignInPrompt />
    </Screen>
  );
}
