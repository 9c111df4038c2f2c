import type { CatalogueItem } from '@/lib/generated/api';
import snapshot from '@/lib/generated/catalogue.json';

import { indexCatalogue } from '../catalogue/catalogue';

/** The catalogue snapshot that ships in the app. */
export const testCatalogue = indexCatalogue(snapshot.items as CatalogueItem[]);
