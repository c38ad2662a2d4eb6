import { describe, expect, it } from 'vitest';

import { findViolations } from './accuracyLimits';

const LIMITS = { field: { top1: { min: 0.6 }, confidentWrong: { max: 0.08 } } };

describe('findViolations', () => {
  it('accepts results at their limits', () => {
    expect(findViolations({ field: { top1: 0.6, confidentWrong: 0.08 } }, LIMITS)).toEqual([]);
  });

  it('names a result below its minimum', () => {
    expect(findViolations({ field: { top1: 0.5, confidentWrong: 0 } }, LIMITS)).toEqual([
      'field top1 must be from 0.6 to 1, received 0.500',
    ]);
  });

  it('names a result above its maximum', () => {
    expect(findViolations({ field: { top1: 1, confidentWrong: 0.1 } }, LIMITS)).toEqual([
      'field confidentWrong must be from 0 to 0.08, received 0.100',
    ]);
  });

  it('fails every metric of a missing condition', () => {
    expect(findViolations({}, LIMITS)).toHaveLength(2);
  });
});
