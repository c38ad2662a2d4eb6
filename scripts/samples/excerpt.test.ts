import { describe, expect, it } from 'vitest';

import type { ClassifierOutput } from '../../mobile/src/analysis/classifier';
import { splitIntoWindows } from '../../mobile/src/analysis/windows';
import { measureLoudness } from '../../mobile/src/audio/audioLevels';
import { SAMPLE_RATE_HZ } from '../../mobile/src/constants/limits';
import { extractExcerpt, findSpeciesExcerpt } from './excerpt';

/** `probabilities` maps the start of a window to its probability of amerob. */
function buildOutput(durationSec: number, probabilities: Record<number, number>) {
  const windows = splitIntoWindows(durationSec).map((window) => ({
    ...window,
    species: Float32Array.of(1, probabilities[window.startSec] ?? 0),
  }));
  return { speciesIds: ['blujay', 'amerob'], windows } as unknown as ClassifierOutput;
}

/** Returns the excerpt from 1 s to 2 s of `getSample`, a function of time in seconds. */
function extractSignal(getSample: (timeSec: number) => number) {
  const samples = Float32Array.from({ length: 3 * SAMPLE_RATE_HZ }, (_, index) =>
    getSample(index / SAMPLE_RATE_HZ),
  );
  return extractExcerpt({ samples, sampleRateHz: SAMPLE_RATE_HZ }, { startSec: 1, endSec: 2 });
}

function getSine(frequencyHz: number, timeSec: number) {
  return Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

function measureMagnitude(samples: Float32Array, frequencyHz: number) {
  const step = (2 * Math.PI * frequencyHz) / SAMPLE_RATE_HZ;
  return Math.hypot(
    samples.reduce((total, sample, index) => total + sample * Math.cos(step * index), 0),
    samples.reduce((total, sample, index) => total + sample * Math.sin(step * index), 0),
  );
}

describe('findSpeciesExcerpt', () => {
  it('prefers sustained song to a single stronger window', () => {
    const output = buildOutput(30, { 3: 0.99, 15: 0.7, 16.5: 0.7, 18: 0.7 });

    expect(findSpeciesExcerpt(output, 'amerob')).toEqual({ startSec: 15, endSec: 21 });
  });

  it('returns a full 6 s for a call in the last window', () => {
    const output = buildOutput(19, { 16: 0.9 });

    expect(findSpeciesExcerpt(output, 'amerob')).toEqual({ startSec: 13, endSec: 19 });
  });

  it('returns the whole of a recording shorter than 6 s', () => {
    const output = buildOutput(2, { 0: 0.9 });

    expect(findSpeciesExcerpt(output, 'amerob')).toEqual({ startSec: 0, endSec: 2 });
  });

  it('throws when the species is not detected', () => {
    expect(() => findSpeciesExcerpt(buildOutput(9, { 0: 0.01 }), 'amerob')).toThrow('for amerob');
  });
});

describe('extractExcerpt', () => {
  it('gives a quiet and a loud source the same loudness', () => {
    const quietExcerpt = extractSignal((timeSec) => 0.02 * getSine(3000, timeSec));
    const loudExcerpt = extractSignal((timeSec) => 0.9 * getSine(3000, timeSec));

    expect(measureLoudness(quietExcerpt)).toBeCloseTo(measureLoudness(loudExcerpt));
  });

  it('attenuates 20 Hz by over 20 dB relative to 200 Hz', () => {
    const { samples } = extractSignal((timeSec) => getSine(20, timeSec) + getSine(200, timeSec));

    expect(measureMagnitude(samples, 20) / measureMagnitude(samples, 200)).toBeLessThan(0.1);
  });

  it('keeps an impulse below full scale', () => {
    const { samples } = extractSignal((timeSec) => (timeSec === 1.5 ? 0.5 : 0));

    expect(Math.max(...samples)).toBeCloseTo(0.9);
  });

  it('fades to zero at both ends', () => {
    const { samples } = extractSignal((timeSec) => getSine(3000.25, timeSec));

    expect([samples[0], samples[samples.length - 1]].map(Math.abs)).toEqual([0, 0]);
  });
});
