import { logError } from '../../../mobile/src/logging/logError';
import { createSerialQueue } from '../../../mobile/src/state/serialQueue';
import { createEmitter, createStore, type ReadonlyStore } from '../../../mobile/src/state/store';
import type { FileStorage } from '../../../mobile/src/storage/fileStorage';
import type { WatchInbox } from '../../../mobile/src/watch/watchInbox';
import { createOutbox, OUTBOX_URI, type Outbox } from './outbox';

/** Both ends of the simulated link: the watch's outbox and the phone's inbox. */
export type PhoneConnection = {
  outbox: Outbox;
  outboxState: ReadonlyStore<{ waitingCount: number; isFull: boolean }>;
  inbox: WatchInbox;
  /** Never rejects. */
  sendDueFiles: () => Promise<void>;
};

export function createPhoneConnection(
  fileStorage: FileStorage,
  isReachable: () => boolean,
): PhoneConnection {
  const outbox = createOutbox(fileStorage);
  const outboxState = createStore({ waitingCount: 0, isFull: false });
  const directoryUri = fileStorage.getDocumentUri('watch-inbox');
  const arrivals = createEmitter();
  const runSerially = createSerialQueue();

  async function publishOutboxState(): Promise<void> {
    const waitingCount = (await outbox.listFileNames()).length;
    outboxState.setState({ waitingCount, isFull: await outbox.isFull() });
  }

  async function sendDueFiles(): Promise<void> {
    await publishOutboxState();
    if (!isReachable()) {
      return;
    }
    for (const fileName of await outbox.takeDueFileNames(Date.now())) {
      await fileStorage.copyFile(`${OUTBOX_URI}/${fileName}`, `${directoryUri}/${fileName}`);
      arrivals.emit();
    }
  }

  async function removeFile(fileName: string): Promise<void> {
    await outbox.removeFile(fileName);
    await publishOutboxState();
  }

  return {
    outbox,
    outboxState,
    inbox: {
      directoryUri,
      subscribe: arrivals.subscribe,
      acknowledgeFile(fileName) {
        if (isReachable()) {
          runSerially(() => removeFile(fileName)).catch(logError);
        }
      },
    },
    sendDueFiles: () => runSerially(sendDueFiles).catch(logError),
  };
}
