import { formatList } from '../format';
import type { Plan } from '../plan.types';
import { formatInlineName } from '../wiring/cableText';
import type { WiringNode } from '../wiring/wiring.types';

/** Returns null for a busbar whose cables all end on its first bar. */
function describeLinks({ name, terminals }: WiringNode, studCount: number): string | null {
  const highestStud = Math.max(...terminals.map(({ id }) => Number(id.replace('stud', ''))));
  const barCount = Math.ceil(highestStud / studCount);
  if (barCount === 1) return null;
  const links = Array.from({ length: barCount - 1 }, (_, index) => {
    const lastStud = (index + 1) * studCount;
    return `stud ${lastStud} to stud ${lastStud + 1}`;
  });
  return `The ${formatInlineName(name)} is ${barCount} bars in a row: link ${formatList(links)}.`;
}

/** Explains how the plan's busbars are assembled and numbered. */
export function listBusbarNotes({ components, nodes }: Plan): string[] {
  const items = components.map(({ item }) => item);
  const lynxUnits = items.filter((item) => item.category === 'distributor');
  const bars = items.filter((item) => item.category === 'busbar');
  return [
    lynxUnits.length > 0 &&
      'Each Lynx unit holds a positive and a negative bar. Where one busbar is several units, bolt them end to end. Positions count from the left, across all of them.',
    lynxUnits.some(({ specifications }) => specifications.fuseFamily) &&
      'In a Lynx Distributor, a lead to a separate holder goes on the bolt that is on the positive bar itself, and that position takes no fuse.',
    bars.length > 0 && 'Busbar studs count from the left, along the whole busbar.',
    ...bars.flatMap(({ sku, specifications }) =>
      nodes
        .filter((node) => node.sku === sku)
        .map((node) => describeLinks(node, specifications.studCount)),
    ),
  ].filter((note) => typeof note === 'string');
}
