import { readFileSync } from 'node:fs';
import path from 'node:path';

import { encodeWav } from '../../mobile/src/audio/wav';
import { SAMPLE_RATE_HZ } from '../../mobile/src/constants/limits';

/**
 * A 3 s synthetic tone with coordinates in a tag, made by:
 * ffmpeg -f lavfi -i sine=frequency=3000:duration=3:sample_rate=22050 -c:a aac -b:a 12k \
 *   -metadata comment=+42.4440-076.5019/ tone.m4a
 */
export const TONE_M4A = readFileSync(path.join(__dirname, 'tone.m4a'));
export const TONE_M4A_LOCATION_TAG = '+42.4440-076.5019/';

/** Returns a WAV file of a tone, `sizeBytes` long. `sizeBytes` must be even. */
export function buildWav(sizeBytes = 44_144): Buffer<ArrayBuffer> {
  const samples = new Float32Array((sizeBytes - 44) / 2).map((_, index) => Math.sin(index) / 2);
  return Buffer.from(encodeWav({ samples, sampleRateHz: SAMPLE_RATE_HZ }));
}

/** Returns a copy of `file` with the first occurrence of `text` overwritten by `replacement`. */
export function overwriteText(
  file: Buffer,
  text: string,
  replacement: string,
): Buffer<ArrayBuffer> {
  const copy = Buffer.from(file);
  copy.write(replacement, copy.indexOf(text));
  return copy;
}
