import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/components/EmptyState';

export function EmptyCartState({ projectId }: { projectId: string }): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      icon="cart-outline"
      title="Nothing to pay for"
      message="Everything on your shopping list has been ordered or removed."
      action={{
        label: 'Back to shopping list',
        onPress: () => navigation.dispatch(StackActions.popTo('ShoppingList', { projectId })),
      }}
    />
  );
}
