import { splitIntoWindows } from './windows';

function getStarts(durationSec) {
  return splitIntoWindows(durationSec).map(({ startSec }) => startSec);
}

describe('splitIntoWindows', () => {
  it('starts a 3 s window every 1.5 s', () => {
    expect(splitIntoWindows(6)).toEqual([
      { startSec: 0, endSec: 3 },
      { startSec: 1.5, endSec: 4.5 },
      { startSec: 3, endSec: 6 },
    ]);
  });

  it('aligns one more window to the end when over 0.25 s remains', () => {
    expect(getStarts(5)).toEqual([0, 1.5, 2]);
  });

  it('ignores a remainder of 0.25 s', () => {
    expect(getStarts(4.75)).toEqual([0, 1.5]);
  });

  it('returns one short window for audio under 3 s', () => {
    expect(splitIntoWindows(2)).toEqual([{ startSec: 0, endSec: 2 }]);
  });

  it('returns no window for empty audio', () => {
    expect(splitIntoWindows(0)).toEqual([]);
  });
});
