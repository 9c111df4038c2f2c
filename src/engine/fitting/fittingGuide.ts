import type { Plan } from '../plan.types';
import type { Project } from '../project/project.schema';
import { createBankNegativesStep } from './bankNegativesStep';
import { createCableStep } from './cableSteps';
import { listCommissioningSteps } from './commissioningSteps';
import type { FittingGuide, FittingPhase } from './fitting.types';
import { listFuseSteps } from './fuseSteps';
import { listMountingSteps } from './mountingSteps';
import { indexPlan } from './planIndex';
import { listPowerUpSteps, listSolarStartSteps } from './powerUpSteps';
import { listPreparationSteps } from './preparationSteps';
import { buildSettingsSheet } from './settingsSheet';

/** Everything is wired dead. The panels follow the power-up, so their controller meets the battery first. */
const PHASES: readonly Omit<FittingPhase, 'steps'>[] = [
  { id: 'preparation', name: 'Get ready' },
  { id: 'mounting', name: 'Mount the parts' },
  { id: 'distribution', name: 'Busbars and chargers' },
  { id: 'loads', name: '12 V circuits' },
  { id: 'monitoring', name: 'Monitoring' },
  { id: 'mains', name: '230 V wiring' },
  { id: 'batteries', name: 'Battery cables' },
  { id: 'fuses', name: 'Meter checks and fuses' },
  { id: 'powerUp', name: 'First power-up' },
  { id: 'solar', name: 'Solar panels' },
  { id: 'commissioning', name: 'Final tests' },
];

export function buildFittingGuide(project: Project, plan: Plan): FittingGuide {
  const { system } = plan;
  const index = indexPlan(project, plan);
  const settingsSheet = buildSettingsSheet(system);
  const ungroupedSteps = [
    ...listPreparationSteps(plan),
    ...listMountingSteps(plan),
    ...plan.cables.map((cable) => createCableStep(index, cable)),
    ...listFuseSteps(index, plan.fuses),
    createBankNegativesStep(index, plan),
    ...listPowerUpSteps(system, settingsSheet),
    ...(system.solar ? listSolarStartSteps(system.solar) : []),
    ...listCommissioningSteps(plan),
  ];
  const phases = PHASES.map((phase) => ({
    ...phase,
    steps: ungroupedSteps.filter(({ phaseId }) => phaseId === phase.id),
  })).filter(({ steps }) => steps.length > 0);
  return { steps: phases.flatMap(({ steps }) => steps), phases, settingsSheet };
}
