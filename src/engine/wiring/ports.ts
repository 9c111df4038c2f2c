import { MAX_GAUGE_MM2 } from './standards';
import type { Polarity, Stud, Terminal, Termination, WiringNode } from './wiring.types';

/** The hardware of a terminal, which determines how a cable ends on it. */
export type Connector = {
  /** The thickest cable whose termination fits it. */
  maxGaugeMm2: number;
} & (
  | { kind: 'stud'; stud: Stud }
  | { kind: 'clamp'; maxTerminalMm2: number }
  | { kind: 'mc4' | 'buttSplice' | 'plug' }
);

/** A terminal that is available to one cable or joint. */
export interface Port {
  node: WiringNode;
  terminal: Terminal;
  connector: Connector;
}

export interface PortPair {
  positive: Port;
  negative: Port;
}

export const POLES = ['positive', 'negative'] as const;
export type Pole = (typeof POLES)[number];

/** The largest lug that is made with each hole size. */
const MAX_LUG_GAUGES_MM2: Record<Stud, number> = {
  M4: 16,
  M5: 35,
  M6: 95,
  M8: MAX_GAUGE_MM2,
  M10: MAX_GAUGE_MM2,
  M12: MAX_GAUGE_MM2,
};
/** An assumption: the largest ratio of cable to terminal that a reducing pin bridges. */
const MAX_PIN_REDUCTION = 3;

export const PLUG: Connector = { kind: 'plug', maxGaugeMm2: 1.5 };
export const MC4: Connector = { kind: 'mc4', maxGaugeMm2: 10 };
export const BUTT_SPLICE: Connector = { kind: 'buttSplice', maxGaugeMm2: MAX_GAUGE_MM2 };
/** A screw terminal that takes any cable that the plan can give it. */
export const CLAMP = createClamp(MAX_GAUGE_MM2);

function createClamp(maxTerminalMm2: number): Connector {
  return { kind: 'clamp', maxTerminalMm2, maxGaugeMm2: MAX_PIN_REDUCTION * maxTerminalMm2 };
}

export function createStud(stud: Stud): Connector {
  return { kind: 'stud', stud, maxGaugeMm2: MAX_LUG_GAUGES_MM2[stud] };
}

/** Returns the power terminals' connector from an item's specifications. */
export function getConnector(specifications: {
  terminalStud?: Stud | null;
  maxTerminalMm2?: number | null;
}): Connector {
  const { terminalStud, maxTerminalMm2 } = specifications;
  if (terminalStud) return createStud(terminalStud);
  return maxTerminalMm2 ? createClamp(maxTerminalMm2) : CLAMP;
}

/** Returns the thickest gauge that can end on every one of `connectors`. */
export function findMaxGaugeMm2(connectors: readonly Connector[]): number {
  return connectors.reduce(
    (limitMm2, { maxGaugeMm2 }) => Math.min(limitMm2, maxGaugeMm2),
    MAX_GAUGE_MM2,
  );
}

export function createTerminal(id: string, marking: string, polarity: Polarity): Terminal {
  return { id, marking, polarity };
}

export function createPort(node: WiringNode, terminal: Terminal, connector: Connector): Port {
  return { node, terminal, connector };
}

/** Creates "+" and "−", or with `group` { id: "pv", marking: "PV" }, "PV +" and "PV −". */
export function createPortPair(
  node: WiringNode,
  connector: Connector,
  group?: { id: string; marking: string },
): PortPair {
  const positive = group
    ? createTerminal(`${group.id}Positive`, `${group.marking} +`, 'positive')
    : createTerminal('positive', '+', 'positive');
  const negative = group
    ? createTerminal(`${group.id}Negative`, `${group.marking} −`, 'negative')
    : createTerminal('negative', '−', 'negative');
  return {
    positive: createPort(node, positive, connector),
    negative: createPort(node, negative, connector),
  };
}

export function selectTermination(connector: Connector, gaugeMm2: number | null): Termination {
  switch (connector.kind) {
    case 'stud':
      return { kind: 'lug', stud: connector.stud };
    case 'clamp':
      return {
        kind: (gaugeMm2 ?? 0) > connector.maxTerminalMm2 ? 'reducingPin' : 'ferrule',
        stud: null,
      };
    default:
      return { kind: connector.kind, stud: null };
  }
}
