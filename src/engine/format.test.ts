import {
  formatCount,
  formatDuration,
  formatLength,
  formatList,
  formatNumber,
  formatPence,
} from './format';

it.each([
  [999.5, 0, '1,000'],
  [1234567.891, 2, '1,234,567.89'],
  [-123, 0, '-123'],
  [2.5, 2, '2.5'],
])('formatNumber(%p, %p) returns %p', (value, maxFractionDigits, expected) => {
  expect(formatNumber(value, maxFractionDigits)).toBe(expected);
});

it.each([
  [418640, '£4,186.40'],
  [5, '£0.05'],
  [-5154, '−£51.54'],
])('formatPence(%p) returns %p', (amountPence, expected) => {
  expect(formatPence(amountPence)).toBe(expected);
});

it.each([
  [4, '4.0 m'],
  [4.25, '4.25 m'],
])('formatLength(%p) returns %p', (lengthM, expected) => {
  expect(formatLength(lengthM)).toBe(expected);
});

it.each([
  [0, '0 h'],
  [0.2, '12 min'],
  [1.5, '1.5 h'],
])('formatDuration(%p) returns %p', (hours, expected) => {
  expect(formatDuration(hours)).toBe(expected);
});

it('uses the singular for a count that rounds to 1', () => {
  expect(formatCount(1.04, 'day')).toBe('1 day');
});

it('joins the last list item with "and"', () => {
  expect(formatList(['a', 'b', 'c'])).toBe('a, b and c');
});
