import { describe, expect, it } from 'vitest';

import { computeMetrics, computeMetricsByCondition } from './metrics';

const ZERO_METRICS = { count: 1, top1: 0, top5: 0, confidentCorrect: 0, confidentWrong: 0 };

function buildResult(speciesId, scores, condition = 'clean') {
  const matches = Object.entries(scores).map(([id, score]) => ({ speciesId: id, score }));
  return { condition, speciesId, matches };
}

describe('computeMetrics', () => {
  it.each([
    [
      'a confident correct match',
      'amerob',
      { amerob: 0.2 },
      { top1: 1, top5: 1, confidentCorrect: 1 },
    ],
    ['a weak correct match', 'amerob', { amerob: 0.19 }, { top1: 1, top5: 1 }],
    [
      'a correct second match',
      'amerob',
      { blujay: 0.5, amerob: 0.3 },
      { top5: 1, confidentWrong: 1 },
    ],
    ['a confident match without a bird', undefined, { blujay: 0.5 }, { confidentWrong: 1 }],
    ['no match without a bird', undefined, {}, {}],
  ])('counts %s', (_name, speciesId, scores, expectedMetrics) => {
    expect(computeMetrics([buildResult(speciesId, scores)])).toEqual({
      ...ZERO_METRICS,
      ...expectedMetrics,
    });
  });
});

describe('computeMetricsByCondition', () => {
  it('divides by the clip count of each condition', () => {
    const metrics = computeMetricsByCondition([
      buildResult('amerob', { amerob: 0.9 }, 'field'),
      buildResult('amerob', { amerob: 0.9 }, 'clean'),
      buildResult('amerob', {}, 'field'),
    ]);
    expect(metrics).toMatchObject({ clean: { count: 1, top1: 1 }, field: { count: 2, top1: 0.5 } });
  });
});
