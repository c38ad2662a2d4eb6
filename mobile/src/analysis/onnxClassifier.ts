import type { AudioDecoder, PcmAudio, Resampler } from '../audio/audioDecoder';
import type { TimeRange } from '../types/recording';
import type { Classifier, ClassifierOutput, WindowProbabilities } from './classifier';
import type { ModelManifest } from './modelManifest';
import { copySamples, createOnnxModel, type OnnxModelOptions } from './onnxModel';
import { ZERO_OTHER_SOUNDS } from './otherSounds';
import { getDurationSec, splitIntoWindows } from './windows';

export type OnnxClassifierOptions = OnnxModelOptions & {
  manifest: ModelManifest;
  audioDecoder: AudioDecoder;
  resampler: Resampler;
};

export function createOnnxClassifier(options: OnnxClassifierOptions): Classifier {
  const { manifest, audioDecoder, resampler } = options;
  const { sampleRateHz, windowSec, speciesIds, confidenceThresholds } = manifest;
  const windowLength = Math.round(windowSec * sampleRateHz);
  const model = createOnnxModel(options);

  async function analyseWindow(
    samples: Float32Array,
    timeRange: TimeRange,
  ): Promise<WindowProbabilities> {
    const data = copySamples(samples, Math.round(timeRange.startSec * sampleRateHz), windowLength);
    const outputs = await model.runModel({ samples: { data, shape: [1, windowLength] } });
    const rmsLevel = outputs.rmsLevel[0];
    if (!Number.isFinite(rmsLevel)) {
      throw new RangeError(`The window at ${timeRange.startSec} s has a sample that is not finite`);
    }
    const otherSounds = { ...ZERO_OTHER_SOUNDS };
    manifest.otherSounds.forEach((sound, index) => {
      otherSounds[sound] = outputs.otherSounds[index];
    });
    const clippedFraction = outputs.clippedFraction[0];
    return { ...timeRange, species: outputs.species, otherSounds, rmsLevel, clippedFraction };
  }

  async function analyseAudio(audio: PcmAudio): Promise<ClassifierOutput> {
    const { samples } = await resampler.resampleAudio(audio, sampleRateHz);
    const windows: WindowProbabilities[] = [];
    // One window per run bounds the runtime's memory; a batch is no faster.
    for (const timeRange of splitIntoWindows(getDurationSec(audio), windowSec)) {
      windows.push(await analyseWindow(samples, timeRange));
    }
    return { speciesIds, confidenceThresholds, windows };
  }

  return {
    modelVersion: manifest.version,
    loadModel: model.loadModel,
    analyse: async (filePath) => analyseAudio(await audioDecoder.decodeAudioFile(filePath)),
    analyseAudio,
  };
}
