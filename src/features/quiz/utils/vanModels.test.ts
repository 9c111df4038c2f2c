import { suggestVanModels } from './vanModels';

test.each([
  ['spr', ['Mercedes Sprinter']],
  ['  FORD tran', ['Ford Transit', 'Ford Transit Custom']],
  ['citroen rel', ['Citroën Relay']],
  ['volkswagen cr', ['VW Crafter']],
  ['', []],
  ['Fiat Ducato', []],
  ['Bedford CF', []],
])('suggests for %j the models %j', (text, expected) => {
  expect(suggestVanModels(text)).toEqual(expected);
});
