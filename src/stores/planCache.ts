import type { Catalogue } from '@/engine/catalogue/catalogue';
import { planSystem } from '@/engine/planSystem';
import { buildCart } from '@/engine/pricing/cart';
import type { Project } from '@/engine/project/project.schema';

type Derivation<Result> = (project: Project, catalogue: Catalogue) => Result;

/** Projects and catalogues are immutable, so every mounted screen can share one result. */
function cacheByIdentity<Result>(derive: Derivation<Result>): Derivation<Result> {
  const cache = new WeakMap<Project, { catalogue: Catalogue; result: Result }>();
  return (project, catalogue) => {
    const entry = cache.get(project);
    if (entry?.catalogue === catalogue) {
      return entry.result;
    }
    const result = derive(project, catalogue);
    cache.set(project, { catalogue, result });
    return result;
  };
}

export const getPlan = cacheByIdentity(planSystem);

export const getCart = cacheByIdentity((project, catalogue) =>
  buildCart(project, getPlan(project, catalogue), catalogue),
);
