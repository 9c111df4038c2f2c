import type { Cart } from '@/engine/pricing/cart.types';
import type { Project } from '@/engine/project/project.schema';
import { getCart } from '@/stores/planCache';

import { useCatalogue } from './useCatalogue';

export function useCart(project: Project): Cart {
  return getCart(project, useCatalogue());
}
