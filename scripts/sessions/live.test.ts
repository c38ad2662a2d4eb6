import { afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { SAMPLE_RATE_HZ } from '../../mobile/src/constants/limits';
import { ensureTestModel } from '../../model/ensureModel';
import {
  createHarmonics,
  createNoise,
  createSiren,
  getStarterClipPath,
  loadSignal,
  renderAudio,
} from '../../model/test/signals';
import { createNodeClassifier } from '../lib/nodeClassifier';
import { simulateLiveSession } from './test/simulateLiveSession';
import { startNodeRuntime } from './test/startNodeRuntime';

const YELLOWTHROAT_PATH = getStarterClipPath('common-yellowthroat.mp3');
const BLACKBIRD_PATH = getStarterClipPath('red-winged-blackbird.mp3');

let classifier;
let runtime;

beforeAll(async () => {
  classifier = createNodeClassifier(await ensureTestModel());
});

beforeEach(async () => {
  runtime = await startNodeRuntime(classifier);
});

afterEach(() => runtime.stopRuntime());

async function listenToAudio(audio, sampleRateHz = 48_000) {
  const { session, streamAudio } = await simulateLiveSession(runtime);
  await streamAudio(await runtime.resampler.resampleAudio(audio, sampleRateHz));
  return session.birdList;
}

function listSpeciesIds(birdList) {
  return birdList.getState().map(({ speciesId }) => speciesId);
}

async function saveYellowthroat(birdList) {
  await birdList.saveClip('comyel');
  await runtime.recordingAnalyser.analyseUnfinishedRecordings();
  return runtime.recordingRepository.getState().recordings[0];
}

describe('live listening with BirdNET', () => {
  it.each([22_050, 44_100, 48_000])('names a song in its first window at %i Hz', async (rateHz) => {
    const audio = renderAudio(3, [await loadSignal(YELLOWTHROAT_PATH)]);

    expect(listSpeciesIds(await listenToAudio(audio, rateHz))).toEqual(['comyel']);
  });

  it('lists two birds that sing in turn, and no other', async () => {
    const audio = renderAudio(24, [
      await loadSignal(YELLOWTHROAT_PATH, { startSec: 4 }),
      await loadSignal(BLACKBIRD_PATH, { startSec: 14 }),
      createNoise(0.003),
    ]);

    expect(listSpeciesIds(await listenToAudio(audio))).toEqual(['rewbla', 'comyel']);
  });

  it.each([
    ['silence', []],
    ['hiss', [createNoise(0.1)]],
    ['mains hum', [createHarmonics(60)]],
    ['a siren', [createSiren()]],
  ])('lists no bird for %s', async (_, signals) => {
    expect(listSpeciesIds(await listenToAudio(renderAudio(12, signals)))).toEqual([]);
  });

  it('saves a clip whose own analysis agrees with the list, long after the song', async () => {
    const bird = await loadSignal(YELLOWTHROAT_PATH, { startSec: 10 });
    const birdList = await listenToAudio(renderAudio(40, [bird, createNoise(0.003)]));

    const { matches } = await saveYellowthroat(birdList);

    const [{ speciesId, confidence }] = birdList.getState();
    expect(matches[0]).toMatchObject({ speciesId, confidence });
  });

  it('saves the same samples as resampling the audio in one piece', async () => {
    const clip = renderAudio(3, [await loadSignal(YELLOWTHROAT_PATH)]);
    const audio = await runtime.resampler.resampleAudio(clip, 48_000);
    const expectedAudio = await runtime.resampler.resampleAudio(audio, SAMPLE_RATE_HZ);

    const recording = await saveYellowthroat(await listenToAudio(audio));

    const fileUri = runtime.recordingRepository.getAudioUri(recording);
    const { samples } = await runtime.audioDecoder.decodeAudioFile(fileUri);
    const maxError = expectedAudio.samples.reduce(
      (maximum, expected, index) => Math.max(maximum, Math.abs(samples[index] - expected)),
      0,
    );
    expect(maxError).toBeLessThan(2 / 32_767);
  });
});
