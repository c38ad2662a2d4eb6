import appConfig from '../../../mobile/app.json';
import type { Services } from '../../../mobile/src/types/services';
import type { WatchInbox } from '../../../mobile/src/watch/watchInbox';
import type { PreviewEnvironment } from '../previewEnvironment';
import { createAnalysisServices } from './analysisServices';
import { createAppLifecycle } from './appLifecycle';
import { createAudioDecoder } from './audioDecoder';
import { createAudioPlayer } from './audioPlayer';
import { createAudioRecorder } from './audioRecorder';
import { createAudioStream } from './audioStream';
import { createConnectivityMonitor } from './connectivityMonitor';
import { createContributionApi } from './contributionApi';
import { DateField } from './DateField';
import { createFilePicker } from './filePicker';
import { createFileStorage } from './fileStorage';
import { createKeyValueStorage } from './keyValueStorage';
import { createLocationProvider } from './locationProvider';
import { createMicrophonePermission } from './microphonePermission';
import { createOutputRouteMonitor } from './outputRouteMonitor';
import { createReferenceLibrary } from './referenceLibrary';
import { createShareSheet } from './shareSheet';
import { createSimulatedPermission } from './simulatedPermission';

/** The rate at which most phones deliver live microphone samples. */
const STREAM_SAMPLE_RATE_HZ = 48_000;

/** Stands in for hardware that a computer lacks. */
function doNothing(): Promise<void> {
  return Promise.resolve();
}

export function createPreviewServices(
  environment: PreviewEnvironment,
  watchInbox: WatchInbox,
): Services {
  const { device } = environment;
  const fileStorage = createFileStorage(device);
  const audioDecoder = createAudioDecoder(fileStorage);
  const connectivityMonitor = createConnectivityMonitor(device);
  return {
    ...createAnalysisServices(environment, audioDecoder),
    appVersion: appConfig.expo.version,
    appLifecycle: createAppLifecycle(device),
    audioDecoder,
    audioPlayer: createAudioPlayer(device, fileStorage),
    audioRecorder: createAudioRecorder(environment, fileStorage),
    audioStream: createAudioStream(environment, STREAM_SAMPLE_RATE_HZ),
    connectivityMonitor,
    contributionApi: createContributionApi(environment, connectivityMonitor, fileStorage),
    filePicker: createFilePicker(fileStorage),
    fileStorage,
    haptics: { playFeedback: doNothing },
    keyValueStorage: createKeyValueStorage(),
    locationPermission: createSimulatedPermission(device, 'locationPermission'),
    locationProvider: createLocationProvider(device),
    microphonePermission: createMicrophonePermission(environment),
    outputRouteMonitor: createOutputRouteMonitor(device),
    referenceLibrary: createReferenceLibrary(environment),
    shareSheet: createShareSheet(device, fileStorage),
    wakeLock: { acquire: doNothing, release: doNothing },
    watchInbox,
    createUuid: () => crypto.randomUUID(),
    openSystemSettings: () => Promise.resolve(device.isPanelOpen.setState(true)),
    DateField,
  };
}
