import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { measureLevels } from '../../mobile/src/audio/audioLevels';
import { encodeWav } from '../../mobile/src/audio/wav';
import { createImportSession } from '../../mobile/src/importing/importSession';
import { setPickedFile } from '../../mobile/src/importing/test/pickedFiles';
import { ensureTestModel } from '../../model/ensureModel';
import {
  createNoise,
  createTone,
  getStarterClipPath,
  loadSignal,
  renderAudio,
} from '../../model/test/signals';
import { createNodeClassifier } from '../lib/nodeClassifier';
import { encodeAudioFile, FILE_FORMATS } from './test/encodeAudioFile';
import { startNodeRuntime } from './test/startNodeRuntime';

const YELLOWTHROAT_PATH = getStarterClipPath('common-yellowthroat.mp3');
const MAX_MP3_RATE_HZ = 48_000;
const LAYOUTS = [
  { sampleRateHz: 16_000, channelCount: 1 },
  { sampleRateHz: 22_050, channelCount: 2 },
  { sampleRateHz: 32_000, channelCount: 1 },
  { sampleRateHz: 44_100, channelCount: 2 },
  { sampleRateHz: 48_000, channelCount: 1 },
  { sampleRateHz: 96_000, channelCount: 2 },
];

let runtime;

beforeAll(async () => {
  runtime = await startNodeRuntime(createNodeClassifier(await ensureTestModel()));
});

afterAll(() => runtime.stopRuntime());

/** The file has no extension, so only its content can decide the format. */
async function importAndAnalyseFile(bytes) {
  const session = createImportSession(runtime);
  setPickedFile(runtime, bytes, 'Garden');
  await session.chooseFile();
  expect(session.getState()).toMatchObject({ phase: 'ready' });
  const recordingId = await session.startImport();
  await runtime.recordingAnalyser.analyseRecording(recordingId);
  return runtime.recordingRepository.getRecording(recordingId);
}

function expectYellowthroat({ matches, modelVersion }) {
  expect(modelVersion).toMatch(/^BirdNET V2\.4/);
  expect(matches[0]).toMatchObject({ speciesId: 'comyel', confidence: 'veryLikely' });
}

describe.each(FILE_FORMATS)('a Common Yellowthroat imported as %s', (format) => {
  it.each(
    LAYOUTS.filter(({ sampleRateHz }) => format !== 'MP3' || sampleRateHz <= MAX_MP3_RATE_HZ),
  )(
    'ranks first at $sampleRateHz Hz with channelCount $channelCount',
    async ({ sampleRateHz, channelCount }) => {
      const clip = renderAudio(5.9, [await loadSignal(YELLOWTHROAT_PATH)]);
      const audio = await runtime.resampler.resampleAudio(clip, sampleRateHz);

      expectYellowthroat(
        await importAndAnalyseFile(await encodeAudioFile(audio, format, channelCount)),
      );
    },
  );
});

describe('an import', () => {
  it('keeps the 30 s of a long file in which the bird sings', async () => {
    const bird = await loadSignal(YELLOWTHROAT_PATH, { startSec: 43 });

    const recording = await importAndAnalyseFile(
      encodeWav(renderAudio(80, [bird, createNoise(0.003)])),
    );

    expect(recording.durationSec).toBe(30);
    expectYellowthroat(recording);
  });

  it('attenuates an 18 kHz tone by 60 dB instead of aliasing it to 4 kHz', async () => {
    const tone = renderAudio(3, [createTone(18_000, 0.5)], 96_000);

    const recording = await importAndAnalyseFile(encodeWav(tone));

    const fileUri = runtime.recordingRepository.getAudioUri(recording);
    const { samples } = await runtime.audioDecoder.decodeAudioFile(fileUri);
    expect(measureLevels(samples, 3)[1]).toBeLessThan(0.5 * Math.SQRT1_2 * 0.001);
  });
});
