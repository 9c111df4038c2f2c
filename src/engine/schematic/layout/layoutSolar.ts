import { getBottom, type Rect } from '../geometry';
import { type Draft, listNodes, startSection } from './draft';
import { placeSourceBranch } from './placeBranch';
import { placeSingleString, placeTwoStrings } from './placePanels';
import { placeBox } from './placeSymbol';
import { placeWire, routeVertically } from './placeWire';
import { PITCH, ROW_HEIGHT } from './spacing';

function placePair(draft: Draft, runId: string, x: number, upper: Rect, lower: Rect): void {
  const startY = getBottom(upper);
  placeWire(draft, `${runId}:positive`, routeVertically(x, startY, lower.y, 'left'));
  placeWire(draft, `${runId}:negative`, routeVertically(x + PITCH, startY, lower.y, 'right'));
}

/** Returns the right edges of the controller's column and of the panels above it. */
export function layoutSolar(draft: Draft, left: number): { right: number; arrayRight: number } {
  startSection(draft, 'Solar');
  const { x, box, right } = placeSourceBranch(draft, 'solarController', left);
  const centreX = x + PITCH / 2;
  const isolator = placeBox(draft, 'pvIsolator', centreX, box.y - ROW_HEIGHT);
  placePair(draft, 'pv:controller', x, isolator, box);

  const panelNumbers = listNodes(draft, 'solarPanel').map((_, index) => index + 1);
  if (!draft.nodesById.has('pvCombiner')) {
    return { right, arrayRight: placeSingleString(draft, panelNumbers, x, isolator.y) };
  }
  const combiner = placeBox(draft, 'pvCombiner', centreX, isolator.y - ROW_HEIGHT);
  placePair(draft, 'pv:roof', x, combiner, isolator);
  return { right, arrayRight: placeTwoStrings(draft, panelNumbers, centreX, combiner.y) };
}
