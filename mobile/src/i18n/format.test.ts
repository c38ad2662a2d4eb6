import { formatBytes, formatDuration, formatMonthRanges } from './format';

it.each([
  [[4, 5, 6], 'April to June'],
  [[5, 9, 10], 'May, September to October'],
  [[1, 2, 11, 12], 'November to February'],
])('formats the months %j as %s', (months, expectedText) => {
  expect(formatMonthRanges(months)).toBe(expectedText);
});

it.each([
  [7.9, '0:07'],
  [600, '10:00'],
])('formats %d seconds as %s', (durationSec, expectedText) => {
  expect(formatDuration(durationSec)).toBe(expectedText);
});

it.each([
  [1500, '2 KB'],
  [2_340_000, '2.3 MB'],
  [1_500_000_000, '1.50 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});
