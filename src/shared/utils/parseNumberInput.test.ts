import { parseNumberInput } from './parseNumberInput';

describe('parseNumberInput', () => {
  it.each([
    ['2.5', 2.5],
    ['2,5', 2.5],
    ['2,50', 2.5],
    ['0,125', 0.125],
    ['.5', 0.5],
    ['5.', 5],
    ['1,200', 1200],
    ['1 200', 1200],
    ['1,200.5', 1200.5],
    ['  42  ', 42],
    ['-3', -3],
  ])('parses "%s" as %d', (text, expectedValue) => {
    expect(parseNumberInput(text)?.value).toBe(expectedValue);
  });

  it.each(['', ' ', '.', 'abc', '1e3', '0x10', 'Infinity', '1.2.3', '1,2,3', '1.200,5', '2 5'])(
    'returns null for "%s"',
    (text) => {
      expect(parseNumberInput(text)).toBeNull();
    },
  );

  it.each([
    ['1,200', 1.2],
    ['1.200', 1200],
    ['1.25', null],
    ['0.125', null],
  ])('reports the alternative reading of "%s" as %p', (text, expectedValue) => {
    expect(parseNumberInput(text)?.alternativeValue).toBe(expectedValue);
  });
});
