import { formatDefiniteName, formatInlineName, FUSE_FAMILY_NAMES } from '../wiring/cableText';
import type { Cable, Fuse, NodeKind, WiringNode } from '../wiring/wiring.types';
import { listCableFacts } from './cableSteps';
import { createStep } from './createStep';
import type { FittingStep } from './fitting.types';
import { findSourceNode, type PlanIndex } from './planIndex';

interface FusedCircuit {
  fuse: Fuse;
  cable: Cable;
  /** Absent for the shunt's supply wire. */
  negative: Cable | undefined;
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

const LIVE_HOLDER_WARNINGS: Partial<Record<NodeKind, string>> = {
  battery: 'This holder is live. Keep the isolator off, and use insulated tools.',
  starterBattery: 'This holder is live. Keep the engine off, and use insulated tools.',
};

function describeTarget({ toTerminal, toName }: Cable): string {
  return `“${toTerminal.marking}” on ${formatDefiniteName(toName)}`;
}

function listVoltageChecks({ cable, source }: FusedCircuit): string[] {
  return [
    `Follow ${cable.label} by hand. It must end at ${describeTarget(cable)}.`,
    `Set the meter to DC volts. Put the red probe on the terminal of ${formatDefiniteName(source.name)} that feeds this fuse, and the black probe on bare chassis.`,
    'It must show the battery’s voltage with no minus sign. A minus sign means that the cables are swapped: stop and correct them.',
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
    `Touch the other probe to ${describeTarget(cable)}, where red ${cable.label} ends. A steady beep means swapped cables or a short circuit: stop and find it.`,
  ];
}

function listFuseInstructions({ fuse, cable }: FusedCircuit): string[] {
  const position = `Find its position: ${formatInlineName(fuse.position)}, where ${cable.label} starts.`;
  const rating = `Check that the fuse is marked ${fuse.ratingA} A.`;
  switch (fuse.family) {
    case 'blade':
      return [position, `${rating} Push it fully home.`];
    case 'mrbf':
      return [
        position,
        `Bolt the holder to the terminal. ${rating}`,
        `Put the fuse on the holder’s stud, then the lug of ${cable.label}, the washers and the nut. Tighten to the torque in the maker’s manual, and fit the cap.`,
      ];
    default:
      return [
        position,
        `${rating} Fit it with each lug flat against it and no washer between them.`,
        'Tighten both nuts to the torque in the maker’s manual, and fit the cover.',
      ];
  }
}

function createCircuitSteps(circuit: FusedCircuit): FittingStep[] {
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
      instructions:
        source.kind in LIVE_HOLDER_WARNINGS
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
      instructions: listFuseInstructions(circuit),
      warning: LIVE_HOLDER_WARNINGS[source.kind] ?? null,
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
      return cable && source ? [{ fuse, cable, negative, source }] : [];
    })
    .sort((a, b) => SOURCE_ORDER.indexOf(a.source.kind) - SOURCE_ORDER.indexOf(b.source.kind))
    .flatMap(createCircuitSteps);
}
