import { formatLength } from '../format';
import {
  describeRoute,
  describeTermination,
  formatDefiniteName,
  formatGauge,
} from '../wiring/cableText';
import { isThinner } from '../wiring/orderedKit';
import type { Cable, CircuitId, Terminal, Termination } from '../wiring/wiring.types';
import { listCableNotes } from './cableNotes';
import { createStep } from './createStep';
import type { FittingStep, PhaseId } from './fitting.types';
import { findSourceNode, type PlanIndex } from './planIndex';
import { findVerifiedTorqueNm } from './torque';

interface CableEnd {
  nodeId: string;
  name: string;
  terminal: Terminal;
  termination: Termination;
}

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
  mains: 'Keep the hookup lead unplugged and the inverter’s fuse out.',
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

function describeTightening(index: PlanIndex, { nodeId, terminal, termination }: CableEnd): string {
  const item = index.itemsBySku.get(index.nodesById.get(nodeId)?.sku ?? null);
  const isPowerTerminal = terminal.polarity === 'positive' || terminal.polarity === 'negative';
  const torqueNm = item && isPowerTerminal ? findVerifiedTorqueNm(item, termination) : null;
  return torqueNm ? `Tighten to ${torqueNm} Nm.` : 'Tighten to the torque in the maker’s manual.';
}

function describeEnd(index: PlanIndex, end: CableEnd, sharesFuseStud: boolean): string {
  const { kind, stud } = end.termination;
  const target = `“${end.terminal.marking}” on ${formatDefiniteName(end.name)}`;
  if (kind === 'plug') return `Plug it into ${target}.`;
  if (kind === 'mc4') return `Push the MC4 connector into ${target} until it clicks.`;
  if (kind === 'buttSplice')
    return `Crimp the butt splice to the lead for ${target}, and tug it to check.`;

  const termination = stud
    ? describeTermination(end.termination)
    : describeTermination(end.termination).toLowerCase();
  if (end.nodeId === 'chassis') return `Bolt the ${termination} to the chassis.`;
  const tightening = sharesFuseStud
    ? 'Leave the fuse out and the nut finger-tight.'
    : describeTightening(index, end);
  return `Fit the ${termination} to ${target}. ${tightening}`;
}

/** The source end is connected last, so that a loose end is never live. */
function listConnections(index: PlanIndex, cable: Cable): string[] {
  const from = {
    nodeId: cable.fromNode,
    name: cable.fromName,
    terminal: cable.fromTerminal,
    termination: cable.fromTermination,
  };
  const to = {
    nodeId: cable.toNode,
    name: cable.toName,
    terminal: cable.toTerminal,
    termination: cable.toTermination,
  };
  if (cable.supplied && cable.conductorType === 'pv') {
    return [
      `Take the “${from.terminal.marking}” lead that is attached to ${formatDefiniteName(from.name)}.`,
      describeEnd(index, to, false),
    ];
  }
  const family = index.fusesByCableId.get(cable.id)?.family;
  const holder = index.itemsBySku.get(index.nodesById.get(cable.toNode)?.sku ?? null);
  const endsAtBoltedFuse =
    holder?.category === 'fuseHolder' && holder.specifications.fuseFamily !== 'blade';
  return [
    describeEnd(index, to, endsAtBoltedFuse),
    // Without its fuse, a lug on an MRBF holder would rest on the live base plate.
    family === 'mrbf'
      ? `Tape over the ${describeTermination(from.termination)} at ${formatDefiniteName(from.name)} and leave it loose. It goes on “+” later, together with its fuse.`
      : describeEnd(index, from, family !== undefined && family !== 'blade'),
  ];
}

function findCableWarning(index: PlanIndex, cable: Cable): string | undefined {
  if (cable.fault) return `Do not fit this cable yet. ${cable.fault.cause} ${cable.fault.remedy}`;
  const ordered = index.orderedCablesById.get(cable.id);
  return ordered && isThinner(ordered, cable)
    ? `The ${cable.label} in your kit is too thin for your plan as it is now. Use ${formatGauge(cable)} instead.`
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

function createCableStep(index: PlanIndex, cable: Cable): FittingStep {
  const phaseId = getPhaseId(index, cable);
  return createStep({
    id: `cable:${cable.id}`,
    phaseId,
    kind: 'cable',
    label: cable.label,
    title: describeRoute(cable),
    summary: cable.supplied
      ? 'Ready-made lead'
      : `${formatGauge(cable)} · ${formatLength(cable.lengthM)}`,
    instructions: [...listConnections(index, cable), ...listCableNotes(cable)],
    warning: findCableWarning(index, cable) ?? PHASE_WARNINGS[phaseId] ?? null,
    needsElectrician: phaseId === 'mains',
    cableIds: [cable.id],
    diagramCableId: cable.id,
    facts: listCableFacts(cable),
  });
}

/**
 * Cables that touch a battery come after all others, and their negatives last: until then, a
 * spanner between a positive and the chassis completes no circuit.
 */
function getFittingRank(index: PlanIndex, cable: Cable): number {
  const kind = index.nodesById.get(cable.fromNode)?.kind;
  if (cable.conductorType === 'data' || (kind !== 'battery' && kind !== 'starterBattery')) return 0;
  return cable.conductorType === 'positive' ? 1 : 2;
}

export function listCableSteps(index: PlanIndex, cables: readonly Cable[]): FittingStep[] {
  return [...cables]
    .sort((a, b) => getFittingRank(index, a) - getFittingRank(index, b))
    .map((cable) => createCableStep(index, cable));
}
