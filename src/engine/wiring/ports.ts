import type { Polarity, Stud, Terminal, Termination, WiringNode } from './wiring.types';

/** The hardware of a terminal, which determines how a cable ends on it. */
export type Connector =
  | { kind: 'stud'; stud: Stud }
  | { kind: 'clamp'; maxGaugeMm2: number }
  | { kind: 'mc4' | 'buttSplice' | 'plug' };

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

export const PLUG: Connector = { kind: 'plug' };
export const MC4: Connector = { kind: 'mc4' };
export const BUTT_SPLICE: Connector = { kind: 'buttSplice' };
/** A screw terminal that takes any cable that the plan can give it. */
export const CLAMP: Connector = { kind: 'clamp', maxGaugeMm2: Infinity };

export function createStud(stud: Stud): Connector {
  return { kind: 'stud', stud };
}

/** Returns the power terminals' connector from an item's specifications. */
export function getConnector(specifications: {
  terminalStud?: Stud | null;
  maxTerminalMm2?: number | null;
}): Connector {
  const { terminalStud, maxTerminalMm2 } = specifications;
  if (terminalStud) return createStud(terminalStud);
  return maxTerminalMm2 ? { kind: 'clamp', maxGaugeMm2: maxTerminalMm2 } : CLAMP;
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
        kind: (gaugeMm2 ?? 0) > connector.maxGaugeMm2 ? 'reducingPin' : 'ferrule',
        stud: null,
      };
    default:
      return { kind: connector.kind, stud: null };
  }
}
