import type { FloatTensor } from './graphBuilder';

/**
 * Returns `kernel` plus the low-rank product of `up` [filters, rank] and `down` [rank, taps].
 * Each filter's change is relative to its norm.
 */
export function applyAdapter(kernel: FloatTensor, up: FloatTensor, down: FloatTensor): FloatTensor {
  const [rank, tapCount] = down.shape;
  const values = kernel.values.slice();
  for (let filterIndex = 0; filterIndex < kernel.shape[0]; filterIndex += 1) {
    const filter = values.subarray(filterIndex * tapCount, (filterIndex + 1) * tapCount);
    const norm = Math.sqrt(filter.reduce((sum, value) => sum + value * value, 0));
    for (let rankIndex = 0; rankIndex < rank; rankIndex += 1) {
      const scale = norm * up.values[filterIndex * rank + rankIndex];
      for (let tap = 0; tap < tapCount; tap += 1) {
        filter[tap] += scale * down.values[rankIndex * tapCount + tap];
      }
    }
  }
  return { shape: kernel.shape, values };
}
