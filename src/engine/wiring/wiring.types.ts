import type { SelectedComponent } from '../components/component.types';
import type { Diagnostic } from '../diagnostic.types';

export type NodeKind =
  | 'battery'
  | 'bankBusbar'
  | 'fuseHolder'
  | 'isolator'
  | 'shunt'
  | 'bms'
  | 'busbar'
  | 'chassis'
  | 'inverter'
  | 'starterBattery'
  | 'dcdcCharger'
  | 'solarPanel'
  | 'pvCombiner'
  | 'pvIsolator'
  | 'solarController'
  | 'mainsCharger'
  | 'hookupInlet'
  | 'consumerUnit'
  | 'sockets'
  | 'fuseBox'
  | 'appliance'
  | 'gxDevice'
  | 'display';

export type Polarity = 'positive' | 'negative' | 'mains' | 'earth' | 'data';
export type ConductorType = 'positive' | 'negative' | 'pv' | 'mains' | 'bond' | 'data';
export type CableColour = 'red' | 'black' | 'greenYellow';
export type LengthSource = 'default' | 'layout' | 'measured';
export type Stud = 'M4' | 'M5' | 'M6' | 'M8' | 'M10' | 'M12';
export type FuseFamily = 'blade' | 'midi' | 'mega' | 'mrbf' | 'classT';

export interface Termination {
  kind: 'lug' | 'ferrule' | 'reducingPin' | 'mc4' | 'buttSplice' | 'plug';
  stud: Stud | null;
}

/** A connection point. It takes exactly one cable or one joint. */
export interface Terminal {
  /** Unique within its node. */
  id: string;
  /** Short text for the diagram and the fitting guide: "+", "PV −", "Stud 3", "AC in". */
  marking: string;
  polarity: Polarity;
}

export interface WiringNode {
  id: string;
  kind: NodeKind;
  name: string;
  /** A short second line. Only a fuse holder's contains a fuse rating. */
  detail: string;
  /** Null for a part of the van, an appliance or another brand's part. */
  sku: string | null;
  applianceId: string | null;
  /** The terminals in use, in connection order. */
  terminals: Terminal[];
}

/** The constraint that set a cable's gauge. */
export type GaugeLimit =
  | 'voltageDrop'
  | 'ampacity'
  | 'makerMinimum'
  | 'minimumSize'
  | 'mainsRating'
  | 'faultCurrent'
  | 'orderedKit';

/** Why no cable fits, in the builder's words and without a gauge or fuse value. */
export interface CableFault {
  cause: string;
  remedy: string;
}

export interface Cable {
  /** Names the circuit and the conductor, so it is stable across edits. */
  id: string;
  /** "W1", "W2" and so on. Fixed once a kit has been ordered with it. */
  label: string;
  circuitId: CircuitId;
  /** Null for a fixed 0.2 m lead or a ready-made lead. */
  runId: string | null;
  fromNode: string;
  toNode: string;
  fromName: string;
  toName: string;
  fromTerminal: Terminal;
  toTerminal: Terminal;
  fromTermination: Termination;
  toTermination: Termination;
  conductorType: ConductorType;
  /** Null for a multi-core cable. */
  colour: CableColour | null;
  /** True for a ready-made lead, which no kit contains. */
  supplied: boolean;
  /** One way. */
  lengthM: number;
  lengthSource: LengthSource;
  currentA: number;
  /** Per conductor. Null for a red run or a ready-made data lead. */
  gaugeMm2: number | null;
  /** Parallel cables; 1 for a three-core flex. */
  conductorCount: number;
  gaugeLimit: GaugeLimit | null;
  /** Derated, for all parallel conductors together. */
  ampacityA: number | null;
  /** Out and back over `lengthM`. Null where no load current is calculated. */
  dropPct: number | null;
  /** The upstream fuse of a positive, or the breaker of a mains cable. Otherwise null. */
  fuseA: number | null;
  /** The upstream fuse of a positive. Otherwise null. */
  fuseId: string | null;
  status: 'ok' | 'noValidGauge';
  /** Set exactly when `status` is `noValidGauge`. */
  fault: CableFault | null;
}

export interface Fuse {
  id: string;
  /** "F1", "F2" and so on. */
  label: string;
  circuitId: CircuitId;
  ratingA: number;
  family: FuseFamily;
  sku: string;
  holderSku: string;
  /** The node that holds it: a fuse holder, a fuse box, a Lynx busbar or a battery. */
  nodeId: string;
  /** Where it goes: "12 V fuse box, way 3". */
  position: string;
  /** The cable that starts at this fuse. */
  cableId: string;
  /** The name of what it feeds: "Solar controller". */
  protects: string;
}

/** Two terminals bolted together with no cable. */
export interface Joint {
  id: string;
  circuitId: CircuitId;
  fromNode: string;
  toNode: string;
  fromTerminal: Terminal;
  toTerminal: Terminal;
}

export type CircuitId =
  | 'battery'
  | 'earthing'
  | 'inverter'
  | 'alternator'
  | 'solar'
  | 'mainsCharger'
  | 'fuseBoxFeeds'
  | 'loads'
  | 'monitor'
  | 'mains';

/** A section of the cable table. */
export interface Circuit {
  id: CircuitId;
  name: string;
}

/** What a builder measures once: a positive and its negative share a run. */
export interface Run {
  id: string;
  name: string;
  circuitId: CircuitId;
  /** One way. */
  lengthM: number;
  lengthSource: LengthSource;
  /** Van layout point ids. Both are `battery` for a run inside the battery compartment. */
  fromPoint: string;
  toPoint: string;
}

export interface Netlist {
  nodes: WiringNode[];
  /** Grouped by circuit, in the order of `circuits`. */
  cables: Cable[];
  fuses: Fuse[];
  joints: Joint[];
  /** Only those with a cable. */
  circuits: Circuit[];
  runs: Run[];
}

export interface Wiring extends Netlist {
  /** The supporting parts, one entry per SKU. */
  components: SelectedComponent[];
  diagnostics: Diagnostic[];
}
