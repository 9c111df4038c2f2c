import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';

import { type Project, SYSTEM_TIERS, type SystemTier } from '@/engine/project/project.schema';
import { setSystemTier } from '@/engine/project/projectChange';
import { useCatalogue } from '@/shared/hooks/useCatalogue';
import { getCart } from '@/stores/planCache';

const PRICE_DEBOUNCE_MS = 250;

/** Prices the cart in each system tier. Debounced, so that three plans never delay a toggle. */
export function useTierPrices(project: Project): { tier: SystemTier; totalPence: number }[] {
  const catalogue = useCatalogue();
  const [debouncedProject] = useDebounce(project, PRICE_DEBOUNCE_MS);

  return useMemo(
    () =>
      SYSTEM_TIERS.map((tier) => ({
        tier,
        totalPence: getCart(setSystemTier(debouncedProject, tier), catalogue).totalPence,
      })),
    [debouncedProject, catalogue],
  );
}
