import { bindUnits } from './bindUnits';

test('joins figures to their units', () => {
  expect(bindUnits('760 W on 4 m² gives 50 A.')).toBe('760\u00A0W on 4\u00A0m² gives 50\u00A0A.');
});

test('leaves the space before a word that starts like a unit', () => {
  expect(bindUnits('35 minutes')).toBe('35 minutes');
});
