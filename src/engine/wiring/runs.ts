import type { Wheelbase } from '../project/project.schema';
import { BATTERY_POINT_ID } from '../vanLayout/layoutPosition';
import { estimateRouteLengthM } from '../vanLayout/routeLength';
import type { Draft } from './draft';
import type { CircuitId, LengthSource, Run } from './wiring.types';

/** Default one-way lengths. */
const VAN_LENGTHS_M: Record<Wheelbase, number> = { short: 3, medium: 4, long: 5 };
const COMPARTMENT_LENGTHS_M = { equipment: 1, link: 0.5 };

export interface RunDescription {
  id: string;
  name: string;
  circuitId: CircuitId;
  /** Selects the default length. */
  span: 'van' | keyof typeof COMPARTMENT_LENGTHS_M;
  /** The layout point of the end outside the battery compartment, where there is one. */
  remotePoint?: string;
}

function resolveLength(
  { project }: Draft,
  { id, span, remotePoint }: RunDescription,
): [number, LengthSource] {
  const measuredM = project.measuredLengthsM[id];
  if (measuredM !== undefined) return [measuredM, 'measured'];
  const layoutM = remotePoint ? estimateRouteLengthM(project, BATTERY_POINT_ID, remotePoint) : null;
  if (layoutM !== null) return [layoutM, 'layout'];
  return [
    span === 'van' ? VAN_LENGTHS_M[project.wheelbase] : COMPARTMENT_LENGTHS_M[span],
    'default',
  ];
}

export function addRun(draft: Draft, description: RunDescription): Run {
  const { id, name, circuitId, remotePoint = BATTERY_POINT_ID } = description;
  const [lengthM, lengthSource] = resolveLength(draft, description);
  const run = {
    id,
    name,
    circuitId,
    lengthM,
    lengthSource,
    fromPoint: BATTERY_POINT_ID,
    toPoint: remotePoint,
  };
  draft.runs.push(run);
  return run;
}
