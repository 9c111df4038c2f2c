import { listItems, type ItemOf } from '../catalogue/catalogue';
import type { CalculationStep } from '../components/component.types';
import { formatNumber } from '../format';
import { formatInlineName, FUSE_FAMILY_NAMES } from './cableText';
import type { Draft } from './draft';
import { calculateMinFuseA, type FuseSelection } from './fuseSelection';
import { addComponent, selectCheapest } from './parts';
import { FUSE_MARGIN } from './standards';
import type { FuseFamily } from './wiring.types';

const BRANCH_FUSE_REASON = 'Cuts off a high-current circuit before a fault can overheat its cable.';

const FUSE_REASONS: Record<FuseFamily, string> = {
  blade: 'Gives a small circuit its own fuse, so that a fault cannot overheat its thin cable.',
  midi: BRANCH_FUSE_REASON,
  mega: BRANCH_FUSE_REASON,
  mrbf: 'Sits on the battery terminal, and can stop a lithium battery’s short circuit, which an ordinary fuse cannot.',
  classT:
    'Can stop the very large short-circuit current of lithium batteries, which an ordinary fuse cannot.',
};

function explainFuse({ item, requirement }: FuseSelection): CalculationStep[] {
  const { currentA, minRatingA, minInterruptA } = requirement;
  const marginA = FUSE_MARGIN * currentA;
  const steps = [
    { label: 'Highest current through it', value: `${formatNumber(currentA, 1)} A` },
    { label: `Safety margin, × ${FUSE_MARGIN}`, value: `${formatNumber(marginA, 1)} A` },
  ];
  if (minRatingA > marginA) {
    steps.push({ label: 'Least that the equipment it feeds needs', value: `${minRatingA} A` });
  }
  if (minInterruptA) {
    steps.push(
      { label: 'Battery’s short-circuit current', value: `${formatNumber(minInterruptA)} A` },
      {
        label: 'Most that the fuse can stop',
        value: `${formatNumber(item.specifications.interruptRatingA)} A`,
      },
    );
  }
  steps.push({ label: 'Next suitable fuse', value: `${item.specifications.ratedCurrentA} A` });
  return steps;
}

export function addFuseComponent(draft: Draft, fuse: FuseSelection, circuitName: string): void {
  const requiredA = calculateMinFuseA(fuse.requirement);
  const explainedA = draft.componentsBySku.get(fuse.item.sku)?.rating?.required ?? 0;
  addComponent(draft, {
    role: 'fuse',
    item: fuse.item,
    qty: 1,
    title: fuse.family === 'blade' ? 'Blade fuse' : `${FUSE_FAMILY_NAMES[fuse.family]} fuse`,
    headline: `${fuse.ratingA} A`,
    reason: FUSE_REASONS[fuse.family],
    rating: { required: requiredA, provided: fuse.ratingA, unit: 'A' },
    // A SKU keeps only the calculation of its most demanding circuit.
    calculation: requiredA > explainedA ? explainFuse(fuse) : undefined,
    protects: [`the ${formatInlineName(circuitName)} cable`],
  });
}

/** A holder with flying leads has no stud, and would lengthen the unfused lead. */
function canHoldFuse({ specifications }: ItemOf<'fuseHolder'>, fuse: FuseSelection): boolean {
  const { fuseFamily, fusePositionCount, minFuseA, maxFuseA, terminalStud } = specifications;
  return (
    fuseFamily === fuse.family &&
    fusePositionCount === 1 &&
    fuse.ratingA >= (minFuseA ?? 0) &&
    fuse.ratingA <= maxFuseA &&
    Boolean(terminalStud) &&
    terminalStud === (fuse.item.specifications.terminalStud ?? terminalStud)
  );
}

/** Adds a single holder for `fuse` to the parts. */
export function addHolderComponent(
  draft: Draft,
  fuse: FuseSelection,
  circuitName: string,
): ItemOf<'fuseHolder'> {
  const holders = listItems(draft.catalogue, 'fuseHolder').filter((holder) =>
    canHoldFuse(holder, fuse),
  );
  const item = selectCheapest(draft, holders, `a holder of fuse sku=${fuse.item.sku}`);
  const { maxFuseA } = item.specifications;
  addComponent(draft, {
    role: 'fuseHolder',
    item,
    qty: 1,
    title: `Holder for ${FUSE_FAMILY_NAMES[fuse.family]} fuse`,
    reason: `Holds one ${FUSE_FAMILY_NAMES[fuse.family]} fuse at the start of the cable that it protects.`,
    rating: { required: fuse.ratingA, provided: maxFuseA, unit: 'A' },
    calculation: [
      { label: 'Largest fuse in it', value: `${fuse.ratingA} A` },
      { label: 'Largest fuse that it takes', value: `${maxFuseA} A` },
    ],
    protects: [`the ${formatInlineName(circuitName)} cable`],
  });
  return item;
}
