import type { ItemOf } from '../../catalogue/catalogue';
import { NOMINAL_VOLTAGE_V } from '../../energy/constants';
import { createBranch, type Branch } from '../branches';
import { addNode, type Draft } from '../draft';
import {
  BUTT_SPLICE,
  CLAMP,
  createPort,
  createPortPair,
  createTerminal,
  getConnector,
} from '../ports';
import { ATTACHED_LEAD_LENGTH_M, DERATING } from '../standards';
import type { WiringNode } from '../wiring.types';
import { addDataLead, createDataPort } from './dataLeads';
import type { SeriesDevice } from './mainCircuit';

interface Shunt extends SeriesDevice {
  supply: Branch;
}

function addDisplay(draft: Draft, item: ItemOf<'monitor'>, source: WiringNode): void {
  const isTouchscreen = item.specifications.deviceType === 'touchscreen';
  // A builder's own BMV keeps its display beside a touchscreen.
  const id = isTouchscreen ? 'touchscreen' : 'display';
  const marking = isTouchscreen ? 'HDMI' : 'RJ12';
  const detail = isTouchscreen ? 'System display' : 'Battery monitor';
  const node = addNode(draft, {
    id,
    kind: 'display',
    name: isTouchscreen ? 'Touchscreen' : 'Display',
    detail,
    sku: item.sku,
  });
  addDataLead(draft, {
    id: `data:${id}`,
    from: createDataPort(source, 'display', marking),
    to: createDataPort(node, 'data', marking),
    lengthM: item.specifications.displayLeadLengthM ?? ATTACHED_LEAD_LENGTH_M,
  });
}

export function addShunt(draft: Draft, item: ItemOf<'monitor'>): Shunt {
  const { deviceType, shuntCurrentA, idlePowerW, suppliedFuseA } = item.specifications;
  const node = addNode(draft, {
    id: 'shunt',
    kind: 'shunt',
    name: 'Shunt',
    detail: `${shuntCurrentA} A`,
    sku: item.sku,
  });
  if (deviceType === 'shuntWithDisplay') addDisplay(draft, item, node);
  const stud = getConnector(item.specifications);
  const positive = createPort(node, createTerminal('supply', 'Supply +', 'positive'), CLAMP);
  return {
    batterySide: createPort(node, createTerminal('battery', 'BATT −', 'negative'), stud),
    systemSide: createPort(node, createTerminal('system', 'SYS −', 'negative'), stud),
    supply: createBranch(draft, {
      ports: { positive, negative: null },
      circuitId: 'monitor',
      span: 'link',
      sourceName: 'Busbars',
      fuseRequirement: { currentA: idlePowerW / NOMINAL_VOLTAGE_V, minRatingA: suppliedFuseA ?? 0 },
    }),
  };
}

/** The GX controller is a small load on the fuse box, and powers its touchscreen. */
export function addGxDevice(draft: Draft, item: ItemOf<'monitor'>): Branch {
  const { touchscreen } = draft.system.monitoring;
  const { idlePowerW, suppliedFuseA } = item.specifications;
  const node = addNode(draft, {
    id: 'gxDevice',
    kind: 'gxDevice',
    name: 'Cerbo GX',
    detail: 'System controller',
    sku: item.sku,
  });
  if (touchscreen) addDisplay(draft, touchscreen, node);
  const powerW = idlePowerW + (touchscreen?.specifications.idlePowerW ?? 0);
  return createBranch(draft, {
    ports: createPortPair(node, BUTT_SPLICE),
    circuitId: 'monitor',
    span: 'equipment',
    sourceName: 'Fuse box',
    fuseRequirement: { currentA: powerW / NOMINAL_VOLTAGE_V, minRatingA: suppliedFuseA ?? 0 },
    derating: DERATING.bundled,
  });
}
