import { listItems, type Catalogue, type ItemOf } from '../catalogue/catalogue';
import { memoise } from '../memoise';
import { removeFloatError } from '../rounding';
import { getFuseConnector } from './fuseConnector';
import { CABLE_SIZES, FUSE_MARGIN, MAX_BLADE_FUSE_A, STANDARD_FUSE_RATINGS_A } from './standards';
import type { FuseFamily } from './wiring.types';

export interface FuseRequirement {
  currentA: number;
  /** The maker's figure, or the largest fuse downstream. */
  minRatingA: number;
  /** The maker's `manualFuseMaxA`. */
  maxRatingA?: number;
  minInterruptA?: number;
}

export interface FuseSelection {
  item: ItemOf<'fuse'>;
  family: FuseFamily;
  ratingA: number;
  requirement: FuseRequirement;
}

/** Family preferences above the blade range. A MIDI fuse and its holder cost least. */
export const MIDI_FIRST: readonly FuseFamily[] = ['midi', 'mega', 'classT'];
/** A Lynx Distributor holds MEGA fuses. */
export const MEGA_FIRST: readonly FuseFamily[] = ['mega', 'midi', 'classT'];

const DESCENDING_GAUGES_MM2 = CABLE_SIZES.map(({ gaugeMm2 }) => gaugeMm2).reverse();

type FuseIndex = ReadonlyMap<FuseFamily, readonly ItemOf<'fuse'>[]>;

function indexFuses(catalogue: Catalogue): FuseIndex {
  const index = new Map<FuseFamily, ItemOf<'fuse'>[]>();
  const fuses = [...listItems(catalogue, 'fuse')].sort(
    (a, b) => a.specifications.ratedCurrentA - b.specifications.ratedCurrentA,
  );
  for (const fuse of fuses) {
    const { fuseFamily } = fuse.specifications;
    index.set(fuseFamily, [...(index.get(fuseFamily) ?? []), fuse]);
  }
  return index;
}

const getFuseIndex = memoise(indexFuses);

/** In ascending rating. */
function listFuses(catalogue: Catalogue, family: FuseFamily): readonly ItemOf<'fuse'>[] {
  return getFuseIndex(catalogue).get(family) ?? [];
}

export function calculateMinFuseA({ currentA, minRatingA }: FuseRequirement): number {
  return Math.max(removeFloatError(FUSE_MARGIN * currentA), minRatingA);
}

/** Infinity above the largest standard rating. */
function findStandardRatingA(requirement: FuseRequirement): number {
  const minFuseA = calculateMinFuseA(requirement);
  return STANDARD_FUSE_RATINGS_A.find((ratingA) => ratingA >= minFuseA) ?? Infinity;
}

export function isBladeCircuit(requirement: FuseRequirement): boolean {
  return calculateMinFuseA(requirement) <= MAX_BLADE_FUSE_A;
}

/** Selects the smallest adequate fuse of the first of `families` that has one. */
export function selectFuse(
  catalogue: Catalogue,
  requirement: FuseRequirement,
  families: readonly FuseFamily[],
  isEligible?: (item: ItemOf<'fuse'>) => boolean,
): FuseSelection | null {
  const { currentA, maxRatingA = Infinity, minInterruptA = 0 } = requirement;
  const standardRatingA = findStandardRatingA(requirement);
  for (const family of families) {
    const item = listFuses(catalogue, family).find((fuse) => {
      const { specifications } = fuse;
      return (
        specifications.ratedCurrentA >= standardRatingA &&
        (specifications.maxContinuousLoadAt20CA ?? Infinity) >= currentA &&
        specifications.interruptRatingA >= minInterruptA &&
        (isEligible?.(fuse) ?? true)
      );
    });
    if (item && item.specifications.ratedCurrentA <= maxRatingA) {
      return { item, family, ratingA: item.specifications.ratedCurrentA, requirement };
    }
  }
  return null;
}

/**
 * Selects a blade fuse where one is large enough, otherwise one of `boltedFamilies` whose holder
 * takes a cable of `cableAreaMm2`, or comes closest to it.
 */
export function selectBranchFuse(
  catalogue: Catalogue,
  requirement: FuseRequirement,
  boltedFamilies: readonly FuseFamily[],
  cableAreaMm2 = 0,
): FuseSelection | null {
  if (isBladeCircuit(requirement)) return selectFuse(catalogue, requirement, ['blade']);
  for (const gaugeMm2 of DESCENDING_GAUGES_MM2) {
    const takesCable = (item: ItemOf<'fuse'>): boolean =>
      getFuseConnector(item).maxGaugeMm2 >= Math.min(cableAreaMm2, gaugeMm2);
    const fuse = selectFuse(catalogue, requirement, boltedFamilies, takesCable);
    if (fuse) return fuse;
  }
  return null;
}

export function findLargestFuseA(feeds: readonly { fuse: FuseSelection | null }[]): number {
  return feeds.reduce((largestA, { fuse }) => Math.max(largestA, fuse?.ratingA ?? 0), 0);
}
