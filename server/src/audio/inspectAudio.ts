import type { AudioFormat } from '../../../mobile/src/audio/audioFormat';
import { InvalidAudioError, readFourCc } from './binary';
import { readM4aDurationSec } from './m4aContainer';
import { readWavDurationSec } from './wavContainer';

export type AudioInfo = { format: AudioFormat; durationSec: number };

/** Identifies `file` by its container structure. Throws InvalidAudioError for anything else. */
export function inspectAudio(file: Uint8Array): AudioInfo {
  if (readFourCc(file, 4) === 'ftyp') {
    return { format: 'm4a', durationSec: readM4aDurationSec(file) };
  }
  if (readFourCc(file, 0) === 'RIFF' && readFourCc(file, 8) === 'WAVE') {
    return { format: 'wav', durationSec: readWavDurationSec(file) };
  }
  throw new InvalidAudioError(file.length === 0 ? 'is empty' : 'has another format');
}
