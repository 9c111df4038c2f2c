import type { Plan } from '@/engine/plan.types';
import type { Project } from '@/engine/project/project.schema';
import { getPlan } from '@/stores/planCache';

import { useCatalogue } from './useCatalogue';

export function usePlan(project: Project): Plan {
  return getPlan(project, useCatalogue());
}
