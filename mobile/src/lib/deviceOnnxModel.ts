import { InferenceSession, Tensor } from 'onnxruntime-react-native';

import type { OnnxModelOptions } from '../analysis/onnxModel';
import { getAssetUri } from './bundledAsset';

/** The default, one thread per core, would wait for efficiency cores and compete with the UI. */
const THREAD_COUNT = 2;

/** Returns the options that run the bundled ONNX file `moduleId` on the phone's runtime. */
export function createDeviceModelOptions(moduleId: number): OnnxModelOptions {
  return {
    runtime: { InferenceSession, Tensor },
    // The runtime strips the file scheme but does not decode the path.
    getModelLocation: async () => decodeURIComponent(await getAssetUri(moduleId)),
    sessionOptions: { intraOpNumThreads: THREAD_COUNT },
  };
}
