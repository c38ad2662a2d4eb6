import type { AudioFormat } from '../mobile/src/audio/audioFormat';
import { HttpError } from '../server/src/httpError';
import {
  NOT_MULTIPART_MESSAGE,
  parseUpload,
  type UploadFields,
  type UploadPart,
} from '../server/src/upload/uploadRules';

export const FAKE_SERVER_MODES = ['normal', 'delay', 'timeout', 'error500', 'error400'] as const;
export const FAKE_SERVER_DELAY_MS = 5000;

export type FakeServerMode = (typeof FAKE_SERVER_MODES)[number];

export type FakeServerRecord = UploadFields & { audioFormat: AudioFormat; audioSizeBytes: number };

export type FakeContributionServer = {
  /** Answers `POST /contributions` on any origin, without a network request. */
  fetch: typeof fetch;
  getMode: () => FakeServerMode;
  setMode: (mode: FakeServerMode) => void;
  /** Returns the stored records, oldest first. */
  listRecords: () => FakeServerRecord[];
};

/** Resolves after `delayMs`, or never when it is null. Rejects when `signal` aborts. */
function delayResponse(delayMs: number | null, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const timer = delayMs === null ? undefined : setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(new DOMException('The request was aborted', 'AbortError'));
    });
  });
}

async function readFormParts(request: Request): Promise<UploadPart[]> {
  if (!request.headers.get('content-type')?.startsWith('multipart/form-data')) {
    throw new HttpError(415, NOT_MULTIPART_MESSAGE);
  }
  // React Native's declaration of FormData hides the iterator that the browser's class has.
  const entries = (await request.formData()) as unknown as Iterable<[string, string | Blob]>;
  const parts: UploadPart[] = [];
  for (const [name, value] of entries) {
    parts.push([
      name,
      typeof value === 'string' ? value : new Uint8Array(await value.arrayBuffer()),
    ]);
  }
  return parts;
}

/** An in-memory contribution endpoint with the real server's validation and switchable faults. */
export function createFakeContributionServer(): FakeContributionServer {
  const recordsById = new Map<string, FakeServerRecord>();
  let mode: FakeServerMode = 'normal';

  async function simulateFault(signal: AbortSignal): Promise<void> {
    switch (mode) {
      case 'delay':
        return delayResponse(FAKE_SERVER_DELAY_MS, signal);
      case 'timeout':
        return delayResponse(null, signal);
      case 'error500':
        throw new HttpError(500, 'The fake server is set to fail every upload.');
      case 'error400':
        throw new HttpError(400, 'The fake server is set to refuse every upload.');
      case 'normal':
        return;
    }
  }

  async function storeUpload(request: Request): Promise<Response> {
    if (request.method !== 'POST' || !request.url.endsWith('/contributions')) {
      throw new HttpError(404, `Route ${request.method} ${request.url} not found`);
    }
    const { fields, audio } = parseUpload(await readFormParts(request));
    if (!recordsById.has(fields.id)) {
      const record = { ...fields, audioFormat: audio.format, audioSizeBytes: audio.content.length };
      recordsById.set(fields.id, record);
    }
    return Response.json({ id: fields.id }, { status: 201 });
  }

  async function handleRequest(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
    const request = new Request(input, init);
    try {
      await simulateFault(init?.signal ?? request.signal);
      return await storeUpload(request);
    } catch (error) {
      if (error instanceof HttpError) {
        return Response.json({ message: error.message }, { status: error.statusCode });
      }
      throw error;
    }
  }

  return {
    fetch: handleRequest,
    getMode: () => mode,
    setMode: (nextMode) => {
      mode = nextMode;
    },
    listRecords: () => [...recordsById.values()],
  };
}
