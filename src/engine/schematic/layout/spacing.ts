import { BOX } from '../metrics';

/**
 * The distance between a branch's two wires. Wires reach the busbars from above at multiples of
 * it, and from below half-way between those, so no two can coincide.
 */
export const PITCH = 64;

/** The layout works outwards from the busbars, then moves the origin to the sheet's corner. */
export const POSITIVE_BUSBAR_Y = 0;
export const NEGATIVE_BUSBAR_Y = 48;
export const BUSBAR_THICKNESS = 16;

/** A vertical wire with one label. */
export const LINK_HEIGHT = 72;
/** A vertical wire with a lead, a fuse and a label. */
export const FUSED_LINK_HEIGHT = 152;
export const ROW_HEIGHT = BOX.height + LINK_HEIGHT;

/** Wide enough for a 60-character name on two lines. */
export const APPLIANCE_SIZE = { width: 280, height: 56 };

/** The space that a vertical wire's caption takes on one side. */
export const CAPTION_CLEARANCE = 112;
export const COLUMN_GAP = 24;
/** From a terminal on a box's top or bottom edge to the box's side. */
export const TERMINAL_INSET = 48;
/** Between neighbouring data terminals, whose markings are the longest. */
export const DATA_TERMINAL_PITCH = 80;

export function snapUpperX(minX: number): number {
  return Math.ceil(minX / PITCH) * PITCH;
}

export function snapLowerX(minX: number): number {
  return snapUpperX(minX - PITCH / 2) + PITCH / 2;
}
