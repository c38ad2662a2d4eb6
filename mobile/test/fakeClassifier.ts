import type { ClassifierOutput } from '../src/analysis/classifier';
import { ZERO_OTHER_SOUNDS } from '../src/analysis/otherSounds';
import { WINDOW_HOP_SEC, WINDOW_SEC } from '../src/analysis/windows';
import type { AudioDecoder, PcmAudio } from '../src/audio/audioDecoder';

/** A constant, or a function of the window's start in seconds. */
type Probability = number | ((startSec: number) => number);

/** Returns the probabilities that a test assigns to `species`. Throws for a corrupt file. */
export function createFakeClassifier(audioDecoder: AudioDecoder) {
  const classifier = {
    modelVersion: 'Fake classifier',
    species: { norcar: 0.9, amerob: 0.3 } as Record<string, Probability>,
    otherSounds: {} as Partial<typeof ZERO_OTHER_SOUNDS>,
    rmsLevel: 0.05,
    isLoaded: false,
    async loadModel() {
      classifier.isLoaded = true;
    },
    async analyse(filePath: string) {
      return classifier.analyseAudio(await audioDecoder.decodeAudioFile(filePath));
    },
    async analyseAudio({ samples, sampleRateHz }: PcmAudio): Promise<ClassifierOutput> {
      const lastStartSec = Math.max(0, samples.length / sampleRateHz - WINDOW_SEC);
      const windowCount = Math.floor(lastStartSec / WINDOW_HOP_SEC) + 1;
      return {
        speciesIds: Object.keys(classifier.species),
        confidenceThresholds: { likely: 0.4, veryLikely: 0.8 },
        windows: Array.from({ length: windowCount }, (_, index) =>
          buildWindow(index * WINDOW_HOP_SEC),
        ),
      };
    },
  };

  function buildWindow(startSec: number) {
    return {
      startSec,
      endSec: startSec + WINDOW_SEC,
      species: Float32Array.from(Object.values(classifier.species), (probability) =>
        typeof probability === 'number' ? probability : probability(startSec),
      ),
      otherSounds: { ...ZERO_OTHER_SOUNDS, ...classifier.otherSounds },
      rmsLevel: classifier.rmsLevel,
      clippedFraction: 0,
    };
  }

  return classifier;
}
