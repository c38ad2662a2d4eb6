import { setImmediate } from 'node:timers/promises';

import type { PcmAudio } from '../../../mobile/src/audio/audioDecoder';
import { createLiveSession } from '../../../mobile/src/live/liveSession';
import type { NodeRuntime } from './startNodeRuntime';

const BUFFER_LENGTH = 2048;

/** Starts a session whose `streamAudio` runs as fast as it can without a skipped window. */
export async function simulateLiveSession(runtime: NodeRuntime) {
  const { audioStream, classifier, resampler } = runtime;
  const pendingCalls: Promise<unknown>[] = [];

  function trackCall<Result>(call: Promise<Result>) {
    pendingCalls.push(call);
    return call;
  }

  const session = createLiveSession({
    ...runtime,
    classifier: {
      ...classifier,
      analyseAudio: (audio) => trackCall(classifier.analyseAudio(audio)),
    },
    resampler: { resampleAudio: (...args) => trackCall(resampler.resampleAudio(...args)) },
  });
  await session.startListening();

  async function streamAudio({ samples, sampleRateHz }: PcmAudio) {
    for (let index = 0; index < samples.length; index += BUFFER_LENGTH) {
      audioStream.emitBuffer({
        samples: samples.slice(index, index + BUFFER_LENGTH),
        sampleRateHz,
      });
      while (pendingCalls.length > 0) {
        await pendingCalls.shift();
        await setImmediate();
      }
    }
  }

  return { session, streamAudio };
}
