import { planSystem } from '../../planSystem';
import type { Project } from '../../project/project.schema';
import { buildAppliance, buildProject } from '../../testing/buildProject';
import { testCatalogue } from '../../testing/testCatalogue';
import { getDefaultConditions, type TripConditions } from '../conditions';

/** One 190 W panel. */
export const PANEL_CHOICE = {
  source: 'catalogue',
  sku: 'SPM041903903',
  qty: 1,
  ownedQty: 0,
} as const;

interface ForecastPlanOptions extends Partial<Project> {
  loadW?: number;
  maxChargeA?: number;
}

/** A 2,560 Wh battery, a constant DC load, a 30 A DC-DC charger and a 0.012 W shunt. */
export function buildForecastPlan({
  loadW = 20,
  maxChargeA = 100,
  partChoices,
  ...overrides
}: ForecastPlanOptions = {}) {
  const project = buildProject({
    usage: 'weekend',
    systemTier: 'premium',
    monitorTier: 'shunt',
    cooking: 'gas',
    alternatorA: 140,
    roofAreaM2: partChoices?.solarPanel ? 3 : 0,
    appliances: [buildAppliance({ kind: 'DC', watts: loadW, hoursPerDay: 24 })],
    partChoices: {
      battery: {
        source: 'custom',
        name: 'Test battery',
        qty: 1,
        capacityAh: 200,
        maxDischargeA: 200,
        maxChargeA,
        selfHeating: false,
        terminalStud: 'M8',
      },
      ...partChoices,
    },
    ...overrides,
  });
  return planSystem(project, testCatalogue);
}

/** Defaults to October in southern England: 1.92 kWh/m² a day. */
export function buildConditions(overrides: Partial<TripConditions> = {}) {
  return { ...getDefaultConditions({ climate: 'mild' }), ...overrides };
}
