import { readFileSync } from 'node:fs';
import path from 'node:path';

import { beforeEach, expect, it } from 'vitest';

import { parseWatchFileName } from '../../../mobile/src/watch/watchFileName';
import { createFakeDisk, createFakeFileStorage } from '../../../mobile/test/fakeStorage';
import { createOutbox, OUTBOX_URI } from './outbox';

const RECORDING_ID = '3f2b8c1e-9d4a-4e7b-a6c5-0123456789ab';
const VECTORS_PATH = path.join(__dirname, '../../../watch/test/outbox-vectors.txt');

const scenarios = readFileSync(VECTORS_PATH, 'utf8')
  .trim()
  .split('\n\n')
  .filter((block) => !block.startsWith('#'))
  .map((block) => block.split('\n'));

let fileStorage;
let outbox;

beforeEach(() => {
  fileStorage = createFakeFileStorage(createFakeDisk());
  outbox = createOutbox(fileStorage);
});

async function addRecording(recordedAtMs, durationMs, sizeBytes) {
  const captureUri = `${OUTBOX_URI}/capture.m4a`;
  await fileStorage.writeFile(captureUri, new Uint8Array(sizeBytes));
  return outbox.addRecording(captureUri, { id: RECORDING_ID, recordedAtMs, durationMs });
}

async function countFiles() {
  return (await outbox.listFileNames()).length;
}

function formatList(items) {
  return items.join(' ') || 'none';
}

const COMMANDS = {
  parse(fileName) {
    const file = parseWatchFileName(fileName);
    return file
      ? `${file.id} ${file.recordedAtMs} ${file.durationMs} ${file.sizeBytes}`
      : 'invalid';
  },
  async record(...values) {
    const outcome = await addRecording(...values.map(Number));
    return outcome === 'tooShort' ? 'too_short' : outcome;
  },
  async fill(count) {
    for (let recordedAtMs = 1; recordedAtMs <= Number(count); recordedAtMs += 1) {
      await addRecording(recordedAtMs, 5000, 100);
    }
    return countFiles();
  },
  async acknowledge(fileName) {
    await outbox.removeFile(fileName);
    return countFiles();
  },
  restart() {
    outbox = createOutbox(fileStorage);
    return countFiles();
  },
  full: () => outbox.isFull(),
  async send(nowMs) {
    const fileNames = await outbox.takeDueFileNames(Number(nowMs));
    return formatList(fileNames.map((fileName) => parseWatchFileName(fileName).recordedAtMs));
  },
  disk: async () => formatList((await fileStorage.listFileNames(OUTBOX_URI)).sort()),
};

it.each(scenarios)('%s', async (_title, ...steps) => {
  for (const step of steps) {
    const [commandLine, expected] = step.replaceAll('ID', RECORDING_ID).split(' => ');
    const [command, ...args] = commandLine.split(' ');
    expect(String(await COMMANDS[command](...args)), step).toBe(expected);
  }
});
