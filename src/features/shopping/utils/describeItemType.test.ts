import { testCatalogue } from '@/engine/testing/testCatalogue';

import { describeItemType } from './describeItemType';

test.each([
  ['Lithium NG 12.8V/200Ah', '200 Ah battery'],
  ['BlueSolar 235W Mono series 4c', '235 W solar panel'],
  ['ATOF blade fuse 10A', '10 A fuse'],
  ['Orion XS 12/12-50A', 'DC-DC charger'],
  ['SmartShunt 300A', 'Battery monitor'],
  ['In-line ATO fuse holder', 'Fuse holder'],
  ['ST Blade fuse block, 12 circuits with negative bus', 'Fuse box'],
  ['VE.Direct Cable 1.8m', 'Data lead'],
])('describes %s as "%s"', (name, expectedType) => {
  const item = testCatalogue.items.find((candidate) => candidate.name === name)!;

  expect(describeItemType(item)).toBe(expectedType);
});
