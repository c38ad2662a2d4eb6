import type { Classifier } from '../../mobile/src/analysis/classifier';
import { rankMatches } from '../../mobile/src/analysis/rankMatches';
import { type ClipResult, computeMetricsByCondition, type Metrics } from './metrics';
import type { EvaluationClip } from './readManifest';
import { createAbsencePredicate } from './recordingContext';

/** Runs the app's analysis on every clip. `useLocation` ranks with each clip's month and position. */
export async function evaluateClips(
  classifier: Classifier,
  clips: readonly EvaluationClip[],
  { useLocation }: { useLocation: boolean },
): Promise<Record<string, Metrics>> {
  const results: ClipResult[] = [];
  for (const { filePath, condition, speciesId, context } of clips) {
    const output = await classifier.analyse(filePath);
    const matches = rankMatches(output, useLocation ? createAbsencePredicate(context) : undefined);
    results.push({ condition, speciesId, matches });
  }
  return computeMetricsByCondition(results);
}
