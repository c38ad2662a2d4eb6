import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Classifier } from '../../../mobile/src/analysis/classifier';
import type { AudioDecoder } from '../../../mobile/src/audio/audioDecoder';
import { type AppRuntime, startAppRuntime } from '../../../mobile/src/runtime/appRuntime';
import type { FileStorage } from '../../../mobile/src/storage/fileStorage';
import { createFakeServices, type FakeServices } from '../../../mobile/test/fakeServices';
import { createNodeAudioDecoder } from '../../lib/nodeAudioDecoder';
import { createNodeResampler } from '../../lib/nodeClassifier';

export type NodeRuntime = AppRuntime & FakeServices;

/** The Node decoder reads the real file system, and `fileStorage` is in memory. */
function createStorageDecoder(fileStorage: FileStorage): AudioDecoder {
  const decoder = createNodeAudioDecoder();

  async function readCopy<Result>(fileUri: string, read: (filePath: string) => Promise<Result>) {
    const directory = await mkdtemp(path.join(tmpdir(), 'yardsong-test-'));
    try {
      const filePath = path.join(directory, 'audio');
      await writeFile(filePath, await fileStorage.readFile(fileUri));
      return await read(filePath);
    } finally {
      await rm(directory, { recursive: true });
    }
  }

  return {
    readAudioInfo: (fileUri) => readCopy(fileUri, decoder.readAudioInfo),
    decodeAudioFile: (fileUri, timeRange) =>
      readCopy(fileUri, (filePath) => decoder.decodeAudioFile(filePath, timeRange)),
  };
}

/** Starts the app on a fake device with a real classifier, resampler and decoder. */
export async function startNodeRuntime(classifier: Classifier) {
  const services = createFakeServices();
  const audioDecoder = createStorageDecoder(services.fileStorage);
  const runtime = await startAppRuntime({
    ...services,
    audioDecoder,
    classifier: {
      ...classifier,
      analyse: (fileUri) => audioDecoder.decodeAudioFile(fileUri).then(classifier.analyseAudio),
    },
    resampler: createNodeResampler(),
  });
  return runtime as NodeRuntime;
}
