import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { StockShortage } from '@/lib/generated/api';
import { Banner } from '@/shared/components/Banner';

import { type CheckoutNotice, describeShortage } from '../utils/checkoutNotice';

interface CheckoutNoticesProps {
  projectId: string;
  shortages: StockShortage[];
  notice: CheckoutNotice | null;
}

/** A shortage takes precedence over `notice`, because it blocks the next attempt. */
export function CheckoutNotices({
  projectId,
  shortages,
  notice,
}: CheckoutNoticesProps): ReactElement | null {
  const navigation = useNavigation();
  const partShortages = shortages.filter(({ isKitMaterial }) => !isKitMaterial);
  const action = {
    label: 'Back to shopping list',
    onPress: (): void => navigation.dispatch(StackActions.popTo('ShoppingList', { projectId })),
  };

  if (partShortages.length > 0) {
    const message = partShortages.map(describeShortage).join('\n');
    return <Banner tone="warning" title="Not enough in stock" message={message} action={action} />;
  }
  return notice && <Banner {...notice} action={action} />;
}
