import type { SelectedSystem } from '../components/selectedSystem.types';
import type { Diagnostic } from '../diagnostic.types';
import { calculateLoads } from '../energy/loads';
import { formatNumber } from '../format';
import type { Project } from '../project/project.schema';
import { calculateChargeLimits } from './chargeLimits';
import { MAINS_CIRCUITS, MAINS_VOLTAGE_V } from './standards';
import type { Cable, CableFault, Run } from './wiring.types';

/** Reports each fault once, on the longest of the runs that were sized together and share it. */
export function diagnoseRedRuns(cables: readonly Cable[], runs: readonly Run[]): Diagnostic[] {
  const faultsByRunId = new Map<string | null, CableFault>();
  for (const { runId, fault } of cables) {
    if (fault) faultsByRunId.set(runId, fault);
  }
  const longestRuns = new Map<CableFault, Run>();
  for (const run of runs) {
    const fault = faultsByRunId.get(run.id);
    // The chassis bond is red only because the main cables are.
    if (!fault || run.circuitId === 'earthing') continue;
    if (run.lengthM > (longestRuns.get(fault)?.lengthM ?? 0)) longestRuns.set(fault, run);
  }
  return Array.from(longestRuns, ([fault, run]) => ({
    code: 'noValidGauge',
    severity: 'error',
    message: `No cable fits “${run.name}”. ${fault.cause}`,
    remedy: fault.remedy,
    runId: run.id,
  }));
}

export function diagnoseHookupLoad({ appliances }: Project): Diagnostic[] {
  const { breakerA } = MAINS_CIRCUITS.full;
  const maxPowerW = breakerA * MAINS_VOLTAGE_V;
  // On hookup, the hookup-only appliances run beside all the others.
  const mainsAppliances = appliances
    .filter(({ kind }) => kind === 'AC')
    .map((appliance) => (appliance.hookupOnly ? { ...appliance, hookupOnly: false } : appliance));
  const { powerW } = calculateLoads(mainsAppliances).acRunning;
  if (powerW <= maxPowerW) return [];
  return [
    {
      code: 'hookupOverload',
      severity: 'warning',
      message: `Your 230 V appliances can draw ${formatNumber(powerW)} W at once, and the sockets’ ${breakerA} A breaker trips above ${formatNumber(maxPowerW)} W.`,
      remedy: 'Use the large appliances one at a time, or choose lower-power ones.',
    },
  ];
}

export function diagnoseSolarLimit(system: SelectedSystem): Diagnostic[] {
  if (!system.solar || calculateChargeLimits(system).solarA > 0) return [];
  return [
    {
      code: 'noChargeCurrentForSolar',
      severity: 'warning',
      role: 'battery',
      message: `Your battery accepts ${formatNumber(system.bank.maxChargeA, 1)} A of charge. A charger that cannot be turned down takes all of that, which leaves none for solar.`,
      remedy: 'Choose a smaller DC-DC or mains charger, or a battery that accepts more current.',
    },
  ];
}
