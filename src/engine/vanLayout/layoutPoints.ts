import type { LayoutPosition, Project } from '../project/project.schema';
import type { Run } from '../wiring/wiring.types';
import { BATTERY_POINT_ID, findLayoutPosition } from './layoutPosition';

const APPLIANCE_POINT_PREFIX = 'appliance:';

const FIXED_POINT_NAMES = new Map([
  [BATTERY_POINT_ID, 'Batteries'],
  ['starterBattery', 'Starter'],
  ['roofEntry', 'Roof entry'],
  ['hookupInlet', 'Hookup'],
  ['sockets', 'Sockets'],
]);

export interface LayoutPoint {
  id: string;
  name: string;
  applianceId: string | null;
  /** Null for an appliance that is not on the floor plan yet. */
  position: LayoutPosition | null;
  /** The runs between this point and the battery compartment. */
  runs: Run[];
}

/** Lists the battery compartment, then the far end of every run that leaves it. */
export function listLayoutPoints(project: Project, runs: readonly Run[]): LayoutPoint[] {
  const runsByPointId = new Map<string, Run[]>([[BATTERY_POINT_ID, []]]);
  for (const run of runs.filter(({ fromPoint, toPoint }) => fromPoint !== toPoint)) {
    const pointId = run.fromPoint === BATTERY_POINT_ID ? run.toPoint : run.fromPoint;
    runsByPointId.set(pointId, [...(runsByPointId.get(pointId) ?? []), run]);
  }
  const appliancesByPointId = new Map(
    project.appliances.map((appliance) => [APPLIANCE_POINT_PREFIX + appliance.id, appliance]),
  );
  return [...runsByPointId].map(([id, pointRuns]) => {
    const appliance = appliancesByPointId.get(id);
    return {
      id,
      name: appliance?.name ?? FIXED_POINT_NAMES.get(id) ?? id,
      applianceId: appliance?.id ?? null,
      position: findLayoutPosition(project, id) ?? null,
      runs: pointRuns,
    };
  });
}
