import type { Rect } from '../geometry';
import type { TextAnchor } from '../schematic.types';

export interface Paint {
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  strokeDasharray?: string;
  strokeLinecap?: 'round';
  strokeLinejoin?: 'round';
}

export interface TextStyle {
  fontSize: number;
  fontWeight: '500' | '600' | '700';
}

/** An SVG element. Attribute names are in camel case, as react-native-svg takes them. */
export type Shape =
  | { tag: 'rect'; attributes: Paint & Rect & { rx: number } }
  | { tag: 'path'; attributes: Paint & { d: string; transform?: string } }
  | {
      tag: 'text';
      attributes: TextStyle & { x: number; y: number; fill: string; textAnchor: TextAnchor };
      text: string;
    };

/** The shapes of one element. Renderers skip a figure whose `bounds` are outside their view. */
export interface Figure {
  bounds: Rect;
  shapes: Shape[];
}

/** Each list is ordered from back to front. */
export interface Drawing {
  /** Busbars and wires. */
  background: Figure[];
  /** Boxes, tags and captions. */
  foreground: Figure[];
}
