import type { PreviewEnvironment } from '../previewEnvironment';
import { createAudioRecorder } from '../services/audioRecorder';
import { createFileStorage } from '../services/fileStorage';
import { createPhoneConnection, type PhoneConnection } from './phoneConnection';
import { createWatchRecorder, type WatchRecorder } from './watchRecorder';

export type SimulatedWatch = { phoneConnection: PhoneConnection; recorder: WatchRecorder };

export function startSimulatedWatch(environment: PreviewEnvironment): SimulatedWatch {
  const { device } = environment;
  const fileStorage = createFileStorage(device);
  const phoneConnection = createPhoneConnection(
    fileStorage,
    () => device.settings.getState().watchReachability === 'reachable',
  );
  device.subscribeToSetting('watchReachability', () => void phoneConnection.sendDueFiles());
  void phoneConnection.sendDueFiles();
  const audioRecorder = createAudioRecorder(environment, fileStorage);
  return { phoneConnection, recorder: createWatchRecorder(audioRecorder, phoneConnection) };
}
