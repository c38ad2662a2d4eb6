import { shareAsync } from 'expo-sharing';
import Share from 'react-native-share';

import type { ShareSheet } from '../types/device';

export function createDeviceShareSheet(): ShareSheet {
  return {
    shareFile: async ({ fileUri, mimeType, caption }) => {
      if (caption === undefined) {
        await shareAsync(fileUri, { mimeType });
      } else {
        // expo-sharing has no caption on either platform.
        await Share.open({ url: fileUri, type: mimeType, message: caption, failOnCancel: false });
      }
    },
  };
}
