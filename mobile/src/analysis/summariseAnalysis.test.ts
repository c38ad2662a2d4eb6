import { ZERO_OTHER_SOUNDS } from './otherSounds';
import { summariseAnalysis } from './summariseAnalysis';
import { buildOutput } from './test/buildOutput';

function summariseSounds(birdProbability, sounds) {
  const otherSounds = { ...ZERO_OTHER_SOUNDS, ...sounds };
  return summariseAnalysis(buildOutput({ amerob: [birdProbability] }, { otherSounds }));
}

describe('hasSpeech', () => {
  it('is true for faint speech behind a confident bird', () => {
    expect(summariseSounds(0.9, { speech: 0.4 }).hasSpeech).toBe(true);
  });

  it('is false for a bird alone', () => {
    expect(summariseSounds(0.9, { speech: 0.05 }).hasSpeech).toBe(false);
  });
});

describe('noMatchReason', () => {
  it('names the most probable other sound', () => {
    expect(summariseSounds(0.1, { frog: 0.4, dog: 0.8 }).noMatchReason).toBe('dog');
  });

  it('is unset when a match is confident', () => {
    expect(summariseSounds(0.25, { dog: 0.8 }).noMatchReason).toBeUndefined();
  });

  it('is unset when no other sound is probable enough', () => {
    expect(summariseSounds(0.1, { machine: 0.2 }).noMatchReason).toBeUndefined();
  });

  it('is tooQuiet below -60 dBFS', () => {
    const output = buildOutput({ amerob: [0] }, { rmsLevel: 0.0005 });
    expect(summariseAnalysis(output).noMatchReason).toBe('tooQuiet');
  });

  it('is tooLoud when the audio clips', () => {
    const output = buildOutput({ amerob: [0] }, { clippedFraction: 0.05 });
    expect(summariseAnalysis(output).noMatchReason).toBe('tooLoud');
  });
});
