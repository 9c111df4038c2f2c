import type { ReactElement } from 'react';

import type { Category, ItemOf } from '@/engine/catalogue/catalogue';
import type { CatalogueItem } from '@/lib/generated/api';

import { CABLE_DRAWINGS } from './cableDrawings';
import { CHARGING_DRAWINGS } from './chargingDrawings';
import { DISTRIBUTION_DRAWINGS } from './distributionDrawings';
import { BOLTED_FUSE_DRAWINGS, drawBladeFuse } from './fuseDrawings';
import { POWER_DRAWINGS } from './powerDrawings';

/** The width and height of every drawing's coordinate system. */
export const DRAWING_SIZE = 56;

/** Keyed by category, or by a subtype in the item's specifications. */
const DRAWINGS = {
  ...POWER_DRAWINGS,
  ...CHARGING_DRAWINGS,
  ...BOLTED_FUSE_DRAWINGS,
  ...DISTRIBUTION_DRAWINGS,
  ...CABLE_DRAWINGS,
  fuse: BOLTED_FUSE_DRAWINGS.mega,
  monitor: POWER_DRAWINGS.shuntWithDisplay,
  mainsPart: DISTRIBUTION_DRAWINGS.consumerUnit,
  solarPart: CHARGING_DRAWINGS.solarConnector,
  mc4Pair: CHARGING_DRAWINGS.solarConnector,
  mc4Splitter: CHARGING_DRAWINGS.solarConnector,
};

const LEAD_PART_TYPES: readonly ItemOf<'accessory'>['specifications']['partType'][] = [
  'veDirectCable',
  'rj45Cable',
  'mainsCord',
  'temperatureSensor',
];

export function selectCategoryDrawing(category: Category): ReactElement {
  return DRAWINGS[category];
}

export function selectItemDrawing({ category, specifications }: CatalogueItem): ReactElement {
  switch (category) {
    case 'fuse':
      return specifications.fuseFamily === 'blade'
        ? drawBladeFuse(specifications.ratedCurrentA)
        : DRAWINGS[specifications.fuseFamily];
    case 'fuseHolder':
      return specifications.fusePositionCount > 1 ? DRAWINGS.fuseBox : DRAWINGS.fuseHolder;
    case 'monitor':
      return DRAWINGS[specifications.deviceType];
    case 'solarPart':
    case 'mainsPart':
      return DRAWINGS[specifications.partType];
    case 'accessory':
      return LEAD_PART_TYPES.includes(specifications.partType) ? DRAWINGS.lead : DRAWINGS.accessory;
    default:
      return DRAWINGS[category];
  }
}
