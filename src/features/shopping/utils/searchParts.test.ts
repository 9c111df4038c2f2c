import { testCatalogue } from '@/engine/testing/testCatalogue';

import { searchParts } from './searchParts';

const { items } = testCatalogue;
const itemsOnSale = items.filter(({ kitOnly }) => !kitOnly);

function searchNames(query: string) {
  return searchParts(items, query, 'All').map(({ name }) => name);
}

describe('searchParts', () => {
  it.each(['blade fuse 10A', ' 10 a BLADE ', 'blade fuses 10 amps', '0287010'])(
    'finds one fuse for "%s"',
    (query) => {
      expect(searchNames(query)).toEqual(['ATOF blade fuse 10A']);
    },
  );

  it('finds every part on sale by its own name', () => {
    expect(itemsOnSale.filter(({ name }) => !searchNames(name).includes(name))).toEqual([]);
  });

  it('finds a part by a category that its name omits', () => {
    expect(searchNames('batteries')).toContain('Lithium NG 12.8V/100Ah');
  });

  it('finds a part by the type shown on the shopping list', () => {
    expect(searchNames('battery isolator')).toContain('Battery Switch ON/OFF 275A');
  });

  it('omits kit materials', () => {
    expect(searchNames('')).toHaveLength(itemsOnSale.length);
  });

  it('treats regular expression syntax as text', () => {
    expect(searchNames('.*(')).toEqual([]);
  });

  it('filters by department', () => {
    const categories = searchParts(items, '', 'Monitoring').map(({ category }) => category);

    expect(new Set(categories)).toEqual(new Set(['monitor']));
  });
});
