import { calculateAmpacityA, calculateDropPct, type CableLoad, type CableSize } from './cableSize';
import type { Draft } from './draft';
import { applyOrderedSize } from './orderedKit';
import { selectTermination, type Port } from './ports';
import type {
  Cable,
  CableColour,
  CircuitId,
  ConductorType,
  LengthSource,
  Polarity,
} from './wiring.types';

/** A `Run`, or a fixed length that the builder does not measure. */
interface Route {
  id: string | null;
  circuitId: CircuitId;
  lengthM: number;
  lengthSource: LengthSource;
}

interface CableDescription {
  id: string;
  conductorType: ConductorType;
  from: Port;
  to: Port;
  route: Route;
  size: CableSize;
  /** Absent for a bond or a data lead, which carries no load current. */
  load?: CableLoad;
  /** The upstream fuse, or with a null `id`, the upstream breaker. */
  protection?: { id: string | null; ratingA: number } | null;
  supplied?: boolean;
}

/** The size of a ready-made lead whose gauge is its maker's concern. */
export const READY_MADE_SIZE: CableSize = {
  gaugeMm2: null,
  conductorCount: 1,
  gaugeLimit: null,
  fault: null,
};

const COLOURS: Record<Polarity, CableColour | null> = {
  positive: 'red',
  negative: 'black',
  earth: 'greenYellow',
  mains: null,
  data: null,
};

export function createFixedRoute(circuitId: CircuitId, lengthM: number): Route {
  return { id: null, circuitId, lengthM, lengthSource: 'default' };
}

function occupyPorts(from: Port, to: Port): void {
  from.node.terminals.push(from.terminal);
  to.node.terminals.push(to.terminal);
}

/** Adds a cable. Its label is assigned once the netlist is complete. */
export function addCable(draft: Draft, description: CableDescription): Cable {
  const { id, conductorType, from, to, route, load, protection, supplied = false } = description;
  const { gaugeMm2, conductorCount, gaugeLimit, fault } = applyOrderedSize(
    draft,
    id,
    description.size,
    [from.connector, to.connector],
  );
  const conductors = gaugeMm2 === null ? null : { gaugeMm2, conductorCount };
  // The ampacity table is for single-core cable.
  const isSingleCore = conductorType !== 'mains';
  const cable: Cable = {
    id,
    label: '',
    circuitId: route.circuitId,
    runId: route.id,
    fromNode: from.node.id,
    toNode: to.node.id,
    fromName: from.node.name,
    toName: to.node.name,
    fromTerminal: from.terminal,
    toTerminal: to.terminal,
    fromTermination: selectTermination(from.connector, gaugeMm2),
    toTermination: selectTermination(to.connector, gaugeMm2),
    conductorType,
    colour: COLOURS[to.terminal.polarity],
    supplied,
    lengthM: route.lengthM,
    lengthSource: route.lengthSource,
    currentA: load?.currentA ?? 0,
    gaugeMm2,
    conductorCount,
    gaugeLimit,
    ampacityA:
      conductors && load && isSingleCore ? calculateAmpacityA(conductors, load.derating) : null,
    dropPct: conductors && load ? calculateDropPct(conductors, load, route.lengthM) : null,
    fuseA: protection?.ratingA ?? null,
    fuseId: protection?.id ?? null,
    status: fault ? 'noValidGauge' : 'ok',
    fault,
  };
  occupyPorts(from, to);
  draft.cables.push(cable);
  return cable;
}

export function addJoint(draft: Draft, id: string, from: Port, to: Port): void {
  occupyPorts(from, to);
  draft.joints.push({
    id,
    circuitId: 'battery',
    fromNode: from.node.id,
    toNode: to.node.id,
    fromTerminal: from.terminal,
    toTerminal: to.terminal,
  });
}
