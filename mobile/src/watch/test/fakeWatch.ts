import { createSequentialUuid } from '../../../test/factories';
import { buildAudioBytes } from '../../../test/fakeAudio';
import type { FakeServices } from '../../../test/fakeServices';
import { formatWatchFileName } from '../watchFileName';

export const RECORDED_AT = '2026-05-14T06:30:00.000Z';

/** Returns a watch that is paired with the phone that `services` stands for. */
export function pairFakeWatch({ device, disk, watchInbox }: FakeServices) {
  const waitingFileNames = new Set<string>();
  Object.assign(watchInbox, {
    acknowledgeFile: (fileName: string) => void waitingFileNames.delete(fileName),
  });
  return {
    getWaitingCount: () => waitingFileNames.size,
    recordFile(bytes: Uint8Array = buildAudioBytes(10)) {
      const id = createSequentialUuid();
      const fileName = formatWatchFileName({
        id,
        recordedAtMs: Date.parse(RECORDED_AT),
        durationMs: 10_000,
        sizeBytes: bytes.length,
        format: 'm4a',
      });
      waitingFileNames.add(fileName);
      return { id, fileName, bytes };
    },
    /** As on iOS, a file that is already in the inbox is not overwritten. */
    deliverFile({ fileName, bytes }: { fileName: string; bytes: Uint8Array }) {
      const fileUri = `${watchInbox.directoryUri}/${fileName}`;
      waitingFileNames.add(fileName);
      disk.files.set(fileUri, disk.files.get(fileUri) ?? bytes);
      device.announceWatchFile();
    },
  };
}
