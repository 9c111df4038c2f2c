import type { CatalogueItem } from '@/lib/generated/api';

import type { Catalogue, Category, ItemOf } from '../catalogue/catalogue';
import type { CatalogueChoice, MainRole } from '../project/partChoice.schema';
import type { Project } from '../project/project.schema';
import { createCustomBattery, createCustomInverter, createCustomPanel } from './customItems';

const CATEGORIES_BY_ROLE = {
  battery: ['battery'],
  bms: ['bms'],
  solarPanel: ['solarPanel'],
  solarController: ['solarController'],
  dcdcCharger: ['dcdcCharger'],
  inverter: ['inverter', 'inverterCharger'],
  mainsCharger: ['mainsCharger'],
  monitor: ['monitor'],
} as const satisfies Record<MainRole | 'bms', readonly Category[]>;

type RetainedRole = keyof typeof CATEGORIES_BY_ROLE;
type ItemOfRole<Role extends RetainedRole> = ItemOf<(typeof CATEGORIES_BY_ROLE)[Role][number]>;

/** A part that the builder has chosen, owns or has paid for. */
export interface RetainedPart<Item> {
  item: Item;
  /** Null leaves the count to the calculation. */
  qty: number | null;
}

/** A role with retained parts selects among them, and ignores the tier's other parts. */
export type RetainedParts = { [Role in RetainedRole]: RetainedPart<ItemOfRole<Role>>[] };

export function isItemOfRole<Role extends RetainedRole>(
  item: CatalogueItem | undefined,
  role: Role,
): item is ItemOfRole<Role> {
  return CATEGORIES_BY_ROLE[role].some((category) => category === item?.category);
}

/** Lists the role's paid parts, the earliest order first. */
export function listOrderedParts<Role extends RetainedRole>(
  project: Project,
  catalogue: Catalogue,
  role: Role,
): RetainedPart<ItemOfRole<Role>>[] {
  return project.orderedLines.flatMap(({ sku, qty }) => {
    const item = catalogue.itemsBySku.get(sku);
    if (!isItemOfRole(item, role)) return [];
    // An edited line is a partial order or includes spares, so its quantity is not the plan's.
    const edit = project.cartOverrides.find((override) => override.sku === sku && !override.added);
    return [{ item, qty: edit ? edit.plannedQty || null : qty }];
  });
}

/** A choice outranks paid parts, which is how a builder upgrades after ordering. */
export function listRetainedParts(project: Project, catalogue: Catalogue): RetainedParts {
  function listParts<Role extends RetainedRole>(
    role: Role,
    choice?: CatalogueChoice | null,
  ): RetainedPart<ItemOfRole<Role>>[] {
    const item = choice ? catalogue.itemsBySku.get(choice.sku) : undefined;
    return choice && isItemOfRole(item, role)
      ? [{ item, qty: choice.qty }]
      : listOrderedParts(project, catalogue, role);
  }

  const { battery, solarPanel, inverter, ...choices } = project.partChoices;
  return {
    battery:
      battery?.source === 'custom'
        ? [{ item: createCustomBattery(battery), qty: battery.qty }]
        : listParts('battery', battery),
    solarPanel:
      solarPanel?.source === 'custom'
        ? [{ item: createCustomPanel(solarPanel), qty: solarPanel.qty }]
        : listParts('solarPanel', solarPanel),
    inverter:
      inverter?.source === 'custom'
        ? [{ item: createCustomInverter(inverter, catalogue), qty: 1 }]
        : listParts('inverter', inverter),
    bms: listParts('bms'),
    solarController: listParts('solarController', choices.solarController),
    dcdcCharger: listParts('dcdcCharger', choices.dcdcCharger),
    mainsCharger: listParts('mainsCharger', choices.mainsCharger),
    // A monitor is up to three devices, so choosing one of them leaves the paid others in place.
    monitor: [...listParts('monitor', choices.monitor), ...listParts('monitor')],
  };
}
