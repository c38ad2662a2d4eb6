import { array, assert, float, property } from 'fast-check';

import { rankMatches } from './rankMatches';
import { buildOutput } from './test/buildOutput';

function getSpeciesIds(matches) {
  return matches.map(({ speciesId }) => speciesId);
}

describe('scores', () => {
  it('averages the three highest windows, or all when there are fewer', () => {
    const probabilityLists = array(float({ min: 0.125, max: 1, noNaN: true }), { minLength: 1 });
    assert(
      property(probabilityLists, (amerob) => {
        const highest = [...amerob].sort((left, right) => right - left).slice(0, 3);
        const expectedScore = highest.reduce((sum, value) => sum + value) / highest.length;
        expect(rankMatches(buildOutput({ amerob }))[0].score).toBeCloseTo(expectedScore, 6);
      }),
    );
  });

  it('lists the five highest scores in rank order', () => {
    const matches = rankMatches(
      buildOutput({ a: [0.1], b: [0.6], c: [0.3], d: [0.5], e: [0.2], f: [0.4] }),
    );
    expect(matches.map(({ rank, speciesId }) => `${rank}${speciesId}`)).toEqual([
      '1b',
      '2d',
      '3f',
      '4c',
      '5e',
    ]);
  });

  it('omits a score below 0.05', () => {
    const matches = rankMatches(buildOutput({ amerob: [0.05], blujay: [0.049] }));
    expect(getSpeciesIds(matches)).toEqual(['amerob']);
  });

  it('returns no match when there is no window', () => {
    expect(rankMatches(buildOutput({ amerob: [] }))).toEqual([]);
  });

  it.each([
    [0.39, 'possible'],
    [0.41, 'likely'],
    [0.71, 'veryLikely'],
  ])('labels a score of %f as %s', (score, expectedLevel) => {
    expect(rankMatches(buildOutput({ amerob: [score] }))[0].confidence).toBe(expectedLevel);
  });
});

describe('an absent species', () => {
  const isSpeciesAbsent = (speciesId) => speciesId === 'tenwar';

  it('stays listed at 0.3 of a strong score, marked as unusual', () => {
    const [match] = rankMatches(buildOutput({ tenwar: [1] }), isSpeciesAbsent);
    expect(match).toMatchObject({ score: 0.3, isUnusual: true });
  });

  it('is ranked by the reduced score', () => {
    const matches = rankMatches(buildOutput({ tenwar: [0.9], chispa: [0.4] }), isSpeciesAbsent);
    expect(getSpeciesIds(matches)).toEqual(['chispa', 'tenwar']);
  });

  it('is omitted when the reduced score is below 0.05', () => {
    expect(rankMatches(buildOutput({ tenwar: [0.15] }), isSpeciesAbsent)).toEqual([]);
  });
});

describe('times', () => {
  const output = buildOutput({ amerob: [0.5, 0.6, 0, 0, 0, 0.9] });

  it('joins consecutive detections into disjoint ranges', () => {
    expect(rankMatches(output)[0].timeRanges).toEqual([
      { startSec: 0, endSec: 4.5 },
      { startSec: 7.5, endSec: 10.5 },
    ]);
  });

  it('reports the start of the best window', () => {
    expect(rankMatches(output)[0].bestStartSec).toBe(7.5);
  });

  it('gives a weak match a range', () => {
    const [match] = rankMatches(buildOutput({ amerob: [0, 0.18, 0] }));
    expect(match.timeRanges).toEqual([{ startSec: 1.5, endSec: 4.5 }]);
  });
});

describe('rivalOfSpeciesId', () => {
  function getRivals(probabilities) {
    return rankMatches(buildOutput(probabilities)).map((match) => match.rivalOfSpeciesId);
  }

  it('names the stronger match for a weak guess in the same windows', () => {
    expect(getRivals({ chispa: [0.8, 0.8], pinwar: [0.3, 0.2] })).toEqual([undefined, 'chispa']);
  });

  it('is unset for a weak bird that sings directly after another', () => {
    const rivals = getRivals({ chispa: [0.9, 0.8, 0, 0], blujay: [0, 0.25, 0.3, 0.25] });
    expect(rivals).toEqual([undefined, undefined]);
  });

  it('is unset for a second bird that is clearly present at the same time', () => {
    expect(getRivals({ chispa: [0.9], blujay: [0.7] })).toEqual([undefined, undefined]);
  });

  it('names the bird whose windows the guess shares, not the first match', () => {
    const rivals = getRivals({ blujay: [0.9, 0, 0], chispa: [0, 0, 0.8], pinwar: [0, 0, 0.3] });
    expect(rivals).toEqual([undefined, undefined, 'chispa']);
  });
});
