import { describe, expect, it } from 'vitest';

import { MIN_CONFIDENT_SCORE, rankMatches } from '../../../mobile/src/analysis/rankMatches';
import {
  createHarmonics,
  createNoise,
  createSiren,
  loadSignal,
  renderAudio,
  STARTER_CLIPS,
} from '../../../model/test/signals';
import { createNodeAudioDecoder } from '../../../scripts/lib/nodeAudioDecoder';
import { createNodeResampler } from '../../../scripts/lib/nodeClassifier';
import { createStandInClassifier } from './standInClassifier';

function createClassifier(clips = STARTER_CLIPS) {
  return createStandInClassifier({
    clips,
    audioDecoder: createNodeAudioDecoder(),
    resampler: createNodeResampler(),
  });
}

describe('createStandInClassifier', () => {
  const classifier = createClassifier();

  it.each(STARTER_CLIPS)('recognises $file, looped from an offset with noise', async (clip) => {
    const bird = await loadSignal(clip.fileUri, { startSec: -0.66, isLooped: true });
    const output = await classifier.analyseAudio(renderAudio(10, [bird, createNoise(0.002)]));
    const matches = rankMatches(output).filter(({ score }) => score >= MIN_CONFIDENT_SCORE);
    expect(matches.map(({ speciesId }) => speciesId)).toEqual(clip.speciesIds);
  });

  it('recognises a song in a 3 s recording', async () => {
    const bird = await loadSignal(STARTER_CLIPS[0].fileUri, { startSec: -2.5, isLooped: true });
    const [match] = rankMatches(await classifier.analyseAudio(renderAudio(3, [bird])));
    expect(match.speciesId).toBe('comyel');
  });

  it.each([
    ['silence', () => 0],
    ['hiss', createNoise(0.1)],
    ['mains hum', createHarmonics(60)],
    ['a siren', createSiren()],
  ])('scores %s as zero', async (_name, signal) => {
    const { windows } = await classifier.analyseAudio(renderAudio(3, [signal]));
    expect(Math.max(...windows[0].species)).toBe(0);
  });

  it('has no match for a bird that it has no clip of', async () => {
    const [unknownClip, ...knownClips] = STARTER_CLIPS;
    const output = await createClassifier(knownClips).analyse(unknownClip.fileUri);
    expect(rankMatches(output)).toEqual([]);
  });

  it('rejects a file that is not audio', async () => {
    await expect(classifier.analyse(__filename)).rejects.toThrow('Cannot decode');
  });
});
