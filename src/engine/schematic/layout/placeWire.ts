import type { Cable, Joint } from '../../wiring/wiring.types';
import type { Point } from '../geometry';
import { LINE_HEIGHT } from '../metrics';
import type { Annotation, Wire } from '../schematic.types';
import { getStrokeWidth, getWireStyle } from '../wireStyle';
import { annotateCable, type CaptionPlacement, createCaption } from './annotations';
import { type Draft, getCable, getNode, getSectionIndex } from './draft';
import { LINK_HEIGHT } from './spacing';
import { annotateTerminal } from './terminalTags';

const JOINT_STROKE_WIDTH = 12;

export type Polyline = [Point, Point, ...Point[]];

export interface Route {
  /** From the cable's `fromTerminal` to its `toTerminal`. */
  points: Polyline;
  labelCentre: Point;
  captionPlacement: CaptionPlacement;
}

/** A straight route whose label is near the end. */
export function routeVertically(
  x: number,
  startY: number,
  endY: number,
  captionPlacement: 'left' | 'right',
): Route {
  const labelY = endY - (Math.sign(endY - startY) * LINK_HEIGHT) / 2;
  const points: Polyline = [
    { x, y: startY },
    { x, y: endY },
  ];
  return { points, labelCentre: { x, y: labelY }, captionPlacement };
}

/** Prepends a horizontal segment from `startX` to a vertical `route`. */
export function prependCorner(startX: number, route: Route): Route {
  return { ...route, points: [{ x: startX, y: route.points[0].y }, ...route.points] };
}

function annotateTerminals(draft: Draft, link: Cable | Joint, points: Polyline): Annotation[] {
  const first = points[0];
  const second = points[1];
  const last = points.at(-1) ?? second;
  const penultimate = points.at(-2) ?? first;
  const fromKind = getNode(draft, link.fromNode).kind;
  const toKind = getNode(draft, link.toNode).kind;
  return [
    ...annotateTerminal(fromKind, link.fromTerminal, { start: first, end: second }),
    ...annotateTerminal(toKind, link.toTerminal, { start: last, end: penultimate }),
  ];
}

export function placeWire(draft: Draft, cableId: string, route: Route): Wire {
  const cable = getCable(draft, cableId);
  const wire = {
    id: cableId,
    fromNode: cable.fromNode,
    toNode: cable.toNode,
    sectionIndex: getSectionIndex(draft),
    style: getWireStyle(cable),
    strokeWidth: getStrokeWidth(cable),
    points: route.points,
    annotations: [
      ...annotateTerminals(draft, cable, route.points),
      ...annotateCable(cable, route.labelCentre, route.captionPlacement),
    ],
  };
  draft.wires.push(wire);
  return wire;
}

/** Draws a bolted joint as a bar that rises from `start` to `endY`. */
export function placeJoint(draft: Draft, joint: Joint, start: Point, endY: number): void {
  const points: Polyline = [start, { x: start.x, y: endY }];
  const isPositive = joint.fromTerminal.polarity === 'positive';
  const x = start.x + (isPositive ? -JOINT_STROKE_WIDTH : JOINT_STROKE_WIDTH);
  const captions = ['Bolted,', 'no cable'].map((text, index) =>
    createCaption(
      text,
      { x, y: start.y - LINK_HEIGHT + index * LINE_HEIGHT },
      isPositive ? 'end' : 'start',
    ),
  );
  draft.wires.push({
    id: joint.id,
    fromNode: joint.fromNode,
    toNode: joint.toNode,
    sectionIndex: getSectionIndex(draft),
    style: joint.fromTerminal.polarity,
    strokeWidth: JOINT_STROKE_WIDTH,
    points,
    annotations: [...annotateTerminals(draft, joint, points), ...captions],
  });
}
