import { getBottom, getCentre, getRight, type Rect } from '../geometry';
import { BOX } from '../metrics';
import { type Draft, listNodes } from './draft';
import { placeFusedWire } from './placeFusedWire';
import { placeBox, placeSymbol } from './placeSymbol';
import { placeWire, prependCorner, type Route, routeVertically } from './placeWire';
import { BUSBAR_THICKNESS, FUSED_LINK_HEIGHT, LINK_HEIGHT, ROW_HEIGHT } from './spacing';

const BATTERY_WIDTH = 176;
const NEGATIVE_RUNG_LENGTH = 96;
const RUNG_LABEL_OFFSET = 49;
const COMPACT_ROW_HEIGHT = BOX.height + 16;
const BANK_BUSBAR_OVERHANG = 24;
const DATA_RETURN_OFFSET = 48;
const DATA_RETURN_INSET = 36;

/** The two main conductors, which rise from the bank to the isolator and to the shunt or BMS. */
interface Rails {
  positiveX: number;
  negativeX: number;
  positiveEndY: number;
  negativeEndY: number;
}

function routeRung(startX: number, endX: number, y: number): Route {
  return {
    points: [
      { x: startX, y },
      { x: endX, y },
    ],
    labelCentre: { x: endX - Math.sign(endX - startX) * RUNG_LABEL_OFFSET, y },
    captionPlacement: 'around',
  };
}

function placeSingleBattery(draft: Draft, centreX: number, rails: Rails): Rect[] {
  const battery = placeBox(
    draft,
    'battery1',
    centreX,
    rails.positiveEndY + LINK_HEIGHT,
    BATTERY_WIDTH,
  );
  const { y } = getCentre(battery);
  const positive = routeVertically(rails.positiveX, y, rails.positiveEndY, 'right');
  const negative = routeVertically(rails.negativeX, y, rails.negativeEndY, 'right');
  placeFusedWire(draft, 'main', prependCorner(battery.x, positive));
  placeWire(draft, 'main:negative', prependCorner(getRight(battery), negative));
  return [battery];
}

/** Draws the bank as a ladder: each battery is a rung between the two common points. */
function placeParallelBatteries(draft: Draft, centreX: number, rails: Rails): Rect[] {
  const { positiveX, negativeX, positiveEndY, negativeEndY } = rails;
  const rowHeight = draft.nodesById.has('bms') ? ROW_HEIGHT : COMPACT_ROW_HEIGHT;
  const takeOffY = positiveEndY + FUSED_LINK_HEIGHT;
  const batteries = listNodes(draft, 'battery').map(({ id }, index) => {
    const y = takeOffY + BANK_BUSBAR_OVERHANG + index * rowHeight;
    const battery = placeBox(draft, id, centreX, y - BOX.height / 2, BATTERY_WIDTH);
    placeFusedWire(draft, id, routeRung(battery.x, positiveX, y));
    placeWire(draft, `${id}:negative`, routeRung(getRight(battery), negativeX, y));
    return battery;
  });

  const height = (batteries.length - 1) * rowHeight + 2 * BANK_BUSBAR_OVERHANG;
  const bar = { y: takeOffY, width: BUSBAR_THICKNESS, height };
  placeSymbol(draft, 'bankPositive', 'bar', { ...bar, x: positiveX - bar.width / 2 });
  placeSymbol(draft, 'bankNegative', 'bar', { ...bar, x: negativeX - bar.width / 2 });
  placeFusedWire(draft, 'main', routeVertically(positiveX, takeOffY, positiveEndY, 'right'));
  placeWire(draft, 'main:negative', routeVertically(negativeX, takeOffY, negativeEndY, 'right'));
  return batteries;
}

/** Chains the batteries' data leads from the BMS and back to it, around the positive rail. */
function placeBmsLoop(draft: Draft, batteries: Rect[], bms: Rect, x: number): void {
  let y = getBottom(bms);
  batteries.forEach((battery, index) => {
    placeWire(draft, `data:battery${index + 1}`, routeVertically(x, y, battery.y, 'right'));
    y = getBottom(battery);
  });
  const returnX = bms.x + DATA_RETURN_INSET;
  const returnY = y + DATA_RETURN_OFFSET;
  placeWire(draft, 'data:batteryReturn', {
    points: [
      { x, y },
      { x, y: returnY },
      { x: returnX, y: returnY },
      { x: returnX, y: getBottom(bms) },
    ],
    labelCentre: { x: x - BOX.width, y: returnY },
    captionPlacement: 'along',
  });
}

export function layoutBatteryBank(draft: Draft, rails: Rails, bms: Rect | null): void {
  const centreX = rails.negativeX - NEGATIVE_RUNG_LENGTH - BATTERY_WIDTH / 2;
  const batteries = draft.nodesById.has('bankPositive')
    ? placeParallelBatteries(draft, centreX, rails)
    : placeSingleBattery(draft, centreX, rails);
  if (bms) {
    placeBmsLoop(draft, batteries, bms, centreX);
  }
}
