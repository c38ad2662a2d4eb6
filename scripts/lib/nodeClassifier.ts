import { InferenceSession, Tensor } from 'onnxruntime-node';

import type { Classifier } from '../../mobile/src/analysis/classifier';
import { createOnnxClassifier } from '../../mobile/src/analysis/onnxClassifier';
import type { Resampler } from '../../mobile/src/audio/audioDecoder';
import { createResampler } from '../../mobile/src/audio/resampler';
import { type BuiltModel, ensureResamplerModel } from '../../model/ensureModel';
import { createNodeAudioDecoder } from './nodeAudioDecoder';

const runtime = { InferenceSession, Tensor };

/** Needs no BirdNET weights. */
export function createNodeResampler(): Resampler {
  return createResampler({
    runtime,
    getModelLocation: ensureResamplerModel,
    sessionOptions: { intraOpNumThreads: 1 },
  });
}

/** `model` is the result of `ensureModel`, or in a test of `ensureTestModel`. */
export function createNodeClassifier(model: BuiltModel, threadCount = 1): Classifier {
  return createOnnxClassifier({
    runtime,
    getModelLocation: () => Promise.resolve(model.classifierPath),
    sessionOptions: { intraOpNumThreads: threadCount },
    manifest: model.manifest,
    audioDecoder: createNodeAudioDecoder(),
    resampler: createNodeResampler(),
  });
}
