import { textInputSchema } from './textInput.schema';

it.each([
  ['  Ski\r\n\tvan ', 'Ski van'],
  ['Ski\0van\u0007', 'Ski van'],
  ['Ski van \uD83D', 'Ski van'],
  ['Siân’s 🚐 👨‍👩‍👧', 'Siân’s 🚐 👨‍👩‍👧'],
])('normalises %j to %j', (text, expectedText) => {
  expect(textInputSchema.parse(text)).toBe(expectedText);
});
