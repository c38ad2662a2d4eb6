import type { RecordingAnalyser } from '../recordings/recordingAnalyser';
import type { RecordingRepository } from '../recordings/recordingRepository';
import type { Recording } from '../types/recording';
import type { LocationRanking } from './locationRanking';

/** The current position describes a recording only shortly after it was made. */
const MAX_RECORDING_AGE_MS = 10 * 60_000;

type Dependencies = {
  locationRanking: LocationRanking;
  recordingAnalyser: RecordingAnalyser;
  recordingRepository: RecordingRepository;
};

/** Analyses `recording` again after the user has turned location ranking on. */
export async function rankWithLocation(
  { locationRanking, recordingAnalyser, recordingRepository }: Dependencies,
  recording: Recording,
): Promise<void> {
  const ageMs = Date.now() - Date.parse(recording.createdAt);
  if (recording.source === 'phone' && ageMs <= MAX_RECORDING_AGE_MS) {
    const position = await locationRanking.findPosition();
    if (position) {
      await recordingRepository.updateRecording(recording.id, position);
    }
  }
  await recordingAnalyser.analyseRecording(recording.id);
}
