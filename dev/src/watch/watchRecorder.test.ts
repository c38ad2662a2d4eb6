import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createFakeAudioRecorder } from '../../../mobile/test/fakeAudio';
import { createFakeDisk, createFakeFileStorage } from '../../../mobile/test/fakeStorage';
import { createPhoneConnection } from './phoneConnection';
import { createWatchRecorder } from './watchRecorder';

vi.mock('../../../mobile/src/logging/logError');

let audioRecorder;
let connection;
let fileStorage;
let isReachable;
let recorder;

beforeEach(() => {
  vi.useFakeTimers();
  isReachable = false;
  fileStorage = createFakeFileStorage(createFakeDisk());
  audioRecorder = createFakeAudioRecorder(fileStorage);
  connection = createPhoneConnection(fileStorage, () => isReachable);
  recorder = createWatchRecorder(audioRecorder, connection);
});

afterEach(() => vi.useRealTimers());

async function recordAudio(durationSec) {
  await recorder.startRecording();
  await vi.advanceTimersByTimeAsync(durationSec * 1000);
  await recorder.stopRecording();
}

function listInbox() {
  return fileStorage.listFileNames(connection.inbox.directoryUri);
}

it('reports a recording under 3 s as too short', async () => {
  await recordAudio(2);
  expect(recorder.getState()).toEqual({ notice: 'tooShort' });
});

it('stops on its own at 30 s', async () => {
  await recorder.startRecording();
  await vi.advanceTimersByTimeAsync(30_000);
  expect(recorder.getState()).toEqual({ notice: 'saved' });
});

it('reports a microphone that does not start', async () => {
  vi.spyOn(audioRecorder, 'startRecording').mockRejectedValue(new Error('No microphone'));
  await recorder.startRecording();
  expect(recorder.getState()).toEqual({ notice: 'failed' });
});

it('does not start with 20 recordings waiting', async () => {
  for (let count = 0; count < 20; count += 1) {
    await recordAudio(3);
  }
  await recorder.startRecording();
  expect(audioRecorder.isRecording).toBe(false);
});

it('sends nothing while the phone is unreachable', async () => {
  await recordAudio(5);
  expect(await listInbox()).toEqual([]);
});

it('counts a delivered file as waiting until the phone acknowledges it', async () => {
  isReachable = true;
  await recordAudio(5);
  expect(connection.outboxState.getState().waitingCount).toBe(1);

  connection.inbox.acknowledgeFile((await listInbox())[0]);
  await vi.runAllTimersAsync();
  expect(connection.outboxState.getState().waitingCount).toBe(0);
});
