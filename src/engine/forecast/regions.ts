export const REGION_IDS = [
  'southernEngland',
  'northernEngland',
  'scotland',
  'alps',
  'southernSpain',
] as const;
export type RegionId = (typeof REGION_IDS)[number];

interface Region {
  name: string;
  latitudeDeg: number;
  /** The daily mean on a horizontal surface, January to December. */
  irradiationKwhPerM2: readonly number[];
  caveat?: string;
}

/** The sources are in docs/forecast.md. */
export const REGIONS: Record<RegionId, Region> = {
  southernEngland: {
    name: 'Southern England',
    latitudeDeg: 50.9,
    irradiationKwhPerM2: [0.84, 1.49, 2.62, 4.13, 5.02, 5.64, 5.21, 4.44, 3.31, 1.92, 1.06, 0.65],
  },
  northernEngland: {
    name: 'Northern England',
    latitudeDeg: 54.4,
    irradiationKwhPerM2: [0.6, 1.22, 2.28, 3.65, 4.7, 4.75, 4.56, 3.74, 2.76, 1.54, 0.77, 0.48],
  },
  scotland: {
    name: 'Scotland',
    latitudeDeg: 55.9,
    irradiationKwhPerM2: [0.46, 1.1, 2.11, 3.55, 4.7, 4.63, 4.44, 3.6, 2.42, 1.32, 0.6, 0.36],
    caveat: 'The Highlands get less winter sun than this.',
  },
  alps: {
    name: 'The Alps',
    latitudeDeg: 46.2,
    irradiationKwhPerM2: [1.34, 2.38, 3.78, 5.13, 5.89, 6.54, 6.4, 5.46, 4.23, 2.7, 1.52, 1.02],
    caveat: 'Snow on the panels or a mountain’s shadow can cut winter solar to nothing.',
  },
  southernSpain: {
    name: 'Southern Spain',
    latitudeDeg: 37.4,
    irradiationKwhPerM2: [2.42, 3.37, 4.81, 5.43, 6.94, 7.18, 7.52, 6.82, 5.35, 3.74, 2.54, 2.17],
  },
};
