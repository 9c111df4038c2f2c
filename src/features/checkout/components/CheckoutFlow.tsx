import { type ReactElement, useState } from 'react';

import type { Project } from '@/engine/project/project.schema';
import { useBackOverride } from '@/shared/hooks/useBackOverride';

import { useAddressDraft } from '../hooks/useAddressDraft';
import { useCheckout } from '../hooks/useCheckout';
import type { AddressValues } from '../schemas/address.schema';
import { type KitChoice, validateKitChoice } from '../utils/kitChoice';
import { CheckoutMessageLayout } from './CheckoutMessageLayout';
import { CheckoutNotices } from './CheckoutNotices';
import { DeliveryStep } from './DeliveryStep';
import { EmptyCartState } from './EmptyCartState';
import { KitStep } from './KitStep';
import { QuoteStatus } from './QuoteStatus';
import { ReviewStep } from './ReviewStep';

interface CheckoutFlowProps {
  project: Project;
  userId: string;
  isKitOnly: boolean;
}

/** Shows the first step that is incomplete: delivery, kit, then review. */
export function CheckoutFlow({ project, userId, isKitOnly }: CheckoutFlowProps): ReactElement {
  const { request, quoteQuery, kitChoice, setKitChoice, placement, notice } = useCheckout(
    project,
    isKitOnly,
  );
  const addressDraft = useAddressDraft(userId);
  const [address, setAddress] = useState<AddressValues | null>(null);
  const [isKitSubmitted, setIsKitSubmitted] = useState(false);
  const quote = quoteQuery.data;
  const isCartEmpty = !isKitOnly && request.lines.length === 0 && !placement.isPaying;
  const isReady =
    !!quote?.isOrderingAvailable &&
    !quote.pendingOrderId &&
    !isCartEmpty &&
    !addressDraft.isLoading;

  function reopenKitStep(): void {
    placement.clearNotice();
    setIsKitSubmitted(false);
  }

  function changeKit(choice: KitChoice): void {
    reopenKitStep();
    setKitChoice(choice);
  }

  useBackOverride(isReady && address !== null, () => {
    if (placement.isPaying) return;
    if (isKitSubmitted) reopenKitStep();
    else setAddress(null);
  });

  if (!isReady) {
    return (
      <CheckoutMessageLayout>
        {isCartEmpty ? (
          <EmptyCartState projectId={project.id} />
        ) : (
          <QuoteStatus query={quoteQuery} />
        )}
      </CheckoutMessageLayout>
    );
  }

  const notices = (
    <CheckoutNotices projectId={project.id} shortages={quote.shortages} notice={notice} />
  );
  if (!address) {
    return (
      <DeliveryStep
        initialValues={addressDraft.values}
        notices={notices}
        onChange={addressDraft.saveValues}
        onSubmit={setAddress}
      />
    );
  }
  if (!isKitSubmitted || validateKitChoice(kitChoice, quote)) {
    return (
      <KitStep
        project={project}
        quote={quote}
        choice={kitChoice}
        isRepricing={quoteQuery.isPlaceholderData}
        notices={notices}
        onChange={changeKit}
        onSubmit={() => setIsKitSubmitted(true)}
      />
    );
  }
  return (
    <ReviewStep
      project={project}
      quote={quote}
      request={{
        ...request,
        address: { ...address, country: 'GB' },
        expectedTotalPence: quote.totalPence,
        confirmedCablesFingerprint:
          kitChoice.option === 'madeToMeasure' ? kitChoice.confirmedFingerprint : null,
      }}
      placement={placement}
      isRepricing={quoteQuery.isFetching}
      notices={notices}
      onEditAddress={() => setAddress(null)}
    />
  );
}
