import { YardsongAudio } from '../../modules/yardsong-audio';
import type { AudioDecoder, AudioInfo, PcmAudio } from '../audio/audioDecoder';
import type { TimeRange } from '../types/recording';

const WHOLE_FILE: TimeRange = { startSec: 0, endSec: Infinity };

async function readAudioInfo(fileUri: string): Promise<AudioInfo> {
  const audioInfo = await YardsongAudio.readAudioInfo(fileUri);
  if (!(audioInfo.durationSec > 0)) {
    throw new Error(`${fileUri} contains no audio samples`);
  }
  return audioInfo;
}

async function decodeAudioFile(
  fileUri: string,
  { startSec, endSec }: TimeRange = WHOLE_FILE,
): Promise<PcmAudio> {
  // Swift terminates the process when it converts NaN to a frame position.
  if (!(startSec >= 0 && startSec <= endSec)) {
    throw new RangeError(`Expected 0 <= startSec <= endSec, received ${startSec} and ${endSec}`);
  }
  const { samples, sampleRateHz } = await YardsongAudio.decodeAudio(fileUri, startSec, endSec);
  if (samples.byteLength === 0 && startSec === 0) {
    throw new Error(`${fileUri} contains no decodable audio samples`);
  }
  return { samples: new Float32Array(samples), sampleRateHz };
}

export function createDeviceAudioDecoder(): AudioDecoder {
  return { readAudioInfo, decodeAudioFile };
}
