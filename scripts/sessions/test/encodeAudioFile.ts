import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { registerFlacEncoder } from '@mediabunny/flac-encoder';
import { registerMp3Encoder } from '@mediabunny/mp3-encoder';
import {
  FlacOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  Quality,
  WavOutputFormat,
} from 'mediabunny';

import type { PcmAudio } from '../../../mobile/src/audio/audioDecoder';
import { encodeAudio } from '../../lib/encodeAudio';

/** The bit rate of a voice memo. */
const quality = new Quality({ bitrate: 64_000 });

const FORMATS = {
  M4A: { Container: Mp4OutputFormat, encoding: { codec: 'aac', quality } },
  MP3: { Container: Mp3OutputFormat, encoding: { codec: 'mp3', quality } },
  FLAC: { Container: FlacOutputFormat, encoding: { codec: 'flac' } },
  '16-bit WAV': { Container: WavOutputFormat, encoding: { codec: 'pcm-s16' } },
  '24-bit WAV': { Container: WavOutputFormat, encoding: { codec: 'pcm-s24' } },
  'float WAV': { Container: WavOutputFormat, encoding: { codec: 'pcm-f32' } },
} as const;

type FileFormat = keyof typeof FORMATS;

export const FILE_FORMATS = Object.keys(FORMATS) as FileFormat[];

registerAacEncoder();
registerFlacEncoder();
registerMp3Encoder();

/** Puts `samples` in the last channel and leaves the others silent. */
export function encodeAudioFile(
  { samples, sampleRateHz }: PcmAudio,
  format: FileFormat,
  channelCount = 1,
) {
  const { Container, encoding } = FORMATS[format];
  const planarSamples = new Float32Array(samples.length * channelCount);
  planarSamples.set(samples, planarSamples.length - samples.length);
  const audio = { samples: planarSamples, sampleRateHz, channelCount };
  return encodeAudio(audio, new Container(), encoding);
}
