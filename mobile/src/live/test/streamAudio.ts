import type { FakeServices } from '../../../test/fakeServices';
import { flushPromises } from '../../../test/flushPromises';

const STREAM_RATE_HZ = 100;
const BUFFER_SEC = 0.5;

/** Streams `durationSec` of audio, in whose windows the classifier finds `species`. */
export async function streamAudio(
  { audioStream, classifier }: FakeServices,
  durationSec: number,
  species: Record<string, number> = {},
) {
  classifier.species = { norcar: 0, amerob: 0, snobun: 0, ...species };
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += BUFFER_SEC) {
    const samples = new Float32Array(BUFFER_SEC * STREAM_RATE_HZ).fill(0.1);
    audioStream.emitBuffer({ samples, sampleRateHz: STREAM_RATE_HZ });
    await flushPromises();
  }
}
