import type { Polarity, WiringNode } from '../wiring/wiring.types';
import type { Point, Rect, Size } from './geometry';

export type SymbolForm = 'box' | 'panel' | 'bar' | 'fuse' | 'chassis';

/** A drawn node. The chassis has one symbol per bond; every other node has exactly one. */
export interface NodeSymbol {
  node: WiringNode;
  /** An index into `Schematic.sectionNames`. */
  sectionIndex: number;
  form: SymbolForm;
  rect: Rect;
  nameLines: string[];
  detailLines: string[];
}

/** `fault` marks a run that no cable fits. */
export type WireStyle = Polarity | 'fault';

export type TextAnchor = 'start' | 'middle' | 'end';

/** A `caption` is beside its wire; the other kinds are on it. */
export type AnnotationKind = 'terminal' | 'label' | 'fuse' | 'caption';

export interface Annotation {
  kind: AnnotationKind;
  rect: Rect;
  text: string;
  anchor: TextAnchor;
  /** Set on a `terminal`. */
  polarity?: Polarity;
}

export interface Wire {
  /** The id of a cable or of a bolted joint. */
  id: string;
  fromNode: string;
  toNode: string;
  sectionIndex: number;
  style: WireStyle;
  strokeWidth: number;
  /** An orthogonal polyline from the `fromTerminal` to the `toTerminal`. */
  points: Point[];
  annotations: Annotation[];
}

/** A busbar's name, printed on the bar between two wires. */
export interface BusbarName {
  rect: Rect;
  text: string;
}

export interface Schematic {
  size: Size;
  /** The area reserved for the title and the legend. */
  titleBlock: Rect;
  /** The area of the two busbars. Sources are above it; the battery and the loads are below. */
  busbarBand: Rect;
  /** Groups of parts that the PDF keeps on one sheet: left to right, above then below the busbars. */
  sectionNames: string[];
  symbols: NodeSymbol[];
  wires: Wire[];
  busbarNames: BusbarName[];
}

export interface Selection {
  kind: 'cable' | 'node';
  id: string;
}
