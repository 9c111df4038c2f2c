import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Project } from '@/engine/project/project.schema';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { useCart } from '@/shared/hooks/useCart';

import { QuantityForm } from '../components/QuantityForm';

export function CartLineScreen({ project, sku }: { project: Project; sku: string }): ReactElement {
  const navigation = useNavigation();
  const { lines } = useCart(project);
  // Fixed at mount, so that the form stays in place while a removal closes it.
  const [line] = useState(() => lines.find((candidate) => candidate.sku === sku));

  if (line) return <QuantityForm projectId={project.id} line={line} />;
  return (
    <Screen>
      <EmptyState
        icon="cart-outline"
        title="This part is no longer on your list"
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    </Screen>
  );
}
