import type {
  InferenceSession,
  InferenceSessionFactory,
  TensorConstructor,
} from 'onnxruntime-common';

import { createSerialQueue } from '../state/serialQueue';

/** The exports of onnxruntime-react-native, onnxruntime-web or onnxruntime-node. */
export type OnnxRuntime = { InferenceSession: InferenceSessionFactory; Tensor: TensorConstructor };

export type OnnxModelOptions = {
  runtime: OnnxRuntime;
  /** Resolves to the path or URL that `runtime` opens. Called when the model is first used. */
  getModelLocation: () => Promise<string>;
  sessionOptions?: InferenceSession.SessionOptions;
};

/** `data` must own its whole buffer: onnxruntime-react-native ignores `byteOffset`. */
export type FloatTensor = { data: Float32Array; shape: number[] };

export type OnnxModel = {
  /** Loads the model once. A failed load is tried again by the next call. */
  loadModel: () => Promise<void>;
  runModel: (inputs: Record<string, FloatTensor>) => Promise<Record<string, Float32Array>>;
};

/** Shared by all models, because onnxruntime-web allows one run at a time across its sessions. */
const runSerially = createSerialQueue();

/** Returns a new buffer with `length` samples from `startIndex`, and zeros outside `samples`. */
export function copySamples(
  samples: Float32Array,
  startIndex: number,
  length: number,
): Float32Array {
  const copy = new Float32Array(length);
  const firstIndex = Math.max(0, startIndex);
  copy.set(samples.subarray(firstIndex, startIndex + length), firstIndex - startIndex);
  return copy;
}

export function createOnnxModel(options: OnnxModelOptions): OnnxModel {
  const { runtime, getModelLocation, sessionOptions = {} } = options;
  let sessionPromise: Promise<InferenceSession> | undefined;

  function getSession(): Promise<InferenceSession> {
    sessionPromise ??= getModelLocation()
      .then((location) => runtime.InferenceSession.create(location, sessionOptions))
      .catch((error: unknown) => {
        sessionPromise = undefined;
        throw error;
      });
    return sessionPromise;
  }

  return {
    loadModel: async () => {
      await getSession();
    },
    runModel: async (inputs) => {
      const session = await getSession();
      const feeds = Object.entries(inputs).map(
        ([name, { data, shape }]) => [name, new runtime.Tensor('float32', data, shape)] as const,
      );
      const outputs = await runSerially(() => session.run(Object.fromEntries(feeds)));
      return Object.fromEntries(
        Object.entries(outputs).map(([name, tensor]) => [name, tensor.data as Float32Array]),
      );
    },
  };
}
