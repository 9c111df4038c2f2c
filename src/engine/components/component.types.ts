import type { CatalogueItem } from '@/lib/generated/api';

import type { MainRole } from '../project/partChoice.schema';

export type ComponentRole =
  | MainRole
  | 'bms'
  | 'shunt'
  | 'gxController'
  | 'accessory'
  | 'isolator'
  | 'busbar'
  | 'distributor'
  | 'fuse'
  | 'fuseHolder'
  | 'fuseBox'
  | 'pvIsolator'
  | 'solarPart'
  | 'consumerUnit'
  | 'mainsPart'
  | 'dataCable';

/** Need against rating, both in `unit`. */
export interface Rating {
  required: number;
  provided: number;
  unit: 'Ah' | 'W' | 'A';
}

/** A row of the detail sheet, such as "Daily use" and "1,240 Wh". */
export interface CalculationStep {
  label: string;
  value: string;
}

/** A part that sizing or wiring has selected, with its explanation. */
export interface SelectedComponent {
  role: ComponentRole;
  /** Another brand's part is a synthetic item that is absent from the catalogue. */
  item: CatalogueItem;
  /** Single units. The cart converts them to packs. */
  qty: number;
  /** What the part is, such as "Battery". */
  title: string;
  /** The main figure, such as "400 Ah". */
  headline?: string;
  reason: string;
  rating?: Rating;
  calculation?: CalculationStep[];
  /** For a protective part: phrases that complete "It protects …". */
  protects?: string[];
}

export type Ownership = 'recommended' | 'chosen' | 'owned' | 'ordered';

export interface PlanComponent extends SelectedComponent {
  /** Unique in a plan. */
  id: string;
  sku: string;
  ownership: Ownership;
  /** Units of `qty` that the builder already had. */
  ownedQty: number;
  /** Units of `qty` that paid orders cover. */
  orderedQty: number;
}
