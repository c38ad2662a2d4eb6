import type { Classifier, ClassifierOutput, WindowProbabilities } from '../analysis/classifier';
import { MIN_CONFIDENT_SCORE, rankMatches } from '../analysis/rankMatches';
import { WINDOW_SEC } from '../analysis/windows';
import type { RankedMatch } from '../types/recording';
import type { LiveClip } from './clipScheduler';

/** The number of windows that a score averages. */
const POOLED_WINDOW_COUNT = 3;

/** A species that sounds in the newest window of a clip. */
export type LiveDetection = Pick<RankedMatch, 'speciesId' | 'confidence' | 'isUnusual'> & {
  /** The score of the whole clip, with a missing window counted as zero. */
  clipScore: number;
  /** True when the evidence suffices to add the species to the list. */
  isListable: boolean;
};

/** Returns a function that classifies a clip's newest window and returns all of the clip's windows. */
export function createClipAnalyser(
  classifier: Classifier,
): (clip: LiveClip) => Promise<ClassifierOutput> {
  let windows: WindowProbabilities[] = [];
  return async ({ audio, startSec, endSec }) => {
    const samples = audio.samples.subarray(-Math.round(WINDOW_SEC * audio.sampleRateHz));
    const output = await classifier.analyseAudio({ ...audio, samples });
    windows = [
      ...windows.filter((window) => window.startSec >= startSec),
      { ...output.windows[0], startSec: endSec - WINDOW_SEC, endSec },
    ];
    return { ...output, windows };
  };
}

/**
 * Half an hour has 1,200 windows, so listing every confident window would fill the list with false
 * birds. A species needs one very likely window, or a confident score over three.
 */
export function detectSpecies(
  output: ClassifierOutput,
  isSpeciesAbsent?: (speciesId: string) => boolean,
): LiveDetection[] {
  const { windows } = output;
  const windowMatches = rankMatches({ ...output, windows: windows.slice(-1) }, isSpeciesAbsent);
  const windowFraction = Math.min(1, windows.length / POOLED_WINDOW_COUNT);
  return rankMatches(output, isSpeciesAbsent).flatMap((clipMatch) => {
    const { speciesId, confidence, isUnusual } = clipMatch;
    const windowMatch = windowMatches.find((match) => match.speciesId === speciesId);
    if (!windowMatch || windowMatch.score < MIN_CONFIDENT_SCORE) {
      return [];
    }
    const clipScore = clipMatch.score * windowFraction;
    const isListable = windowMatch.confidence === 'veryLikely' || clipScore >= MIN_CONFIDENT_SCORE;
    return { speciesId, confidence, isUnusual, clipScore, isListable };
  });
}
