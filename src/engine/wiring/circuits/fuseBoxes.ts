import { listItems, type ItemOf } from '../../catalogue/catalogue';
import { formatCount, formatNumber } from '../../format';
import { removeFloatError } from '../../rounding';
import { createBranch, type Branch } from '../branches';
import { formatInlineName } from '../cableText';
import { addNode, type Draft } from '../draft';
import { addFusedPositive, addNegative } from '../feeds';
import { findLargestFuseA } from '../fuseSelection';
import { addComponent, selectCheapest } from '../parts';
import { createPort, createPortPair, createTerminal, getConnector } from '../ports';
import { FUSE_MARGIN } from '../standards';
import type { WiringNode } from '../wiring.types';

type FuseBoxItem = ItemOf<'fuseHolder'>;

/** The circuits of one box. */
interface CircuitGroup {
  circuits: Branch[];
  currentA: number;
}

/** The margin keeps the feed's fuse, and not only its load, within the box's rating. */
function canSupply(
  { specifications }: FuseBoxItem,
  circuitCount: number,
  currentA: number,
): boolean {
  return (
    specifications.fusePositionCount >= circuitCount &&
    (specifications.continuousCurrentA ?? 0) >= FUSE_MARGIN * currentA
  );
}

/** Fills boxes in order, so that a circuit added at the end moves no other. */
function groupCircuits(circuits: readonly Branch[], boxes: readonly FuseBoxItem[]): CircuitGroup[] {
  const groups: CircuitGroup[] = [];
  for (const circuit of circuits) {
    const { currentA } = circuit.feed.load;
    const group = groups.at(-1);
    const totalA = removeFloatError((group?.currentA ?? 0) + currentA);
    if (group && boxes.some((box) => canSupply(box, group.circuits.length + 1, totalA))) {
      group.circuits.push(circuit);
      group.currentA = totalA;
    } else {
      groups.push({ circuits: [circuit], currentA });
    }
  }
  return groups;
}

function addBoxComponent(
  draft: Draft,
  boxes: readonly FuseBoxItem[],
  group: CircuitGroup,
  reason: string,
): FuseBoxItem {
  const { circuits, currentA } = group;
  const adequateBoxes = boxes.filter((box) => canSupply(box, circuits.length, currentA));
  const item = selectCheapest(
    draft,
    adequateBoxes,
    `a fuse box with circuitCount=${circuits.length}`,
  );
  const { fusePositionCount, continuousCurrentA } = item.specifications;
  addComponent(draft, {
    role: 'fuseBox',
    item,
    qty: 1,
    title: '12 V fuse box',
    headline: `${fusePositionCount} ways`,
    reason,
    rating: { required: currentA, provided: continuousCurrentA ?? 0, unit: 'A' },
    calculation: [
      { label: 'Ways in use', value: `${circuits.length} of ${fusePositionCount}` },
      { label: 'Current with everything on', value: `${formatNumber(currentA, 1)} A` },
      { label: 'Box’s rating', value: `${continuousCurrentA} A` },
    ],
    protects: circuits.map(({ node }) => `the ${formatInlineName(node.name)} cable`),
  });
  return item;
}

function connectCircuits(
  draft: Draft,
  node: WiringNode,
  item: FuseBoxItem,
  circuits: readonly Branch[],
): void {
  const screw = getConnector({ terminalStud: item.specifications.circuitStud });
  circuits.forEach(({ feed, positive, negative }, index) => {
    const way = index + 1;
    const source = createPort(node, createTerminal(`way${way}`, `Way ${way}`, 'positive'), screw);
    const returnPort = createPort(
      node,
      createTerminal(`return${way}`, `− ${way}`, 'negative'),
      screw,
    );
    addFusedPositive(draft, feed, { source, target: positive, sourceHolderSku: item.sku });
    if (negative) addNegative(draft, feed, returnPort, negative);
  });
}

/** Connects blade-fused `circuits` to as many fuse boxes as they need. Returns the boxes' feeds. */
export function addFuseBoxes(draft: Draft, circuits: readonly Branch[]): Branch[] {
  const boxes = listItems(draft.catalogue, 'fuseHolder').filter(
    ({ specifications }) =>
      specifications.fuseFamily === 'blade' && specifications.fusePositionCount > 1,
  );
  const groups = groupCircuits(circuits, boxes);
  const reason = `Holds a separate fuse for each small 12 V circuit. You have ${formatCount(circuits.length, 'circuit')}.`;
  return groups.map((group, index) => {
    const item = addBoxComponent(draft, boxes, group, reason);
    const wayCount = item.specifications.fusePositionCount;
    const node = addNode(draft, {
      id: `fuseBox${index + 1}`,
      kind: 'fuseBox',
      name: groups.length > 1 ? `Fuse box ${index + 1}` : 'Fuse box',
      detail: `${wayCount} ways, ${wayCount - group.circuits.length} spare`,
      sku: item.sku,
    });
    connectCircuits(draft, node, item, group.circuits);
    const largestFuseA = findLargestFuseA(group.circuits.map(({ feed }) => feed));
    return createBranch(draft, {
      ports: createPortPair(node, getConnector(item.specifications)),
      circuitId: 'fuseBoxFeeds',
      span: 'equipment',
      sourceName: 'Busbars',
      fuseRequirement: {
        currentA: group.currentA,
        minRatingA: largestFuseA,
        maxRatingA: item.specifications.continuousCurrentA ?? undefined,
      },
      keepsOrderedFuse: true,
    });
  });
}
