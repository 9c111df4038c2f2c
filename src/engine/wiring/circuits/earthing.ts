import { clamp } from '../../clamp';
import type { Branch } from '../branches';
import { addCable } from '../cables';
import { createSize, type CableSize } from '../cableSize';
import { addNode, type Draft } from '../draft';
import { CLAMP, createPort, createStud, createTerminal, type Port } from '../ports';
import { addRun } from '../runs';
import { CABLE_SIZES, EARTH_BOND_MM2 } from '../standards';
import type { WiringNode } from '../wiring.types';

const CHASSIS_BOLT = createStud('M8');
/** The usual size. The catalogue has no figure for an inverter's earth screw. */
const INVERTER_CASE_STUD = createStud('M6');
const EARTH_TERMINAL = createTerminal('earth', 'Earth', 'earth');

interface EarthedParts {
  negativeBusbar: Port;
  mainSize: CableSize;
  hookupUnit: WiringNode;
  inverter: Branch | null;
}

/** A 12 V fault to the case returns through this bond: half of the DC cable, if its lug exists. */
function selectCaseBondSize({ gaugeMm2, conductorCount }: CableSize): CableSize {
  const halfAreaMm2 = ((gaugeMm2 ?? 0) * conductorCount) / 2;
  const minGaugeMm2 = clamp(halfAreaMm2, EARTH_BOND_MM2, INVERTER_CASE_STUD.maxGaugeMm2);
  const bondMm2 = CABLE_SIZES.find((size) => size.gaugeMm2 >= minGaugeMm2)?.gaugeMm2 ?? minGaugeMm2;
  const gaugeLimit = bondMm2 > EARTH_BOND_MM2 ? 'faultCurrent' : 'minimumSize';
  return createSize({ gaugeMm2: bondMm2, conductorCount: 1 }, gaugeLimit);
}

export function addEarthing(
  draft: Draft,
  { negativeBusbar, mainSize, hookupUnit, inverter }: EarthedParts,
): void {
  const chassis = addNode(draft, {
    id: 'chassis',
    kind: 'chassis',
    name: 'Chassis',
    detail: 'Bare metal',
  });
  const addBond = (name: string, from: Port, size: CableSize): void => {
    const id = `bond:${name}`;
    const to = createPort(chassis, createTerminal(name, 'Earth', 'earth'), CHASSIS_BOLT);
    const route = addRun(draft, {
      id,
      name: `${from.node.name} to chassis`,
      circuitId: 'earthing',
      span: 'equipment',
    });
    addCable(draft, { id, conductorType: 'bond', from, to, route, size });
  };

  addBond('chassis', negativeBusbar, {
    ...mainSize,
    gaugeLimit: mainSize.fault ? null : 'faultCurrent',
  });
  addBond(
    'mains',
    createPort(hookupUnit, EARTH_TERMINAL, CLAMP),
    createSize({ gaugeMm2: EARTH_BOND_MM2, conductorCount: 1 }, 'minimumSize'),
  );
  if (inverter) {
    const casePort = createPort(inverter.node, EARTH_TERMINAL, INVERTER_CASE_STUD);
    addBond('inverter', casePort, selectCaseBondSize(inverter.feed.size));
  }
}
