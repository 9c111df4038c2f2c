import type { CatalogueItem } from '@/lib/generated/api';

import type { Fix } from '../diagnostic.types';
import type { CatalogueChoice, MainRole } from '../project/partChoice.schema';
import type { ProjectChange } from '../project/projectChange';
import { describeQuantity } from './reasonText';
import { listOrderedParts } from './retainedParts';
import type { SelectionContext } from './selection';

export interface Replacement {
  role: MainRole;
  item: CatalogueItem;
  qty?: number;
  /** True when the calculation selects this part while the role has no retained part. */
  isRecommended: boolean;
}

type ReplacementContext = Pick<SelectionContext, 'project' | 'catalogue'>;

export const RECOMMENDED_BATTERY_FIX: Fix = {
  label: 'Use the recommended battery',
  changes: [{ kind: 'partChoices', partChoices: { battery: null } }],
};

function createChoice(
  { project, catalogue }: ReplacementContext,
  { role, item, qty = 1, isRecommended }: Replacement,
): CatalogueChoice | null {
  // Without a choice the part keeps following later edits.
  if (isRecommended && listOrderedParts(project, catalogue, role).length === 0) return null;
  const current = project.partChoices[role];
  const ownedQty =
    current?.source === 'catalogue' && current.sku === item.sku ? current.ownedQty : 0;
  return { source: 'catalogue', sku: item.sku, qty, ownedQty };
}

export function createReplacementChange(
  context: ReplacementContext,
  replacement: Replacement,
): ProjectChange {
  return {
    kind: 'partChoices',
    partChoices: { [replacement.role]: createChoice(context, replacement) },
  };
}

export function createUpgradeFix(context: ReplacementContext, replacement: Replacement): Fix {
  return {
    label: `Switch to ${describeQuantity(replacement.item, replacement.qty ?? 1)}`,
    changes: [createReplacementChange(context, replacement)],
  };
}
