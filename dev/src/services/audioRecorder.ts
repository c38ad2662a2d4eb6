import { measureLevelDb, SILENCE_DB } from '../../../mobile/src/audio/audioLevels';
import { encodeWavHeader, encodeWavSamples } from '../../../mobile/src/audio/wav';
import type { AudioRecorder } from '../../../mobile/src/capture/audioRecorder';
import { SAMPLE_RATE_HZ } from '../../../mobile/src/constants/limits';
import type { PreviewEnvironment } from '../previewEnvironment';
import { createAudioStream } from './audioStream';
import type { BrowserFileStorage } from './fileStorage';

/** Records WAV, because Chromium has no AAC encoder. */
export function createAudioRecorder(
  environment: PreviewEnvironment,
  fileStorage: BrowserFileStorage,
): AudioRecorder {
  const audioStream = createAudioStream(environment, SAMPLE_RATE_HZ);
  return {
    async startRecording(onInterrupted) {
      const chunks: BlobPart[] = [];
      let sampleCount = 0;
      let levelDb = SILENCE_DB;
      const stream = await audioStream.startStream(({ samples }) => {
        chunks.push(encodeWavSamples(samples).slice());
        sampleCount += samples.length;
        levelDb = measureLevelDb(samples);
      }, onInterrupted);
      return {
        readProgress: () => ({ elapsedSec: sampleCount / SAMPLE_RATE_HZ, levelDb }),
        async stop() {
          await stream.stop();
          const fileUri = fileStorage.getTemporaryUri(`${crypto.randomUUID()}.wav`);
          const header = encodeWavHeader(sampleCount, SAMPLE_RATE_HZ).slice();
          await fileStorage.writeBlob(fileUri, new Blob([header, ...chunks]));
          return fileUri;
        },
      };
    },
  };
}
