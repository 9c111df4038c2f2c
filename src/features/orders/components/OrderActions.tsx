import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { OrderResponse } from '@/lib/generated/api';
import { Button } from '@/shared/components/Button';
import { isPaidFor } from '@/shared/utils/orderStatus';
import { useProject } from '@/stores/projectStore';

import { PendingPaymentActions } from './PendingPaymentActions';

export function OrderActions({ order }: { order: OrderResponse }): ReactElement | null {
  const navigation = useNavigation();
  const { projectId, status } = order;
  // Undefined for a deleted project, whose orders are kept.
  const project = useProject(projectId);

  if (status === 'pending' && !order.isCharging) return <PendingPaymentActions order={order} />;
  if (status === 'failed' && project) {
    return (
      <Button
        label="Back to shopping list"
        icon="cart-outline"
        onPress={() => navigation.dispatch(StackActions.popTo('ShoppingList', { projectId }))}
      />
    );
  }
  if (isPaidFor(order) && project?.schematicUnlocked) {
    return (
      <Button
        label="Open your schematic"
        icon="git-network-outline"
        onPress={() => navigation.navigate('Schematic', { projectId })}
      />
    );
  }
  return null;
}
