import type { FakeServices } from '../../../test/fakeServices';

export const STREAM_RATE_HZ = 100;
const BUFFER_SEC = 0.5;

/** Uses a real timer, which also runs while Jest's timers are fake. */
const { setImmediate } = globalThis;

export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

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
