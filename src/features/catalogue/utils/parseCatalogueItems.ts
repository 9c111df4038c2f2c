import { z } from 'zod';

import { type Catalogue, indexCatalogue } from '@/engine/catalogue/catalogue';
import { createProjectFromAnswers, type QuizAnswers } from '@/engine/project/quizAnswers';
import type { CatalogueItem } from '@/lib/generated/api';
import snapshot from '@/lib/generated/catalogue.json';
import { catalogueItemsSchema } from '@/stores/catalogueStore';
import { getCart } from '@/stores/planCache';

/** A van that needs a part in every role. */
const TRIAL_ANSWERS: QuizAnswers = {
  vanModel: '',
  wheelbase: 'long',
  roofAreaM2: 3,
  usage: 'offgrid',
  tripDays: 7,
  offGridDays: 2,
  climate: 'mild',
  cooking: 'induction',
  alternatorA: 180,
};

/** Each tier once, because the trial runs after every change of stock. */
const TRIAL_TIERS = [
  { systemTier: 'budget', monitorTier: 'shunt' },
  { systemTier: 'premium', monitorTier: 'compact' },
  { systemTier: 'topspec', monitorTier: 'touchscreen' },
] as const;

const responseSchema = z.object({ items: catalogueItemsSchema });
const snapshotItemsByCategory = new Map(snapshot.items.map((item) => [item.category, item]));

function hasKeysOf(expected: object, actual: object): boolean {
  return Object.keys(expected).every((key) => key in actual);
}

/** The bundled snapshot defines the categories and fields that this build reads. */
function isReadable(item: CatalogueItem): boolean {
  const snapshotItem = snapshotItemsByCategory.get(item.category);
  return (
    snapshotItem !== undefined &&
    hasKeysOf(snapshotItem, item) &&
    hasKeysOf(snapshotItem.specifications, item.specifications)
  );
}

/** The engine throws when a part that every system needs is absent. */
function assertPlannable(catalogue: Catalogue): void {
  const project = createProjectFromAnswers({ id: 'trial', name: 'Trial' }, TRIAL_ANSWERS);
  for (const tiers of TRIAL_TIERS) {
    getCart({ ...project, ...tiers }, catalogue);
  }
}

/** Returns the items that this build can read. Throws unless every tier can be planned with them. */
export function parseCatalogueItems(responseBody: unknown): CatalogueItem[] {
  const items = responseSchema.parse(responseBody).items.filter(isReadable);
  assertPlannable(indexCatalogue(items));
  return items;
}
