import { formatDefiniteName } from '../wiring/cableText';
import type { Cable, WiringNode } from '../wiring/wiring.types';
import { describeTerminal, getCableEnds } from './cableEnds';

export interface CheckedCircuit {
  cable: Cable;
  /** Absent for the shunt's supply wire. */
  negative: Cable | undefined;
  source: WiringNode;
}

const VOLTAGE_RANGE_INSTRUCTION = 'Set the meter to DC volts, with its red lead in the V socket.';

function describeTarget(cable: Cable): string {
  return describeTerminal(getCableEnds(cable).to);
}

/** The chassis bond makes the body a reference for the negative pole all over the van. */
function listContinuityChecks({ cable, negative }: CheckedCircuit): string[] {
  return [
    'With the isolator and every appliance off, set the meter to continuity and hold one probe on bare chassis.',
    ...(negative
      ? [
          `Touch the other probe to ${describeTarget(negative)}, where black ${negative.label} ends. The meter must beep.`,
        ]
      : []),
    `Touch the other probe to ${describeTarget(cable)}, where red ${cable.label} ends. A beep that stops by itself is normal. A steady beep means swapped cables or a short circuit: stop and find it.`,
  ];
}

export function listPolarityChecks(circuit: CheckedCircuit): string[] {
  const { cable, source } = circuit;
  const redProbeText = `${VOLTAGE_RANGE_INSTRUCTION} Put the red probe on “+” of ${formatDefiniteName(source.name)}`;
  switch (source.kind) {
    case 'starterBattery':
      return [
        `Follow ${cable.label} by hand. It must end at ${describeTarget(cable)}.`,
        `${redProbeText}, and the black probe on bare chassis.`,
        'It must show the battery’s voltage with no minus sign. If it shows zero, you have the wrong terminal or a painted spot.',
      ];
    case 'battery':
      return [
        ...listContinuityChecks(circuit),
        `${redProbeText}, and the black probe on its “−”. A minus sign means that you have mistaken the terminals.`,
      ];
    default:
      return listContinuityChecks(circuit);
  }
}
