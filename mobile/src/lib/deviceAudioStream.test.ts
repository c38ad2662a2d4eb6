import {
  audioSystem,
  beginCall,
  enterBackground,
  isMicrophoneOpen,
  resetAudioSystem,
} from '../../test/mocks/audioSystem';
import { createDeviceAudioStream } from './deviceAudioStream';

jest.mock('expo-audio', () => require('../../test/mocks/expoAudio'));
jest.mock('../../modules/yardsong-audio', () => require('../../test/mocks/yardsongAudio'));

const onBuffer = jest.fn();
const onInterrupted = jest.fn();

function startStream() {
  return createDeviceAudioStream().startStream(onBuffer, onInterrupted);
}

function streamAudio(durationSec) {
  for (let index = 0; index < durationSec * 10; index += 1) {
    audioSystem.streams[0].emitBuffer([0]);
    jest.advanceTimersByTime(100);
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetAudioSystem();
});

it('passes on each buffer with the sample rate that the device chose', async () => {
  await startStream();

  audioSystem.streams[0].emitBuffer([0.25, -0.5], 48_000);

  expect(onBuffer).toHaveBeenCalledWith({
    samples: Float32Array.of(0.25, -0.5),
    sampleRateHz: 48_000,
  });
});

it('takes the first channel of a buffer that is not mono', async () => {
  await startStream();

  audioSystem.streams[0].emitBuffer([0.25, 0.5, -1, -1], 48_000, 2);

  expect([...onBuffer.mock.calls[0][0].samples]).toEqual([0.25, 0.5]);
});

it('reports no interruption while buffers arrive', async () => {
  await startStream();

  streamAudio(60);

  expect(onInterrupted).not.toHaveBeenCalled();
});

it('reports a call once', async () => {
  await startStream();

  beginCall();
  streamAudio(5);

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

it('reports backgrounding', async () => {
  await startStream();

  enterBackground();

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

it('leaves no microphone or timer active after stop', async () => {
  const stream = await startStream();

  await stream.stop();

  expect(isMicrophoneOpen()).toBe(false);
  expect(jest.getTimerCount()).toBe(0);
});

it('rejects without microphone permission', async () => {
  audioSystem.permissionStatus = 'denied';

  await expect(startStream()).rejects.toThrow('permission');
});
