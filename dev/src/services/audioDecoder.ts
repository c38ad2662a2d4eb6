import { BlobSource, FLAC, Input, MP3, MP4, WAVE } from 'mediabunny';

import type { AudioDecoder, AudioInfo, PcmAudio } from '../../../mobile/src/audio/audioDecoder';
import type { BrowserFileStorage } from './fileStorage';

/** Web Audio does not report a file's own sample rate, so the container is parsed for it. */
async function readContainerInfo(file: File): Promise<AudioInfo> {
  const input = new Input({ formats: [MP4, WAVE, FLAC, MP3], source: new BlobSource(file) });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) {
      throw new Error(`${file.name} has no audio track`);
    }
    return {
      durationSec: await track.computeDuration(),
      sampleRateHz: await track.getSampleRate(),
      channelCount: await track.getNumberOfChannels(),
    };
  } finally {
    input.dispose();
  }
}

async function decodeFile(file: File): Promise<PcmAudio> {
  const { sampleRateHz } = await readContainerInfo(file);
  const decodingContext = new OfflineAudioContext(1, 1, sampleRateHz);
  const buffer = await decodingContext.decodeAudioData(await file.arrayBuffer());
  // Rendering into one channel downmixes off the main thread.
  const monoContext = new OfflineAudioContext(1, buffer.length, sampleRateHz);
  const source = new AudioBufferSourceNode(monoContext, { buffer });
  source.connect(monoContext.destination);
  source.start();
  return { samples: (await monoContext.startRendering()).getChannelData(0), sampleRateHz };
}

export function createAudioDecoder({ openFile }: BrowserFileStorage): AudioDecoder {
  // Web Audio decodes whole files only, and an import reads one file in many ranges.
  let cache: { key: string; audio: Promise<PcmAudio> } | undefined;

  function decodeWithCache(fileUri: string, file: File): Promise<PcmAudio> {
    const key = `${fileUri}:${file.size}:${file.lastModified}`;
    if (cache?.key !== key) {
      cache = { key, audio: decodeFile(file) };
    }
    return cache.audio;
  }

  return {
    readAudioInfo: async (fileUri) => readContainerInfo(await openFile(fileUri)),
    async decodeAudioFile(fileUri, timeRange) {
      const file = await openFile(fileUri);
      if (!timeRange) {
        return decodeFile(file);
      }
      const { samples, sampleRateHz } = await decodeWithCache(fileUri, file);
      const startIndex = Math.round(timeRange.startSec * sampleRateHz);
      const endIndex = Math.round(timeRange.endSec * sampleRateHz);
      return { samples: samples.slice(startIndex, endIndex), sampleRateHz };
    },
  };
}
