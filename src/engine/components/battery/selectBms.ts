import { listItems, type ItemOf } from '../../catalogue/catalogue';
import type { Diagnostic } from '../../diagnostic.types';
import { roundUp } from '../../rounding';
import type { SelectedComponent } from '../component.types';
import { formatAmount, formatRequirement } from '../reasonText';
import type { BatteryBank } from '../selectedSystem.types';
import {
  EMPTY_SELECTION,
  requireSelected,
  selectByRating,
  selectRetained,
  type Selection,
  type SelectionContext,
} from '../selection';

type Bms = ItemOf<'bms'>;

function getContinuousA(bms: Bms): number {
  return bms.specifications.continuousCurrentA;
}

function describeBms(bms: Bms, mainCurrentA: number): SelectedComponent {
  const currentText = formatRequirement(mainCurrentA, 'A');
  const ratingText = formatAmount(getContinuousA(bms), 'A');
  const monitorText = bms.specifications.hasShunt
    ? ' It has a battery monitor built in, so you need no separate shunt.'
    : '';
  return {
    role: 'bms',
    item: bms,
    qty: 1,
    title: 'Battery management (BMS)',
    headline: ratingText,
    reason: `This type of battery relies on it to switch off before the cells are damaged. Your system puts up to ${currentText} through it.${monitorText}`,
    rating: { required: roundUp(mainCurrentA), provided: getContinuousA(bms), unit: 'A' },
    calculation: [
      { label: 'All loads or all chargers at once', value: currentText },
      { label: 'This BMS carries', value: ratingText },
    ],
    protects: ['the battery from overcharging and running flat'],
  };
}

function reportOverload(bms: Bms, mainCurrentA: number): Diagnostic {
  return {
    code: 'bmsOverload',
    severity: 'error',
    role: 'bms',
    message: `Your system can draw ${formatRequirement(mainCurrentA, 'A')}, and the BMS carries ${formatAmount(getContinuousA(bms), 'A')}.`,
    remedy: 'Switch off your most powerful 12 V appliances, or choose lower-power models.',
  };
}

export function selectBms(
  { catalogue, retained }: SelectionContext,
  bank: BatteryBank,
  mainCurrentA: number,
): Selection<Bms | null> {
  if (!bank.item.specifications.requiresExternalBms) return EMPTY_SELECTION;
  // The tier is ignored because a chosen battery can come from another tier.
  const bms =
    selectRetained(retained.bms, mainCurrentA, getContinuousA) ??
    requireSelected(
      selectByRating(listItems(catalogue, 'bms'), mainCurrentA, getContinuousA),
      'bms',
    );
  return {
    value: bms,
    components: [describeBms(bms, mainCurrentA)],
    diagnostics: getContinuousA(bms) < mainCurrentA ? [reportOverload(bms, mainCurrentA)] : [],
  };
}
