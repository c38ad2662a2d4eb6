import type { ComponentType } from 'react';

import type { Classifier } from '../analysis/classifier';
import type { AudioDecoder, Resampler } from '../audio/audioDecoder';
import type { AudioRecorder, AudioStream } from '../capture/audioRecorder';
import type { ContributionApi } from '../contributions/contributionApi';
import type { LocationProvider } from '../location/locationProvider';
import type { AudioPlayer } from '../playback/audioPlayer';
import type { OutputRouteMonitor } from '../playback/outputRoute';
import type { FileStorage } from '../storage/fileStorage';
import type { KeyValueStorage } from '../storage/keyValueStorage';
import type { WatchInbox } from '../watch/watchInbox';
import type {
  AppLifecycle,
  ConnectivityMonitor,
  DateFieldProps,
  FilePicker,
  Haptics,
  Permission,
  ShareSheet,
  WakeLock,
} from './device';
import type { ReferenceLibrary } from './species';

/** Everything that the app needs from the device. An entry point builds it and passes it to App. */
export type Services = {
  appVersion: string;
  appLifecycle: AppLifecycle;
  audioDecoder: AudioDecoder;
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  audioStream: AudioStream;
  classifier: Classifier;
  connectivityMonitor: ConnectivityMonitor;
  contributionApi: ContributionApi;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  haptics: Haptics;
  keyValueStorage: KeyValueStorage;
  locationPermission: Permission;
  locationProvider: LocationProvider;
  microphonePermission: Permission;
  outputRouteMonitor: OutputRouteMonitor;
  referenceLibrary: ReferenceLibrary;
  resampler: Resampler;
  shareSheet: ShareSheet;
  wakeLock: WakeLock;
  watchInbox: WatchInbox;
  /** Returns a lower-case version 4 UUID. */
  createUuid: () => string;
  openSystemSettings: () => Promise<void>;
  /** The platform's own date picker. */
  DateField: ComponentType<DateFieldProps>;
};
