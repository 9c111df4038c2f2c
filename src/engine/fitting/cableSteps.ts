import { formatLength } from '../format';
import { COLOUR_NAMES, describeRoute, describeTermination, formatGauge } from '../wiring/cableText';
import { hasWrongEnds, isThinner } from '../wiring/orderedKit';
import type { Cable, CircuitId } from '../wiring/wiring.types';
import { listConnections } from './cableEnds';
import { listCableNotes } from './cableNotes';
import { createStep } from './createStep';
import type { FittingStep, PhaseId } from './fitting.types';
import { findSourceNode, type PlanIndex } from './planIndex';

const PHASES_BY_CIRCUIT: Record<CircuitId, PhaseId> = {
  battery: 'distribution',
  earthing: 'distribution',
  inverter: 'distribution',
  alternator: 'distribution',
  solar: 'distribution',
  mainsCharger: 'distribution',
  fuseBoxFeeds: 'loads',
  loads: 'loads',
  monitor: 'monitoring',
  mains: 'mains',
};

const PHASE_WARNINGS: Partial<Record<PhaseId, string>> = {
  batteries:
    'A battery is always live. Cover the terminal that you are not working on, and use insulated tools.',
  solar: 'Keep the panels covered and the solar isolator off.',
  mains: 'Keep the hookup lead unplugged and every fuse out.',
};

function getPhaseId(index: PlanIndex, cable: Cable): PhaseId {
  switch (findSourceNode(index, cable)?.kind) {
    case 'battery':
    case 'starterBattery':
      return cable.conductorType === 'data' ? 'monitoring' : 'batteries';
    case 'solarPanel':
    case 'pvCombiner':
      return 'solar';
    case 'consumerUnit':
      return 'mains';
    default:
      return PHASES_BY_CIRCUIT[cable.circuitId];
  }
}

function summariseCable(cable: Cable): string {
  if (cable.supplied) return 'Ready-made lead';
  const size = `${formatGauge(cable)} · ${formatLength(cable.lengthM)}`;
  return cable.colour ? `${COLOUR_NAMES[cable.colour]} · ${size}` : size;
}

function findCableWarning(index: PlanIndex, cable: Cable): string | undefined {
  if (cable.fault) return `Do not fit this cable yet. ${cable.fault.cause} ${cable.fault.remedy}`;
  const ordered = index.orderedCablesById.get(cable.id);
  if (!ordered) return undefined;
  if (isThinner(ordered, cable)) {
    return `The ${cable.label} in your kit is too thin for your plan as it is now. Use ${formatGauge(cable)} instead.`;
  }
  return hasWrongEnds(ordered, cable)
    ? `The ${cable.label} in your kit no longer fits its terminals. Remake it with the size and ends in this step.`
    : undefined;
}

export function listCableFacts(cable: Cable): (string | number | null)[] {
  return [
    cable.fromNode,
    cable.fromTerminal.id,
    describeTermination(cable.fromTermination),
    cable.toNode,
    cable.toTerminal.id,
    describeTermination(cable.toTermination),
    cable.gaugeMm2,
    cable.conductorCount,
    cable.lengthM,
  ];
}

export function createCableStep(index: PlanIndex, cable: Cable): FittingStep {
  const phaseId = getPhaseId(index, cable);
  return createStep({
    id: `cable:${cable.id}`,
    phaseId,
    kind: 'cable',
    label: cable.label,
    title: describeRoute(cable),
    summary: summariseCable(cable),
    instructions: [...listConnections(index, cable), ...listCableNotes(index, cable)],
    warning: findCableWarning(index, cable) ?? PHASE_WARNINGS[phaseId] ?? null,
    needsElectrician: phaseId === 'mains',
    cableIds: [cable.id],
    diagramCableId: cable.id,
    facts: listCableFacts(cable),
  });
}
