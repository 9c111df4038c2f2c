import { getBottom, getCentre, getRight } from '../geometry';
import { BOX } from '../metrics';
import { type Draft, getCable, startSection } from './draft';
import { placeSourceBranch } from './placeBranch';
import { placeFusedWire } from './placeFusedWire';
import { placeBox } from './placeSymbol';
import { placeWire, prependCorner, routeVertically } from './placeWire';
import { COLUMN_GAP, FUSED_LINK_HEIGHT, NEGATIVE_BUSBAR_Y, PITCH, snapUpperX } from './spacing';

/** Returns the right edge of the column. */
export function layoutAlternator(draft: Draft, left: number): number {
  startSection(draft, 'Alternator charging');
  const { x, box, right } = placeSourceBranch(draft, 'dcdcCharger', left);
  const top = box.y - FUSED_LINK_HEIGHT - BOX.height;
  const starter = placeBox(draft, 'starterBattery', x + PITCH / 2, top);
  placeFusedWire(draft, 'starter', routeVertically(x, getBottom(starter), box.y, 'left'));

  const negative = getCable(draft, 'starter:negative');
  if (negative.toNode === 'dcdcCharger') {
    placeWire(draft, negative.id, routeVertically(x + PITCH, getBottom(starter), box.y, 'right'));
    return right;
  }
  // A non-isolated charger has one negative terminal, so this cable passes it to the busbar.
  const bypassX = snapUpperX(right + 1);
  const descent = routeVertically(bypassX, getCentre(starter).y, NEGATIVE_BUSBAR_Y, 'left');
  placeWire(draft, negative.id, {
    ...prependCorner(getRight(starter), descent),
    labelCentre: { x: bypassX, y: box.y - FUSED_LINK_HEIGHT / 2 },
  });
  return bypassX + COLUMN_GAP;
}
