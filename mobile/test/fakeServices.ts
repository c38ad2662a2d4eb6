import { createEmitter } from '../src/state/store';
import type { HapticEvent, PickedFile, SharedFile } from '../src/types/device';
import type { Services } from '../src/types/services';
import { buildReferenceSample, createSequentialUuid } from './factories';
import {
  buildAudioBytes,
  createFakeAudioDecoder,
  createFakeAudioPlayer,
  createFakeAudioRecorder,
  createFakeAudioStream,
} from './fakeAudio';
import { createFakeClassifier } from './fakeClassifier';
import {
  createFakeAppLifecycle,
  createFakeConnectivityMonitor,
  createFakeContributionApi,
  createFakeLocationProvider,
  createFakeOutputRouteMonitor,
  createFakePermission,
} from './fakeDevice';
import { createFakeDisk, createFakeFileStorage, createFakeKeyValueStorage } from './fakeStorage';

/** A phone in airplane mode, without headphones, on which the microphone is allowed. */
export function createFakeServices(disk = createFakeDisk()) {
  const fileStorage = createFakeFileStorage(disk);
  const audioDecoder = createFakeAudioDecoder(fileStorage);
  const watchArrivals = createEmitter();
  const device = {
    hapticEvents: [] as HapticEvent[],
    sharedFiles: [] as SharedFile[],
    pickedFile: null as PickedFile | null,
    isScreenAwake: false,
    hasOpenedSystemSettings: false,
    announceWatchFile: watchArrivals.emit,
  };
  const services = {
    appVersion: '1.0.0',
    appLifecycle: createFakeAppLifecycle(),
    audioDecoder,
    audioPlayer: createFakeAudioPlayer(),
    audioRecorder: createFakeAudioRecorder(fileStorage),
    audioStream: createFakeAudioStream(),
    classifier: createFakeClassifier(audioDecoder),
    connectivityMonitor: createFakeConnectivityMonitor(),
    contributionApi: createFakeContributionApi(),
    filePicker: { pickFile: async () => device.pickedFile },
    fileStorage,
    haptics: { playFeedback: async (event) => void device.hapticEvents.push(event) },
    keyValueStorage: createFakeKeyValueStorage(disk),
    locationPermission: createFakePermission('undetermined'),
    locationProvider: createFakeLocationProvider(),
    microphonePermission: createFakePermission('granted'),
    outputRouteMonitor: createFakeOutputRouteMonitor(),
    referenceLibrary: {
      samples: [buildReferenceSample('norcar', 'song'), buildReferenceSample('norcar', 'call')],
      async getSampleUri({ filePath, durationSec }) {
        const fileUri = `file:///assets/${filePath}`;
        disk.files.set(fileUri, buildAudioBytes(durationSec));
        return fileUri;
      },
    },
    resampler: {
      async resampleAudio(audio, sampleRateHz) {
        const step = audio.sampleRateHz / sampleRateHz;
        const samples = new Float32Array(Math.floor(audio.samples.length / step)).map(
          (_, index) => audio.samples[Math.floor(index * step)],
        );
        return { samples, sampleRateHz };
      },
    },
    shareSheet: { shareFile: async (file) => void device.sharedFiles.push(file) },
    wakeLock: {
      acquire: async () => void (device.isScreenAwake = true),
      release: async () => void (device.isScreenAwake = false),
    },
    watchInbox: {
      directoryUri: fileStorage.getDocumentUri('FilesReceived'),
      subscribe: watchArrivals.subscribe,
      acknowledgeFile: () => {},
    },
    createUuid: createSequentialUuid,
    openSystemSettings: async () => void (device.hasOpenedSystemSettings = true),
    DateField: () => null,
  } satisfies Services;
  return { ...services, disk, device };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
