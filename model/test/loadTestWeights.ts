import { loadTestCopy } from '../weights/loadTestCopy';
import { loadWeights } from '../weights/loadWeights';
import type { Weights } from '../weights/weightFiles';
import { WeightsUnavailableError } from '../weightsUnavailableError';

export function loadTestWeights(): Promise<Weights> {
  return loadWeights().catch((error) =>
    error instanceof WeightsUnavailableError ? loadTestCopy() : Promise.reject(error),
  );
}
