import { describeTermination, formatDefiniteName } from '../wiring/cableText';
import type { Cable, Terminal, Termination } from '../wiring/wiring.types';
import { isBankNegative, isBatteryNode, type PlanIndex } from './planIndex';
import { findVerifiedTorqueNm } from './torque';

export interface CableEnd {
  nodeId: string;
  name: string;
  terminal: Terminal;
  termination: Termination;
}

export const MANUAL_TORQUE_INSTRUCTION = 'Tighten to the torque in the maker’s manual.';

export function getCableEnds(cable: Cable): { from: CableEnd; to: CableEnd } {
  return {
    from: {
      nodeId: cable.fromNode,
      name: cable.fromName,
      terminal: cable.fromTerminal,
      termination: cable.fromTermination,
    },
    to: {
      nodeId: cable.toNode,
      name: cable.toName,
      terminal: cable.toTerminal,
      termination: cable.toTermination,
    },
  };
}

export function describeTerminal({ terminal, name }: CableEnd): string {
  return `“${terminal.marking}” on ${formatDefiniteName(name)}`;
}

export function describeTightening(
  index: PlanIndex,
  { nodeId, terminal, termination }: CableEnd,
): string {
  const item = index.itemsByNodeId.get(nodeId);
  const isPowerTerminal = terminal.polarity === 'positive' || terminal.polarity === 'negative';
  const torqueNm = item && isPowerTerminal ? findVerifiedTorqueNm(item, termination) : null;
  return torqueNm ? `Tighten to ${torqueNm} Nm.` : MANUAL_TORQUE_INSTRUCTION;
}

function describeConnection(index: PlanIndex, end: CableEnd, sharesFuseStud: boolean): string {
  const target = describeTerminal(end);
  const termination = formatDefiniteName(describeTermination(end.termination));
  switch (end.termination.kind) {
    case 'plug':
      return `Plug it into ${target}.`;
    case 'mc4':
      return `Push ${termination} into ${target} until it clicks.`;
    case 'buttSplice':
      return `Crimp ${termination} to the lead for ${target}, and tug it to check.`;
    default:
      if (end.terminal.polarity === 'mains')
        return `Fit the three ferrules to ${target}. ${MANUAL_TORQUE_INSTRUCTION}`;
      if (end.nodeId === 'chassis')
        return `Sand a spot on the chassis to bright metal, bolt ${termination} to it, and paint over the joint.`;
      return `Fit ${termination} to ${target}. ${sharesFuseStud ? 'Leave the fuse out and the nut finger-tight.' : describeTightening(index, end)}`;
  }
}

/** Returns when the battery end of `cable` is connected, or null if that is in its own step. */
function findDeferredConnection(index: PlanIndex, cable: Cable): string | null {
  if (isBankNegative(index, cable)) return 'once the fuses are in';
  const isBatteryPositive =
    cable.conductorType === 'positive' && isBatteryNode(index, cable.fromNode);
  return isBatteryPositive ? 'when you fit its fuse' : null;
}

export function describeDeferredConnection(index: PlanIndex, cable: Cable): string {
  const { from } = getCableEnds(cable);
  return `Untape ${cable.label} and fit its lug to ${describeTerminal(from)}. ${describeTightening(index, from)}`;
}

/** Lists an instruction for each end. The source end comes last, so that a loose end is never live. */
export function listConnections(index: PlanIndex, cable: Cable): string[] {
  const { from, to } = getCableEnds(cable);
  if (cable.supplied && cable.conductorType === 'pv') {
    return [
      `Take the lead marked ${describeTerminal(from)}.`,
      describeConnection(index, to, false),
    ];
  }
  const family = index.fusesByCableId.get(cable.id)?.family;
  const startsAtBoltedFuse = family !== undefined && family !== 'blade';
  const holder = index.itemsByNodeId.get(cable.toNode);
  const endsAtBoltedFuse =
    holder?.category === 'fuseHolder' && holder.specifications.fuseFamily !== 'blade';
  const laterStep = findDeferredConnection(index, cable);
  return [
    describeConnection(index, to, endsAtBoltedFuse),
    laterStep
      ? `Tape over the ${describeTermination(from.termination)} at the other end and leave it loose. It goes on ${describeTerminal(from)} later, ${laterStep}.`
      : describeConnection(index, from, startsAtBoltedFuse),
  ];
}
