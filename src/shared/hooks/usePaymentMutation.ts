import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import type { OrderResponse } from '@/lib/generated/api';
import { mutationKeys, queryKeys } from '@/lib/queryKeys';

import { applyPaymentOutcome } from '../utils/paymentOutcome';

/** A mutation that pays for or cancels an order. `mutate` does nothing while another one runs. */
export function usePaymentMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<OrderResponse>,
): UseMutationResult<OrderResponse, Error, Variables> {
  const queryClient = useQueryClient();
  const mutationKey = mutationKeys.payment;
  const mutation = useMutation({
    mutationKey,
    mutationFn,
    onSuccess: applyPaymentOutcome,
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.orders }),
  });

  return {
    ...mutation,
    mutate: (...parameters) => {
      // A second tap can arrive before the render that disables its button.
      if (queryClient.isMutating({ mutationKey }) === 0) mutation.mutate(...parameters);
    },
  };
}
