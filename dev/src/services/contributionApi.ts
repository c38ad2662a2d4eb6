import { createHttpContributionApi } from '../../../mobile/src/api/httpContributionApi';
import type { ContributionApi } from '../../../mobile/src/contributions/contributionApi';
import type { ConnectivityMonitor } from '../../../mobile/src/types/device';
import type { PreviewEnvironment } from '../previewEnvironment';
import type { BrowserFileStorage } from './fileStorage';

/** The app's own HTTP client, connected to the real server or to the fake one. */
export function createContributionApi(
  { config, device }: PreviewEnvironment,
  connectivityMonitor: ConnectivityMonitor,
  fileStorage: BrowserFileStorage,
): ContributionApi {
  async function sendRequest(url: string, init: RequestInit): Promise<Response> {
    if (!(await connectivityMonitor.isOnline())) {
      throw new TypeError('The simulated device is offline');
    }
    if (config.contributionServer) {
      return fetch(url, init);
    }
    const response = await device.fakeServer.fetch(url, init);
    device.fakeServerResponses.emit();
    return response;
  }

  return createHttpContributionApi({
    baseUrl: config.contributionServer?.url ?? location.origin,
    fetch: sendRequest,
    openAudioFile: fileStorage.openFile,
  });
}
