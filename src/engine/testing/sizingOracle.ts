// The sizing rules restated with literal figures and exhaustive search. It imports no engine
// logic, so that property tests compare two independent implementations.
import type { Category, ItemOf } from '../catalogue/catalogue';
import type { Inverter } from '../components/selectedSystem.types';
import type { Appliance } from '../project/appliance.schema';
import type { Project } from '../project/project.schema';
import { testCatalogue } from './testCatalogue';

const TOLERANCE = 1e-7;

function sum(values: number[]) {
  return values.reduce((total, value) => total + value, 0);
}

function roundUpWithTolerance(value: number) {
  return Math.max(0, Math.ceil(value - TOLERANCE));
}

function calculateSimultaneousW(appliances: Appliance[], includesSurge: boolean) {
  let sharedW = 0;
  let exclusiveW = 0;
  for (const { kind, watts, qty, surgeFactor, mutuallyExclusive } of appliances) {
    if (kind === 'DC') continue;
    const powerW = watts * qty * (includesSurge ? surgeFactor : 1);
    if (mutuallyExclusive ?? watts >= 500) exclusiveW = Math.max(exclusiveW, powerW);
    else sharedW += powerW;
  }
  return sharedW + exclusiveW;
}

export function calculateExpected(project: Project) {
  const appliances = project.appliances.filter(({ enabled, hookupOnly }) => enabled && !hookupOnly);
  const isWinter = project.climate === 'winter';
  const dailyWh = sum(
    appliances.map(
      ({ watts, hoursPerDay, qty, kind }) =>
        (watts * hoursPerDay * qty) / (kind === 'AC' ? 0.9 : 1),
    ),
  );
  const dayCount = project.usage === 'weekend' ? 2 : Math.min(3, project.offGridDays);
  const dcW = sum(appliances.map(({ kind, watts, qty }) => (kind === 'DC' ? watts * qty : 0)));
  return {
    dailyWh,
    requiredAh: (dailyWh * dayCount * (isWinter ? 1.3 : 1)) / 10.24,
    dischargeA: calculateSimultaneousW(appliances, false) / 10.35 + dcW / 12.8,
    uncappedSolarW: roundUpWithTolerance(dailyWh / (isWinter ? 0.75 : 2.25)),
    roofCapW: Math.floor(project.roofAreaM2 * 200 + TOLERANCE),
    inverterW: Math.max(
      roundUpWithTolerance(calculateSimultaneousW(appliances, true) * 1.25),
      project.cooking === 'induction' ? 3000 : 0,
    ),
  };
}

export function listTierItems<C extends Category>(project: Project, ...categories: C[]) {
  return testCatalogue.items.filter(
    (item): item is ItemOf<C> =>
      categories.includes(item.category as C) && item.tiers.includes(project.systemTier),
  );
}

export function isBankSafe(
  project: Project,
  inverter: Inverter | null,
  { specifications }: ItemOf<'battery'>,
  count: number,
) {
  const inverterVa = inverter?.specifications.apparentPowerVa ?? 0;
  const minimumAh = inverterVa >= 3000 ? (inverter?.specifications.manualMinBatteryAh ?? 0) : 0;
  const dischargeA = calculateExpected(project).dischargeA - TOLERANCE;
  return (
    count * specifications.designDischargeA >= dischargeA &&
    (specifications.maxBankDischargeA ?? Infinity) >= dischargeA &&
    (specifications.maxInverterVa ?? Infinity) >= inverterVa &&
    count * specifications.capacityAh >= minimumAh
  );
}

export function listAdequateBanks(project: Project, inverter: Inverter | null) {
  const items = listTierItems(project, 'battery');
  const requiresHeating =
    project.climate === 'winter' && items.some((item) => item.specifications.selfHeating);
  return items
    .filter((item) => !requiresHeating || item.specifications.selfHeating)
    .flatMap((item) =>
      [1, 2, 3, 4]
        .filter((count) => isBankSafe(project, inverter, item, count))
        .map((count) => ({
          capacityAh: count * item.specifications.capacityAh,
          pricePence: count * item.unitPricePence,
        })),
    )
    .filter(({ capacityAh }) => capacityAh >= calculateExpected(project).requiredAh - TOLERANCE);
}

interface SolarOption {
  panel: ItemOf<'solarPanel'>;
  controller: ItemOf<'solarController'>;
  seriesCount: number;
  parallelCount: number;
}

export function isSolarSafe({ panel, controller, seriesCount, parallelCount }: SolarOption) {
  const { openCircuitVoltageV, shortCircuitCurrentA, ratedPowerW, maxPowerVoltageV } =
    panel.specifications;
  return (
    seriesCount * openCircuitVoltageV * 1.175 < controller.specifications.maxPvVoltageV &&
    parallelCount * shortCircuitCurrentA <= controller.specifications.maxPvShortCircuitA &&
    seriesCount * parallelCount * ratedPowerW <= controller.specifications.nominalPvPowerW &&
    seriesCount * maxPowerVoltageV >= 20
  );
}

export function measureSolar({ panel, controller, seriesCount, parallelCount }: SolarOption) {
  const { ratedPowerW, lengthMm, widthMm } = panel.specifications;
  const count = seriesCount * parallelCount;
  return {
    powerW: count * ratedPowerW,
    areaM2: (count * lengthMm * widthMm) / 1e6,
    pricePence: count * panel.unitPricePence + controller.unitPricePence,
  };
}

const STRING_LAYOUTS = [
  ...[1, 2, 3, 4, 5, 6].map((seriesCount) => ({ seriesCount, parallelCount: 1 })),
  ...[1, 2, 3].map((seriesCount) => ({ seriesCount, parallelCount: 2 })),
];

export function listFittingSolar(project: Project) {
  const { roofCapW } = calculateExpected(project);
  const controllers = listTierItems(project, 'solarController');
  return listTierItems(project, 'solarPanel')
    .flatMap((panel) =>
      controllers.flatMap((controller) =>
        STRING_LAYOUTS.map((layout) => ({ ...layout, panel, controller })),
      ),
    )
    .filter(isSolarSafe)
    .map(measureSolar)
    .filter(({ powerW, areaM2 }) => powerW <= roofCapW && areaM2 <= project.roofAreaM2);
}
