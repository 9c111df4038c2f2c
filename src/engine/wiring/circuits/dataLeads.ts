import type { SelectedComponent } from '../../components/component.types';
import { addCable, createFixedRoute, READY_MADE_SIZE } from '../cables';
import type { Draft } from '../draft';
import { addComponent, selectPartOfType, type PartType } from '../parts';
import { createPort, createTerminal, PLUG, type Connector, type Port } from '../ports';
import type { WiringNode } from '../wiring.types';
import { ATTACHED_LEAD_LENGTH_M } from '../standards';

export function createDataPort(
  node: WiringNode,
  id: string,
  marking: string,
  connector: Connector = PLUG,
): Port {
  return createPort(node, createTerminal(id, marking, 'data'), connector);
}

/** Adds one ready-made lead to the parts, and returns its length. */
export function addLeadComponent(
  draft: Draft,
  partType: PartType<'accessory'>,
  { title, reason, protects }: Pick<SelectedComponent, 'title' | 'reason' | 'protects'>,
): number {
  const item = selectPartOfType(draft, 'accessory', partType);
  addComponent(draft, { role: 'dataCable', item, qty: 1, title, reason, protects });
  return item.specifications.lengthM ?? ATTACHED_LEAD_LENGTH_M;
}

export function addDataLead(
  draft: Draft,
  { id, from, to, lengthM }: { id: string; from: Port; to: Port; lengthM: number },
): void {
  const route = createFixedRoute('monitor', lengthM);
  addCable(draft, {
    id,
    conductorType: 'data',
    from,
    to,
    route,
    size: READY_MADE_SIZE,
    supplied: true,
  });
}
