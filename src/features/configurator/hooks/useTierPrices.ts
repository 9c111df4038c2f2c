import { useDeferredValue, useMemo } from 'react';

import { SYSTEM_TIERS, type SystemTier } from '@/engine/project/project.schema';
import { setSystemTier } from '@/engine/project/projectChange';
import { useCatalogue } from '@/shared/hooks/useCatalogue';
import { getCart } from '@/stores/planCache';
import { useProject } from '@/stores/projectStore';

const PRICE_DEBOUNCE_MS = 300;

/** Prices the cart in each system tier. Debounced, so that a toggle does not wait for three plans. */
export function useTierPrices(projectId: string): { tier: SystemTier; totalPence: number }[] {
  const catalogue = useCatalogue();
  const project = useDeferredValue(useProject(projectId, PRICE_DEBOUNCE_MS));

  return useMemo(() => {
    if (!project) return [];
    return SYSTEM_TIERS.map((tier) => {
      // The unchanged project shares its cached plan with the other screens.
      const tierProject = tier === project.systemTier ? project : setSystemTier(project, tier);
      return { tier, totalPence: getCart(tierProject, catalogue).totalPence };
    });
  }, [project, catalogue]);
}
