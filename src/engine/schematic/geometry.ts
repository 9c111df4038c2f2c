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

export function translateRect({ x, y, width, height }: Rect, offset: Point): Rect {
  return { x: x + offset.x, y: y + offset.y, width, height };
}

/** Returns the smallest rectangle that contains every point and rectangle in `elements`. */
export function getBounds(elements: readonly (Point & Partial<Size>)[]): Rect {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y, width = 0, height = 0 } of elements) {
    if (x < left) left = x;
    if (y < top) top = y;
    if (x + width > right) right = x + width;
    if (y + height > bottom) bottom = y + height;
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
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
