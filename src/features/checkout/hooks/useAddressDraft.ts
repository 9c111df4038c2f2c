import { useQuery } from '@tanstack/react-query';

import { queryKeys } from '@/lib/queryKeys';
import { createUserStorageKey } from '@/lib/storageKeys';
import { useStoredValue } from '@/shared/hooks/useStoredValue';
import { fetchOrderPage } from '@/shared/services/order.service';

import { type AddressValues, addressValuesSchema } from '../schemas/address.schema';

interface AddressDraft {
  values: AddressValues;
  isLoading: boolean;
  saveValues: (values: AddressValues) => void;
}

/** The address that `userId` last typed on this device, else that of their latest order. */
export function useAddressDraft(userId: string): AddressDraft {
  const stored = useStoredValue(createUserStorageKey(userId, 'address'), addressValuesSchema);
  const latest = useQuery({
    queryKey: queryKeys.latestAddress(userId),
    queryFn: async () => (await fetchOrderPage({ limit: 1 })).items[0]?.address ?? null,
    enabled: !stored.isLoading && !stored.value,
    retry: false,
  });

  return {
    values: stored.value ?? addressValuesSchema.parse(latest.data ?? {}),
    isLoading: !stored.value && !latest.isFetched,
    saveValues: stored.saveValue,
  };
}
