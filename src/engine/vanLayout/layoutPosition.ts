import type { LayoutPosition, Project } from '../project/project.schema';

export const BATTERY_POINT_ID = 'battery';

/** Where most conversions have these parts. Appliances have no typical position. */
const TYPICAL_POSITIONS = new Map<string, LayoutPosition>([
  [BATTERY_POINT_ID, { x: 0.8, y: 0.86 }],
  ['starterBattery', { x: 0.55, y: 0.07 }],
  ['roofEntry', { x: 0.5, y: 0.52 }],
  ['hookupInlet', { x: 0.8, y: 0.66 }],
  ['sockets', { x: 0.2, y: 0.76 }],
]);

export function findLayoutPosition(project: Project, pointId: string): LayoutPosition | undefined {
  return project.layoutPositions[pointId] ?? TYPICAL_POSITIONS.get(pointId);
}

export function hasStoredPosition(project: Project, pointId: string): boolean {
  return pointId in project.layoutPositions;
}
