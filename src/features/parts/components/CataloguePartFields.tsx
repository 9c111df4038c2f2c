import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';

import type { PlanComponent } from '@/engine/components/component.types';
import { Banner } from '@/shared/components/Banner';
import { CountRow } from '@/shared/components/CountRow';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { ProductCard } from '@/shared/components/ProductCard';

import type { OwnedPartInput, OwnedPartOutput } from '../schemas/ownedPartForm.schema';

interface CataloguePartFieldsProps {
  /** Undefined while the role has no catalogue part in the plan. */
  component: PlanComponent | undefined;
  control: Control<OwnedPartInput, unknown, OwnedPartOutput>;
  onChooseModel: () => void;
}

export function CataloguePartFields({
  component,
  control,
  onChooseModel,
}: CataloguePartFieldsProps): ReactElement {
  const {
    field: { value: ownedQty, onChange: setOwnedQty },
  } = useController({ control, name: 'ownedQty' });
  const unorderedQty = component ? component.qty - component.orderedQty : 0;

  return (
    <>
      {component && <ProductCard item={component.item} caption={`${component.qty} in your plan`} />}
      {component && unorderedQty === 0 && (
        <Banner
          tone="success"
          message="You’ve ordered this from us, so it is already off your shopping list."
        />
      )}
      <ListCard>
        {unorderedQty > 1 && (
          <CountRow
            title="How many do you have?"
            range={{ min: 1, max: unorderedQty }}
            value={Math.min(ownedQty ?? unorderedQty, unorderedQty)}
            onChange={setOwnedQty}
          />
        )}
        <ListRow
          icon="swap-horizontal"
          title={component ? 'Mine is a different model' : 'Pick your model'}
          subtitle="Find it in our range"
          onPress={onChooseModel}
        />
      </ListCard>
    </>
  );
}
