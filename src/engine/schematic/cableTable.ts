import { describeTermination } from '../wiring/cableText';
import type { Cable, Circuit, Netlist, Terminal, Termination } from '../wiring/wiring.types';

const NOT_APPLICABLE = '–';

interface CircuitCables extends Circuit {
  cables: Cable[];
}

export function groupCablesByCircuit({ circuits, cables }: Netlist): CircuitCables[] {
  return circuits.map((circuit) => ({
    ...circuit,
    cables: cables.filter(({ circuitId }) => circuitId === circuit.id),
  }));
}

export function formatFuse({ fuseA }: Cable): string {
  return fuseA === null ? NOT_APPLICABLE : `${fuseA} A`;
}

export function formatDrop({ dropPct }: Cable): string {
  return dropPct === null ? NOT_APPLICABLE : `${dropPct.toFixed(1)}%`;
}

/** Formats one end of a cable, as in: M8 lug on “BATT −”. */
export function describeConnection({ marking }: Terminal, termination: Termination): string {
  return `${describeTermination(termination)} on “${marking}”`;
}

/** True for a cut length that the builder has not measured yet. */
export function isLengthEstimated({ runId, lengthSource }: Cable): boolean {
  return runId !== null && lengthSource !== 'measured';
}
