import type { ComponentRole, PlanComponent } from '@/engine/components/component.types';

const SECTION_TITLES = {
  core: null,
  control: 'Charging and monitoring',
  protection: 'Fuses, busbars and isolators',
  mains: 'Mains hookup',
  fittings: 'Fittings and leads',
} as const;

type SectionKey = keyof typeof SECTION_TITLES;

/** In display order. */
const SECTIONS_BY_ROLE: Record<ComponentRole, SectionKey> = {
  battery: 'core',
  solarPanel: 'core',
  inverter: 'core',
  dcdcCharger: 'control',
  solarController: 'control',
  mainsCharger: 'control',
  monitor: 'control',
  bms: 'control',
  shunt: 'control',
  gxController: 'control',
  isolator: 'protection',
  busbar: 'protection',
  distributor: 'protection',
  fuseBox: 'protection',
  fuse: 'protection',
  fuseHolder: 'protection',
  pvIsolator: 'protection',
  consumerUnit: 'mains',
  mainsPart: 'mains',
  solarPart: 'fittings',
  dataCable: 'fittings',
  accessory: 'fittings',
};

const ROLE_ORDER = Object.keys(SECTIONS_BY_ROLE);

export interface ComponentSection {
  key: SectionKey;
  title: string | null;
  /** Supporting parts are rows of one card. Main parts have a card each. */
  isSupporting: boolean;
  data: PlanComponent[];
}

export function buildComponentSections(components: readonly PlanComponent[]): ComponentSection[] {
  const sorted = [...components].sort(
    (a, b) => ROLE_ORDER.indexOf(a.role) - ROLE_ORDER.indexOf(b.role),
  );
  const keys = new Set(sorted.map(({ role }) => SECTIONS_BY_ROLE[role]));
  return [...keys].map((key) => ({
    key,
    title: SECTION_TITLES[key],
    isSupporting: key !== 'core' && key !== 'control',
    data: sorted.filter(({ role }) => SECTIONS_BY_ROLE[role] === key),
  }));
}
