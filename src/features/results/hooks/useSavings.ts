import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Plan } from '@/engine/plan.types';
import type { Project } from '@/engine/project/project.schema';
import { findSavings } from '@/engine/savings/findSavings';
import type { Saving } from '@/engine/savings/saving.types';
import { useCatalogue } from '@/shared/hooks/useCatalogue';
import { usePlan } from '@/shared/hooks/usePlan';

/** Lets the screen paint before the search, which builds dozens of plans. */
const SEARCH_DELAY_MS = 250;

/** Returns null until the savings of the current plan are known. Searches only while focused. */
export function useSavings(project: Project): Saving[] | null {
  const catalogue = useCatalogue();
  const plan = usePlan(project);
  const isFocused = useIsFocused();
  const [result, setResult] = useState<{ plan: Plan; savings: Saving[] }>();
  const isCurrent = result?.plan === plan;

  useEffect(() => {
    if (!isFocused || isCurrent) return;
    const timer = setTimeout(
      () => setResult({ plan, savings: findSavings(project, catalogue) }),
      SEARCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isFocused, isCurrent, plan, project, catalogue]);

  return isCurrent ? result.savings : null;
}
