import { registerAacEncoder } from '@mediabunny/aac-encoder';
import { Mp4OutputFormat, Quality } from 'mediabunny';

import type { PcmAudio } from '../../mobile/src/audio/audioDecoder';
import { encodeAudio } from '../lib/encodeAudio';

/** Keeps the full pack under 25 MB. */
const BITS_PER_SEC = 32_000;

registerAacEncoder();

export function encodeM4a(audio: PcmAudio): Promise<Uint8Array> {
  return encodeAudio({ ...audio, channelCount: 1 }, new Mp4OutputFormat(), {
    codec: 'aac',
    quality: new Quality({ bitrate: BITS_PER_SEC }),
  });
}
