import { formatDefiniteName, formatInlineName, FUSE_FAMILY_NAMES } from '../wiring/cableText';
import type { Cable, Fuse, NodeKind, WiringNode } from '../wiring/wiring.types';
import {
  describeTerminal,
  describeTightening,
  getCableEnds,
  MANUAL_TORQUE_INSTRUCTION,
} from './cableEnds';
import { listCableFacts } from './cableSteps';
import { createStep } from './createStep';
import type { FittingStep } from './fitting.types';
import { findSourceNode, isBatteryNode, type PlanIndex } from './planIndex';

interface FusedCircuit {
  fuse: Fuse;
  cable: Cable;
  /** Absent for the shunt's supply wire. */
  negative: Cable | undefined;
  /** The unfused lead to the fuse's own holder, where it has one. */
  lead: Cable | undefined;
  source: WiringNode;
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
    'The + terminal is live: never let a tool touch it and the van at once. Keep the isolator off.',
  starterBattery:
    'The + terminal is live: never let a tool touch it and the van at once. Keep the engine off.',
};

function describeTarget(cable: Cable): string {
  return describeTerminal(getCableEnds(cable).to);
}

function listVoltageChecks({ cable, source }: FusedCircuit): string[] {
  return [
    `Follow ${cable.label} by hand. It must end at ${describeTarget(cable)}.`,
    `Set the meter to DC volts, with its red lead in the V socket. Put the red probe on “+” of ${formatDefiniteName(source.name)}, and the black probe on bare chassis.`,
    'It must show the battery’s voltage with no minus sign. If it shows zero or a minus sign, the black cable is loose or on the wrong terminal: stop and correct it.',
  ];
}

/** The chassis bond makes the body a reference for the negative pole all over the van. */
function listContinuityChecks({ cable, negative }: FusedCircuit): string[] {
  return [
    'With the isolator and every appliance off, set the meter to continuity and hold one probe on bare chassis.',
    ...(negative
      ? [
          `Touch the other probe to ${describeTarget(negative)}, where black ${negative.label} ends. The meter must beep.`,
        ]
      : []),
    `Touch the other probe to ${describeTarget(cable)}, where red ${cable.label} ends. A brief chirp is normal. A steady beep means swapped cables or a short circuit: stop and find it.`,
  ];
}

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

function listBatteryConnection(index: PlanIndex, { lead }: FusedCircuit): string[] {
  if (!lead || !isBatteryNode(index, lead.fromNode)) return [];
  const { from } = getCableEnds(lead);
  return [
    `Last, untape ${lead.label} and fit its lug to ${describeTerminal(from)}. ${describeTightening(index, from)}`,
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
      instructions: isBatteryNode(index, source.id)
        ? listVoltageChecks(circuit)
        : listContinuityChecks(circuit),
      facts: listCableFacts(cable),
    }),
    createStep({
      ...common,
      id: fuse.id,
      kind: 'fuse',
      label: fuse.label,
      title: `Fit the ${formatInlineName(fuse.protects)} fuse`,
      summary: `${fuse.ratingA} A ${FUSE_FAMILY_NAMES[fuse.family]}`,
      instructions: [
        ...listFuseInstructions(index, circuit),
        ...listBatteryConnection(index, circuit),
      ],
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
