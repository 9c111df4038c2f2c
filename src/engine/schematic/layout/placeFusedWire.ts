import { moveTowards, type Point } from '../geometry';
import { annotateFuseFamily, createFuseTag } from './annotations';
import { type Draft, getNode } from './draft';
import { placeUnnamedSymbol } from './placeSymbol';
import { placeWire, type Route } from './placeWire';

/** Distances from the start of the wire to a tag's centre. */
const VERTICAL_OFFSETS = { heldFuse: 36, leadLabel: 36, holder: 76 };
const HORIZONTAL_OFFSETS = { heldFuse: 60, leadLabel: 43, holder: 118 };

/**
 * Places `<branchId>:positive` with its fuse on the route's first segment. A fuse in its own
 * holder splits the route into `<branchId>:lead`, the holder and the fused cable. The first
 * `clearance` units of the route stay free of tags.
 */
export function placeFusedWire(draft: Draft, branchId: string, route: Route, clearance = 0): void {
  const cableId = `${branchId}:positive`;
  const fuse = draft.fusesByCableId.get(cableId);
  if (!fuse) {
    placeWire(draft, cableId, route);
    return;
  }

  const [start, next, ...remainingPoints] = route.points;
  const isVertical = start.x === next.x;
  const offsets = isVertical ? VERTICAL_OFFSETS : HORIZONTAL_OFFSETS;
  const captionPlacement = isVertical ? route.captionPlacement : 'around';
  const getPointAt = (distance: number): Point => moveTowards(start, next, clearance + distance);

  const holderKind = getNode(draft, fuse.nodeId).kind;
  const hasOwnHolder = holderKind === 'fuseHolder';
  const tag = createFuseTag(fuse, getPointAt(hasOwnHolder ? offsets.holder : offsets.heldFuse));
  let { points } = route;
  if (hasOwnHolder) {
    const halfLength = (isVertical ? tag.rect.height : tag.rect.width) / 2;
    placeUnnamedSymbol(draft, fuse.nodeId, 'fuse', tag.rect);
    placeWire(draft, `${branchId}:lead`, {
      points: [start, getPointAt(offsets.holder - halfLength)],
      labelCentre: getPointAt(offsets.leadLabel),
      captionPlacement,
    });
    points = [getPointAt(offsets.holder + halfLength), next, ...remainingPoints];
  }

  const wire = placeWire(draft, cableId, { ...route, points });
  wire.annotations.push(tag);
  if (holderKind !== 'fuseBox') {
    wire.annotations.push(...annotateFuseFamily(fuse, tag.rect, captionPlacement));
  }
}
