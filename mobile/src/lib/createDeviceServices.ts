import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';

import { parseModelManifest } from '../analysis/modelManifest';
import { createOnnxClassifier } from '../analysis/onnxClassifier';
import { createResampler } from '../audio/resampler';
import type { Services } from '../types/services';
import type { ReferenceSample } from '../types/species';
import { getAssetUri } from './bundledAsset';
import { createDeviceAppLifecycle } from './deviceAppLifecycle';
import { createDeviceAudioDecoder } from './deviceAudioDecoder';
import { createDeviceAudioPlayer } from './deviceAudioPlayer';
import { createDeviceAudioRecorder } from './deviceAudioRecorder';
import { createDeviceAudioStream } from './deviceAudioStream';
import { createDeviceConnectivityMonitor } from './deviceConnectivityMonitor';
import { createDeviceContributionApi } from './deviceContributionApi';
import { DeviceDateField } from './DeviceDateField';
import { createDeviceFilePicker } from './deviceFilePicker';
import { createDeviceFileStorage } from './deviceFileStorage';
import { createDeviceHaptics } from './deviceHaptics';
import { createDeviceLocationProvider } from './deviceLocationProvider';
import { createDeviceModelOptions } from './deviceOnnxModel';
import { createDeviceOutputRouteMonitor } from './deviceOutputRouteMonitor';
import { createLocationPermission, createMicrophonePermission } from './devicePermissions';
import { createDeviceShareSheet } from './deviceShareSheet';
import { createDeviceWakeLock } from './deviceWakeLock';
import { createDeviceWatchInbox } from './deviceWatchInbox';

/** A module id is the result of `require()` on an asset file. */
export type BuiltAssets = {
  classifierModuleId: number;
  resamplerModuleId: number;
  modelManifest: unknown;
  samples: ReferenceSample[];
  /** Keyed by `ReferenceSample.filePath`. */
  sampleModuleIds: Record<string, number>;
};

export function createDeviceServices(assets: BuiltAssets, apiUrl: string | undefined): Services {
  const audioDecoder = createDeviceAudioDecoder();
  const fileStorage = createDeviceFileStorage();
  const resampler = createResampler(createDeviceModelOptions(assets.resamplerModuleId));
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    appLifecycle: createDeviceAppLifecycle(),
    audioDecoder,
    audioPlayer: createDeviceAudioPlayer(),
    audioRecorder: createDeviceAudioRecorder({ audioDecoder, fileStorage }),
    audioStream: createDeviceAudioStream(),
    classifier: createOnnxClassifier({
      ...createDeviceModelOptions(assets.classifierModuleId),
      manifest: parseModelManifest(assets.modelManifest),
      audioDecoder,
      resampler,
    }),
    connectivityMonitor: createDeviceConnectivityMonitor(),
    contributionApi: createDeviceContributionApi(apiUrl),
    filePicker: createDeviceFilePicker(fileStorage),
    fileStorage,
    haptics: createDeviceHaptics(),
    keyValueStorage: AsyncStorage,
    locationPermission: createLocationPermission(),
    locationProvider: createDeviceLocationProvider(),
    microphonePermission: createMicrophonePermission(),
    outputRouteMonitor: createDeviceOutputRouteMonitor(),
    referenceLibrary: {
      samples: assets.samples,
      getSampleUri: ({ filePath }) => getAssetUri(assets.sampleModuleIds[filePath]),
    },
    resampler,
    shareSheet: createDeviceShareSheet(),
    wakeLock: createDeviceWakeLock(),
    watchInbox: createDeviceWatchInbox(),
    createUuid: randomUUID,
    openSystemSettings: () => Linking.openSettings(),
    DateField: DeviceDateField,
  };
}
