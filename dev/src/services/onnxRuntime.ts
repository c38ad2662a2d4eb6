import type * as OnnxRuntimeWeb from 'onnxruntime-web';

import type { OnnxRuntime } from '../../../mobile/src/analysis/onnxModel';
import { PREVIEW_ROUTES } from '../previewConfig';

/** Loaded by a script tag in index.html, because Metro cannot bundle onnxruntime-web. */
declare const ort: typeof OnnxRuntimeWeb;

async function createSession(
  modelUrl: string,
  options?: OnnxRuntimeWeb.InferenceSession.SessionOptions,
): Promise<OnnxRuntimeWeb.InferenceSession> {
  const session = await ort.InferenceSession.create(modelUrl, options);
  const runSession = session.run.bind(session);
  // Inputs are transferred to the worker, which would detach a buffer that the caller uses again.
  session.run = (feeds) => {
    const copies = Object.entries(feeds).map(
      ([name, { type, data, dims }]) => [name, new ort.Tensor(type, data.slice(), dims)] as const,
    );
    return runSession(Object.fromEntries(copies));
  };
  return session;
}

/** Returns onnxruntime-web, set to run in a worker. */
export function createOnnxRuntime(): OnnxRuntime {
  ort.env.wasm.proxy = true;
  ort.env.wasm.wasmPaths = `${location.origin}${PREVIEW_ROUTES.onnxRuntime}/`;
  return {
    InferenceSession: { create: createSession } as OnnxRuntime['InferenceSession'],
    Tensor: ort.Tensor,
  };
}
