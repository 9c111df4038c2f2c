import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { QuoteResponse } from '@/lib/generated/api';
import { CardSkeletons } from '@/shared/components/CardSkeletons';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { useIsOnline } from '@/shared/hooks/useIsOnline';

import { describeCheckoutError, ORDERING_UNAVAILABLE_NOTICE } from '../utils/checkoutNotice';
import { OfflineState } from './OfflineState';

/** Explains why there is no quote that can be ordered. */
export function QuoteStatus({ query }: { query: UseQueryResult<QuoteResponse> }): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: quote, error, isFetching, refetch } = query;

  if (!isOnline) return <OfflineState />;
  if (quote?.pendingOrderId) {
    const openOrder = StackActions.replace('OrderDetail', { orderId: quote.pendingOrderId });
    return (
      <EmptyState
        icon="hourglass-outline"
        title="You have an unfinished payment"
        message="Finish or cancel it first, so that you never pay for this build twice."
        action={{ label: 'See that order', onPress: () => navigation.dispatch(openOrder) }}
      />
    );
  }
  if (!isFetching && (error || quote?.isOrderingAvailable === false)) {
    const { title, message } = error ? describeCheckoutError(error) : ORDERING_UNAVAILABLE_NOTICE;
    return <ErrorState title={title} message={message} onRetry={refetch} />;
  }
  return <CardSkeletons label="Pricing your order" />;
}
