import type { Draft } from '../draft';
import type { BusbarRequirement, Busbars } from './busbars.types';
import { addLynxBusbars } from './lynxBusbars';
import { addPlainBusbars } from './plainBusbars';

export function addBusbars(draft: Draft, requirement: BusbarRequirement): Busbars {
  return draft.usesLynx ? addLynxBusbars(draft, requirement) : addPlainBusbars(draft, requirement);
}
