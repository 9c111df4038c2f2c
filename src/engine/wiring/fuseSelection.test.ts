import { testCatalogue } from '../testing/testCatalogue';
import { MEGA_FIRST, selectBranchFuse } from './fuseSelection';

function selectLynxFuse(requirement) {
  return selectBranchFuse(testCatalogue, { minRatingA: 0, ...requirement }, MEGA_FIRST);
}

describe('selectBranchFuse', () => {
  it.each([
    [24, 'blade', 30],
    [24.1, 'mega', 40],
    [400, 'mega', 500],
    [480, 'classT', 600],
  ])('gives %d A a %s fuse of %d A', (currentA, family, ratingA) => {
    expect(selectLynxFuse({ currentA })).toMatchObject({ family, ratingA });
  });

  it('is not below the maker’s figure', () => {
    expect(selectLynxFuse({ currentA: 2, minRatingA: 20 }).ratingA).toBe(20);
  });

  it('skips a 60 A MEGA fuse, which carries only 43 A continuously, for 45 A', () => {
    expect(selectLynxFuse({ currentA: 45 })).toMatchObject({ family: 'mega', ratingA: 80 });
  });

  it('changes family when the next MEGA fuse exceeds the maker’s maximum', () => {
    expect(selectLynxFuse({ currentA: 50, minRatingA: 70, maxRatingA: 70 })).toMatchObject({
      family: 'midi',
      ratingA: 70,
    });
  });

  it('returns null above the largest rating', () => {
    expect(selectLynxFuse({ currentA: 481 })).toBeNull();
  });
});
