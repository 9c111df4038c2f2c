import { getBottom, getRight, type Point } from '../geometry';
import { BOX } from '../metrics';
import { type Draft, findDisplayCable } from './draft';
import { placeBranchWires } from './placeBranch';
import { placeDataCables } from './placeDataCables';
import { placeFusedWire } from './placeFusedWire';
import { placeSymbol, placeWideBox } from './placeSymbol';
import { placeWire, type Route, routeVertically } from './placeWire';
import {
  APPLIANCE_SIZE,
  CAPTION_CLEARANCE,
  LINK_HEIGHT,
  PITCH,
  snapLowerX,
  TERMINAL_INSET,
} from './spacing';

const FUSE_BOX_WIDTH = 176;
const WAY_HEIGHT = 64;
/** Between a way's positive and its negative. */
const WAY_PITCH = 30;
const WAY_LENGTH = 280;
const WAY_LABEL_OFFSET = 130;
/** From the fuse box to the GX device, which puts its data cables between the busbars' wires. */
const GX_OFFSET = 32;
const GX_RISER_PITCH = 56;
const DISPLAY_WIDTH = 184;

/** A route from a fuse box's right edge, at `start`, through `remainingPoints`. */
function routeWay(start: Point, ...remainingPoints: [Point, ...Point[]]): Route {
  const labelCentre = { x: start.x + WAY_LABEL_OFFSET, y: start.y };
  return { points: [start, ...remainingPoints], labelCentre, captionPlacement: 'along' };
}

function placeAppliance(draft: Draft, nodeId: string, positive: Point, negative: Point): void {
  const x = positive.x + WAY_LENGTH;
  const y = positive.y + (WAY_PITCH - APPLIANCE_SIZE.height) / 2;
  placeSymbol(draft, nodeId, 'box', { x, y, ...APPLIANCE_SIZE });
  placeFusedWire(draft, nodeId, routeWay(positive, { x, y: positive.y }));
  placeWire(draft, `${nodeId}:negative`, routeWay(negative, { x, y: negative.y }));
}

/** The GX device sits above the top way, near the data tracks, and its display takes the row. */
function placeGxDevice(draft: Draft, positive: Point, negative: Point): void {
  const positiveX = positive.x + WAY_LENGTH;
  const negativeX = positiveX + GX_RISER_PITCH;
  const right = positiveX + APPLIANCE_SIZE.width;
  const displayY = positive.y + (WAY_PITCH + APPLIANCE_SIZE.height) / 2 - BOX.height;
  const top = displayY - LINK_HEIGHT - BOX.height;
  const box = placeWideBox(draft, 'gxDevice', { left: positive.x + GX_OFFSET, right, top });
  const y = getBottom(box);
  placeFusedWire(
    draft,
    'gxDevice',
    routeWay(positive, { ...positive, x: positiveX }, { x: positiveX, y }),
  );
  placeWire(
    draft,
    'gxDevice:negative',
    routeWay(negative, { ...negative, x: negativeX }, { x: negativeX, y }),
  );
  placeDataCables(draft, 'gxDevice', { x: box.x + TERMINAL_INSET, y: top });

  const cable = findDisplayCable(draft, 'gxDevice');
  if (cable) {
    placeWideBox(draft, cable.toNode, { left: right - DISPLAY_WIDTH, right, top: displayY });
    placeWire(draft, cable.id, routeVertically(right - CAPTION_CLEARANCE, y, displayY, 'right'));
  }
}

/** Places one row per load, of which a GX device must be the first. Returns the right edge. */
export function layoutFuseBox(
  draft: Draft,
  nodeId: string,
  loadIds: string[],
  { x: left, y: top }: Point,
): number {
  const x = snapLowerX(left + CAPTION_CLEARANCE);
  placeBranchWires(draft, nodeId, x, top);
  const box = placeSymbol(draft, nodeId, 'box', {
    x: x + (PITCH - FUSE_BOX_WIDTH) / 2,
    y: top,
    width: FUSE_BOX_WIDTH,
    height: BOX.height + loadIds.length * WAY_HEIGHT + BOX.padding,
  });

  loadIds.forEach((loadId, index) => {
    const y = top + BOX.height + index * WAY_HEIGHT + (WAY_HEIGHT - WAY_PITCH) / 2;
    const positive = { x: getRight(box), y };
    const negative = { x: getRight(box), y: y + WAY_PITCH };
    if (loadId === 'gxDevice') {
      placeGxDevice(draft, positive, negative);
    } else {
      placeAppliance(draft, loadId, positive, negative);
    }
  });
  return getRight(box) + WAY_LENGTH + APPLIANCE_SIZE.width;
}
