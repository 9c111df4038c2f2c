/** Fine-stranded copper rated 90 °C, at 30 °C ambient. Ascending. */
export const CABLE_SIZES = [
  { gaugeMm2: 1.5, ampacityA: 21 },
  { gaugeMm2: 2.5, ampacityA: 30 },
  { gaugeMm2: 4, ampacityA: 40 },
  { gaugeMm2: 6, ampacityA: 50 },
  { gaugeMm2: 10, ampacityA: 70 },
  { gaugeMm2: 16, ampacityA: 100 },
  { gaugeMm2: 25, ampacityA: 140 },
  { gaugeMm2: 35, ampacityA: 185 },
  { gaugeMm2: 50, ampacityA: 230 },
  { gaugeMm2: 70, ampacityA: 285 },
  { gaugeMm2: 95, ampacityA: 330 },
  { gaugeMm2: 120, ampacityA: 400 },
];

export const MAX_GAUGE_MM2 = Math.max(...CABLE_SIZES.map(({ gaugeMm2 }) => gaugeMm2));

export const COPPER_RESISTIVITY_OHM_MM2_PER_M = 0.0172;
export const MAX_DROP_PCT = 3;

/** Ampacity factors. */
export const DERATING = { none: 1, bundled: 0.7, engineBay: 0.82 } as const;

export const MAX_FUSE_A = 600;
export const STANDARD_FUSE_RATINGS_A = [
  3, 5, 10, 15, 20, 25, 30, 40, 50, 60, 70, 80, 100, 125, 150, 175, 200, 225, 250, 300, 350, 400,
  500,
].concat(MAX_FUSE_A);
/** The minimum ratio of a fuse's rating to its circuit's current. */
export const FUSE_MARGIN = 1.25;
export const MAX_BLADE_FUSE_A = 30;
/** A lithium battery's prospective short-circuit current: 5 kA per 100 Ah. */
export const FAULT_CURRENT_A_PER_AH = 50;

/** The ratio of a PV cable's design current to the array's short-circuit current. */
export const PV_CURRENT_FACTOR = 1.56;
export const MIN_PV_GAUGE_MM2 = 4;

export const MAINS_VOLTAGE_V = 230;
export const MAINS_CIRCUITS = {
  full: { breakerA: 16, gaugeMm2: 2.5 },
  light: { breakerA: 10, gaugeMm2: 1.5 },
} as const;
export type MainsCircuit = (typeof MAINS_CIRCUITS)[keyof typeof MAINS_CIRCUITS];
export const EARTH_BOND_MM2 = 6;

/** The length of the only unfused positives: from a battery or busbar to a fuse holder. */
export const UNFUSED_LEAD_LENGTH_M = 0.2;
/** A nominal length for a lead that comes with a product, where the catalogue has no figure. */
export const ATTACHED_LEAD_LENGTH_M = 1;
