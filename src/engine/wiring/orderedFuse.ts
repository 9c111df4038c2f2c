import { findMinimum } from '../collections';
import { calculateAmpacityA } from './cableSize';
import type { Draft } from './draft';
import { selectFuse, type FuseSelection } from './fuseSelection';
import { DERATING } from './standards';
import type { FuseFamily } from './wiring.types';

/** Beyond this ratio a paid fuse would force a needlessly thick cable. */
const MAX_OVERSIZE_RATIO = 2;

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
  const { catalogue, unusedOrderedQty, componentsBySku, orderedCablesById } = draft;
  if (!fuse || unusedOrderedQty.size === 0 || unusedOrderedQty.get(fuse.item.sku)) return fuse;

  const { gaugeMm2, conductorCount = 1 } = orderedCablesById.get(`${feedId}:positive`) ?? {};
  const kitAmpacityA = gaugeMm2
    ? calculateAmpacityA({ gaugeMm2, conductorCount }, DERATING.none)
    : Infinity;
  const maxRatingA = Math.min(
    fuse.requirement.maxRatingA ?? Infinity,
    MAX_OVERSIZE_RATIO * fuse.ratingA,
    kitAmpacityA,
  );
  // Without a kit to show what this feed had, the rest of another circuit's pack is no evidence.
  const isSpare = (sku: string): boolean =>
    Boolean(unusedOrderedQty.get(sku)) && (Boolean(gaugeMm2) || !componentsBySku.has(sku));
  const paidFuses = families.flatMap(
    (family) => selectFuse(catalogue, { ...fuse.requirement, maxRatingA }, [family], isSpare) ?? [],
  );
  return findMinimum(paidFuses, ({ ratingA }) => [ratingA]) ?? fuse;
}
