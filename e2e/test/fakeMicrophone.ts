import { encodeWav } from '../../mobile/src/audio/wav';
import { SAMPLE_RATE_HZ } from '../../mobile/src/constants/limits';
import { getStarterClipPath } from '../../model/test/signals';
import { writeFileAtomically } from '../../model/writeFileAtomically';
import { createNodeAudioDecoder } from '../../scripts/lib/nodeAudioDecoder';

const BIRD_CLIP_PATH = getStarterClipPath('common-yellowthroat.mp3');

/** What Chromium's microphone delivers. 'bird' is a Common Yellowthroat. */
export type MicrophoneInput = 'bird' | 'silence';

/** Writes `input` to `wavPath` and returns the arguments that make Chromium capture it in a loop. */
export async function prepareFakeMicrophone(input: MicrophoneInput, wavPath: string) {
  const audio =
    input === 'bird'
      ? await createNodeAudioDecoder().decodeAudioFile(BIRD_CLIP_PATH)
      : { samples: new Float32Array(SAMPLE_RATE_HZ), sampleRateHz: SAMPLE_RATE_HZ };
  await writeFileAtomically(wavPath, encodeWav(audio));
  return [
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
    `--use-file-for-fake-audio-capture=${wavPath}`,
  ];
}
