import { describe, expect, it } from 'vitest';

import { createNodeResampler } from '../../scripts/lib/nodeClassifier';
import { createTone, renderAudio } from '../test/signals';

const { resampleAudio } = createNodeResampler();

/** Skips both ends, where the filter reads zeros. */
function getMaxError(actual, expected) {
  return actual.samples
    .map((sample, index) => Math.abs(sample - expected.samples[index]))
    .subarray(500, -500)
    .reduce((maximum, error) => Math.max(maximum, error));
}

describe('resampleAudio', () => {
  it.each([
    [8_000, 22_050],
    [11_025, 22_050],
    [16_000, 22_050],
    [32_000, 22_050],
    [44_100, 22_050],
    [48_000, 22_050],
    [96_000, 22_050],
    [22_050, 48_000],
    [8_000, 96_000],
    [96_000, 8_000],
  ])('keeps a tone across chunks from %i Hz to %i Hz', async (inputRateHz, outputRateHz) => {
    const tone = createTone(3_001, 1);
    const actual = await resampleAudio(renderAudio(7, [tone], inputRateHz), outputRateHz);
    expect(getMaxError(actual, renderAudio(7, [tone], outputRateHz))).toBeLessThan(0.001);
  });

  it('keeps a 9 kHz tone, the top of most bird song', async () => {
    const tone = createTone(9_000, 1);
    const actual = await resampleAudio(renderAudio(1, [tone], 48_000), 22_050);
    expect(getMaxError(actual, renderAudio(1, [tone]))).toBeLessThan(0.001);
  });

  it('attenuates a tone above the new Nyquist frequency by 60 dB', async () => {
    const actual = await resampleAudio(renderAudio(1, [createTone(11_500, 1)], 48_000), 22_050);
    expect(getMaxError(actual, renderAudio(1, []))).toBeLessThan(0.001);
  });

  it('keeps the pitch within 0.1% at a non-standard rate', async () => {
    const { samples } = await resampleAudio(renderAudio(2, [createTone(3_000, 1)], 22_066), 22_050);
    const cycleStarts = samples
      .subarray(0, 22_050)
      .filter((sample, index) => sample < 0 && samples[index + 1] >= 0);
    expect(Math.abs(cycleStarts.length - 3_000)).toBeLessThanOrEqual(3);
  });

  it.each([0, 0.002, 1.3])('keeps a duration of %f s', async (durationSec) => {
    const { samples } = await resampleAudio(renderAudio(durationSec, [], 48_000), 22_050);
    expect(samples).toHaveLength(Math.round(durationSec * 22_050));
  });

  it('returns the same audio when the rate is unchanged', async () => {
    const audio = renderAudio(1, []);
    expect(await resampleAudio(audio, audio.sampleRateHz)).toBe(audio);
  });

  it.each([7_999, 192_000, NaN])('rejects a rate of %f Hz', async (sampleRateHz) => {
    const audio = { samples: new Float32Array(10), sampleRateHz };
    await expect(resampleAudio(audio, 22_050)).rejects.toThrow(`received ${sampleRateHz}`);
  });
});
