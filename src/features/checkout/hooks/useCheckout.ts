import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Project } from '@/engine/project/project.schema';
import type { QuoteResponse, QuoteRequest } from '@/lib/generated/api';
import { useCart } from '@/shared/hooks/useCart';
import { useCatalogue } from '@/shared/hooks/useCatalogue';

import { type CheckoutNotice, describePriceChanges } from '../utils/checkoutNotice';
import type { KitChoice } from '../utils/kitChoice';
import { type OrderPlacement, usePlaceOrder } from './usePlaceOrder';
import { useQuote } from './useQuote';

interface Checkout {
  request: Required<QuoteRequest>;
  quoteQuery: UseQueryResult<QuoteResponse>;
  kitChoice: KitChoice;
  setKitChoice: (choice: KitChoice) => void;
  placement: OrderPlacement;
  notice: CheckoutNotice | null;
}

export function useCheckout(project: Project, isKitOnly: boolean): Checkout {
  const cart = useCart(project);
  // The catalogue that priced the shopping list. Quoting revalidates the live one.
  const [displayedCatalogue] = useState(useCatalogue());
  const placement = usePlaceOrder(project, cart);
  // A paid extra is opt-in, unless it is the whole order.
  const [kitChoice, setKitChoice] = useState<KitChoice>({
    option: isKitOnly ? 'madeToMeasure' : 'none',
    omitOrderedCables: true,
    confirmedFingerprint: null,
  });
  const request = {
    projectId: project.id,
    lines: isKitOnly ? [] : cart.lines.map(({ sku, qty }) => ({ sku, qty })),
    kitOption: kitChoice.option,
    omitOrderedCables: kitChoice.omitOrderedCables,
  };
  const quoteQuery = useQuote(project, request, placement.isPaying);
  const notice =
    placement.notice ?? describePriceChanges(quoteQuery.data?.lines ?? [], displayedCatalogue);

  return { request, quoteQuery, kitChoice, setKitChoice, placement, notice };
}
