import { DEFAULT_APPLIANCES } from '../appliances/standardAppliances';
import { applianceSchema, type Appliance } from '../project/appliance.schema';
import type { Project } from '../project/project.schema';
import { createProjectFromAnswers, type QuizAnswers } from '../project/quizAnswers';

const DEFAULT_ANSWERS: QuizAnswers = {
  vanModel: 'Ford Transit',
  wheelbase: 'medium',
  roofAreaM2: 4,
  usage: 'weekend',
  tripDays: 7,
  offGridDays: 3,
  climate: 'mild',
  cooking: 'gas',
  alternatorA: 150,
};

/** A premium project with the quiz preset for its answers, unless `appliances` is given. */
export function buildProject(overrides: Partial<Project> = {}): Project {
  const { usage, climate, cooking } = { ...DEFAULT_ANSWERS, ...overrides };
  const answers = { ...DEFAULT_ANSWERS, usage, climate, cooking };
  return {
    ...createProjectFromAnswers({ id: 'project-1', name: 'Highlands tourer' }, answers),
    ...overrides,
  };
}

/** An enabled custom DC appliance of 100 Wh a day. */
export function buildAppliance(overrides: Partial<Appliance> = {}): Appliance {
  return applianceSchema.parse({
    id: 'custom-1',
    name: 'Projector',
    watts: 50,
    kind: 'DC',
    hoursPerDay: 2,
    enabled: true,
    custom: true,
    ...overrides,
  });
}

/** An enabled custom 2000 W kettle. */
export function buildKettle(overrides: Partial<Appliance> = {}): Appliance {
  return buildAppliance({
    id: 'kettle',
    name: 'Kettle',
    kind: 'AC',
    watts: 2000,
    hoursPerDay: 0.2,
    ...overrides,
  });
}

/** An enabled standard appliance with its mild-climate hours. */
export function buildStandardAppliance(id: string, overrides: Partial<Appliance> = {}): Appliance {
  return applianceSchema.parse({ ...DEFAULT_APPLIANCES.mild.get(id), enabled: true, ...overrides });
}
