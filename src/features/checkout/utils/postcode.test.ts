import { maskPostcode, POSTCODE_PATTERN } from './postcode';

const POSTCODES = ['M1 1AE', 'B33 8TH', 'W1A 0AX', 'CR2 6XH', 'DN55 1PT', 'EC1A 1BB', 'GIR 0AA'];

function typeCharacters(text: string) {
  return [...text].reduce((masked, character) => maskPostcode(masked + character), '');
}

describe.each(POSTCODES)('%s', (postcode) => {
  test('is valid', () => {
    expect(postcode).toMatch(POSTCODE_PATTERN);
  });

  test('can be typed with its space', () => {
    expect(typeCharacters(postcode)).toBe(postcode);
  });

  test('can be typed in lower case without its space', () => {
    expect(typeCharacters(postcode.replace(' ', '').toLowerCase())).toBe(postcode);
  });

  test('can be pasted with extra spaces', () => {
    expect(maskPostcode(`  ${postcode.replace(' ', '  ')} `)).toBe(postcode);
  });
});

test.each(['', 'BS1', 'BS1 4D', '90210', 'K1A 0B1', 'D02 X285'])('rejects %j', (text) => {
  expect(maskPostcode(text)).not.toMatch(POSTCODE_PATTERN);
});
