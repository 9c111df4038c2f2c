import { formatInlineName, FUSE_FAMILY_NAMES } from '../wiring/cableText';
import type { Cable, Fuse, NodeKind } from '../wiring/wiring.types';
import {
  describeDeferredConnection,
  describeTightening,
  getCableEnds,
  MANUAL_TORQUE_INSTRUCTION,
} from './cableEnds';
import { listCableFacts } from './cableSteps';
import { createStep } from './createStep';
import type { FittingStep } from './fitting.types';
import { findSourceNode, isBatteryNode, type PlanIndex } from './planIndex';
import { listPolarityChecks, type CheckedCircuit } from './polarityChecks';

interface FusedCircuit extends CheckedCircuit {
  fuse: Fuse;
  /** The unfused lead to the fuse's own holder, where it has one. */
  lead: Cable | undefined;
}

/** The batteries' fuses go in last, so that every other holder is dead while it is worked on. */
const SOURCE_ORDER: readonly NodeKind[] = [
  'busbar',
  'fuseBox',
  'bankBusbar',
  'battery',
  'starterBattery',
];

const LIVE_SOURCE_WARNINGS: Partial<Record<NodeKind, string>> = {
  battery:
    'Never let a tool touch both terminals. Keep the − terminal covered, its cable loose and the isolator off.',
  starterBattery:
    'The + terminal is live: never let a tool touch it and the van at once. Keep the engine off.',
};

function listFuseInstructions(index: PlanIndex, { fuse, cable }: FusedCircuit): string[] {
  const preparation = `Check that the fuse is marked ${fuse.ratingA} A. It goes where ${cable.label} starts: ${formatInlineName(fuse.position)}.`;
  switch (fuse.family) {
    case 'blade':
      return [preparation, 'Push it fully home.'];
    case 'mrbf':
      return [
        preparation,
        `Bolt the holder to the battery’s + terminal. ${describeTightening(index, getCableEnds(cable).from)}`,
        `Put the fuse on the holder’s stud, then the lug of ${cable.label}, the washers and the nut. ${MANUAL_TORQUE_INSTRUCTION} Fit the cap.`,
      ];
    default:
      return [
        preparation,
        `Fit it on both studs with no washer between it and a lug. ${describeTightening(index, getCableEnds(cable).from)} Fit the cover.`,
      ];
  }
}

/** With a battery's negative off, a tool that slips from its positive to the van carries no current. */
function listFittingInstructions(index: PlanIndex, circuit: FusedCircuit): string[] {
  const { lead, source } = circuit;
  const instructions = listFuseInstructions(index, circuit);
  if (lead && isBatteryNode(index, source.id)) {
    instructions.push(describeDeferredConnection(index, lead));
  }
  if (source.kind !== 'starterBattery') return instructions;
  return [
    'Take the clamp off the starter battery’s − terminal, as your van’s handbook describes, so that no cable is left on that terminal.',
    ...instructions,
    'Cover the + terminal, then refit the − clamp.',
  ];
}

function createCircuitSteps(index: PlanIndex, circuit: FusedCircuit): FittingStep[] {
  const { fuse, cable, source } = circuit;
  const common = {
    // The starter battery's fuse powers the DC-DC charger, so it waits for the leisure battery.
    phaseId: source.kind === 'starterBattery' ? 'commissioning' : 'fuses',
    diagramCableId: cable.id,
  } as const;
  return [
    createStep({
      ...common,
      id: `check:${fuse.id}`,
      kind: 'check',
      title: `Check polarity: ${formatInlineName(fuse.protects)} circuit`,
      summary: `Meter check before ${fuse.label}`,
      instructions: listPolarityChecks(circuit),
      facts: listCableFacts(cable),
    }),
    createStep({
      ...common,
      id: fuse.id,
      kind: 'fuse',
      label: fuse.label,
      title: `Fit the ${formatInlineName(fuse.protects)} fuse`,
      summary: `${fuse.ratingA} A ${FUSE_FAMILY_NAMES[fuse.family]}`,
      instructions: listFittingInstructions(index, circuit),
      warning: LIVE_SOURCE_WARNINGS[source.kind] ?? null,
      facts: [...listCableFacts(cable), fuse.ratingA, fuse.family],
    }),
  ];
}

/** Lists a polarity check and then a fitting step for each of `fuses`. */
export function listFuseSteps(index: PlanIndex, fuses: readonly Fuse[]): FittingStep[] {
  return fuses
    .flatMap((fuse) => {
      const cable = index.cablesById.get(fuse.cableId);
      const source = cable && findSourceNode(index, cable);
      const negative = index.cablesById.get(fuse.cableId.replace(/positive$/, 'negative'));
      const lead = index.leadsByHolderId.get(fuse.nodeId);
      return cable && source ? [{ fuse, cable, negative, lead, source }] : [];
    })
    .sort((a, b) => SOURCE_ORDER.indexOf(a.source.kind) - SOURCE_ORDER.indexOf(b.source.kind))
    .flatMap((circuit) => createCircuitSteps(index, circuit));
}
