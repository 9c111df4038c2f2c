import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Cart } from '@/engine/pricing/cart.types';
import type { Project } from '@/engine/project/project.schema';
import { EmptyState } from '@/shared/components/EmptyState';

import { restoreRecommendedLines } from '../utils/cartActions';

export function EmptyCart({ project, cart }: { project: Project; cart: Cart }): ReactElement {
  const navigation = useNavigation();
  const projectId = project.id;
  const addPartAction = {
    label: 'Add a part',
    onPress: () => navigation.navigate('AddPart', { projectId }),
  };

  if (cart.removedLines.length === 0) {
    const kitAction = {
      label: 'Order a wiring kit',
      onPress: () => navigation.navigate('Checkout', { projectId, kitOnly: true }),
    };
    const schematicAction = {
      label: 'Open your schematic',
      onPress: () => navigation.navigate('Schematic', { projectId }, { pop: true }),
    };
    return (
      <EmptyState
        icon="checkmark-done"
        iconTone="success"
        title="Nothing left to buy"
        message="You have every part in your plan, and won’t be charged for any of them again."
        action={project.orderedCables.length > 0 ? schematicAction : kitAction}
        secondaryAction={addPartAction}
      />
    );
  }
  return (
    <EmptyState
      icon="cart-outline"
      title="Your list is empty"
      message="Bring back the parts in your plan, or pick just the ones you want."
      action={{
        label: 'Restore the recommendation',
        onPress: () => restoreRecommendedLines(projectId),
      }}
      secondaryAction={addPartAction}
    />
  );
}
