import { suggestDate } from './suggestDate';

const NOW = new Date(2026, 4, 20, 9, 0);
const CONTAINER_DATE = new Date(2026, 3, 2, 7, 15);

describe('suggestDate', () => {
  it.each([
    ['20250514_063012.WAV', new Date(2025, 4, 14, 6, 30)],
    ['2025-05-14 06_30.wav', new Date(2025, 4, 14, 6, 30)],
    ['Recording 2025-05-14.m4a', new Date(2025, 4, 14, 12, 0)],
  ])('reads the date in the file name %s', (fileName, expectedDate) => {
    expect(suggestDate(fileName, CONTAINER_DATE, NOW)).toEqual(expectedDate);
  });

  it.each(['New Recording 12.m4a', 'XC920250514.mp3', '20991231.wav'])(
    "uses the container's date for the file name %s",
    (fileName) => {
      expect(suggestDate(fileName, CONTAINER_DATE, NOW)).toEqual(CONTAINER_DATE);
    },
  );

  it("uses the current time when the container's date is unset", () => {
    expect(suggestDate('Garden.m4a', new Date(1904, 0, 1), NOW)).toEqual(NOW);
  });
});
