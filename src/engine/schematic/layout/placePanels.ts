import { centreRect } from '../geometry';
import type { Draft } from './draft';
import { placeSymbol } from './placeSymbol';
import { placeWire, type Polyline, prependCorner, routeVertically } from './placeWire';
import { CAPTION_CLEARANCE, LINK_HEIGHT, PITCH } from './spacing';

const PANEL_SIZE = { width: 84, height: 56 };
/** Between two panels: room for the label of the lead that joins them. */
const PANEL_GAP = 72;
/** From a row of panels to the negative lead that returns beside and below it. */
const RETURN_OFFSET = 22;
/** Raises the panels above the starter battery, which they overhang. */
const ARRAY_CLEARANCE = 104;
const COMBINER_TERMINAL_PITCH = 32;
const STRING_HEIGHT = 76;
const STRING_LABEL_OFFSET = 46;
/** A longer single string folds back along its return lead. */
const MAX_ROW_PANEL_COUNT = 3;

/**
 * Places panels in series from the positive end at `startX`, rightwards for a `direction` of 1
 * and leftwards for -1. Returns the x of the negative end.
 */
function placeRow(
  draft: Draft,
  panelNumbers: number[],
  startX: number,
  y: number,
  direction = 1,
): number {
  let endX = startX;
  panelNumbers.forEach((panelNumber, index) => {
    const x = startX + direction * index * (PANEL_SIZE.width + PANEL_GAP);
    if (index > 0) {
      placeWire(draft, `pv:link${panelNumber - 1}`, {
        points: [
          { x: endX, y },
          { x, y },
        ],
        labelCentre: { x: (endX + x) / 2, y },
        captionPlacement: 'around',
      });
    }
    endX = x + direction * PANEL_SIZE.width;
    placeSymbol(
      draft,
      `panel${panelNumber}`,
      'panel',
      centreRect({ x: (x + endX) / 2, y }, PANEL_SIZE),
    );
  });
  return endX;
}

/** Places one string above the isolator's terminals at (`x`, `endY`). Returns its right edge. */
export function placeSingleString(
  draft: Draft,
  panelNumbers: number[],
  x: number,
  endY: number,
): number {
  const foldedNumbers = panelNumbers.slice(MAX_ROW_PANEL_COUNT);
  const isFolded = foldedNumbers.length > 0;
  const returnY = endY - ARRAY_CLEARANCE - (isFolded ? RETURN_OFFSET : 0);
  const y = returnY - (isFolded ? STRING_HEIGHT : STRING_HEIGHT - RETURN_OFFSET);
  const left = x + RETURN_OFFSET + (isFolded ? PITCH : 0);
  const right = placeRow(draft, panelNumbers.slice(0, MAX_ROW_PANEL_COUNT), left, y);
  placeWire(draft, 'pv:roof:positive', prependCorner(left, routeVertically(x, y, endY, 'left')));

  const returnX = right + STRING_LABEL_OFFSET;
  const turn: Polyline = [
    { x: right, y },
    { x: returnX, y },
    { x: returnX, y: returnY },
  ];
  const descent = routeVertically(x + PITCH, returnY, endY, 'right');
  if (!isFolded) {
    placeWire(draft, 'pv:roof:negative', { ...descent, points: [...turn, ...descent.points] });
    return returnX;
  }
  placeWire(draft, `pv:link${MAX_ROW_PANEL_COUNT}`, {
    points: [...turn, { x: right, y: returnY }],
    labelCentre: { x: returnX, y: (y + returnY) / 2 },
    captionPlacement: 'right',
  });
  const negativeX = placeRow(draft, foldedNumbers, right, returnY, -1);
  placeWire(draft, 'pv:roof:negative', prependCorner(negativeX, descent));
  return returnX + CAPTION_CLEARANCE;
}

/** The leads of string 2 nest inside those of string 1. Returns the right edge. */
export function placeTwoStrings(
  draft: Draft,
  panelNumbers: number[],
  centreX: number,
  endY: number,
): number {
  const seriesCount = panelNumbers.length / 2;
  const left = centreX + PANEL_GAP;
  let returnX = left;
  for (const [depth, stringNumber] of [2, 1].entries()) {
    const numbers = panelNumbers.slice(
      (stringNumber - 1) * seriesCount,
      stringNumber * seriesCount,
    );
    const y = endY - LINK_HEIGHT - RETURN_OFFSET - depth * STRING_HEIGHT;
    const returnY = endY - (2 - depth) * RETURN_OFFSET;
    const terminalOffset = (depth + 0.5) * COMBINER_TERMINAL_PITCH;
    const [positiveX, negativeX] = [centreX - terminalOffset, centreX + terminalOffset];
    const right = placeRow(draft, numbers, left, y);
    returnX = right + PANEL_GAP + terminalOffset;
    placeWire(draft, `pv:string${stringNumber}:positive`, {
      points: [
        { x: left, y },
        { x: positiveX, y },
        { x: positiveX, y: endY },
      ],
      labelCentre: { x: left - STRING_LABEL_OFFSET, y },
      captionPlacement: 'around',
    });
    placeWire(draft, `pv:string${stringNumber}:negative`, {
      points: [
        { x: right, y },
        { x: returnX, y },
        { x: returnX, y: returnY },
        { x: negativeX, y: returnY },
        { x: negativeX, y: endY },
      ],
      labelCentre: { x: right + STRING_LABEL_OFFSET, y },
      captionPlacement: 'around',
    });
  }
  return returnX;
}
