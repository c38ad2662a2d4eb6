import type { AudioFormat } from '../audio/audioFormat';
import { MAX_RECORDING_SEC, MIN_RECORDING_SEC } from '../constants/limits';
import type { Coordinates, Recording } from '../types/recording';
import { buildFilePath } from './recordingFiles';

type PendingRecordingFields = Pick<Recording, 'id' | 'createdAt' | 'durationSec' | 'source'> & {
  format: AudioFormat;
  position?: Coordinates;
};

export function createPendingRecording(fields: PendingRecordingFields): Recording {
  const { id, createdAt, durationSec, source, format, position } = fields;
  return {
    id,
    createdAt,
    // A recorder stops a few milliseconds after the limit.
    durationSec: Math.min(Math.max(durationSec, MIN_RECORDING_SEC), MAX_RECORDING_SEC),
    filePath: buildFilePath(id, source, format),
    source,
    ...position,
    status: 'pending',
    matches: [],
  };
}
