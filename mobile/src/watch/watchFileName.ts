import { getAudioFormat, type AudioFormat } from '../audio/audioFormat';

/** Everything that the phone knows about a watch recording. All of it travels in the file name. */
export type WatchFile = {
  id: string;
  recordedAtMs: number;
  durationMs: number;
  sizeBytes: number;
  format: AudioFormat;
};

const UUID = '([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})';
const INTEGER = '([1-9][0-9]{0,12})';
const FILE_NAME_PATTERN = new RegExp(`^${UUID}_${INTEGER}_${INTEGER}_${INTEGER}\\.(?:m4a|wav)$`);

export function formatWatchFileName(file: WatchFile): string {
  return `${file.id}_${file.recordedAtMs}_${file.durationMs}_${file.sizeBytes}.${file.format}`;
}

/** Returns null when `fileName` is not the name of a watch recording. */
export function parseWatchFileName(fileName: string): WatchFile | null {
  const groups = FILE_NAME_PATTERN.exec(fileName);
  if (groups === null) {
    return null;
  }
  const [recordedAtMs, durationMs, sizeBytes] = groups.slice(2).map(Number);
  return { id: groups[1], recordedAtMs, durationMs, sizeBytes, format: getAudioFormat(fileName) };
}
