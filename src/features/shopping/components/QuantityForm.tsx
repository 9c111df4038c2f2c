import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';

import { formatPence } from '@/engine/format';
import type { CartLine } from '@/engine/pricing/cart.types';
import { priceLine } from '@/engine/pricing/linePrice';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { DiscardChangesSheet } from '@/shared/components/DiscardChangesSheet';
import { FormNumberField } from '@/shared/components/FormNumberField';
import { IconButton } from '@/shared/components/IconButton';
import { ProductCard } from '@/shared/components/ProductCard';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { StockBadge } from '@/shared/components/StockBadge';
import { useDiscardGuard } from '@/shared/hooks/useDiscardGuard';

import { quantityFormSchema } from '../schemas/quantityForm.schema';
import { changeLineQuantity } from '../utils/cartActions';
import { formatUnitPrice } from '../utils/cartText';
import { describeItemType } from '../utils/describeItemType';
import { BulkPrices } from './BulkPrices';

export function QuantityForm({
  projectId,
  line,
}: {
  projectId: string;
  line: CartLine;
}): ReactElement {
  const navigation = useNavigation();
  const { item } = line;
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(quantityFormSchema),
    defaultValues: { qty: String(line.qty) },
  });
  const guard = useDiscardGuard(useFormState({ control }).isDirty);
  const typedQty = quantityFormSchema.safeParse(useWatch({ control })).data?.qty;

  function saveQuantity({ qty }: { qty: number }): void {
    changeLineQuantity(projectId, line, qty);
    guard.allowLeaving();
    navigation.goBack();
  }

  const removeButton = (
    <IconButton
      icon="trash-outline"
      label="Remove from list"
      onPress={() => saveQuantity({ qty: 0 })}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          variant="modal"
          title="How many?"
          subtitle={describeItemType(item)}
          trailing={removeButton}
        />
      }
      footer={
        <BottomBar>
          <Button
            label={
              typedQty ? `Save · ${formatPence(priceLine(item, typedQty).totalPence)}` : 'Save'
            }
            onPress={handleSubmit(saveQuantity)}
          />
        </BottomBar>
      }
    >
      <ProductCard item={item} caption={formatUnitPrice(item)}>
        <StockBadge stock={item.stock} qty={typedQty ?? line.qty} />
      </ProductCard>
      <FormNumberField
        control={control}
        name="qty"
        integer
        label="Quantity"
        unit={item.packQuantity > 1 ? 'packs' : undefined}
        hint={line.plannedQty > 0 ? `Your plan needs ${line.plannedQty}.` : undefined}
        selectTextOnFocus
        onSubmitEditing={handleSubmit(saveQuantity)}
      />
      <BulkPrices
        item={item}
        onSelectQty={(qty) =>
          setValue('qty', String(qty), { shouldDirty: true, shouldValidate: true })
        }
      />
      <DiscardChangesSheet guard={guard} />
    </Screen>
  );
}
