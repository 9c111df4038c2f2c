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
}

const STUDS_PER_LINK = 2;

function selectAssembly(draft: Draft, cableCount: number, mainFuseA: number): BarAssembly {
  const link = selectPartOfType(
    draft,
    'accessory',
    'busbarLink',
    ({ ratingValue }) => ratingValue >= mainFuseA,
  );
  const assemblies = listItems(draft.catalogue, 'busbar')
    .filter(({ specifications }) => specifications.continuousCurrentA >= mainFuseA)
    .map((bar) => {
      const freeStudsPerBar = bar.specifications.studCount - STUDS_PER_LINK;
      return { bar, link, barCount: Math.ceil((cableCount - STUDS_PER_LINK) / freeStudsPerBar) };
    });
  const cheapest = findMinimum(assemblies, ({ bar, barCount }) => [
    calculateUnpaidPence(draft, bar, barCount) + calculateUnpaidPence(draft, link, barCount - 1),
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
function addPole(draft: Draft, requirement: BusbarRequirement, pole: Pole): () => Port {
  const { kind, poles, mainFuseA } = requirement;
  const { id, name, branchCount } = poles[pole];
  const bondCount = kind === 'busbar' && pole === 'negative' ? 1 : 0;
  const assembly = selectAssembly(draft, 1 + branchCount + bondCount, mainFuseA);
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

/** Adds the cheapest pair of busbars that gives every cable its own stud. */
export function addPlainBusbars(draft: Draft, requirement: BusbarRequirement): Busbars {
  const takePort = {
    positive: addPole(draft, requirement, 'positive'),
    negative: addPole(draft, requirement, 'negative'),
  };
  return {
    main: { positive: takePort.positive(), negative: takePort.negative() },
    takeBranchPort: (pole) => takePort[pole](),
    takeEarthPort: takePort.negative,
  };
}
