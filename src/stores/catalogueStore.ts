import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { z } from 'zod';
import { create } from 'zustand';

import { indexCatalogue, type Catalogue } from '@/engine/catalogue/catalogue';
import type { CatalogueItem } from '@/lib/generated/api';
import snapshot from '@/lib/generated/catalogue.json';
import { readStoredValue, writeStoredValue } from '@/lib/storage';
import { createStorageKey } from '@/lib/storageKeys';

const STORAGE_KEY = createStorageKey('catalogue');
const APP_BUILD = `${nativeApplicationVersion}+${nativeBuildVersion}`;

const itemShapeSchema = z.object({
  sku: z.string(),
  category: z.string(),
  unitPricePence: z.int(),
  specifications: z.object({}),
});

export const catalogueItemsSchema = z
  .array(z.custom<CatalogueItem>((item) => itemShapeSchema.safeParse(item).success))
  .min(1);

const storedCatalogueSchema = z.object({
  // A copy that an earlier build stored may lack fields that this build's engine reads.
  appBuild: z.literal(APP_BUILD),
  etag: z.string().nullable(),
  items: catalogueItemsSchema,
});

interface CatalogueState {
  catalogue: Catalogue;
  /** Null for the snapshot that ships in the bundle. */
  etag: string | null;
}

export const useCatalogueStore = create<CatalogueState>(() => ({
  catalogue: indexCatalogue(snapshot.items as CatalogueItem[]),
  etag: null,
}));

export function getCatalogue(): Catalogue {
  return useCatalogueStore.getState().catalogue;
}

export async function loadStoredCatalogue(): Promise<void> {
  // The stored copy is a cache, so a failed read must not stop the app from starting.
  const stored = await readStoredValue(STORAGE_KEY, storedCatalogueSchema).catch(() => null);
  if (stored) {
    useCatalogueStore.setState({ catalogue: indexCatalogue(stored.items), etag: stored.etag });
  }
}

export function replaceCatalogue(items: CatalogueItem[], etag: string | null): Promise<void> {
  useCatalogueStore.setState({ catalogue: indexCatalogue(items), etag });
  return writeStoredValue(STORAGE_KEY, { appBuild: APP_BUILD, etag, items });
}
