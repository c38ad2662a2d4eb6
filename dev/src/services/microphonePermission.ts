import { logError } from '../../../mobile/src/logging/logError';
import type { Permission, PermissionStatus } from '../../../mobile/src/types/device';
import { openMicrophoneTrack } from '../device/audioSource';
import type { PreviewEnvironment } from '../previewEnvironment';
import { createSimulatedPermission } from './simulatedPermission';

/** The panel's permission and, while the real microphone is the source, also the browser's. */
export function createMicrophonePermission({
  device,
  starterClips,
}: PreviewEnvironment): Permission {
  const simulatedPermission = createSimulatedPermission(device, 'microphonePermission');
  let browserStatus: PermissionStatus = 'undetermined';

  function resetBrowserStatus(): void {
    browserStatus = 'undetermined';
  }

  async function getStatus(): Promise<PermissionStatus> {
    const status = await simulatedPermission.getStatus();
    const usesMicrophone = device.settings.getState().audioSource === 'microphone';
    return status === 'granted' && usesMicrophone ? browserStatus : status;
  }

  async function requestBrowserPermission(): Promise<void> {
    try {
      (await openMicrophoneTrack()).stop();
      browserStatus = 'granted';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'NotAllowedError') {
        browserStatus = 'denied';
        return;
      }
      logError(error);
      device.updateSettings({ audioSource: starterClips[0].file });
      device.notice.setState('noMicrophone');
    }
  }

  device.subscribeToSetting('audioSource', resetBrowserStatus);
  device.subscribeToSetting('microphonePermission', resetBrowserStatus);

  return {
    getStatus,
    async request() {
      await simulatedPermission.request();
      if ((await getStatus()) === 'undetermined') {
        await requestBrowserPermission();
      }
      return getStatus();
    },
  };
}
