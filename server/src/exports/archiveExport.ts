import decodeAudio from 'audio-decode';
import type { Pool } from 'pg';

import { encodeWav } from '../../../mobile/src/audio/wav';
import {
  ANONYMOUS_RECORDIST,
  type CsvValue,
  formatCsvLine,
  roundCoordinate,
  type ZipEntry,
} from './exportFormat';
import { type ExportedRecording, readRecordings } from './readRecordings';

/** The licence that the app's consent sheet names. */
export const ARCHIVE_LICENSE = 'CC BY-NC-SA 4.0';

const BATCH_COLUMNS = [
  'file',
  'contribution_id',
  'scientific_name',
  'common_name',
  'recordist',
  'date_utc',
  'time_utc',
  'latitude',
  'longitude',
  'license',
] as const;

type BatchRow = Record<(typeof BATCH_COLUMNS)[number], CsvValue>;

function buildBatchRow(recording: ExportedRecording, file: string): BatchRow {
  const [date, time] = recording.recordedAt.toISOString().split('T');
  return {
    file,
    contribution_id: recording.id,
    scientific_name: recording.species?.scientificName ?? null,
    common_name: recording.species?.commonName ?? null,
    recordist: recording.contributorName ?? ANONYMOUS_RECORDIST,
    date_utc: date,
    time_utc: time.slice(0, 5),
    latitude: roundCoordinate(recording.lat),
    longitude: roundCoordinate(recording.lon),
    license: ARCHIVE_LICENSE,
  };
}

/**
 * Returns the first channel as a new WAV file. Only samples are copied, because the tags of an
 * uploaded file can hold an exact location.
 */
async function convertToWav(content: Uint8Array): Promise<Uint8Array> {
  const { channelData, sampleRate } = await decodeAudio(content);
  if (!channelData.at(0)?.length) {
    throw new Error('content has no decodable samples');
  }
  return encodeWav({ samples: channelData[0], sampleRateHz: sampleRate });
}

/**
 * Yields the recordings that are selected for the archive and have no archive number, then
 * `recordings.csv`. Files that cannot be decoded are listed in `skipped.txt`.
 */
export async function* generateArchiveEntries(pool: Pool): AsyncGenerator<ZipEntry> {
  const lines = [formatCsvLine(BATCH_COLUMNS)];
  const skippedLines: string[] = [];
  for await (const recording of readRecordings(pool, 'selected')) {
    const input = await convertToWav(recording.content).catch((error: unknown) => {
      skippedLines.push(`${recording.id}: ${String(error)}\n`);
    });
    if (input) {
      const name = `audio/${recording.approvedSpeciesId}-${recording.id}.wav`;
      const row = buildBatchRow(recording, name);
      lines.push(formatCsvLine(BATCH_COLUMNS.map((column) => row[column])));
      yield { name, input };
    }
  }
  // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
  yield { name: 'recordings.csv', input: `\uFEFF${lines.join('')}` };
  if (skippedLines.length > 0) {
    yield { name: 'skipped.txt', input: skippedLines.join('') };
  }
}
