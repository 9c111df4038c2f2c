import fc from 'fast-check';

import { planSystem } from '../../planSystem';
import type { Project } from '../../project/project.schema';
import {
  customisedProjectArbitrary,
  projectArbitrary,
  PROPERTY_OPTIONS,
} from '../../testing/arbitraries';
import { testCatalogue } from '../../testing/testCatalogue';

export function getById<T extends { id: string }>(values: readonly T[], id: string | null): T {
  const value = values.find((candidate) => candidate.id === id);
  if (!value) throw new Error(`no value has id=${id}`);
  return value;
}

/** Returns `project` as the server sends it once a kit is paid for. */
export function orderKit(project: Project): Project {
  const orderedCables = planSystem(project, testCatalogue)
    .cables.filter(({ supplied }) => !supplied)
    .map(({ id, label, lengthM, gaugeMm2, conductorCount, fromTermination, toTermination }) => ({
      id,
      label,
      lengthM,
      gaugeMm2,
      conductorCount,
      fromTermination,
      toTermination,
    }));
  return { ...project, schematicUnlocked: true, orderedCables };
}

const lengthArbitrary = fc
  .oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 250 }))
  .map((tenths) => tenths / 10);

/** Any project, with measured lengths of 0.1 to 25 m on up to six of its runs. */
const measuredProjectArbitrary = fc
  .tuple(
    fc.oneof(projectArbitrary, customisedProjectArbitrary),
    fc.array(fc.tuple(fc.nat(), lengthArbitrary), { maxLength: 6 }),
  )
  .map(([project, measurements]) => {
    const { runs } = planSystem(project, testCatalogue);
    const entries = measurements.map(([runIndex, lengthM]) => [
      runs[runIndex % runs.length]?.id,
      lengthM,
    ]);
    return { ...project, measuredLengthsM: Object.fromEntries(entries) };
  });

/** Seeded projects with their plans. A test file samples once and checks every property on them. */
export function samplePlans(sampleCount = PROPERTY_OPTIONS.numRuns) {
  return fc
    .sample(measuredProjectArbitrary, { ...PROPERTY_OPTIONS, numRuns: sampleCount })
    .map((project) => ({ project, plan: planSystem(project, testCatalogue) }));
}
