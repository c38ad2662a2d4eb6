import { describe, expect, it } from 'vitest';

import { buildOutput } from '../../mobile/src/analysis/test/buildOutput';
import { evaluateClips } from './evaluateClips';

describe('evaluateClips', () => {
  // A summer visitor outscores the resident that was recorded in a Minnesota winter.
  const classifier = { analyse: async () => buildOutput({ tenwar: [0.6], bkcchi: [0.4] }) };
  const context = { month: 1, position: { lat: 47, lon: -94 } };
  const clips = [{ filePath: 'a.wav', condition: 'clean', speciesId: 'bkcchi', context }];

  it.each([
    [false, 0],
    [true, 1],
  ])('with useLocation %s gives a top1 of %i', async (useLocation, expectedTop1) => {
    const { clean } = await evaluateClips(classifier, clips, { useLocation });
    expect(clean.top1).toBe(expectedTop1);
  });
});
