import type { ItemOf } from '../catalogue/catalogue';
import { findMinimum } from '../collections';
import { calculateAmpacityA } from './cableSize';
import type { Draft } from './draft';
import { selectFuse, type FuseSelection } from './fuseSelection';
import { DERATING } from './standards';
import type { FuseFamily } from './wiring.types';

/** Beyond this ratio a paid fuse would force a needlessly thick cable. */
const MAX_OVERSIZE_RATIO = 2;

function findKitAmpacityA({ orderedCablesById }: Draft, feedId: string): number | null {
  const { gaugeMm2, conductorCount = 1 } = orderedCablesById.get(`${feedId}:positive`) ?? {};
  return gaugeMm2 ? calculateAmpacityA({ gaugeMm2, conductorCount }, DERATING.none) : null;
}

/**
 * Returns a larger paid fuse in place of `fuse` after an edit has lowered the current of feed
 * `feedId`. For fuses that protect only a cable, which is then sized to the fuse that is returned.
 */
export function preferOrderedFuse(
  draft: Draft,
  feedId: string,
  fuse: FuseSelection | null,
  families: readonly FuseFamily[],
): FuseSelection | null {
  const { catalogue, unusedOrderedQty, componentsBySku } = draft;
  if (!fuse || unusedOrderedQty.size === 0) return fuse;

  const kitAmpacityA = findKitAmpacityA(draft, feedId);
  const maxRatingA = Math.min(
    fuse.requirement.maxRatingA ?? Infinity,
    MAX_OVERSIZE_RATIO * fuse.ratingA,
    kitAmpacityA ?? Infinity,
  );
  const requirement = { ...fuse.requirement, maxRatingA };
  const findPaidFuse = (
    isEligible: (item: ItemOf<'fuse'>) => boolean,
  ): FuseSelection | undefined => {
    const isAvailable = (item: ItemOf<'fuse'>): boolean =>
      Boolean(unusedOrderedQty.get(item.sku)) && isEligible(item);
    const fuses = families.flatMap(
      (family) => selectFuse(catalogue, requirement, [family], isAvailable) ?? [],
    );
    return findMinimum(fuses, ({ ratingA }) => [ratingA]);
  };
  return (
    findPaidFuse(({ sku, packQuantity }) => packQuantity === 1 || !componentsBySku.has(sku)) ??
    // The rest of another circuit's pack is used only where it changes no cable.
    findPaidFuse((item) => item === fuse.item) ??
    findPaidFuse(() => kitAmpacityA !== null) ??
    fuse
  );
}
