import type { Appliance } from '../project/appliance.schema';
import type { Climate } from '../project/project.schema';
import standardApplianceData from './standardAppliances.json';

export const APPLIANCE_GROUPS = ['kitchen', 'comfort', 'work', 'leisure', 'custom'] as const;
export type ApplianceGroup = (typeof APPLIANCE_GROUPS)[number];

export const APPLIANCE_GROUP_LABELS: Record<ApplianceGroup, string> = {
  kitchen: 'Kitchen',
  comfort: 'Comfort',
  work: 'Work',
  leisure: 'Leisure',
  custom: 'Your own',
};

interface StandardAppliance extends Omit<
  Appliance,
  'enabled' | 'custom' | 'qty' | 'mutuallyExclusive'
> {
  group: ApplianceGroup;
  winterHoursPerDay: number;
  /** Explains a figure that builders often misread. */
  hint?: string;
}

export const STANDARD_APPLIANCES = standardApplianceData as readonly StandardAppliance[];

const STANDARD_APPLIANCES_BY_ID = new Map(
  STANDARD_APPLIANCES.map((standard) => [standard.id, standard]),
);

export function findStandardAppliance(applianceId: string): StandardAppliance | undefined {
  return STANDARD_APPLIANCES_BY_ID.get(applianceId);
}

export function getApplianceGroup(applianceId: string): ApplianceGroup {
  return findStandardAppliance(applianceId)?.group ?? 'custom';
}

function createDefaultAppliances(climate: Climate): ReadonlyMap<string, Appliance> {
  const appliances = STANDARD_APPLIANCES.map((standard): Appliance => ({
    id: standard.id,
    name: standard.name,
    watts: standard.watts,
    kind: standard.kind,
    hoursPerDay: climate === 'winter' ? standard.winterHoursPerDay : standard.hoursPerDay,
    enabled: false,
    custom: false,
    surgeFactor: standard.surgeFactor,
    qty: 1,
    hookupOnly: standard.hookupOnly,
    mutuallyExclusive: null,
    circuitCurrentA: standard.circuitCurrentA,
    circuitFuseA: standard.circuitFuseA,
  }));
  return new Map(appliances.map((appliance) => [appliance.id, appliance]));
}

/** The disabled, unedited standard appliances by id. A project does not store these. */
export const DEFAULT_APPLIANCES: Record<Climate, ReadonlyMap<string, Appliance>> = {
  mild: createDefaultAppliances('mild'),
  winter: createDefaultAppliances('winter'),
};

export function areAppliancesEqual(appliance: Appliance, other: Appliance | undefined): boolean {
  const fields = Object.keys(appliance) as (keyof Appliance)[];
  return fields.every((field) => appliance[field] === other?.[field]);
}
