import { describe, expect, it } from 'vitest';

import { applyAdapter } from './adapters';

describe('applyAdapter', () => {
  it("adds the low-rank product times each filter's norm", () => {
    const kernel = { shape: [2, 2, 1, 1], values: Float32Array.of(3, 4, 0, 2) };
    const up = { shape: [2, 2], values: Float32Array.of(1, 0, 0.5, 1) };
    const down = { shape: [2, 2], values: Float32Array.of(1, -1, 0, 2) };
    expect([...applyAdapter(kernel, up, down).values]).toEqual([8, -1, 1, 5]);
  });
});
