import type { Rect } from '../geometry';
import { BOX } from '../metrics';
import type { Draft } from './draft';
import { placeFusedWire } from './placeFusedWire';
import { placeWideBox } from './placeSymbol';
import { placeWire, routeVertically } from './placeWire';
import {
  CAPTION_CLEARANCE,
  FUSED_LINK_HEIGHT,
  LINK_HEIGHT,
  NEGATIVE_BUSBAR_Y,
  PITCH,
  POSITIVE_BUSBAR_Y,
  snapUpperX,
  TERMINAL_INSET,
} from './spacing';

/** Level with the fuse, where the negative wire has no caption. */
const DATA_LABEL_Y = POSITIVE_BUSBAR_Y - LINK_HEIGHT / 2;

interface SourceColumn {
  /** The x of the positive wire. The negative is one `PITCH` to its right. */
  x: number;
  box: Rect;
  /** The right edge of the box and of the captions below it. */
  right: number;
}

/** Places the fused positive at `x` and the negative beside it, from the busbars to `endY`. */
export function placeBranchWires(draft: Draft, nodeId: string, x: number, endY: number): void {
  const positiveRoute = routeVertically(x, POSITIVE_BUSBAR_Y, endY, 'left');
  // Below the busbars the positive crosses the negative bar before it has room for its fuse.
  const clearance = endY > NEGATIVE_BUSBAR_Y ? endY - FUSED_LINK_HEIGHT - POSITIVE_BUSBAR_Y : 0;
  placeFusedWire(draft, nodeId, positiveRoute, clearance);
  const negativeRoute = routeVertically(x + PITCH, NEGATIVE_BUSBAR_Y, endY, 'right');
  placeWire(draft, `${nodeId}:negative`, negativeRoute);
}

/** Places a charger or the inverter above the busbars, widened for its data terminals. */
export function placeSourceBranch(draft: Draft, nodeId: string, left: number): SourceColumn {
  const x = snapUpperX(left + CAPTION_CLEARANCE);
  const bottom = POSITIVE_BUSBAR_Y - FUSED_LINK_HEIGHT;
  const boxLeft = x + (PITCH - BOX.width) / 2;
  let boxRight = boxLeft + BOX.width;
  let terminalX = x + PITCH;
  for (const cable of draft.netlist.cables) {
    if (cable.toNode === nodeId && cable.conductorType === 'data') {
      terminalX += 2 * PITCH;
      boxRight = terminalX + TERMINAL_INSET;
      draft.dataDrops.push({ cable, end: { x: terminalX, y: bottom }, labelY: DATA_LABEL_Y });
    }
  }
  const box = placeWideBox(draft, nodeId, {
    left: boxLeft,
    right: boxRight,
    top: bottom - BOX.height,
  });
  placeBranchWires(draft, nodeId, x, bottom);
  return { x, box, right: Math.max(boxRight, x + PITCH + CAPTION_CLEARANCE) };
}
