import type { CableRequirement } from '@/lib/generated/api';

import { NOMINAL_VOLTAGE_V } from '../energy/constants';
import { formatLength, formatNumber } from '../format';
import { removeFloatError, roundDown } from '../rounding';
import {
  CABLE_SIZES,
  COPPER_RESISTIVITY_OHM_MM2_PER_M,
  DERATING,
  MAX_DROP_PCT,
  MAX_GAUGE_MM2,
} from './standards';
import type { CableFault, GaugeLimit } from './wiring.types';

/** The electrical conditions of a cable. */
export interface CableLoad {
  currentA: number;
  /** The current at which the drop is calculated. It differs from `currentA` only for PV. */
  dropCurrentA: number;
  voltageV: number;
  derating: number;
}

interface Conductors {
  gaugeMm2: number;
  conductorCount: number;
}

export interface CableSize {
  gaugeMm2: number | null;
  conductorCount: number;
  gaugeLimit: GaugeLimit | null;
  fault: CableFault | null;
}

export interface SizeRequirement {
  load: CableLoad;
  /** One way. */
  lengthM: number;
  /** True when `lengthM` is the sum of two runs in series. */
  spansTwoRuns?: boolean;
  /** The fuse's rating, or the design current of an unfused PV cable. */
  minAmpacityA: number;
  /** The maker's minimum sizes, in ascending `maxLengthM`. */
  makerCables?: readonly CableRequirement[];
  minGaugeMm2?: number;
  /** The thickest gauge that the run's terminals take. */
  maxGaugeMm2?: number;
  /** Permits two equal conductors per pole. */
  allowsPair?: boolean;
}

const AMPACITIES_A = new Map(CABLE_SIZES.map((size) => [size.gaugeMm2, size.ampacityA]));
const SINGLES = CABLE_SIZES.map(({ gaugeMm2 }) => ({ gaugeMm2, conductorCount: 1 }));
const PAIRS = CABLE_SIZES.map(({ gaugeMm2 }) => ({ gaugeMm2, conductorCount: 2 }));
const SINGLES_THEN_PAIRS = [...SINGLES, ...PAIRS];
const UNIT_CONDUCTOR = { gaugeMm2: 1, conductorCount: 1 };

export function createDcLoad(currentA: number, derating: number = DERATING.none): CableLoad {
  return { currentA, dropCurrentA: currentA, voltageV: NOMINAL_VOLTAGE_V, derating };
}

export function calculateAreaMm2({ gaugeMm2, conductorCount }: Conductors): number {
  return gaugeMm2 * conductorCount;
}

export function calculateAmpacityA(conductors: Conductors, derating: number): number {
  const ampacityA = AMPACITIES_A.get(conductors.gaugeMm2) ?? 0;
  return removeFloatError(ampacityA * conductors.conductorCount * derating);
}

/** The drop out and back, for a one-way `lengthM`. */
export function calculateDropPct(conductors: Conductors, load: CableLoad, lengthM: number): number {
  const resistanceOhm =
    (COPPER_RESISTIVITY_OHM_MM2_PER_M * 2 * lengthM) / calculateAreaMm2(conductors);
  return removeFloatError((100 * resistanceOhm * load.dropCurrentA) / load.voltageV);
}

/** The least cross-section that keeps the drop within its limit. */
export function calculateDropAreaMm2(load: CableLoad, lengthM: number): number {
  return calculateDropPct(UNIT_CONDUCTOR, load, lengthM) / MAX_DROP_PCT;
}

export function createSize(
  { gaugeMm2, conductorCount }: Conductors,
  gaugeLimit: GaugeLimit,
): CableSize {
  return { gaugeMm2, conductorCount, gaugeLimit, fault: null };
}

function createInvalidSize(fault: CableFault): CableSize {
  return { gaugeMm2: null, conductorCount: 1, gaugeLimit: null, fault };
}

/** The size of a run whose current no fuse or no cable can take at any length. */
export function createOverloadedSize(currentA: number): CableSize {
  return createInvalidSize({
    cause: `No 12 V cable and fuse can safely supply this circuit, which draws ${formatNumber(currentA)} A.`,
    remedy: 'Choose lower-power appliances, or switch some off in your appliance list.',
  });
}

function explainNoFit(requirement: SizeRequirement): CableSize {
  const { load, lengthM, minAmpacityA, maxGaugeMm2 = MAX_GAUGE_MM2 } = requirement;
  const candidates = requirement.allowsPair ? PAIRS : SINGLES;
  const largest = candidates.filter(({ gaugeMm2 }) => gaugeMm2 <= maxGaugeMm2).at(-1);
  if (!largest || calculateAmpacityA(largest, load.derating) < minAmpacityA) {
    return maxGaugeMm2 < MAX_GAUGE_MM2
      ? createInvalidSize({
          cause: `Its terminals are too small for a cable that carries ${formatNumber(load.currentA)} A.`,
          remedy: 'Check the ratings that you entered, or choose another part.',
        })
      : createOverloadedSize(load.currentA);
  }
  const maxLengthM = roundDown((10 * MAX_DROP_PCT) / calculateDropPct(largest, load, 1)) / 10;
  return createInvalidSize({
    cause: `Even the thickest cable that fits its terminals loses more than ${MAX_DROP_PCT}% of the voltage over ${formatLength(lengthM)}.`,
    remedy: requirement.spansTwoRuns
      ? `Shorten this run and the one that it joins to ${formatLength(maxLengthM)} or less in total.`
      : `Shorten this run to ${formatLength(maxLengthM)} or less.`,
  });
}

/** Selects the smallest size that meets the drop limit, the ampacity and the maker's minimum. */
export function selectCableSize(requirement: SizeRequirement): CableSize {
  const { load, lengthM, minAmpacityA, makerCables, allowsPair } = requirement;
  const { minGaugeMm2 = 0, maxGaugeMm2 = MAX_GAUGE_MM2 } = requirement;
  const makerCable = makerCables?.find((row) => lengthM <= row.maxLengthM) ?? makerCables?.at(-1);
  const makerAreaMm2 = makerCable ? makerCable.crossSectionMm2 * makerCable.conductorCount : 0;
  const pairCandidates = makerCable?.conductorCount === 2 ? PAIRS : SINGLES_THEN_PAIRS;
  const dropAreaMm2 = calculateDropAreaMm2(load, lengthM);

  // The limit that sets the gauge is the one that rejects the last smaller candidate.
  let gaugeLimit: GaugeLimit = 'minimumSize';
  for (const candidate of allowsPair ? pairCandidates : SINGLES) {
    if (candidate.gaugeMm2 > maxGaugeMm2) continue;
    const areaMm2 = calculateAreaMm2(candidate);
    if (candidate.gaugeMm2 < minGaugeMm2) {
      gaugeLimit = 'minimumSize';
    } else if (areaMm2 < makerAreaMm2) {
      gaugeLimit = 'makerMinimum';
    } else if (calculateAmpacityA(candidate, load.derating) < minAmpacityA) {
      gaugeLimit = 'ampacity';
    } else if (areaMm2 < dropAreaMm2) {
      gaugeLimit = 'voltageDrop';
    } else {
      return createSize(candidate, gaugeLimit);
    }
  }
  return explainNoFit(requirement);
}
