import { STANDARD_APPLIANCES } from '@/engine/appliances/standardAppliances';

import { buildApplianceSections, type GroupFilter } from './applianceSections';

const customIds = ['older', 'newer'];

function listSectionIds(filter: GroupFilter) {
  return buildApplianceSections({ filter, customIds, pinnedIds: ['roofFan'] }).map(
    ({ data }) => data,
  );
}

describe('buildApplianceSections', () => {
  it('lists every appliance once', () => {
    const expectedIds = [...customIds, ...STANDARD_APPLIANCES.map(({ id }) => id)];

    expect(listSectionIds('all').flat().sort()).toEqual(expectedIds.sort());
  });

  it('starts with custom appliances, newest first, then pinned ones', () => {
    expect(listSectionIds('all')[0]).toEqual(['newer', 'older', 'roofFan']);
  });

  it('lists only the filtered group', () => {
    expect(listSectionIds('custom')).toEqual([['newer', 'older']]);
  });
});
