import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { transferUserInfo, watchEvents } from 'react-native-watch-connectivity';

import { requireYardsongWear } from '../../modules/yardsong-wear';
import { logError } from '../logging/logError';
import type { WatchInbox } from '../watch/watchInbox';

/** Fixed by react-native-watch-connectivity. RecordingListenerService.kt uses the same name. */
const INBOX_DIRECTORY = 'FilesReceived';

function createAppleWatchInbox(directoryUri: string): WatchInbox {
  return {
    directoryUri,
    subscribe(onFileArrived) {
      const subscriptions = [
        watchEvents.addListener('file-received', () => onFileArrived()),
        // A failed copy can leave a partial file, which the importer must remove.
        watchEvents.addListener('file-received-error', (error) => {
          logError(error);
          onFileArrived();
        }),
        watchEvents.addListener('activation-error', logError),
        watchEvents.addListener('user-info-error', logError),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    acknowledgeFile: (fileName) => transferUserInfo({ acknowledgedFileName: fileName }),
  };
}

function createWearInbox(directoryUri: string): WatchInbox {
  return {
    directoryUri,
    subscribe(onFileArrived) {
      const subscription = requireYardsongWear().addListener('onFileReceived', onFileArrived);
      return () => subscription.remove();
    },
    // RecordingListenerService.kt has already acknowledged every file in the inbox.
    acknowledgeFile: () => {},
  };
}

export function createDeviceWatchInbox(): WatchInbox {
  const directoryUri = Paths.join(Paths.document, INBOX_DIRECTORY);
  return Platform.OS === 'ios'
    ? createAppleWatchInbox(directoryUri)
    : createWearInbox(directoryUri);
}
