import type { ShareSheet } from '../../../mobile/src/types/device';
import type { SimulatedDevice } from '../device/simulatedDevice';
import type { BrowserFileStorage } from './fileStorage';

export function createShareSheet(
  { shareRequest }: SimulatedDevice,
  { openFile }: BrowserFileStorage,
): ShareSheet {
  return {
    async shareFile({ fileUri, mimeType, caption }) {
      const file = await openFile(fileUri);
      const downloadUrl = URL.createObjectURL(new Blob([file], { type: mimeType }));
      await new Promise<void>((onClose) =>
        shareRequest.setState({ fileName: file.name, mimeType, caption, downloadUrl, onClose }),
      );
      shareRequest.setState(null);
      URL.revokeObjectURL(downloadUrl);
    },
  };
}
