import type { LayoutPosition, Project } from '../project/project.schema';

export const BATTERY_POINT_ID = 'battery';

/** Where most conversions have these parts. Appliances have no typical position. */
const TYPICAL_POSITIONS = new Map<string, LayoutPosition>([
  [BATTERY_POINT_ID, { x: 0.84, y: 0.8 }],
  ['starterBattery', { x: 0.6, y: 0.06 }],
  ['roofEntry', { x: 0.5, y: 0.56 }],
  ['hookupInlet', { x: 0.84, y: 0.92 }],
  ['sockets', { x: 0.16, y: 0.68 }],
]);

export function findLayoutPosition(project: Project, pointId: string): LayoutPosition | undefined {
  return project.layoutPositions[pointId] ?? TYPICAL_POSITIONS.get(pointId);
}

export function hasStoredPosition(project: Project, pointId: string): boolean {
  return pointId in project.layoutPositions;
}
