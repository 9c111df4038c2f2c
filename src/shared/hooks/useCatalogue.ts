import type { Catalogue } from '@/engine/catalogue/catalogue';
import { useCatalogueStore } from '@/stores/catalogueStore';

export function useCatalogue(): Catalogue {
  return useCatalogueStore((state) => state.catalogue);
}
