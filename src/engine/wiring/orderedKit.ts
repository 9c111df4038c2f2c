import type { Diagnostic } from '../diagnostic.types';
import { formatLength, formatList } from '../format';
import type { OrderedCable } from '../project/project.schema';
import { calculateAmpacityA, calculateAreaMm2, createSize, type CableSize } from './cableSize';
import { describeRoute } from './cableText';
import type { Draft } from './draft';
import { findMaxGaugeMm2, type Connector } from './ports';
import { DERATING } from './standards';
import type { Cable, Termination } from './wiring.types';

type Size = Pick<CableSize, 'gaugeMm2' | 'conductorCount'>;

export function isThinner(size: Size, otherSize: Size): boolean {
  const conductors = { gaugeMm2: size.gaugeMm2 ?? 0, conductorCount: size.conductorCount };
  const other = { gaugeMm2: otherSize.gaugeMm2 ?? 0, conductorCount: otherSize.conductorCount };
  return (
    calculateAreaMm2(conductors) < calculateAreaMm2(other) ||
    calculateAmpacityA(conductors, DERATING.none) < calculateAmpacityA(other, DERATING.none)
  );
}

/** An `ordered` termination is absent from a kit that predates the field. */
function isSameTermination(
  ordered: OrderedCable['fromTermination'],
  { kind, stud }: Termination,
): boolean {
  return !ordered || (ordered.kind === kind && (ordered.stud ?? null) === stud);
}

/** Tests whether the kit's cable has other ends than `cable`, or is too thick for its terminals. */
export function hasWrongEnds(ordered: OrderedCable, cable: Cable): boolean {
  return (
    !isSameTermination(ordered.fromTermination, cable.fromTermination) ||
    !isSameTermination(ordered.toTermination, cable.toTermination) ||
    isThinner(cable, ordered)
  );
}

/** Returns the size of the kit's cable where it exceeds `requiredSize` and fits `connectors`. */
export function applyOrderedSize(
  draft: Draft,
  cableId: string,
  requiredSize: CableSize,
  connectors: readonly Connector[],
): CableSize {
  const ordered = draft.orderedCablesById.get(cableId);
  if (!ordered?.gaugeMm2 || requiredSize.gaugeMm2 === null) return requiredSize;
  const { gaugeMm2, conductorCount } = ordered;
  const fitsConnectors =
    gaugeMm2 <= findMaxGaugeMm2(connectors) &&
    (conductorCount === 1 || connectors.every(({ kind }) => kind === 'stud'));
  return fitsConnectors && isThinner(requiredSize, ordered) && !isThinner(ordered, requiredSize)
    ? createSize({ gaugeMm2, conductorCount }, 'orderedKit')
    : requiredSize;
}

/**
 * Labels `cables` in order. A cable in a kit keeps its label, and the others take the lowest
 * numbers that no kit has used, so ordering a kit changes no label.
 */
export function assignCableLabels(draft: Draft, cables: readonly Cable[]): void {
  const orderedLabels = new Set(draft.project.orderedCables.map(({ label }) => label));
  let labelNumber = 0;
  const takeLabel = (): string => {
    do labelNumber += 1;
    while (orderedLabels.has(`W${labelNumber}`));
    return `W${labelNumber}`;
  };
  for (const cable of cables) {
    cable.label = draft.orderedCablesById.get(cable.id)?.label ?? takeLabel();
  }
}

function diagnoseOrderedCable(cable: Cable, ordered: OrderedCable): Diagnostic[] {
  const runId = cable.runId ?? undefined;
  if (isThinner(ordered, cable)) {
    return [
      {
        code: 'orderedCableTooThin',
        severity: 'error',
        message: `${cable.label} (${describeRoute(cable)}) now needs a thicker cable than the one in your kit.`,
        remedy: `Do not fit the kit’s ${cable.label}. Undo your change, or replace it with the size in the cable table.`,
        runId,
      },
    ];
  }
  if (ordered.lengthM < cable.lengthM) {
    return [
      {
        code: 'orderedCableTooShort',
        severity: 'warning',
        message: `${cable.label} (${describeRoute(cable)}) is now ${formatLength(cable.lengthM)}, but the one in your kit is ${formatLength(ordered.lengthM)}.`,
        remedy: 'Shorten the route or replace the whole cable. Do not join a piece on.',
        runId,
      },
    ];
  }
  if (hasWrongEnds(ordered, cable)) {
    return [
      {
        code: 'orderedCableEndsChanged',
        severity: 'warning',
        message: `The ${cable.label} in your kit (${describeRoute(cable)}) no longer fits its terminals.`,
        remedy:
          'Undo your change, or remake it as the cable table shows. Never drill out a lug or use one with a larger hole.',
        runId,
      },
    ];
  }
  return [];
}

/** Compares labelled `cables` with the kits that the builder has paid for. */
export function diagnoseOrderedKit(
  { orderedCablesById }: Draft,
  cables: readonly Cable[],
): Diagnostic[] {
  if (orderedCablesById.size === 0) return [];
  const kitCables = cables.filter(({ supplied, status }) => !supplied && status === 'ok');
  const diagnostics = kitCables.flatMap((cable) => {
    const ordered = orderedCablesById.get(cable.id);
    return ordered ? diagnoseOrderedCable(cable, ordered) : [];
  });
  const missingLabels = kitCables
    .filter(({ id }) => !orderedCablesById.has(id))
    .map(({ label }) => label);
  if (missingLabels.length > 0) {
    diagnostics.push({
      code: 'cablesNotInKit',
      severity: 'info',
      message: `Your changes added ${formatList(missingLabels)}, which your kit does not contain.`,
      remedy: 'The cable table gives the size, length and ends of each new cable.',
    });
  }
  return diagnostics;
}
