import { extractCode } from './extractCode';

it.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '123', '12', '12'],
  ['a typed letter', '12', '12a', '12'],
  ['a seventh digit', '123456', '1234567', '123456'],
  ['a pasted code with spaces', '', ' 012 345 ', '012345'],
  ['a pasted sentence', '', 'Within 10 minutes, enter 482913.', '482913'],
  ['a code pasted after typed digits', '48', '48482913', '482913'],
])('handles %s', (_description, previousCode, text, expectedCode) => {
  expect(extractCode(text, previousCode)).toBe(expectedCode);
});
