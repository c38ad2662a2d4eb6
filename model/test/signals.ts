import path from 'node:path';

import clips from '../../dev/clips/clips.json';
import type { PcmAudio } from '../../mobile/src/audio/audioDecoder';
import { SAMPLE_RATE_HZ } from '../../mobile/src/constants/limits';
import { createNodeAudioDecoder } from '../../scripts/lib/nodeAudioDecoder';
import { ROOT_DIRECTORY } from '../paths';

/** Returns the sample at `timeSec`. */
export type Signal = (timeSec: number) => number;

export function getStarterClipPath(file: string): string {
  return path.join(ROOT_DIRECTORY, 'dev/clips', file);
}

export const STARTER_CLIPS = clips.map((clip) => ({
  ...clip,
  fileUri: getStarterClipPath(clip.file),
}));

/** Returns the sum of `signals`. */
export function renderAudio(
  durationSec: number,
  signals: Signal[],
  sampleRateHz = SAMPLE_RATE_HZ,
): PcmAudio {
  const samples = new Float32Array(Math.round(durationSec * sampleRateHz)).map((_, index) =>
    signals.reduce((sum, signal) => sum + signal(index / sampleRateHz), 0),
  );
  return { samples, sampleRateHz };
}

export async function loadSignal(
  filePath: string,
  { startSec = 0, isLooped = false } = {},
): Promise<Signal> {
  const { samples, sampleRateHz } = await createNodeAudioDecoder().decodeAudioFile(filePath);
  return (timeSec) => {
    const index = Math.round((timeSec - startSec) * sampleRateHz);
    return samples[isLooped ? index % samples.length : index] ?? 0;
  };
}

export function createTone(frequencyHz: number, amplitude: number): Signal {
  return (timeSec) => amplitude * Math.sin(2 * Math.PI * frequencyHz * timeSec);
}

/** White noise from a Lehmer generator, the same in every run. */
export function createNoise(amplitude: number): Signal {
  const modulus = 2 ** 31 - 1;
  let state = 12_345;
  return () => {
    state = (state * 48_271) % modulus;
    return amplitude * ((2 * state) / modulus - 1);
  };
}

export function createHarmonics(fundamentalHz: number): Signal {
  const tones = [1, 2, 3, 4, 5, 6].map((order) => createTone(order * fundamentalHz, 0.1 / order));
  return (timeSec) => tones.reduce((sum, tone) => sum + tone(timeSec), 0);
}

/** Sweeps between 600 and 1,400 Hz every 4 s. */
export function createSiren(): Signal {
  const carrier = createHarmonics(1000);
  const sweepRate = Math.PI / 2;
  return (timeSec) => carrier(timeSec + (0.4 * Math.sin(sweepRate * timeSec)) / sweepRate);
}
