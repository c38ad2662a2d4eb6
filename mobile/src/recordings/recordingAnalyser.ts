import { summariseAnalysis } from '../analysis/summariseAnalysis';
import type { LocationRanking } from '../location/locationRanking';
import { logError } from '../logging/logError';
import type { Recording } from '../types/recording';
import type { Services } from '../types/services';
import type { RecordingChanges, RecordingRepository } from './recordingRepository';
import { getPosition, getRecordingMonth } from './recordingSummary';

export type RecordingAnalyser = {
  /** Ends with the status `analysed` or `failed`. Joins an analysis that is already running. */
  analyseRecording: (id: string) => Promise<void>;
  /** Analyses, newest first, what is pending or was left `analysing` by an ended process. */
  analyseUnfinishedRecordings: () => Promise<void>;
};

type Dependencies = Pick<Services, 'classifier' | 'createUuid'> & {
  locationRanking: LocationRanking;
  recordingRepository: RecordingRepository;
};

export function isUnfinished(recording: Recording | undefined): boolean {
  return recording?.status === 'pending' || recording?.status === 'analysing';
}

export function createRecordingAnalyser(dependencies: Dependencies): RecordingAnalyser {
  const { classifier, createUuid, locationRanking, recordingRepository } = dependencies;
  const runningAnalyses = new Map<string, Promise<void>>();

  async function computeResult(recording: Recording): Promise<RecordingChanges> {
    const output = await classifier.analyse(recordingRepository.getAudioUri(recording));
    const isSpeciesAbsent = await locationRanking.createAbsencePredicate(
      getRecordingMonth(recording),
      getPosition(recording),
    );
    const { matches, hasSpeech, noMatchReason } = summariseAnalysis(output, isSpeciesAbsent);
    return {
      status: 'analysed',
      modelVersion: classifier.modelVersion,
      matches: matches.map((match) => ({ id: createUuid(), recordingId: recording.id, ...match })),
      hasSpeech,
      noMatchReason,
    };
  }

  async function runAnalysis(id: string): Promise<void> {
    await recordingRepository.setStatus(id, 'analysing');
    const recording = recordingRepository.getRecording(id);
    if (!recording) {
      return;
    }
    try {
      await recordingRepository.updateRecording(id, await computeResult(recording));
    } catch (error) {
      logError(error);
      await recordingRepository.setStatus(id, 'failed');
    }
  }

  function analyseRecording(id: string): Promise<void> {
    const analysis =
      runningAnalyses.get(id) ?? runAnalysis(id).finally(() => runningAnalyses.delete(id));
    runningAnalyses.set(id, analysis);
    return analysis;
  }

  async function analyseUnfinishedRecordings(): Promise<void> {
    for (const { id } of recordingRepository.getState().recordings.filter(isUnfinished)) {
      // The user can open, and so analyse, a recording before its turn.
      if (isUnfinished(recordingRepository.getRecording(id))) {
        await analyseRecording(id);
      }
    }
  }

  return { analyseRecording, analyseUnfinishedRecordings };
}
