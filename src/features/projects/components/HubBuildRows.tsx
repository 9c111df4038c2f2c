import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { formatCount, formatPence } from '@/engine/format';
import type { Cart } from '@/engine/pricing/cart.types';
import type { Project } from '@/engine/project/project.schema';
import { Badge } from '@/shared/components/Badge';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { useCart } from '@/shared/hooks/useCart';
import { usePlan } from '@/shared/hooks/usePlan';

function describeCart({ lines, paidLines, totalPence }: Cart): string {
  if (lines.length > 0) return `${formatCount(lines.length, 'item')} · ${formatPence(totalPence)}`;
  return paidLines.length > 0 ? `${formatCount(paidLines.length, 'item')} ordered` : 'No items';
}

export function HubBuildRows({ project }: { project: Project }): ReactElement {
  const navigation = useNavigation();
  const plan = usePlan(project);
  const cart = useCart(project);
  const params = { projectId: project.id };
  const lockBadge = !project.schematicUnlocked && (
    <Badge tone="neutral" icon="lock-closed" label="Locked" />
  );

  return (
    <ListCard>
      <ListRow
        icon="cart-outline"
        title="Shopping list"
        subtitle={describeCart(cart)}
        onPress={() => navigation.navigate('ShoppingList', params)}
      />
      <ListRow
        icon="git-network-outline"
        title="Schematic"
        subtitle={formatCount(plan.cables.length, 'cable')}
        trailing={lockBadge}
        onPress={() => navigation.navigate('Schematic', params)}
      />
      <ListRow
        icon="construct-outline"
        title="Fitting guide"
        subtitle="Step by step"
        trailing={lockBadge}
        onPress={() => navigation.navigate('FittingGuide', params)}
      />
    </ListCard>
  );
}
