import { measureLevelDb, measureLevels, measureLoudness, normaliseLoudness } from './audioLevels';

function buildTone(amplitude) {
  const samples = Float32Array.from({ length: 22_050 }, (_, index) => amplitude * Math.sin(index));
  return { samples, sampleRateHz: 22_050 };
}

it('measures the RMS level of each segment', () => {
  expect(measureLevels(Float32Array.of(0, 0, 0.5, -0.5), 2)).toEqual([0, 0.5]);
});

it('brings a quiet and a loud sound to the same loudness', () => {
  const expectedLoudness = measureLoudness(normaliseLoudness(buildTone(0.9)));
  expect(measureLoudness(normaliseLoudness(buildTone(0.01)))).toBeCloseTo(expectedLoudness, 4);
});

it('leaves digital silence silent', () => {
  expect(measureLoudness(normaliseLoudness(buildTone(0)))).toBe(0);
});

it.each([
  [0.1, -20],
  [0, -160],
])('measures a constant level of %d as %d dBFS', (level, expectedDb) => {
  expect(measureLevelDb(Float32Array.of(level, level))).toBeCloseTo(expectedDb);
});
