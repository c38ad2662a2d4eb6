import type { AudioFormat } from '../audio/audioFormat';
import { RECORDING_SOURCES, type Recording, type RecordingSource } from '../types/recording';

export const RECORDINGS_DIRECTORY = 'recordings';

const FILE_PATH_PATTERN = new RegExp(
  `^${RECORDINGS_DIRECTORY}/(${RECORDING_SOURCES.join('|')})-([0-9a-f-]{36})\\.(?:m4a|wav)$`,
);

/** The name holds the source, so that a file that lost its record is still known to be an import. */
export function buildFilePath(id: string, source: RecordingSource, format: AudioFormat): string {
  return `${RECORDINGS_DIRECTORY}/${source}-${id}.${format}`;
}

/** Returns null for a path that `buildFilePath` cannot have produced. */
export function parseFilePath(filePath: string): Pick<Recording, 'id' | 'source'> | null {
  const groups = FILE_PATH_PATTERN.exec(filePath);
  return groups && { source: groups[1] as RecordingSource, id: groups[2] };
}
