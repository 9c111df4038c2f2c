import { clamp } from '../clamp';
import type { LayoutPosition, Project } from '../project/project.schema';

const POSITION_FRACTION_DIGITS = 3;

function normaliseFraction(fraction: number): number {
  return Number(clamp(fraction, 0, 1).toFixed(POSITION_FRACTION_DIGITS));
}

/** A position outside the floor plan moves to its nearest edge. */
export function moveLayoutPoint(
  project: Project,
  pointId: string,
  { x, y }: LayoutPosition,
): Project {
  const position = { x: normaliseFraction(x), y: normaliseFraction(y) };
  return { ...project, layoutPositions: { ...project.layoutPositions, [pointId]: position } };
}

export function resetLayout(project: Project): Project {
  return { ...project, layoutPositions: {} };
}

export function setMeasuredLength(project: Project, runId: string, lengthM: number): Project {
  return { ...project, measuredLengthsM: { ...project.measuredLengthsM, [runId]: lengthM } };
}

export function clearMeasuredLength(project: Project, runId: string): Project {
  const entries = Object.entries(project.measuredLengthsM).filter(([id]) => id !== runId);
  return { ...project, measuredLengthsM: Object.fromEntries(entries) };
}
