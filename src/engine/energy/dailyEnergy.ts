import {
  APPLIANCE_GROUPS,
  getApplianceGroup,
  type ApplianceGroup,
} from '../appliances/standardAppliances';
import { sumBy } from '../collections';
import type { Appliance } from '../project/appliance.schema';
import { INVERTER_EFFICIENCY } from './constants';

export interface ApplianceEnergy {
  appliance: Appliance;
  group: ApplianceGroup;
  dailyWh: number;
}

export interface Energy {
  dailyWh: number;
  /** Battery-powered appliances, the largest use first. */
  byAppliance: ApplianceEnergy[];
  /** Groups that use energy, in the order of `APPLIANCE_GROUPS`. */
  byGroup: { group: ApplianceGroup; dailyWh: number }[];
}

export function isBatteryPowered(appliance: Appliance): boolean {
  return appliance.enabled && !appliance.hookupOnly;
}

/** The energy that the appliance takes from the battery each day while it is battery-powered. */
export function calculateApplianceWh({
  watts,
  qty,
  hoursPerDay,
  kind,
}: Pick<Appliance, 'watts' | 'qty' | 'hoursPerDay' | 'kind'>): number {
  return (watts * qty * hoursPerDay) / (kind === 'AC' ? INVERTER_EFFICIENCY : 1);
}

function sumDailyWh(entries: readonly ApplianceEnergy[]): number {
  return sumBy(entries, (entry) => entry.dailyWh);
}

export function calculateEnergy(appliances: readonly Appliance[]): Energy {
  const byAppliance = appliances
    .filter(isBatteryPowered)
    .map((appliance) => ({
      appliance,
      group: getApplianceGroup(appliance.id),
      dailyWh: calculateApplianceWh(appliance),
    }))
    .sort((a, b) => b.dailyWh - a.dailyWh);
  const byGroup = APPLIANCE_GROUPS.map((group) => ({
    group,
    dailyWh: sumDailyWh(byAppliance.filter((entry) => entry.group === group)),
  })).filter(({ dailyWh }) => dailyWh > 0);
  return { dailyWh: sumDailyWh(byAppliance), byAppliance, byGroup };
}
