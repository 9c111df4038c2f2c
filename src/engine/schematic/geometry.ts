/** Sheet units, with the origin at the top left. One unit is one point on screen at 100% zoom. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export interface Segment {
  start: Point;
  end: Point;
}

export function getRight(rect: Rect): number {
  return rect.x + rect.width;
}

export function getBottom(rect: Rect): number {
  return rect.y + rect.height;
}

export function getCentre(rect: Rect): Point {
  return { x: rect.x + rect.width / 2, y: rect.y + rect.height / 2 };
}

export function centreRect(centre: Point, { width, height }: Size): Rect {
  return { x: centre.x - width / 2, y: centre.y - height / 2, width, height };
}

export function inflateRect({ x, y, width, height }: Rect, margin: number): Rect {
  return { x: x - margin, y: y - margin, width: width + 2 * margin, height: height + 2 * margin };
}

/** Rectangles that only share an edge do not intersect. */
export function intersectsRect(first: Rect, second: Rect): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

export function getPointBounds(points: readonly Point[]): Rect {
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

export function getRectBounds(rects: readonly Rect[]): Rect {
  return getPointBounds(rects.flatMap((rect) => [rect, { x: getRight(rect), y: getBottom(rect) }]));
}

/** Returns 0 for a `point` inside `rect`. */
export function measureDistanceToRect(point: Point, rect: Rect): number {
  return Math.hypot(
    Math.max(rect.x - point.x, 0, point.x - getRight(rect)),
    Math.max(rect.y - point.y, 0, point.y - getBottom(rect)),
  );
}

export function listSegments(points: readonly Point[]): Segment[] {
  const segments: Segment[] = [];
  let start: Point | undefined;
  for (const end of points) {
    if (start) {
      segments.push({ start, end });
    }
    start = end;
  }
  return segments;
}

/** `point` and `target` must share an x or a y. */
export function moveTowards(point: Point, target: Point, distance: number): Point {
  return {
    x: point.x + Math.sign(target.x - point.x) * distance,
    y: point.y + Math.sign(target.y - point.y) * distance,
  };
}
