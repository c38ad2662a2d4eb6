import type { PcmAudio } from '../audio/audioDecoder';
import type { OtherSound, TimeRange } from '../types/recording';

export type WindowProbabilities = TimeRange & {
  /** One probability for each entry of `ClassifierOutput.speciesIds`. */
  species: Float32Array;
  otherSounds: Record<OtherSound, number>;
  /** Root mean square of the samples, from 0 to 1. */
  rmsLevel: number;
  /** Fraction of the samples at or near full scale. */
  clippedFraction: number;
};

/** The lowest scores at which a model's measured precision justifies each confidence level. */
export type ConfidenceThresholds = { likely: number; veryLikely: number };

export type ClassifierOutput = {
  speciesIds: readonly string[];
  confidenceThresholds: ConfidenceThresholds;
  windows: WindowProbabilities[];
};

export type Classifier = {
  modelVersion: string;
  /** Loads the model once. A failed load is tried again by the next call. */
  loadModel: () => Promise<void>;
  /** Rejects when the file at `filePath`, a URI, is missing or corrupt. */
  analyse: (filePath: string) => Promise<ClassifierOutput>;
  /** Accepts any sample rate. */
  analyseAudio: (audio: PcmAudio) => Promise<ClassifierOutput>;
};
