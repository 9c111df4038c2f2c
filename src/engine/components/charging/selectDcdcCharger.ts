import { listItems, type ItemOf } from '../../catalogue/catalogue';
import { findMinimum } from '../../collections';
import type { Diagnostic } from '../../diagnostic.types';
import { MAIN_ROLE_LABELS } from '../../project/labels';
import type { Project } from '../../project/project.schema';
import type { SelectedComponent } from '../component.types';
import {
  requireSelected,
  selectByRating,
  type Selection,
  type SelectionContext,
} from '../selection';
import { createUpgradeFix } from '../upgradeFix';

type DcdcCharger = ItemOf<'dcdcCharger'>;

const LARGE_ALTERNATOR_MIN_A = 150;
const SMALL_ALTERNATOR_OUTPUTS = { standardA: 30, fullTimeA: 50 };
const LARGE_ALTERNATOR_OUTPUTS = { standardA: 50, fullTimeA: 70 };
const MAX_ALTERNATOR_LOAD_FRACTION = 0.5;
/** The lowest added load that a van maker is known to allow. */
const LOWEST_VAN_MAKER_LIMIT_A = 30;

interface DcdcRequirement {
  standardA: number;
  /** The output before the alternator's limit. */
  targetA: number;
  maxInputA: number;
}

function calculateRequirement({ alternatorA, usage }: Project): DcdcRequirement {
  const { standardA, fullTimeA } =
    alternatorA < LARGE_ALTERNATOR_MIN_A ? SMALL_ALTERNATOR_OUTPUTS : LARGE_ALTERNATOR_OUTPUTS;
  return {
    standardA,
    targetA: usage === 'fulltime' ? fullTimeA : standardA,
    maxInputA: alternatorA * MAX_ALTERNATOR_LOAD_FRACTION,
  };
}

function getOutputA(charger: DcdcCharger): number {
  return charger.specifications.outputCurrentA;
}

function calculateOverloadA(charger: DcdcCharger, { maxInputA }: DcdcRequirement): number {
  return Math.max(0, charger.specifications.maxInputCurrentA - maxInputA);
}

function recommendCharger(
  items: readonly DcdcCharger[],
  requirement: DcdcRequirement,
): DcdcCharger {
  const permittedItems = items.filter((item) => calculateOverloadA(item, requirement) === 0);
  const smallest = selectByRating(items, 0, getOutputA);
  return requireSelected(
    selectByRating(permittedItems, requirement.targetA, getOutputA) ?? smallest,
    'dcdcCharger',
  );
}

interface DcdcSizing {
  charger: DcdcCharger;
  recommended: DcdcCharger;
  requirement: DcdcRequirement;
}

function describeCharger(
  { alternatorA }: Project,
  { charger, recommended, requirement }: DcdcSizing,
): SelectedComponent {
  const { outputCurrentA, maxInputCurrentA } = charger.specifications;
  const { standardA, targetA, maxInputA } = requirement;
  const sentences = [
    `Charges at ${outputCurrentA} A from your ${alternatorA} A alternator while you drive.`,
  ];
  if (outputCurrentA < targetA && outputCurrentA === getOutputA(recommended)) {
    sentences.push(
      `Stepped down from ${targetA} A, which would take more than half of the alternator's output.`,
    );
  } else if (outputCurrentA === targetA && targetA > standardA) {
    sentences.push('It is one size up for full-time living.');
  }
  if (maxInputCurrentA > LOWEST_VAN_MAKER_LIMIT_A) {
    sentences.push(
      `It draws up to ${maxInputCurrentA} A, and some van makers allow only ${LOWEST_VAN_MAKER_LIMIT_A} A of added load, so check yours.`,
    );
  }
  return {
    role: 'dcdcCharger',
    item: charger,
    qty: 1,
    title: MAIN_ROLE_LABELS.dcdcCharger,
    headline: `${outputCurrentA} A`,
    reason: sentences.join(' '),
    rating: { required: getOutputA(recommended), provided: outputCurrentA, unit: 'A' },
    calculation: [
      { label: `Usual size for a ${alternatorA} A alternator`, value: `${standardA} A` },
      ...(targetA > standardA
        ? [{ label: 'One size up for full-time living', value: `${targetA} A` }]
        : []),
      { label: 'Half of your alternator', value: `${maxInputA} A` },
      { label: 'This charger draws up to', value: `${maxInputCurrentA} A` },
      { label: 'This charger delivers', value: `${outputCurrentA} A` },
    ],
  };
}

function checkCharger(
  context: SelectionContext,
  { charger, recommended, requirement }: DcdcSizing,
): Diagnostic[] {
  const role = 'dcdcCharger';
  const fix =
    charger === recommended
      ? undefined
      : createUpgradeFix(context, { role, item: recommended, isRecommended: true });
  if (calculateOverloadA(charger, requirement) > 0) {
    const message = `The DC-DC charger draws up to ${charger.specifications.maxInputCurrentA} A, more than half of your ${context.project.alternatorA} A alternator, which could overheat.`;
    const remedy = "Fit a smaller DC-DC charger, or check your alternator's rating.";
    return [{ code: 'alternatorOverload', severity: 'error', role, message, remedy, fix }];
  }
  if (getOutputA(charger) < getOutputA(recommended)) {
    const message = `Your DC-DC charger gives ${getOutputA(charger)} A, and we recommend ${getOutputA(recommended)} A.`;
    const remedy = 'It is safe, but you will need to drive for longer to recharge.';
    return [{ code: 'dcdcChargerUndersized', severity: 'warning', role, message, remedy, fix }];
  }
  return [];
}

export function selectDcdcCharger(context: SelectionContext): Selection<DcdcCharger> {
  const { project, catalogue, retained } = context;
  const requirement = calculateRequirement(project);
  const recommended = recommendCharger(
    listItems(catalogue, 'dcdcCharger', project.systemTier),
    requirement,
  );
  const retainedPart = findMinimum(retained.dcdcCharger, ({ item }) => [
    calculateOverloadA(item, requirement),
    Math.max(0, getOutputA(recommended) - getOutputA(item)),
  ]);
  const sizing = { charger: retainedPart?.item ?? recommended, recommended, requirement };
  return {
    value: sizing.charger,
    components: [describeCharger(project, sizing)],
    diagnostics: checkCharger(context, sizing),
  };
}
