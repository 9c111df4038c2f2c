import type { CatalogueItem } from '@/lib/generated/api';

import type { Termination } from '../wiring/wiring.types';

/** Returns the torque of one of `item`'s 12 V terminals, or null unless the catalogue has verified it. */
export function findVerifiedTorqueNm(item: CatalogueItem, { stud }: Termination): number | null {
  const { specifications, unverifiedFields } = item;
  if ('branchStud' in specifications && specifications.branchStud === stud) {
    return unverifiedFields.includes('branchTorqueNm') ? null : specifications.branchTorqueNm;
  }
  if (!('terminalTorqueNm' in specifications) || unverifiedFields.includes('terminalTorqueNm')) {
    return null;
  }
  return specifications.terminalTorqueNm;
}
