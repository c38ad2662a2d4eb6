import {
  OTHER_SOUNDS,
  type NoMatchReason,
  type OtherSound,
  type RankedMatch,
} from '../types/recording';
import type { ClassifierOutput, WindowProbabilities } from './classifier';
import { isConfident, rankMatches } from './rankMatches';

export type AnalysisSummary = {
  matches: RankedMatch[];
  hasSpeech: boolean;
  /** Set only when no match is confident and the audio shows a cause. */
  noMatchReason?: NoMatchReason;
};

/** Low, because a missed conversation is a privacy fault and a false warning costs little. */
const MIN_SPEECH_PROBABILITY = 0.2;
/** Speech and machines need more, because frogs, thunder and bells raise their probabilities too. */
const MIN_REASON_PROBABILITIES: Record<OtherSound, number> = {
  frog: 0.03,
  insect: 0.1,
  squirrel: 0.1,
  dog: 0.1,
  speech: 0.9,
  machine: 0.3,
};
/** -60 dBFS. */
const MAX_QUIET_RMS_LEVEL = 0.001;
const MIN_LOUD_CLIPPED_FRACTION = 0.01;

function getMaximum(
  windows: WindowProbabilities[],
  getValue: (window: WindowProbabilities) => number,
): number {
  return windows.reduce((maximum, window) => Math.max(maximum, getValue(window)), 0);
}

function getSoundProbability(windows: WindowProbabilities[], sound: OtherSound): number {
  return getMaximum(windows, ({ otherSounds }) => otherSounds[sound]);
}

function findNoMatchReason(windows: WindowProbabilities[]): NoMatchReason | undefined {
  if (getMaximum(windows, ({ rmsLevel }) => rmsLevel) < MAX_QUIET_RMS_LEVEL) {
    return 'tooQuiet';
  }
  if (getMaximum(windows, ({ clippedFraction }) => clippedFraction) >= MIN_LOUD_CLIPPED_FRACTION) {
    return 'tooLoud';
  }
  const detectedSounds = OTHER_SOUNDS.filter(
    (sound) => getSoundProbability(windows, sound) >= MIN_REASON_PROBABILITIES[sound],
  );
  return detectedSounds.sort(
    (left, right) => getSoundProbability(windows, right) - getSoundProbability(windows, left),
  )[0];
}

export function summariseAnalysis(
  output: ClassifierOutput,
  isSpeciesAbsent?: (speciesId: string) => boolean,
): AnalysisSummary {
  const matches = rankMatches(output, isSpeciesAbsent);
  const hasSpeech = getSoundProbability(output.windows, 'speech') >= MIN_SPEECH_PROBABILITY;
  const noMatchReason = isConfident(matches) ? undefined : findNoMatchReason(output.windows);
  return { matches, hasSpeech, noMatchReason };
}
