import type { AudioDecoder, PcmAudio } from '../src/audio/audioDecoder';
import { encodeWav } from '../src/audio/wav';
import type { SoundEvent } from '../src/playback/audioPlayer';
import type { FileStorage } from '../src/storage/fileStorage';

const WAV_HEADER_BYTES = 44;
/** A low rate keeps test files small. */
const FAKE_SAMPLE_RATE_HZ = 100;

/** Returns a file that the fake decoder reads, whatever its extension. */
export function buildAudioBytes(durationSec = 10, amplitude = 0.5) {
  const samples = new Float32Array(Math.round(durationSec * FAKE_SAMPLE_RATE_HZ)).fill(amplitude);
  return encodeWav({ samples, sampleRateHz: FAKE_SAMPLE_RATE_HZ });
}

/** Decodes the output of encodeWav, and throws for any other or truncated bytes. */
export function decodeWav(bytes: Uint8Array): PcmAudio {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  if (bytes.length < WAV_HEADER_BYTES || view.getUint32(4, true) !== bytes.length - 8) {
    throw new Error(`The file of ${bytes.length} bytes is corrupt`);
  }
  const integers = new Int16Array(Uint8Array.from(bytes.subarray(WAV_HEADER_BYTES)).buffer);
  const samples = Float32Array.from(integers, (integer) => integer / 32_767);
  return { samples, sampleRateHz: view.getUint32(24, true) };
}

export function createFakeAudioDecoder(fileStorage: FileStorage): AudioDecoder {
  return {
    async readAudioInfo(fileUri) {
      const { samples, sampleRateHz } = decodeWav(await fileStorage.readFile(fileUri));
      return { durationSec: samples.length / sampleRateHz, sampleRateHz, channelCount: 1 };
    },
    async decodeAudioFile(fileUri, { startSec, endSec } = { startSec: 0, endSec: Infinity }) {
      const { samples, sampleRateHz } = decodeWav(await fileStorage.readFile(fileUri));
      const startIndex = Math.round(startSec * sampleRateHz);
      return {
        samples: samples.slice(startIndex, Math.round(endSec * sampleRateHz)),
        sampleRateHz,
      };
    },
  };
}

/** Follows Date.now(), so that Jest's fake timers set the duration. */
export function createFakeAudioRecorder(fileStorage: FileStorage) {
  let fileCount = 0;
  const recorder = {
    isRecording: false,
    buildFileBytes: (durationSec: number): Uint8Array => buildAudioBytes(durationSec),
    interruptRecording: () => {},
    async startRecording(onInterrupted: () => void) {
      const startMs = Date.now();
      const readProgress = () => ({ elapsedSec: (Date.now() - startMs) / 1000, levelDb: -20 });
      recorder.isRecording = true;
      recorder.interruptRecording = onInterrupted;
      return {
        readProgress,
        async stop() {
          recorder.isRecording = false;
          fileCount += 1;
          const fileUri = fileStorage.getTemporaryUri(`capture-${fileCount}.m4a`);
          await fileStorage.writeFile(fileUri, recorder.buildFileBytes(readProgress().elapsedSec));
          return fileUri;
        },
      };
    },
  };
  return recorder;
}

export function createFakeAudioStream() {
  const stream = {
    isStreaming: false,
    emitBuffer: (() => {}) as (buffer: PcmAudio) => void,
    interruptStream: () => {},
    async startStream(onBuffer: (buffer: PcmAudio) => void, onInterrupted: () => void) {
      stream.isStreaming = true;
      stream.emitBuffer = onBuffer;
      stream.interruptStream = onInterrupted;
      return {
        async stop() {
          stream.isStreaming = false;
        },
      };
    },
  };
  return stream;
}

type FakeSound = {
  fileUri: string;
  startSec: number;
  volume: number;
  isReleased: boolean;
  emitEvent: (event: SoundEvent) => void;
};

export function createFakeAudioPlayer() {
  const sounds: FakeSound[] = [];
  return {
    sounds,
    getAudibleSounds: () => sounds.filter(({ volume, isReleased }) => volume > 0 && !isReleased),
    async loadSound(fileUri: string, startSec: number, emitEvent: FakeSound['emitEvent']) {
      const sound = { fileUri, startSec, volume: 0, isReleased: false, emitEvent };
      sounds.push(sound);
      return {
        play(volume: number) {
          sound.volume = volume;
        },
        release() {
          sound.isReleased = true;
        },
      };
    },
  };
}
