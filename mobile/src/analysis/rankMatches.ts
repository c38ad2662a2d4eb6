import type { ConfidenceLevel, RankedMatch, TimeRange } from '../types/recording';
import type { ClassifierOutput, ConfidenceThresholds, WindowProbabilities } from './classifier';

export const MIN_CONFIDENT_SCORE = 0.2;
export const MIN_LISTED_SCORE = 0.05;
export const MAX_MATCH_COUNT = 5;
export const ABSENT_SPECIES_FACTOR = 0.3;

type Candidate = { speciesId: string; speciesIndex: number; score: number; isUnusual: boolean };

type Detection = Candidate & {
  bestWindow: WindowProbabilities;
  detectedWindows: Set<WindowProbabilities>;
};

/** Returns, for each species, the mean of its three highest window probabilities. */
function poolScores({ speciesIds, windows }: ClassifierOutput): Float64Array {
  const speciesCount = speciesIds.length;
  const first = new Float64Array(speciesCount);
  const second = new Float64Array(speciesCount);
  const third = new Float64Array(speciesCount);
  // One pass without sorting or function calls, which are slow on Hermes.
  for (const { species } of windows) {
    for (let index = 0; index < speciesCount; index += 1) {
      const probability = species[index];
      if (probability <= third[index]) {
        continue;
      }
      if (probability > first[index]) {
        third[index] = second[index];
        second[index] = first[index];
        first[index] = probability;
      } else if (probability > second[index]) {
        third[index] = second[index];
        second[index] = probability;
      } else {
        third[index] = probability;
      }
    }
  }
  const pooledCount = Math.min(3, windows.length);
  return first.map((highest, index) => (highest + second[index] + third[index]) / pooledCount);
}

function applySeasonFactor(score: number, isUnusual: boolean): number {
  return isUnusual ? score * ABSENT_SPECIES_FACTOR : score;
}

function selectCandidates(
  output: ClassifierOutput,
  isSpeciesAbsent: (speciesId: string) => boolean,
): Candidate[] {
  const candidates: Candidate[] = [];
  poolScores(output).forEach((pooledScore, speciesIndex) => {
    if (pooledScore >= MIN_LISTED_SCORE) {
      const speciesId = output.speciesIds[speciesIndex];
      const isUnusual = isSpeciesAbsent(speciesId);
      const score = applySeasonFactor(pooledScore, isUnusual);
      candidates.push({ speciesId, speciesIndex, score, isUnusual });
    }
  });
  return candidates
    .filter(({ score }) => score >= MIN_LISTED_SCORE)
    .sort((left, right) => right.score - left.score || left.speciesIndex - right.speciesIndex)
    .slice(0, MAX_MATCH_COUNT);
}

function locateCandidate(candidate: Candidate, windows: WindowProbabilities[]): Detection {
  const { speciesIndex } = candidate;
  const bestWindow = windows.reduce((best, window) =>
    window.species[speciesIndex] > best.species[speciesIndex] ? window : best,
  );
  // Relative to the best window for a weak match, so that every match has a time range.
  const minProbability = Math.min(MIN_CONFIDENT_SCORE, bestWindow.species[speciesIndex] / 2);
  const detectedWindows = windows.filter(({ species }) => species[speciesIndex] >= minProbability);
  return { ...candidate, bestWindow, detectedWindows: new Set(detectedWindows) };
}

/** Joins ranges that overlap or touch. `sortedRanges` is in order of `startSec`. */
export function mergeTimeRanges(sortedRanges: Iterable<TimeRange>): TimeRange[] {
  const mergedRanges: TimeRange[] = [];
  for (const { startSec, endSec } of sortedRanges) {
    const previousRange = mergedRanges[mergedRanges.length - 1];
    if (previousRange && startSec <= previousRange.endSec) {
      previousRange.endSec = Math.max(previousRange.endSec, endSec);
    } else {
      mergedRanges.push({ startSec, endSec });
    }
  }
  return mergedRanges;
}

export function getConfidenceLevel(
  score: number,
  thresholds: ConfidenceThresholds,
): ConfidenceLevel {
  if (score >= thresholds.veryLikely) {
    return 'veryLikely';
  }
  return score >= thresholds.likely ? 'likely' : 'possible';
}

/**
 * Returns the entry of `distinctBirds` for whose sound `detection` is a rival guess. It is a second
 * bird instead when its best window is likely by itself, or when it mostly sounds at other times.
 */
function findRival(
  detection: Detection,
  distinctBirds: Detection[],
  thresholds: ConfidenceThresholds,
): Detection | undefined {
  const { bestWindow, detectedWindows, isUnusual, speciesIndex } = detection;
  if (applySeasonFactor(bestWindow.species[speciesIndex], isUnusual) >= thresholds.likely) {
    return undefined;
  }
  return distinctBirds.find((bird) => {
    const sharedWindows = [...detectedWindows].filter((window) => bird.detectedWindows.has(window));
    return sharedWindows.length >= detectedWindows.size / 2;
  });
}

export function isConfident(rankedMatches: readonly Pick<RankedMatch, 'score'>[]): boolean {
  return rankedMatches.length > 0 && rankedMatches[0].score >= MIN_CONFIDENT_SCORE;
}

/** Returns the best matches in rank order. `isSpeciesAbsent` selects the out-of-season factor. */
export function rankMatches(
  output: ClassifierOutput,
  isSpeciesAbsent: (speciesId: string) => boolean = () => false,
): RankedMatch[] {
  const { confidenceThresholds, windows } = output;
  if (windows.length === 0) {
    return [];
  }
  const distinctBirds: Detection[] = [];
  const matches: RankedMatch[] = [];
  for (const candidate of selectCandidates(output, isSpeciesAbsent)) {
    const detection = locateCandidate(candidate, windows);
    const rival = findRival(detection, distinctBirds, confidenceThresholds);
    if (!rival) {
      distinctBirds.push(detection);
    }
    matches.push({
      speciesId: detection.speciesId,
      score: detection.score,
      rank: matches.length + 1,
      confidence: getConfidenceLevel(detection.score, confidenceThresholds),
      timeRanges: mergeTimeRanges(detection.detectedWindows),
      bestStartSec: detection.bestWindow.startSec,
      isUnusual: detection.isUnusual,
      ...(rival && { rivalOfSpeciesId: rival.speciesId }),
    });
  }
  return matches;
}
