import type { PcmAudio } from '../../mobile/src/audio/audioDecoder';
import { createNodeResampler } from '../../scripts/lib/nodeClassifier';
import { BIRDNET_SAMPLE_RATE_HZ } from '../graph/frontEnd';
import {
  createHarmonics,
  createNoise,
  createSiren,
  createTone,
  loadSignal,
  renderAudio,
  type Signal,
  STARTER_CLIPS,
} from './signals';

/** Fills every band. BirdNET's compression would magnify the rounding errors in an empty one. */
const NOISE_FLOOR = 0.001;
/** A time at which each of the long clips holds a song. */
const EXCERPT_START_SEC = 1.5;

async function renderWindow(signal: Signal): Promise<PcmAudio> {
  const audio = await createNodeResampler().resampleAudio(
    renderAudio(3, [signal]),
    BIRDNET_SAMPLE_RATE_HZ,
  );
  const noise = renderAudio(3, [createNoise(NOISE_FLOOR)], BIRDNET_SAMPLE_RATE_HZ);
  return { ...audio, samples: audio.samples.map((sample, index) => sample + noise.samples[index]) };
}

/** Returns, by name, the 3 s windows at 48 kHz on which the graph is compared with the original. */
export async function createParityInputs(): Promise<Record<string, PcmAudio>> {
  const inputs: Record<string, PcmAudio> = {
    noise: await renderWindow(createNoise(0.5)),
    tone: await renderWindow(createTone(4000, 0.5)),
    hum: await renderWindow(createHarmonics(60)),
    siren: await renderWindow(createSiren()),
  };
  for (const { file, fileUri, durationSec } of STARTER_CLIPS) {
    const startSec = durationSec > 3 ? -EXCERPT_START_SEC : 0;
    inputs[file] = await renderWindow(await loadSignal(fileUri, { startSec }));
  }
  return inputs;
}
