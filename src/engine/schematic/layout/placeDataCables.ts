import type { Point } from '../geometry';
import type { DataDrop, Draft } from './draft';
import { placeWire } from './placeWire';
import { DATA_TERMINAL_PITCH, NEGATIVE_BUSBAR_Y } from './spacing';

const TRACK_PITCH = 14;
const LOWER_LABEL_OFFSET = 56;
const FIRST_TRACK_Y = NEGATIVE_BUSBAR_Y + 28;

/** The y below the data tracks, from which the lower half is measured. */
export function getLowerOriginY(draft: Draft): number {
  const { cables } = draft.netlist;
  const upperCount = draft.dataDrops.length;
  const lowerCount = cables.filter(({ id }) => id === 'data:shunt' || id === 'data:bms').length;
  return NEGATIVE_BUSBAR_Y + (upperCount + lowerCount) * TRACK_PITCH;
}

/** Registers the end of `data:<nodeId>` on a box below the busbars, if the plan has that cable. */
export function addLowerDataDrop(draft: Draft, nodeId: string, end: Point, originY: number): void {
  const cable = draft.cablesById.get(`data:${nodeId}`);
  if (cable) {
    draft.dataDrops.push({ cable, end, labelY: originY + LOWER_LABEL_OFFSET });
  }
}

/** The BMS's cables run right and the GX device's run left. In this order neither set crosses itself. */
function getTrackRank({ cable, end }: DataDrop): number {
  return cable.fromNode === 'bms' ? end.x : -end.x;
}

/**
 * Routes the data cables that leave the top of `nodeId`, from `firstTerminal` rightwards. Each
 * has its own horizontal track below the busbars.
 */
export function placeDataCables(draft: Draft, nodeId: string, firstTerminal: Point): void {
  const dropsByTrack = [...draft.dataDrops].sort(
    (first, second) => getTrackRank(first) - getTrackRank(second),
  );
  const ownDrops = draft.dataDrops
    .filter(({ cable }) => cable.fromNode === nodeId)
    .sort((first, second) => first.end.x - second.end.x);
  ownDrops.forEach((drop, index) => {
    const { cable, end, labelY } = drop;
    const x = firstTerminal.x + index * DATA_TERMINAL_PITCH;
    const trackY = FIRST_TRACK_Y + dropsByTrack.indexOf(drop) * TRACK_PITCH;
    placeWire(draft, cable.id, {
      points: [{ x, y: firstTerminal.y }, { x, y: trackY }, { x: end.x, y: trackY }, end],
      labelCentre: { x: end.x, y: labelY },
      captionPlacement: 'left',
    });
  });
}
