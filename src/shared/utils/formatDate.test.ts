import { formatRelativeDate } from './formatDate';

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-03-10T00:30:00'));
});

test.each([
  ['2026-03-10T00:05:00', 'today'],
  ['2026-03-09T23:55:00', 'yesterday'],
  ['2026-01-03T12:00:00', '3 Jan'],
  ['2025-12-18T12:00:00', '18 Dec 2025'],
])('formats %s as "%s"', (timestamp, expected) => {
  expect(formatRelativeDate(timestamp)).toBe(expected);
});
