import type { ClassifierOutput, WindowProbabilities } from '../classifier';
import { ZERO_OTHER_SOUNDS } from '../otherSounds';

/** `probabilities` holds one value per window for each species. */
export function buildOutput(
  probabilities: Record<string, number[]>,
  windowOverrides: Partial<WindowProbabilities> = {},
): ClassifierOutput {
  const rows = Object.values(probabilities);
  return {
    speciesIds: Object.keys(probabilities),
    confidenceThresholds: { likely: 0.4, veryLikely: 0.7 },
    windows: rows[0].map((_, index) => ({
      startSec: index * 1.5,
      endSec: index * 1.5 + 3,
      species: Float32Array.from(rows, (row) => row[index]),
      otherSounds: ZERO_OTHER_SOUNDS,
      rmsLevel: 0.1,
      clippedFraction: 0,
      ...windowOverrides,
    })),
  };
}
