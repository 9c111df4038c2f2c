import type { ReactElement } from 'react';
import { Polyline } from 'react-native-svg';

import { clamp } from '@/engine/clamp';
import type { Project } from '@/engine/project/project.schema';
import { findWallRoute, FLOOR_PLANS } from '@/engine/vanLayout/floorPlan';
import { BATTERY_POINT_ID, findLayoutPosition } from '@/engine/vanLayout/layoutPosition';
import { colors, conductorColors } from '@/lib/theme';

import { convertToCanvas, type CanvasGeometry } from '../utils/canvasGeometry';

/** Keeps a route that follows a wall inside the van's outline. */
const WALL_INSET = { x: 0.045, y: 0.02 };

interface CableRouteProps {
  project: Project;
  pointId: string;
  geometry: CanvasGeometry;
  isSelected?: boolean;
}

export function CableRoute({
  project,
  pointId,
  geometry,
  isSelected = false,
}: CableRouteProps): ReactElement | null {
  const from = findLayoutPosition(project, BATTERY_POINT_ID);
  const to = findLayoutPosition(project, pointId);
  if (!from || !to || pointId === BATTERY_POINT_ID) {
    return null;
  }
  const points = findWallRoute(FLOOR_PLANS[project.wheelbase], from, to)
    .map(({ x, y }) => ({
      x: clamp(x, WALL_INSET.x, 1 - WALL_INSET.x),
      y: Math.min(y, 1 - WALL_INSET.y),
    }))
    .map((position) => convertToCanvas(geometry, position));

  return (
    <Polyline
      points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={isSelected ? conductorColors.positive : colors.inverseTextMuted}
      strokeWidth={isSelected ? 3.5 : 2}
      strokeLinejoin="round"
    />
  );
}
