import { buildOutput } from '../analysis/test/buildOutput';
import { detectSpecies } from './detectSpecies';

function detectCardinal(probabilities, isAbsent = false) {
  return detectSpecies(buildOutput({ norcar: probabilities }), () => isAbsent)[0];
}

describe('detectSpecies', () => {
  it('lists a species after one very likely window', () => {
    expect(detectCardinal([0, 0, 0, 0, 0.9]).isListable).toBe(true);
  });

  it('lists a species whose score over three windows is confident', () => {
    expect(detectCardinal([0.25, 0, 0.25, 0, 0.25]).isListable).toBe(true);
  });

  it('does not list a species after one likely window', () => {
    expect(detectCardinal([0, 0, 0, 0, 0.5]).isListable).toBe(false);
  });

  it('requires the same evidence in the first window of a stream', () => {
    expect(detectCardinal([0.5]).isListable).toBe(false);
  });

  it('ignores a species that is silent in the newest window', () => {
    expect(detectCardinal([0.9, 0.9, 0.9, 0.1])).toBeUndefined();
  });

  it('does not list an absent species after one strong window', () => {
    expect(detectCardinal([0, 0, 0.99], true).isListable).toBe(false);
  });

  it('lists an absent species as unusual after three strong windows', () => {
    expect(detectCardinal([0.9, 0.9, 0.9], true)).toMatchObject({
      isListable: true,
      isUnusual: true,
    });
  });
});
