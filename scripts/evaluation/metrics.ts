import { isConfident } from '../../mobile/src/analysis/rankMatches';
import type { RankedMatch } from '../../mobile/src/types/recording';

export type ClipResult = {
  condition: string;
  /** The expected species. Undefined for a clip without a bird, on which every match is wrong. */
  speciesId?: string;
  matches: Pick<RankedMatch, 'speciesId' | 'score'>[];
};

/** Every value except `count` is a fraction of `count`. */
export type Metrics = {
  count: number;
  top1: number;
  top5: number;
  confidentCorrect: number;
  confidentWrong: number;
};

function isFirstMatchCorrect({ matches, speciesId }: ClipResult): boolean {
  return matches.length > 0 && matches[0].speciesId === speciesId;
}

function isSpeciesListed({ matches, speciesId }: ClipResult): boolean {
  return matches.some((match) => match.speciesId === speciesId);
}

export function computeMetrics(results: readonly ClipResult[]): Metrics {
  const count = results.length;
  const confidentResults = results.filter(({ matches }) => isConfident(matches));
  const confidentCorrectCount = confidentResults.filter(isFirstMatchCorrect).length;
  return {
    count,
    top1: results.filter(isFirstMatchCorrect).length / count,
    top5: results.filter(isSpeciesListed).length / count,
    confidentCorrect: confidentCorrectCount / count,
    confidentWrong: (confidentResults.length - confidentCorrectCount) / count,
  };
}

export function computeMetricsByCondition(results: readonly ClipResult[]): Record<string, Metrics> {
  const conditions = [...new Set(results.map(({ condition }) => condition))];
  return Object.fromEntries(
    conditions.map((condition) => [
      condition,
      computeMetrics(results.filter((result) => result.condition === condition)),
    ]),
  );
}
