import type { Category } from '@/engine/catalogue/catalogue';

/** The headings of the shopping list, in display order. */
export const DEPARTMENTS = [
  'Power',
  'Charging',
  'Monitoring',
  'Protection',
  'Mains',
  'Accessories',
] as const;
export type Department = (typeof DEPARTMENTS)[number];

export const DEPARTMENTS_BY_CATEGORY: Record<Category, Department> = {
  battery: 'Power',
  bms: 'Power',
  inverter: 'Power',
  inverterCharger: 'Power',
  solarPanel: 'Charging',
  solarController: 'Charging',
  solarPart: 'Charging',
  dcdcCharger: 'Charging',
  mainsCharger: 'Charging',
  monitor: 'Monitoring',
  fuse: 'Protection',
  fuseHolder: 'Protection',
  distributor: 'Protection',
  busbar: 'Protection',
  batterySwitch: 'Protection',
  mainsPart: 'Mains',
  accessory: 'Accessories',
  cable: 'Accessories',
  termination: 'Accessories',
  heatShrink: 'Accessories',
  kitService: 'Accessories',
};
