import { createFakeClassifier } from '../../test/fakeClassifier';
import { buildOutput } from '../analysis/test/buildOutput';
import { splitIntoWindows } from '../analysis/windows';
import { findBestExcerpt, scanFile } from './findBestExcerpt';

/** Returns the window probabilities of 120 s with one call. */
function buildCall(startSec, probability = 0.9) {
  return splitIntoWindows(120).map((window) => (window.startSec === startSec ? probability : 0));
}

async function scanSilence(headerDurationSec, actualDurationSec = headerDurationSec) {
  const rangeDurationsSec = [];
  const audioDecoder = {
    async decodeAudioFile(_, { startSec, endSec }) {
      rangeDurationsSec.push(endSec - startSec);
      const durationSec = Math.max(0, Math.min(endSec, actualDurationSec) - startSec);
      return { samples: new Float32Array(durationSec * 100), sampleRateHz: 100 };
    },
  };
  const { windows } = await scanFile(
    { audioDecoder, classifier: createFakeClassifier(audioDecoder) },
    { fileUri: 'file:///long.wav', durationSec: headerDurationSec },
    { signal: new AbortController().signal, onProgress: () => {} },
  );
  return { windows, rangeDurationsSec };
}

describe('scanFile', () => {
  it('decodes at most 16.5 s of a 10-minute file at a time', async () => {
    expect(Math.max(...(await scanSilence(600)).rangeDurationsSec)).toBe(16.5);
  });

  it('yields the same windows as an analysis of the whole file', async () => {
    expect((await scanSilence(600)).windows).toMatchObject(splitIntoWindows(600));
  });

  it('ends with the audio when the header overstates the duration', async () => {
    expect((await scanSilence(600, 45)).windows.at(-1).endSec).toBe(45);
  });

  it('rejects a file with no audio behind its header', async () => {
    await expect(scanSilence(600, 0)).rejects.toMatchObject({ failure: 'damaged' });
  });
});

describe('findBestExcerpt', () => {
  it.each([
    [60, 46.5],
    [3, 0],
    [117, 90],
  ])('selects, for a call at %d s, the 30 s from %d s', (callStartSec, expectedStartSec) => {
    expect(findBestExcerpt(buildOutput({ norcar: buildCall(callStartSec) }))).toEqual({
      startSec: expectedStartSec,
      endSec: expectedStartSec + 30,
    });
  });

  it('prefers a species in season to a stronger absent one', () => {
    const output = buildOutput({ snobun: buildCall(3, 0.9), norcar: buildCall(117, 0.7) });

    expect(findBestExcerpt(output, (speciesId) => speciesId === 'snobun').startSec).toBe(90);
  });

  it('selects the loudest part when nothing matches', () => {
    const output = buildOutput({ norcar: buildCall(0, 0) });
    output.windows[40].rmsLevel = 0.5;

    expect(findBestExcerpt(output).startSec).toBe(46.5);
  });
});
