import { getBottom, getCentre, getRight, type Rect } from '../geometry';
import { type Draft, getCable, startSection } from './draft';
import { placeSourceBranch } from './placeBranch';
import { placeBox, placeChassis } from './placeSymbol';
import { placeWire, prependCorner, routeVertically } from './placeWire';
import { COLUMN_GAP, PITCH, ROW_HEIGHT } from './spacing';

/** Fits a consumer unit's name on one line. */
const BOX_WIDTH = 240;
const BOND = { length: 136, labelOffset: 78, drop: 20 };
/** The space that a bond needs beyond a column's own left margin. */
const BOND_CLEARANCE = 124;

function placeBond(draft: Draft, cableId: string, box: Rect): void {
  const { y } = getCentre(box);
  const end = { x: box.x - BOND.length, y: y + BOND.drop };
  placeChassis(draft, end);
  placeWire(draft, cableId, {
    points: [{ x: box.x, y }, { x: end.x, y }, end],
    labelCentre: { x: box.x - BOND.labelOffset, y },
    captionPlacement: 'around',
  });
}

/** Places the node that supplies `box` through `cableId` in the row above it. */
function placeSupply(draft: Draft, cableId: string, x: number, box: Rect): Rect {
  const supply = placeBox(
    draft,
    getCable(draft, cableId).fromNode,
    x,
    box.y - ROW_HEIGHT,
    BOX_WIDTH,
  );
  placeWire(draft, cableId, routeVertically(x, getBottom(supply), box.y, 'right'));
  return supply;
}

/** Places the node that `box` supplies through `cableId` in the row above it. */
function placeOutput(draft: Draft, cableId: string, x: number, box: Rect): Rect {
  const output = placeBox(draft, getCable(draft, cableId).toNode, x, box.y - ROW_HEIGHT, BOX_WIDTH);
  const isBesideBox = x > getRight(box);
  const startY = isBesideBox ? getCentre(box).y : box.y;
  const ascent = routeVertically(x, startY, getBottom(output), 'right');
  placeWire(draft, cableId, isBesideBox ? prependCorner(getRight(box), ascent) : ascent);
  return output;
}

/** Places the inlet and the consumer unit above `box`, and returns the consumer unit. */
function placeHookup(draft: Draft, outputCableId: string, x: number, box: Rect): Rect {
  const unit = placeSupply(draft, outputCableId, x, box);
  placeSupply(draft, 'mains:inlet', x, unit);
  placeBond(draft, 'bond:mains', unit);
  return unit;
}

function getNextColumnX(box: Rect): number {
  return getRight(box) + 2 * COLUMN_GAP + BOX_WIDTH / 2;
}

function layoutMainsCharger(draft: Draft, left: number): { hookupUnit: Rect; right: number } {
  startSection(draft, 'Hookup');
  const { x, box, right } = placeSourceBranch(draft, 'mainsCharger', left + BOND_CLEARANCE);
  const socket = placeSupply(draft, 'mains:charger', x + PITCH / 2, box);
  const hookupUnit = placeHookup(draft, 'mains:chargerSocket', x + PITCH / 2, socket);
  if (getCable(draft, 'mains:sockets').fromNode !== 'hookupUnit') {
    return { hookupUnit, right };
  }
  const socketsX = getNextColumnX(hookupUnit);
  placeOutput(draft, 'mains:sockets', socketsX, hookupUnit);
  // The sockets overhang the inverter's bond.
  return { hookupUnit, right: Math.max(right, socketsX - BOND.length) };
}

/** `hookupUnit` is null unless the mains charger's column has already placed it. */
function layoutInverter(draft: Draft, left: number, hookupUnit: Rect | null): void {
  startSection(draft, hookupUnit ? 'Inverter' : 'Hookup and inverter');
  const column = placeSourceBranch(draft, 'inverter', left + BOND_CLEARANCE);
  const { box } = column;
  const x = column.x + PITCH / 2;
  placeBond(draft, 'bond:inverter', box);

  const hasInput = draft.cablesById.has('mains:inverterInput');
  if (!hookupUnit) {
    placeHookup(draft, 'mains:inverterInput', x, box);
  } else if (hasInput) {
    const descent = routeVertically(x, getCentre(hookupUnit).y, box.y, 'right');
    placeWire(draft, 'mains:inverterInput', prependCorner(getRight(hookupUnit), descent));
  }
  const outputX = hasInput ? getNextColumnX(box) : x;
  const unit = placeOutput(draft, 'mains:inverterOutput', outputX, box);
  placeOutput(draft, hasInput ? 'mains:sockets' : 'mains:inverterSockets', outputX, unit);
}

export function layoutMains(draft: Draft, left: number): void {
  const charger = draft.nodesById.has('mainsCharger') ? layoutMainsCharger(draft, left) : null;
  if (draft.nodesById.has('inverter')) {
    layoutInverter(draft, charger ? charger.right + COLUMN_GAP : left, charger?.hookupUnit ?? null);
  }
}
