import { listItems } from '../../catalogue/catalogue';
import type { Loads } from '../../energy/loads';
import type { Inverter } from '../selectedSystem.types';
import {
  EMPTY_SELECTION,
  requireSelected,
  selectByRating,
  selectRetained,
  type Selection,
  type SelectionContext,
} from '../selection';
import { checkInverter } from './checkInverter';
import { describeInverter } from './describeInverter';

function getContinuousW(inverter: Inverter): number {
  return inverter.specifications.continuousPowerW;
}

export function selectInverter(
  context: SelectionContext,
  loads: Loads,
  requiredW: number,
): Selection<Inverter | null> {
  const { project, catalogue, retained } = context;
  if (requiredW === 0 && retained.inverter.length === 0) return EMPTY_SELECTION;

  const tierItems = [
    ...listItems(catalogue, 'inverter', project.systemTier),
    ...listItems(catalogue, 'inverterCharger', project.systemTier),
  ];
  const recommended = requireSelected(
    selectByRating(tierItems, requiredW, getContinuousW),
    'inverter',
  );
  const inverter = selectRetained(retained.inverter, requiredW, getContinuousW) ?? recommended;
  return {
    value: inverter,
    components: [describeInverter(inverter, loads.acPeak, requiredW)],
    diagnostics: checkInverter(context, { inverter, recommended, loads, requiredW }),
  };
}
