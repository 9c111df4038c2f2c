import { listItems, type ItemOf } from '../../catalogue/catalogue';
import { formatNumber } from '../../format';
import { addNode, type Draft } from '../draft';
import { addComponent, calculateUnpaidPence, selectCheapest } from '../parts';
import { createPort, createStud, createTerminal, type Pole, type Port } from '../ports';
import type { WiringNode } from '../wiring.types';
import type { BusbarRequirement, Busbars } from './busbars.types';

/** Per pole, on a Lynx Distributor and on a Lynx Power In. The earth stud is additional. */
const POSITIONS_PER_UNIT = 4;

/** Identical units, bolted end to end. */
interface LynxAssembly {
  item: ItemOf<'distributor'>;
  qty: number;
  /** On the fuller pole. */
  branchCount: number;
  unpaidPence: number;
}

/** Selects Lynx Distributors where they hold the fuses, otherwise the unfused Lynx Power In. */
export function selectLynxAssembly(draft: Draft, requirement: BusbarRequirement): LynxAssembly {
  const { kind, poles, megaFuseCount, mainFuseA } = requirement;
  const isDistributor = draft.usesDistributor && kind === 'busbar';
  const units = listItems(draft.catalogue, 'distributor').filter(
    ({ specifications: { continuousCurrentA, fuseFamily } }) =>
      continuousCurrentA >= mainFuseA && (isDistributor ? fuseFamily === 'mega' : !fuseFamily),
  );
  const item = selectCheapest(draft, units, `a Lynx ${kind} with mainFuseA=${mainFuseA}`);

  // The far end of the last unit takes one more cable per pole, but holds no fuse.
  const branchCount = Math.max(poles.positive.branchCount, poles.negative.branchCount);
  const qty = Math.ceil(Math.max(1, megaFuseCount, branchCount - 1) / POSITIONS_PER_UNIT);
  return { item, qty, branchCount, unpaidPence: calculateUnpaidPence(draft, item, qty) };
}

function addAssemblyComponent(
  draft: Draft,
  { mainFuseA, reason }: BusbarRequirement,
  { item, qty, branchCount }: LynxAssembly,
): void {
  const { continuousCurrentA, fuseFamily } = item.specifications;
  addComponent(draft, {
    role: 'distributor',
    item,
    qty,
    title: fuseFamily ? 'Fused busbars' : 'Busbars',
    headline: `${formatNumber(continuousCurrentA)} A`,
    reason,
    rating: { required: mainFuseA, provided: continuousCurrentA, unit: 'A' },
    calculation: [
      { label: 'Most that the main fuse lets through', value: `${mainFuseA} A` },
      { label: 'Connections needed on each side', value: `${branchCount}` },
      { label: 'Connections available', value: `${qty * POSITIONS_PER_UNIT + 1}` },
    ],
  });
}

export function addLynxBusbars(
  draft: Draft,
  requirement: BusbarRequirement,
  assembly: LynxAssembly,
): Busbars {
  addAssemblyComponent(draft, requirement, assembly);

  const { kind, poles } = requirement;
  const { item, qty } = assembly;
  const { fuseFamily, terminalStud, branchStud } = item.specifications;
  const model = fuseFamily ? 'Lynx Distributor' : 'Lynx Power In';
  const detail = qty > 1 ? `${qty} × ${model}` : model;
  const addPole = (pole: Pole): WiringNode =>
    addNode(draft, { id: poles[pole].id, kind, name: poles[pole].name, detail, sku: item.sku });
  const nodes = { positive: addPole('positive'), negative: addPole('negative') };
  const endStud = createStud(terminalStud);
  const positionStud = createStud(branchStud ?? terminalStud);
  // Batteries connect on the left of a Lynx assembly, and loads on the right.
  const createMainPort = (pole: Pole): Port =>
    createPort(
      nodes[pole],
      createTerminal('in', kind === 'busbar' ? 'Left end' : 'Right end', pole),
      endStud,
    );
  const usedCounts = { positive: 0, negative: 0 };

  return {
    main: { positive: createMainPort('positive'), negative: createMainPort('negative') },
    takeBranchPort: (pole) => {
      usedCounts[pole] += 1;
      const position = usedCounts[pole];
      return position > qty * POSITIONS_PER_UNIT
        ? createPort(nodes[pole], createTerminal('end', 'Right end', pole), endStud)
        : createPort(
            nodes[pole],
            createTerminal(`stud${position}`, `Position ${position}`, pole),
            positionStud,
          );
    },
    takeEarthPort: () =>
      createPort(nodes.negative, createTerminal('earth', 'Earth', 'negative'), positionStud),
  };
}
