import { logError } from '../../../../mobile/src/logging/logError';
import { createSequentialUuid } from '../../../../mobile/test/factories';
import { createFakeDisk, createFakeFileStorage } from '../../../../mobile/test/fakeStorage';
import { createOutbox, OUTBOX_URI } from '../outbox';
import { startSteppedPhone } from './steppedPhone';

const MAX_STEP_COUNT = 100_000;
const STEP_MS = 2000;
const MAX_OPERATIONS_PER_STEP = 12;

/** The probability of each fault at each point where it can occur. */
export const FAULT_PROBABILITIES = {
  disconnect: 0.02,
  duplicate: 0.15,
  truncation: 0.15,
  lostAcknowledgement: 0.15,
  storageError: 0.02,
  phoneRestart: 0.03,
  watchRestart: 0.02,
};

/** Returns a Park-Miller generator of numbers between 0 and 1. */
function createRandomGenerator(seed) {
  let state = seed;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

/** Runs until the watch has made `recordingCount` recordings and its outbox is empty. */
export async function simulateTransfers(recordingCount: number, seed: number) {
  const getRandom = createRandomGenerator(seed);
  const watchStorage = createFakeFileStorage(createFakeDisk());
  const phoneDisk = createFakeDisk();
  const recordedBytes = new Map();
  const faultCounts = {};
  const deletions = { requestedIds: new Set(), confirmedIds: new Set() };
  const acknowledgements = [];
  const transfers = [];
  let nowMs = Date.UTC(2026, 4, 14);
  let reconnectAtMs = 0;
  let unfinishedCopy = null;
  let outbox = createOutbox(watchStorage);
  let phone = startPhone();

  function startPhone() {
    return startSteppedPhone(phoneDisk, (fileName) => acknowledgements.push(fileName));
  }

  function injectFault(name) {
    const occurs = getRandom() < FAULT_PROBABILITIES[name];
    faultCounts[name] = (faultCounts[name] ?? 0) + Number(occurs);
    return occurs;
  }

  async function stepWatch() {
    if (injectFault('watchRestart')) {
      outbox = createOutbox(watchStorage);
    }
    if (recordedBytes.size < recordingCount && !(await outbox.isFull())) {
      const id = createSequentialUuid();
      const captureUri = watchStorage.getTemporaryUri('capture.m4a');
      recordedBytes.set(id, new TextEncoder().encode(`audio of ${id}`));
      await watchStorage.writeFile(captureUri, recordedBytes.get(id));
      await outbox.addRecording(captureUri, { id, recordedAtMs: nowMs, durationMs: 5000 });
    }
    for (const fileName of await outbox.takeDueFileNames(nowMs)) {
      if (!transfers.some((transfer) => transfer.fileName === fileName)) {
        const bytes = await watchStorage.readFile(`${OUTBOX_URI}/${fileName}`);
        transfers.push({ fileName, bytes });
      }
    }
  }

  /** As react-native-watch-connectivity does, writes to the final name and never overwrites. */
  function startCopy({ fileName, bytes }) {
    const fileUri = `${phone.inboxUri}/${fileName}`;
    const partialBytes = bytes.slice(0, Math.floor(getRandom() * bytes.length));
    if (!phoneDisk.files.has(fileUri)) {
      phoneDisk.files.set(fileUri, partialBytes);
    }
    unfinishedCopy = { fileUri, partialBytes, bytes };
  }

  function finishCopy({ fileUri, partialBytes, bytes }) {
    if (phoneDisk.files.get(fileUri) === partialBytes && !injectFault('truncation')) {
      phoneDisk.files.set(fileUri, bytes);
    }
    unfinishedCopy = null;
    phone.announceFile();
  }

  async function stepLink() {
    if (unfinishedCopy) {
      finishCopy(unfinishedCopy);
    }
    if (injectFault('disconnect')) {
      reconnectAtMs = nowMs + getRandom() * 60_000;
      transfers.length = 0;
      acknowledgements.length = 0;
    }
    if (nowMs < reconnectAtMs) {
      return;
    }
    const [transfer] = transfers.splice(Math.floor(getRandom() * transfers.length), 1);
    if (transfer) {
      startCopy(transfer);
      if (injectFault('duplicate')) {
        transfers.push(transfer);
      }
    }
    for (const fileName of acknowledgements.splice(0)) {
      if (!injectFault('lostAcknowledgement')) {
        await outbox.removeFile(fileName);
      }
    }
  }

  function deleteNewestRecording() {
    const [newest] = phone.recordingRepository.getState().recordings;
    if (newest) {
      deletions.requestedIds.add(newest.id);
      phone.recordingRepository
        .deleteRecording(newest.id)
        .then(() => deletions.confirmedIds.add(newest.id), logError);
    }
  }

  async function stepPhone() {
    if (injectFault('phoneRestart')) {
      phone = startPhone();
    }
    if (getRandom() < 0.03) {
      deleteNewestRecording();
    }
    const operationCount = Math.floor(getRandom() * MAX_OPERATIONS_PER_STEP);
    for (let index = 0; index < operationCount; index += 1) {
      await phone.runOperation(injectFault('storageError') ? new Error('I/O error') : undefined);
    }
  }

  for (let stepIndex = 0; stepIndex < MAX_STEP_COUNT; stepIndex += 1) {
    nowMs += STEP_MS;
    await stepWatch();
    await stepLink();
    await stepPhone();
    if (recordedBytes.size === recordingCount && (await outbox.listFileNames()).length === 0) {
      return { recordedBytes, phoneDisk, faultCounts, deletions };
    }
  }
  throw new Error(`The outbox is not empty after ${MAX_STEP_COUNT} steps`);
}
