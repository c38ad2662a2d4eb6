import { describe, expect, it } from 'vitest';

import { quantiseKernel } from './quantisation';

describe('quantiseKernel', () => {
  it("maps each filter's peak to the highest 7-bit level", () => {
    const kernel = { shape: [2, 2, 1, 1], values: Float32Array.of(63, 10.4, 21.2, -126) };
    expect(quantiseKernel(kernel)).toEqual({
      levels: Int8Array.of(63, 10, 11, -63),
      scales: Float32Array.of(1, 2),
    });
  });
});
