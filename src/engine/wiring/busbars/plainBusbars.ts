import { listItems, type ItemOf } from '../../catalogue/catalogue';
import { findMinimum } from '../../collections';
import { addNode, type Draft } from '../draft';
import { addComponent, calculateUnpaidPence, selectPartOfType } from '../parts';
import { createPort, createStud, createTerminal, type Pole, type Port } from '../ports';
import type { BusbarRequirement, Busbars } from './busbars.types';

/** Identical bars in a row. A link joins the last stud of one to the first stud of the next. */
interface BarAssembly {
  bar: ItemOf<'busbar'>;
  barCount: number;
  link: ItemOf<'accessory'>;
  unpaidPence: number;
}

const STUDS_PER_LINK = 2;

/** Selects the cheapest bars that give every cable of `pole` its own stud. */
export function selectBarAssembly(
  draft: Draft,
  requirement: BusbarRequirement,
  pole: Pole,
): BarAssembly {
  const { kind, poles, mainFuseA, largestGaugeMm2 = 0 } = requirement;
  const bondCount = kind === 'busbar' && pole === 'negative' ? 1 : 0;
  const cableCount = 1 + poles[pole].branchCount + bondCount;
  const link = selectPartOfType(
    draft,
    'accessory',
    'busbarLink',
    ({ ratingValue }) => ratingValue >= mainFuseA,
  );
  const assemblies = listItems(draft.catalogue, 'busbar')
    .filter(
      ({ specifications: { continuousCurrentA, terminalStud } }) =>
        continuousCurrentA >= mainFuseA && createStud(terminalStud).maxGaugeMm2 >= largestGaugeMm2,
    )
    .map((bar) => {
      const freeStudsPerBar = bar.specifications.studCount - STUDS_PER_LINK;
      const barCount = Math.ceil((cableCount - STUDS_PER_LINK) / freeStudsPerBar);
      const unpaidPence =
        calculateUnpaidPence(draft, bar, barCount) +
        calculateUnpaidPence(draft, link, barCount - 1);
      return { bar, barCount, link, unpaidPence };
    });
  const cheapest = findMinimum(assemblies, ({ bar, barCount, unpaidPence }) => [
    unpaidPence,
    barCount * bar.specifications.studCount,
    barCount,
  ]);
  if (!cheapest) throw new Error(`catalogue has no busbar for mainFuseA=${mainFuseA}`);
  return cheapest;
}

function addAssemblyComponents(
  draft: Draft,
  { bar, barCount, link }: BarAssembly,
  { mainFuseA, reason }: BusbarRequirement,
): void {
  const { continuousCurrentA, studCount } = bar.specifications;
  const mainFuseStep = { label: 'Most that the main fuse lets through', value: `${mainFuseA} A` };
  addComponent(draft, {
    role: 'busbar',
    item: bar,
    qty: barCount,
    title: 'Busbar',
    headline: `${continuousCurrentA} A`,
    reason,
    rating: { required: mainFuseA, provided: continuousCurrentA, unit: 'A' },
    calculation: [
      mainFuseStep,
      { label: 'Studs on each bar, one per cable', value: `${studCount}` },
    ],
  });
  if (barCount === 1) return;
  addComponent(draft, {
    role: 'busbar',
    item: link,
    qty: barCount - 1,
    title: 'Busbar link',
    reason: 'Joins two bars into one longer busbar, so that every cable has its own stud.',
    rating: { required: mainFuseA, provided: link.ratingValue, unit: 'A' },
    calculation: [mainFuseStep],
  });
}

/** Adds the busbar of `pole`, and returns a function that takes its next free stud. */
function addPole(
  draft: Draft,
  requirement: BusbarRequirement,
  pole: Pole,
  assembly: BarAssembly,
): () => Port {
  const { kind, poles } = requirement;
  const { id, name } = poles[pole];
  addAssemblyComponents(draft, assembly, requirement);

  const { bar, barCount } = assembly;
  const { continuousCurrentA, studCount, terminalStud } = bar.specifications;
  const detail = `${continuousCurrentA} A, ${barCount > 1 ? `${barCount} linked bars` : `${studCount} studs`}`;
  const node = addNode(draft, { id, kind, name, detail, sku: bar.sku });
  // Studs are numbered along the whole row of bars.
  let studNumber = 0;
  return () => {
    studNumber += 1;
    const isLinkStud = studNumber % studCount === 0 && studNumber < barCount * studCount;
    if (isLinkStud) studNumber += STUDS_PER_LINK;
    const terminal = createTerminal(`stud${studNumber}`, `Stud ${studNumber}`, pole);
    return createPort(node, terminal, createStud(terminalStud));
  };
}

export function addPlainBusbars(
  draft: Draft,
  requirement: BusbarRequirement,
  assemblies: Record<Pole, BarAssembly>,
): Busbars {
  const takePort = {
    positive: addPole(draft, requirement, 'positive', assemblies.positive),
    negative: addPole(draft, requirement, 'negative', assemblies.negative),
  };
  return {
    main: { positive: takePort.positive(), negative: takePort.negative() },
    takeBranchPort: (pole) => takePort[pole](),
    takeEarthPort: takePort.negative,
  };
}
