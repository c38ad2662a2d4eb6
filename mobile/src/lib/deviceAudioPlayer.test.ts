import {
  audioSystem,
  beginCall,
  endCall,
  enterBackground,
  enterForeground,
  getAudibleVolumes,
  resetAudioSystem,
} from '../../test/mocks/audioSystem';
import { BUFFERING_MS, SOUND_DURATION_SEC } from '../../test/mocks/expoAudio';
import { addFile } from '../../test/mocks/expoFileSystem';
import { createDeviceAudioDecoder } from './deviceAudioDecoder';
import { createDeviceAudioPlayer } from './deviceAudioPlayer';
import { createDeviceAudioRecorder } from './deviceAudioRecorder';

jest.mock('expo-audio', () => require('../../test/mocks/expoAudio'));
jest.mock('../../modules/yardsong-audio', () => require('../../test/mocks/yardsongAudio'));

const FILE_URI = 'file:///container/documents/song.m4a';
const player = createDeviceAudioPlayer();
const recorder = createDeviceAudioRecorder({ audioDecoder: createDeviceAudioDecoder() });
let events;
let sound;

async function loadSound(startSec = 0) {
  sound = await player.loadSound(FILE_URI, startSec, (event) => events.push(event));
}

async function startSound(volume = 1, startSec = 0) {
  await loadSound(startSec);
  sound.play(volume);
  await jest.advanceTimersByTimeAsync(BUFFERING_MS + 100);
}

function getEndEvents() {
  return events.filter(({ type }) => type !== 'progress');
}

beforeEach(() => {
  jest.useFakeTimers();
  resetAudioSystem();
  addFile(FILE_URI);
  events = [];
});

afterEach(async () => {
  sound?.release();
  await jest.advanceTimersByTimeAsync(0);
});

describe('loadSound', () => {
  it('loads the sound muted', async () => {
    await loadSound();

    expect(audioSystem.players[0]).toMatchObject({ state: 'idle', volume: 0 });
  });

  it('rejects a missing file and releases the audio session', async () => {
    await expect(player.loadSound('file:///missing.m4a', 0, jest.fn())).rejects.toThrow(
      'Source error',
    );
    expect(audioSystem.isSessionActive).toBe(false);
  });

  it('resolves after the session has changed from recording to playback', async () => {
    await (await recorder.startRecording(jest.fn())).stop();

    await loadSound();

    expect(audioSystem.mode.allowsRecording).toBeFalsy();
    expect(audioSystem.isSessionActive).toBe(true);
  });
});

describe('play', () => {
  it('plays at the given volume', async () => {
    await startSound(0.5);

    expect(getAudibleVolumes()).toEqual([0.5]);
  });

  it('reports progress from startSec', async () => {
    await startSound(1, 4);

    expect(events).toEqual([{ type: 'progress', positionSec: expect.closeTo(4.05, 1) }]);
  });

  it('reports the end of the file as finished', async () => {
    await startSound();

    await jest.advanceTimersByTimeAsync(SOUND_DURATION_SEC * 1000 + 500);

    expect(getEndEvents()).toEqual([{ type: 'finished' }]);
  });

  it('reports finished when a poll observes the end before the event arrives', async () => {
    await startSound();
    Object.assign(audioSystem.players[0], { state: 'stopped', offsetSec: SOUND_DURATION_SEC });

    await jest.advanceTimersByTimeAsync(100);

    expect(getEndEvents()).toEqual([{ type: 'finished' }]);
  });

  it('reports a decoding error as failed', async () => {
    await startSound();

    audioSystem.players[0].emitStatus({ error: 'Decoder error' });

    expect(getEndEvents()).toEqual([{ type: 'failed', error: new Error('Decoder error') }]);
  });

  it('reports a pause that the app did not request', async () => {
    await startSound();

    beginCall();
    await jest.advanceTimersByTimeAsync(500);

    expect(getEndEvents()).toEqual([{ type: 'interrupted' }]);
  });

  it('stays silent when a call ends', async () => {
    await startSound();
    beginCall();
    await jest.advanceTimersByTimeAsync(500);

    endCall();

    expect(getAudibleVolumes()).toEqual([]);
  });

  it('stays silent when the app is reopened', async () => {
    await startSound();

    enterBackground();
    enterForeground();

    expect(getAudibleVolumes()).toEqual([]);
  });

  it('does nothing after release', async () => {
    await loadSound();
    sound.release();

    sound.play(1);
    await jest.advanceTimersByTimeAsync(500);

    expect(getAudibleVolumes()).toEqual([]);
  });
});

describe('release', () => {
  it('silences the sound synchronously', async () => {
    await startSound();

    sound.release();

    expect(getAudibleVolumes()).toEqual([]);
  });

  it('prevents resuming after iOS paused for removed headphones', async () => {
    await startSound();
    audioSystem.players[0].suspend();

    sound.release();
    enterForeground();

    expect(getAudibleVolumes()).toEqual([]);
  });

  it('reports no event', async () => {
    await startSound();

    sound.release();
    await jest.advanceTimersByTimeAsync(500);

    expect(getEndEvents()).toEqual([]);
  });

  it('leaves no session or timer active', async () => {
    await startSound();

    sound.release();
    await jest.advanceTimersByTimeAsync(500);

    expect(audioSystem.isSessionActive).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });

  it('does not stop a sound that was loaded in the meantime', async () => {
    await startSound();
    const firstSound = sound;
    await startSound(0.5);

    firstSound.release();
    await jest.advanceTimersByTimeAsync(500);

    expect(getAudibleVolumes()).toEqual([0.5]);
  });

  it('does not interrupt a recording that starts directly afterwards', async () => {
    const onInterrupted = jest.fn();
    await startSound();

    sound.release();
    const recording = await recorder.startRecording(onInterrupted);
    await jest.advanceTimersByTimeAsync(1000);
    await recording.stop();

    expect(onInterrupted).not.toHaveBeenCalled();
  });
});
