import type { Draft } from '../draft';
import type { BusbarRequirement, Busbars } from './busbars.types';
import { addLynxBusbars, selectLynxAssembly } from './lynxBusbars';
import { addPlainBusbars, selectBarAssembly } from './plainBusbars';

/** Adds Lynx units to a system with a Distributor. Any other gets the cheaper of Lynx and bars. */
export function addBusbars(draft: Draft, requirement: BusbarRequirement): Busbars {
  const lynx = selectLynxAssembly(draft, requirement);
  if (draft.usesDistributor) return addLynxBusbars(draft, requirement, lynx);

  const positive = selectBarAssembly(draft, requirement, 'positive');
  const negative = selectBarAssembly(draft, requirement, 'negative');
  return lynx.unpaidPence < positive.unpaidPence + negative.unpaidPence
    ? addLynxBusbars(draft, requirement, lynx)
    : addPlainBusbars(draft, requirement, { positive, negative });
}
