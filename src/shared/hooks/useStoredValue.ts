import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { z } from 'zod';

import { queryKeys } from '@/lib/queryKeys';
import { readStoredValue, removeStoredValue, writeStoredValue } from '@/lib/storage';

import { showToast } from '../utils/toast';

export interface StoredValue<Value> {
  value: Value | null;
  isLoading: boolean;
  /** Null removes the value. A failed write shows a toast, and the value stays in memory. */
  saveValue: (value: Value | null) => void;
}

/** One value in device storage, shared by every component that uses `key`. */
export function useStoredValue<Value>(key: string, schema: z.ZodType<Value>): StoredValue<Value> {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.storedValue(key);
  const { data, isPending } = useQuery({
    queryKey,
    queryFn: () => readStoredValue(key, schema),
    networkMode: 'always',
    staleTime: 'static',
  });

  function saveValue(value: Value | null): void {
    queryClient.setQueryData(queryKey, value);
    const write = value === null ? removeStoredValue(key) : writeStoredValue(key, value);
    write.catch(() => showToast({ message: 'That couldn’t be saved. Your phone may be full.' }));
  }

  return { value: data ?? null, isLoading: isPending, saveValue };
}
