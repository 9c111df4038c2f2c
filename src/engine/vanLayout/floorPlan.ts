import type { LayoutPosition, Wheelbase } from '../project/project.schema';

/** Bumper-to-door dimensions of a typical panel van. */
export interface FloorPlan {
  lengthM: number;
  widthM: number;
  /** From the front bumper to the start of the living space. */
  cabLengthM: number;
  ceilingHeightM: number;
}

export const FLOOR_PLANS: Record<Wheelbase, FloorPlan> = {
  short: { lengthM: 4.9, widthM: 1.8, cabLengthM: 2.1, ceilingHeightM: 1.6 },
  medium: { lengthM: 5.8, widthM: 1.9, cabLengthM: 2.2, ceilingHeightM: 1.9 },
  long: { lengthM: 6.7, widthM: 1.9, cabLengthM: 2.3, ceilingHeightM: 2 },
};

/** Returns the polyline from `from` to its nearest side wall, along the walls, and out to `to`. */
export function findWallRoute(
  floorPlan: FloorPlan,
  from: LayoutPosition,
  to: LayoutPosition,
): LayoutPosition[] {
  const fromWall = { x: Math.round(from.x), y: from.y };
  const toWall = { x: Math.round(to.x), y: to.y };
  if (fromWall.x === toWall.x) {
    return [from, fromWall, toWall, to];
  }
  const measureDetour = (y: number): number => Math.abs(from.y - y) + Math.abs(to.y - y);
  const bulkheadY = floorPlan.cabLengthM / floorPlan.lengthM;
  const rearY = 1;
  const y = measureDetour(bulkheadY) <= measureDetour(rearY) ? bulkheadY : rearY;
  return [from, fromWall, { x: fromWall.x, y }, { x: toWall.x, y }, toWall, to];
}

export function measureRouteM(floorPlan: FloorPlan, route: readonly LayoutPosition[]): number {
  return route.reduce((totalM, position, index) => {
    const previous = route[index - 1] ?? position;
    const acrossM = Math.abs(position.x - previous.x) * floorPlan.widthM;
    const alongM = Math.abs(position.y - previous.y) * floorPlan.lengthM;
    return totalM + acrossM + alongM;
  }, 0);
}
