import { getBottom, type Rect } from '../geometry';
import { BOX } from '../metrics';
import { type Draft, findDisplayCable, startSection } from './draft';
import { layoutBatteryBank } from './layoutBatteryBank';
import { addLowerDataDrop, placeDataCables } from './placeDataCables';
import { placeFusedWire } from './placeFusedWire';
import { placeBox, placeChassis, placeWideBox } from './placeSymbol';
import { placeJoint, placeWire, type Route, routeVertically } from './placeWire';
import {
  CAPTION_CLEARANCE,
  FUSED_LINK_HEIGHT,
  LINK_HEIGHT,
  NEGATIVE_BUSBAR_Y,
  PITCH,
  POSITIVE_BUSBAR_Y,
  snapLowerX,
  TERMINAL_INSET,
} from './spacing';

// The x of each vertical wire in this section.
const POSITIVE_X = snapLowerX(PITCH);
const NEGATIVE_X = POSITIVE_X + 8 * PITCH;
const SHUNT_SUPPLY_X = NEGATIVE_X + 2 * PITCH;
const ALLOW_TO_CHARGE_X = POSITIVE_X + 72;
const INNER_DATA_X = NEGATIVE_X - 80;
const OUTER_DATA_X = SHUNT_SUPPLY_X + CAPTION_CLEARANCE;

/** Leaves room left of the isolator for the data lead that returns from the last battery. */
const BMS_LEFT = POSITIVE_X - 104;
/** From the data tracks to the BMS: room for the chassis bond. */
const BMS_CLEARANCE = 120;

/** A route whose label is just above its start, clear of the data tracks. */
function routeUpwards(x: number, startY: number, endY: number): Route {
  const labelCentre = { x, y: startY - LINK_HEIGHT / 2 };
  return { ...routeVertically(x, startY, endY, 'right'), labelCentre };
}

function placeBms(draft: Draft, originY: number): Rect {
  const top = originY + BMS_CLEARANCE;
  for (const joint of draft.netlist.joints) {
    const isPositive = joint.fromTerminal.polarity === 'positive';
    const start = { x: isPositive ? POSITIVE_X : NEGATIVE_X, y: top };
    placeJoint(draft, joint, start, isPositive ? POSITIVE_BUSBAR_Y : NEGATIVE_BUSBAR_Y);
  }
  addLowerDataDrop(draft, 'bms', { x: INNER_DATA_X, y: top }, originY);
  return placeWideBox(draft, 'bms', { left: BMS_LEFT, right: NEGATIVE_X + TERMINAL_INSET, top });
}

/** Places the shunt with its supply wire and its own display, and returns their right edge. */
function placeShunt(draft: Draft, top: number, originY: number, bms: Rect | null): number {
  const terminalXValues = [NEGATIVE_X, SHUNT_SUPPLY_X];
  if (draft.cablesById.has('data:shunt')) {
    const x = bms ? OUTER_DATA_X : INNER_DATA_X;
    addLowerDataDrop(draft, 'shunt', { x, y: top }, originY);
    terminalXValues.push(x);
  }
  const left = Math.min(...terminalXValues) - TERMINAL_INSET;
  const right = Math.max(...terminalXValues) + TERMINAL_INSET;
  const bottom = getBottom(placeWideBox(draft, 'shunt', { left, right, top }));

  const systemY = bms ? getBottom(bms) : NEGATIVE_BUSBAR_Y;
  placeWire(draft, 'main:return', routeUpwards(NEGATIVE_X, top, systemY));
  const supply = routeVertically(SHUNT_SUPPLY_X, POSITIVE_BUSBAR_Y, top, 'right');
  placeFusedWire(draft, 'shunt', supply, top - FUSED_LINK_HEIGHT - POSITIVE_BUSBAR_Y);

  const cable = findDisplayCable(draft, 'shunt');
  if (cable) {
    const display = placeBox(draft, cable.toNode, SHUNT_SUPPLY_X, bottom + LINK_HEIGHT);
    placeWire(draft, cable.id, routeVertically(SHUNT_SUPPLY_X, bottom, display.y, 'right'));
  }
  return Math.max(right, SHUNT_SUPPLY_X + BOX.width / 2);
}

/** The bond goes between the two main conductors, unless the BMS's data cables fill that space. */
function selectBondX(draft: Draft, sectionRight: number): number {
  if (draft.cablesById.has('data:bms')) {
    return snapLowerX(sectionRight);
  }
  return POSITIVE_X + (draft.nodesById.has('bms') ? 6 : 3) * PITCH;
}

/** Returns the right edge of the bond's caption. */
function placeChassisBond(draft: Draft, x: number, originY: number): number {
  const y = originY + LINK_HEIGHT;
  placeChassis(draft, { x, y });
  placeWire(draft, 'bond:chassis', routeVertically(x, NEGATIVE_BUSBAR_Y, y, 'right'));
  return x + CAPTION_CLEARANCE;
}

/** Places everything from the batteries to the busbars, and returns its right edge. */
export function layoutBattery(draft: Draft, originY: number): number {
  startSection(draft, 'Battery');
  const bms = draft.nodesById.has('bms') ? placeBms(draft, originY) : null;
  const top = bms ? getBottom(bms) + LINK_HEIGHT : originY + FUSED_LINK_HEIGHT;
  const isolator = placeBox(draft, 'isolator', POSITIVE_X - TERMINAL_INSET + BOX.width / 2, top);
  const switchedY = bms ? getBottom(bms) : POSITIVE_BUSBAR_Y;
  placeWire(draft, 'main:switched', routeUpwards(POSITIVE_X, top, switchedY));

  const hasShunt = draft.nodesById.has('shunt');
  const right = hasShunt ? placeShunt(draft, top, originY, bms) : NEGATIVE_X + CAPTION_CLEARANCE;
  const positiveEndY = getBottom(isolator);
  const negativeEndY = hasShunt ? positiveEndY : switchedY;
  layoutBatteryBank(
    draft,
    { positiveX: POSITIVE_X, negativeX: NEGATIVE_X, positiveEndY, negativeEndY },
    bms,
  );
  if (bms) {
    placeDataCables(draft, 'bms', { x: ALLOW_TO_CHARGE_X, y: bms.y });
  }

  startSection(draft, 'Chassis bond');
  return Math.max(right, placeChassisBond(draft, selectBondX(draft, right), originY));
}
