import type { Project } from '../project/project.schema';
import { findWallRoute, FLOOR_PLANS, measureRouteM, type FloorPlan } from './floorPlan';
import { BATTERY_POINT_ID, findLayoutPosition, hasStoredPosition } from './layoutPosition';

const SLACK_FACTOR = 1.1;
/** For the bend and the termination at both ends together. */
const END_ALLOWANCE_M = 0.4;
const BATTERY_TERMINAL_HEIGHT_M = 0.3;
const WORKTOP_HEIGHT_M = 0.9;
/** From the roof gland to the panels' own leads. */
const ROOF_RUN_M = 1;
const CEILING_POINT_IDS = new Set(
  ['ledCeilingLights', 'ledStrip', 'readingLights', 'roofFan', 'starlinkMini'].map(
    (applianceId) => `appliance:${applianceId}`,
  ),
);

/** The length that the floor plan does not show, from the height of the battery terminals. */
function getVerticalRunM(floorPlan: FloorPlan, pointId: string): number {
  const toCeilingM = floorPlan.ceilingHeightM - BATTERY_TERMINAL_HEIGHT_M;
  if (pointId === BATTERY_POINT_ID) {
    return 0;
  }
  if (pointId === 'roofEntry') {
    return toCeilingM + ROOF_RUN_M;
  }
  return CEILING_POINT_IDS.has(pointId) ? toCeilingM : WORKTOP_HEIGHT_M - BATTERY_TERMINAL_HEIGHT_M;
}

/**
 * Returns the one-way length between two layout points, rounded up to 0.1 m. Returns null until
 * the builder has moved one of them, and while either has no position.
 */
export function estimateRouteLengthM(
  project: Project,
  fromPointId: string,
  toPointId: string,
): number | null {
  const isMoved = hasStoredPosition(project, fromPointId) || hasStoredPosition(project, toPointId);
  if (!isMoved || fromPointId === toPointId) {
    return null;
  }
  const from = findLayoutPosition(project, fromPointId);
  const to = findLayoutPosition(project, toPointId);
  if (!from || !to) {
    return null;
  }
  const floorPlan = FLOOR_PLANS[project.wheelbase];
  const horizontalM = measureRouteM(floorPlan, findWallRoute(floorPlan, from, to));
  const verticalM = getVerticalRunM(floorPlan, fromPointId) + getVerticalRunM(floorPlan, toPointId);
  const lengthMm = Math.round(((horizontalM + verticalM) * SLACK_FACTOR + END_ALLOWANCE_M) * 1000);
  return Math.ceil(lengthMm / 100) / 10;
}
