import { getAudioFormat } from '../audio/audioFormat';
import { MIN_RECORDING_SEC } from '../constants/limits';
import { logError } from '../logging/logError';
import { createPendingRecording } from '../recordings/pendingRecording';
import type { RecordingRepository } from '../recordings/recordingRepository';
import type { Coordinates } from '../types/recording';
import type { Services } from '../types/services';
import type { ActiveRecording } from './audioRecorder';

export type SaveOutcome =
  { type: 'saved'; recordingId: string } | { type: 'tooShort' } | { type: 'saveFailed' };

export type SaveDependencies = Pick<Services, 'createUuid' | 'fileStorage'> & {
  recordingRepository: RecordingRepository;
};

export type Capture = {
  activeRecording: ActiveRecording;
  createdAt: string;
  position?: Coordinates;
};

/** Stops the recorder and adds its file to the library. Any other outcome leaves no file behind. */
export async function saveCapture(
  { createUuid, fileStorage, recordingRepository }: SaveDependencies,
  { activeRecording, createdAt, position }: Capture,
): Promise<SaveOutcome> {
  const durationSec = activeRecording.readProgress().elapsedSec;
  const isTooShort = durationSec < MIN_RECORDING_SEC;
  let fileUri: string | undefined;
  try {
    fileUri = await activeRecording.stop();
    if (!isTooShort) {
      if (!(await fileStorage.getFileInfo(fileUri))?.sizeBytes) {
        throw new Error(`The recorder returned an empty file at ${fileUri}`);
      }
      const recording = createPendingRecording({
        id: createUuid(),
        source: 'phone',
        format: getAudioFormat(fileUri),
        createdAt,
        durationSec,
        position,
      });
      await recordingRepository.addRecording(recording, fileUri);
      return { type: 'saved', recordingId: recording.id };
    }
  } catch (error) {
    logError(error);
  }
  if (fileUri !== undefined) {
    await fileStorage.deleteFile(fileUri).catch(logError);
  }
  return { type: isTooShort ? 'tooShort' : 'saveFailed' };
}
