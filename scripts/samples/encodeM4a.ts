import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
  Quality,
} from 'mediabunny';

import type { PcmAudio } from '../../mobile/src/audio/audioDecoder';

/** Keeps the full pack under 25 MB. */
const BITS_PER_SEC = 32_000;

registerAacEncoder();

export async function encodeM4a({ samples, sampleRateHz }: PcmAudio): Promise<Uint8Array> {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({
    codec: 'aac',
    quality: new Quality({ bitrate: BITS_PER_SEC }),
  });
  output.addAudioTrack(source);
  await output.start();

  const audioSample = new AudioSample({
    data: samples,
    format: 'f32',
    numberOfChannels: 1,
    sampleRate: sampleRateHz,
    timestamp: 0,
  });
  await source.add(audioSample);
  audioSample.close();

  await output.finalize();
  if (!output.target.buffer) {
    throw new Error('The AAC encoder produced no output');
  }
  return new Uint8Array(output.target.buffer);
}
