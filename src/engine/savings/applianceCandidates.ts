import { findAppliance } from '../appliances/applianceEdits';
import { HOB_IDS } from '../appliances/presets';
import type { Catalogue } from '../catalogue/catalogue';
import { findMinimum } from '../collections';
import { listBankFaults, listTierBanks } from '../components/battery/bankOptions';
import { calculateBankRequirement } from '../components/battery/bankRequirement';
import { getShortName } from '../components/reasonText';
import type { ApplianceEnergy } from '../energy/dailyEnergy';
import { calculateLoads, calculatePeakW } from '../energy/loads';
import { formatDuration } from '../format';
import type { Plan } from '../plan.types';
import type { Appliance } from '../project/appliance.schema';
import { LIMITS } from '../project/limits';
import type { Project } from '../project/project.schema';
import { roundDown } from '../rounding';
import type { SavingCandidate } from './saving.types';
import { SUBSTITUTIONS } from './substitutions';

/** Bounds the number of plans that one search builds. */
const MAX_APPLIANCES_PER_RULE = 3;
/** An appliance that runs this long is taken to be one that has to stay on. */
const CONTINUOUS_USE_MIN_HOURS = 8;
const MAX_CUT_FRACTION = 0.5;
const KETTLE_NAME = /kettle/i;

/** Cooling, heating, water, cooking and health: the builder is never asked to use these less. */
const ESSENTIAL_IDS = new Set([
  ...HOB_IDS,
  'compressorFridge',
  'fridgeFreezer',
  'compressorCoolBox',
  'thermoelectricCoolBox',
  'dieselHeater',
  'gasCombiHeater',
  'tankHeater',
  'waterPump',
  'toiletFan',
  'gasAlarm',
  'cpap',
]);

function listOptionalUses(plan: Plan): ApplianceEnergy[] {
  return plan.energy.byAppliance.filter(
    ({ appliance }) =>
      !ESSENTIAL_IDS.has(appliance.id) && appliance.hoursPerDay < CONTINUOUS_USE_MIN_HOURS,
  );
}

export function listSubstitutionCandidates(project: Project, plan: Plan): SavingCandidate[] {
  return SUBSTITUTIONS.flatMap(
    ({ applianceId, substituteId, hoursFactor, ...text }): SavingCandidate[] => {
      const appliance = plan.energy.byAppliance.find(
        (use) => use.appliance.id === applianceId,
      )?.appliance;
      const substitute = findAppliance(project, substituteId);
      if (!appliance || !substitute || substitute.enabled) return [];
      const hoursPerDay = Math.min(appliance.hoursPerDay * hoursFactor, LIMITS.hoursPerDay.max);
      const changes = { enabled: true, hookupOnly: false, qty: appliance.qty, hoursPerDay };
      return [
        {
          ...text,
          id: `substitute:${applianceId}`,
          applianceId,
          changes: [
            { kind: 'appliance', applianceId, changes: { enabled: false } },
            { kind: 'appliance', applianceId: substituteId, changes },
          ],
        },
      ];
    },
  );
}

export function listGasKettleCandidates(project: Project, plan: Plan): SavingCandidate[] {
  const kettle = plan.energy.byAppliance.find(({ appliance }) => KETTLE_NAME.test(appliance.name));
  if (!kettle || project.cooking !== 'gas') return [];
  const applianceId = kettle.appliance.id;
  return [
    {
      id: 'gasKettle',
      applianceId,
      title: 'Boil water on the gas hob',
      tradeOff: `You give up your ${getShortName(kettle.appliance)}, and use a little more gas.`,
      changes: [{ kind: 'appliance', applianceId, changes: { enabled: false } }],
    },
  ];
}

/** Tries the AC appliance with the highest peak power, and those with the highest daily energy. */
export function listHookupOnlyCandidates(plan: Plan): SavingCandidate[] {
  const byEnergy = listOptionalUses(plan)
    .map(({ appliance }) => appliance)
    .filter(({ kind }) => kind === 'AC');
  const byPeak = [...byEnergy].sort((a, b) => calculatePeakW(b) - calculatePeakW(a));
  const appliances = new Set([
    ...byPeak.slice(0, 1),
    ...byEnergy.slice(0, MAX_APPLIANCES_PER_RULE),
  ]);
  return [...appliances].map((appliance) => ({
    id: `hookupOnly:${appliance.id}`,
    applianceId: appliance.id,
    title: `Use your ${getShortName(appliance)} only on hookup`,
    tradeOff: 'You can use it only while the van is plugged in.',
    changes: [{ kind: 'appliance', applianceId: appliance.id, changes: { hookupOnly: true } }],
  }));
}

/** The cut in daily energy that makes the next smaller bank adequate. */
function calculateExcessWh(
  project: Project,
  { energy, system }: Plan,
  catalogue: Catalogue,
): number | null {
  const demand = { ...system, dailyWh: energy.dailyWh, loads: calculateLoads(project.appliances) };
  const requirement = calculateBankRequirement(project, demand);
  const smallerBanks = listTierBanks(catalogue, project.systemTier, requirement).filter(
    (bank) =>
      bank.capacityAh < Math.min(system.bank.capacityAh, requirement.energyAh) &&
      listBankFaults(bank, requirement).length === 0,
  );
  const nextBank = findMinimum(smallerBanks, ({ capacityAh }) => [-capacityAh]);
  return nextBank ? energy.dailyWh * (1 - nextBank.capacityAh / requirement.energyAh) : null;
}

/** Rounds down to five minutes for a use of up to an hour, otherwise to a quarter of an hour. */
function roundHoursDown(hours: number, { hoursPerDay }: Appliance): number {
  const stepsPerHour = hoursPerDay <= 1 ? 12 : 4;
  return roundDown(hours * stepsPerHour) / stepsPerHour;
}

export function listShorterUseCandidates(
  project: Project,
  plan: Plan,
  catalogue: Catalogue,
): SavingCandidate[] {
  const excessWh = calculateExcessWh(project, plan, catalogue);
  if (excessWh === null) return [];
  return listOptionalUses(plan)
    .slice(0, MAX_APPLIANCES_PER_RULE)
    .filter(({ dailyWh }) => dailyWh > excessWh)
    .map(({ appliance, dailyWh }) => ({
      appliance,
      hoursPerDay: roundHoursDown(appliance.hoursPerDay * (1 - excessWh / dailyWh), appliance),
    }))
    .filter(
      ({ appliance, hoursPerDay }) => hoursPerDay >= appliance.hoursPerDay * (1 - MAX_CUT_FRACTION),
    )
    .map(({ appliance, hoursPerDay }) => ({
      id: `shorterUse:${appliance.id}`,
      applianceId: appliance.id,
      title: `Use your ${getShortName(appliance)} ${formatDuration(appliance.hoursPerDay - hoursPerDay)} less a day`,
      tradeOff: `You use it for ${formatDuration(hoursPerDay)} a day instead of ${formatDuration(appliance.hoursPerDay)}.`,
      changes: [{ kind: 'appliance', applianceId: appliance.id, changes: { hoursPerDay } }],
    }));
}
