import type { Classifier } from '../../mobile/src/analysis/classifier';
import { rankMatches } from '../../mobile/src/analysis/rankMatches';
import { WINDOW_SEC } from '../../mobile/src/analysis/windows';
import { createNoise, loadSignal, renderAudio, type Signal } from '../../model/test/signals';
import type { EvaluationClip } from './readManifest';

const CALL_COUNT = 60;
const RECORDING_SEC = 30;
const CALL_RMS_LEVEL = 0.03;
const NOISE_AMPLITUDE = 0.002;

/** One window of a clean clip, scaled to CALL_RMS_LEVEL. */
type Call = { speciesId: string; signal: Signal };

/** `allListed` is the fraction of the `count` recordings in which every bird is listed. */
type ScenarioMetrics = { count: number; allListed: number };

/** A call is clear when its window alone makes the labelled species Very likely. */
async function findClearCalls(
  classifier: Classifier,
  clips: readonly EvaluationClip[],
): Promise<Call[]> {
  const calls = new Map<string, Call>();
  for (const { filePath, condition, speciesId } of clips) {
    if (condition !== 'clean' || !speciesId || calls.has(speciesId) || calls.size === CALL_COUNT) {
      continue;
    }
    const { speciesIds, windows, confidenceThresholds } = await classifier.analyse(filePath);
    const speciesIndex = speciesIds.indexOf(speciesId);
    const window = windows.find(
      ({ species }) => species[speciesIndex] >= confidenceThresholds.veryLikely,
    );
    if (window) {
      const source = await loadSignal(filePath, { startSec: -window.startSec });
      const gain = CALL_RMS_LEVEL / window.rmsLevel;
      calls.set(speciesId, {
        speciesId,
        signal: (timeSec) => (timeSec >= 0 && timeSec < WINDOW_SEC ? gain * source(timeSec) : 0),
      });
    }
  }
  return [...calls.values()];
}

/** Gives each bird an equal part of 30 s. Across the recordings, it moves from its start to its end. */
async function evaluateScenario(
  classifier: Classifier,
  calls: Call[],
  birdCount: number,
): Promise<ScenarioMetrics> {
  const count = Math.floor(calls.length / birdCount);
  const partSec = RECORDING_SEC / birdCount;
  let passCount = 0;
  for (let index = 0; index < count; index += 1) {
    const birds = calls.slice(index * birdCount, (index + 1) * birdCount);
    const offsetSec = ((partSec - WINDOW_SEC) * index) / Math.max(1, count - 1);
    const signals = birds.map<Signal>(
      ({ signal }, birdIndex) =>
        (timeSec) =>
          signal(timeSec - birdIndex * partSec - offsetSec),
    );
    const audio = renderAudio(RECORDING_SEC, [...signals, createNoise(NOISE_AMPLITUDE)]);
    const listedIds = rankMatches(await classifier.analyseAudio(audio)).map(
      (match) => match.speciesId,
    );
    passCount += Number(birds.every(({ speciesId }) => listedIds.includes(speciesId)));
  }
  return { count, allListed: passCount / count };
}

/** Evaluates 30 s recordings assembled from clean `clips`, with one call or with three birds. */
export async function evaluateScenarios(
  classifier: Classifier,
  clips: readonly EvaluationClip[],
): Promise<Record<string, ScenarioMetrics>> {
  const calls = await findClearCalls(classifier, clips);
  return {
    one_call: await evaluateScenario(classifier, calls, 1),
    three_birds: await evaluateScenario(classifier, calls, 3),
  };
}
