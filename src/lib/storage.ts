import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import { parseJson } from './parseJson';
import { createUserStorageKey } from './storageKeys';

/** Resolves to null when `key` is absent or its value fails `schema`. The value is left in place. */
export async function readStoredValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await AsyncStorage.getItem(key);
  return text === null ? null : parseJson(text, schema);
}

export function writeStoredValue(key: string, value: unknown): Promise<void> {
  return AsyncStorage.setItem(key, JSON.stringify(value));
}

export function removeStoredValue(key: string): Promise<void> {
  return AsyncStorage.removeItem(key);
}

export async function removeUserValues(userId: string): Promise<void> {
  const prefix = createUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await Promise.all(keys.filter((key) => key.startsWith(prefix)).map(removeStoredValue));
}
