import { AudioModule, type AudioStreamBuffer } from 'expo-audio';

import type { PcmAudio } from '../audio/audioDecoder';
import type { ActiveStream, AudioStream } from '../capture/audioRecorder';
import { SAMPLE_RATE_HZ } from '../constants/limits';
import { type AudioSession, startInAudioSession } from './audioSession';
import { createSilencingCheck, POLL_INTERVAL_MS, watchForStop } from './interruptions';

/** A buffer is due every 100 ms. An interrupted iOS stream just stops delivering them. */
const BUFFER_TIMEOUT_MS = 1500;

function convertToPcmAudio({ data, channels, sampleRate }: AudioStreamBuffer): PcmAudio {
  // When iOS cannot convert to mono, `data` starts with the whole first channel.
  const frameCount = data.byteLength / Float32Array.BYTES_PER_ELEMENT / channels;
  return { samples: new Float32Array(data, 0, frameCount), sampleRateHz: sampleRate };
}

async function startNativeStream(
  session: AudioSession,
  onBuffer: (buffer: PcmAudio) => void,
  onInterrupted: () => void,
): Promise<ActiveStream> {
  const isSilenced = createSilencingCheck();
  const stream = new AudioModule.AudioStream({
    sampleRate: SAMPLE_RATE_HZ,
    channels: 1,
    encoding: 'float32',
  });
  session.addCleanup(() => stream.release());
  session.addCleanup(() => stream.stop());

  // Polls are counted instead of clock time, so that a busy JavaScript thread causes no timeout.
  let pollsSinceBuffer = 0;
  const subscription = stream.addListener('audioStreamBuffer', (buffer) => {
    pollsSinceBuffer = 0;
    onBuffer(convertToPcmAudio(buffer));
  });
  session.addCleanup(() => subscription.remove());

  function hasStopped(): boolean {
    pollsSinceBuffer += 1;
    return pollsSinceBuffer * POLL_INTERVAL_MS >= BUFFER_TIMEOUT_MS || isSilenced();
  }

  await stream.start();
  session.addCleanup(watchForStop(hasStopped, onInterrupted));
  return { stop: session.release };
}

export function createDeviceAudioStream(): AudioStream {
  return {
    startStream: (onBuffer, onInterrupted) =>
      startInAudioSession('stream', (session) =>
        startNativeStream(session, onBuffer, onInterrupted),
      ),
  };
}
