import { parse as parseCsv } from 'csv-parse/sync';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';

import { MIN_CONFIDENT_SCORE } from '../mobile/src/analysis/rankMatches';
import { summariseAnalysis } from '../mobile/src/analysis/summariseAnalysis';
import { createAbsencePredicate } from '../scripts/evaluation/recordingContext';
import { createNodeClassifier, createNodeResampler } from '../scripts/lib/nodeClassifier';
import { ensureTestModel } from './ensureModel';
import { ROOT_DIRECTORY } from './paths';
import {
  createHarmonics,
  createNoise,
  createSiren,
  createTone,
  getStarterClipPath,
  loadSignal,
  renderAudio,
  STARTER_CLIPS,
} from './test/signals';

const DEVELOPMENT_DIRECTORY = path.join(ROOT_DIRECTORY, '../shared/audio/development');
const YELLOWTHROAT_PATH = getStarterClipPath('common-yellowthroat.mp3');
const MEADOWLARK_PATH = getStarterClipPath('western-meadowlark.mp3');
const HERON_PATH = getStarterClipPath('great-blue-heron.mp3');

let classifier;

async function summariseSignals(durationSec, signals, isSpeciesAbsent?) {
  const output = await classifier.analyseAudio(renderAudio(durationSec, signals));
  return summariseAnalysis(output, isSpeciesAbsent);
}

function getConfidentIds({ matches }) {
  return matches
    .filter(({ score }) => score >= MIN_CONFIDENT_SCORE)
    .map(({ speciesId }) => speciesId);
}

beforeAll(async () => {
  classifier = createNodeClassifier(await ensureTestModel());
});

describe('birds', () => {
  it.each(STARTER_CLIPS)('identifies 10 s of $file', async ({ fileUri, speciesIds }) => {
    const summary = await summariseSignals(10, [await loadSignal(fileUri, { isLooped: true })]);
    const firstIds = summary.matches.slice(0, speciesIds.length).map((match) => match.speciesId);
    expect(firstIds).toEqual(expect.arrayContaining(speciesIds));
  });

  // The turkey ranks first, but with a score just below MIN_CONFIDENT_SCORE.
  it.each(STARTER_CLIPS.filter(({ file }) => file !== 'wild-turkey.mp3'))(
    'is confident of 10 s of $file',
    async ({ fileUri, speciesIds }) => {
      const summary = await summariseSignals(10, [await loadSignal(fileUri, { isLooped: true })]);
      expect(getConfidentIds(summary)).toEqual(expect.arrayContaining(speciesIds));
    },
  );

  it.each([16_000, 44_100, 96_000])('identifies audio at %i Hz', async (sampleRateHz) => {
    const audio = renderAudio(6, [await loadSignal(YELLOWTHROAT_PATH)]);
    const resampledAudio = await createNodeResampler().resampleAudio(audio, sampleRateHz);
    const summary = summariseAnalysis(await classifier.analyseAudio(resampledAudio));
    expect(getConfidentIds(summary)).toEqual(['comyel']);
  });

  it('places a single call at 21 s in its best window', async () => {
    const call = await loadSignal(MEADOWLARK_PATH, { startSec: 21 });
    const { matches } = await summariseSignals(30, [call, createNoise(0.002)]);
    expect(matches[0]).toMatchObject({
      speciesId: 'wesmea',
      bestStartSec: expect.toBeOneOf([19.5, 21]),
    });
  });

  it('lists three birds that sing in turn as three birds', async () => {
    const { matches } = await summariseSignals(18, [
      await loadSignal(YELLOWTHROAT_PATH),
      await loadSignal(MEADOWLARK_PATH, { startSec: 8 }),
      await loadSignal(HERON_PATH, { startSec: 13 }),
      createNoise(0.002),
    ]);
    const birdIds = matches
      .filter((match) => !match.rivalOfSpeciesId)
      .map((match) => match.speciesId);
    expect(birdIds.slice(0, 3).sort()).toEqual(['comyel', 'grbher3', 'wesmea']);
  });

  it('lists a strong match that is out of season as unusual', async () => {
    const isAbsentInJanuary = createAbsencePredicate({ month: 1, position: { lat: 47, lon: -94 } });
    const { matches } = await summariseSignals(
      6,
      [await loadSignal(YELLOWTHROAT_PATH)],
      isAbsentInJanuary,
    );
    expect(matches[0]).toMatchObject({ speciesId: 'comyel', isUnusual: true });
  });
});

describe.each([
  ['silence', () => 0],
  ['a constant offset', () => 0.25],
  ['hiss', createNoise(0.1)],
  ['hiss of one bit', createNoise(1 / 32_768)],
  ['mains hum', createHarmonics(60)],
  ['a siren', createSiren()],
])('%s', (_name, signal) => {
  it('has no confident bird', async () => {
    expect(getConfidentIds(await summariseSignals(6, [signal]))).toEqual([]);
  });

  it('has only finite outputs', async () => {
    const { windows } = await classifier.analyseAudio(renderAudio(3, [signal]));
    const [{ species, otherSounds, rmsLevel, clippedFraction }] = windows;
    const values = [...species, ...Object.values(otherSounds), rmsLevel, clippedFraction];
    expect(values.every(Number.isFinite)).toBe(true);
  });
});

describe('levels', () => {
  it('scores digital silence as zero', async () => {
    const { windows } = await classifier.analyseAudio(renderAudio(3, []));
    expect(Math.max(...windows[0].species)).toBe(0);
  });

  it('measures the RMS level of a tone', async () => {
    const { windows } = await classifier.analyseAudio(renderAudio(3, [createTone(440, 0.5)]));
    expect(windows[0].rmsLevel).toBeCloseTo(0.5 / Math.SQRT2, 3);
  });

  it('reports faint hiss as too quiet', async () => {
    expect((await summariseSignals(3, [createNoise(0.0005)])).noMatchReason).toBe('tooQuiet');
  });

  it('reports clipped noise as too loud', async () => {
    const noise = createNoise(2);
    const clippedNoise = (timeSec) => Math.max(-1, Math.min(1, noise(timeSec)));
    expect((await summariseSignals(3, [clippedNoise])).noMatchReason).toBe('tooLoud');
  });

  it('rejects audio with a NaN sample', async () => {
    const audio = renderAudio(3, [createNoise(0.1)]);
    audio.samples[1000] = NaN;
    await expect(classifier.analyseAudio(audio)).rejects.toThrow('not finite');
  });
});

describe.runIf(existsSync(DEVELOPMENT_DIRECTORY))('recorded non-bird sounds', () => {
  function getClipPaths(label) {
    return parseCsv(readFileSync(path.join(DEVELOPMENT_DIRECTORY, 'manifest.csv')), {
      columns: true,
    })
      .filter((row) => row.label === label)
      .map((row) => path.join(DEVELOPMENT_DIRECTORY, row.file));
  }

  async function summariseClips(label) {
    const outputs = await Promise.all(getClipPaths(label).map(classifier.analyse));
    return outputs.map((output) => summariseAnalysis(output));
  }

  it.each(['siren', 'dog', 'laughing'])(
    'finds no confident bird in the %s clips',
    async (label) => {
      expect((await summariseClips(label)).flatMap(getConfidentIds)).toEqual([]);
    },
  );

  it.each([
    ['dog', 'dog'],
    ['siren', 'machine'],
  ])('explains the %s clips as %s', async (label, expectedReason) => {
    const reasons = (await summariseClips(label)).map(({ noMatchReason }) => noMatchReason);
    expect(new Set(reasons)).toEqual(new Set([expectedReason]));
  });

  describe('a bird with people talking', () => {
    let summary;

    beforeAll(async () => {
      const speech = await loadSignal(getClipPaths('speech')[0]);
      summary = await summariseSignals(6, [await loadSignal(YELLOWTHROAT_PATH), speech]);
    });

    it('is still found', () => {
      expect(getConfidentIds(summary)).toEqual(['comyel']);
    });

    it('is marked as containing speech', () => {
      expect(summary.hasSpeech).toBe(true);
    });
  });
});
