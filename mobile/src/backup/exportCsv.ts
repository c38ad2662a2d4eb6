import { strToU8 } from 'fflate';

import { formatIsoDate, formatIsoTime } from '../i18n/format';
import type { RecordingRepository } from '../recordings/recordingRepository';
import { findMatch, findPrimarySpecies } from '../recordings/recordingSummary';
import { splitIntoBatches } from '../storage/splitIntoBatches';
import type { Recording } from '../types/recording';
import type { Services } from '../types/services';
import type { Species } from '../types/species';
import type { ReportProgress } from './backupTask';
import { writeExportFile } from './exportFile';

const ROWS_PER_WRITE = 100;
/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@]/;

type Cell = string | number | undefined;

const COLUMNS: Record<string, (recording: Recording, species: Species | undefined) => Cell> = {
  date: ({ createdAt }) => formatIsoDate(new Date(createdAt)),
  time: ({ createdAt }) => formatIsoTime(new Date(createdAt)),
  common_name: (_recording, species) => species?.commonName,
  scientific_name: (_recording, species) => species?.scientificName,
  species_id: (_recording, species) => species?.id,
  confirmed: ({ confirmedSpeciesId }) => (confirmedSpeciesId === undefined ? 'no' : 'yes'),
  score: (recording, species) => species && findMatch(recording, species.id)?.score,
  duration_sec: ({ durationSec }) => durationSec,
  source: ({ source }) => source,
  latitude: ({ lat }) => lat,
  longitude: ({ lon }) => lon,
  note: ({ note }) => note,
  recorded_at_utc: ({ createdAt }) => createdAt,
  file: ({ filePath }) => filePath,
};

function formatCell(cell: Cell = ''): string {
  if (typeof cell === 'number') {
    return String(Number(cell.toFixed(3)));
  }
  // The apostrophe stops a spreadsheet from evaluating the user's text.
  const text = FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
  return `"${text.replace(/"/g, '""')}"`;
}

function formatRow(cells: Cell[]): string {
  return `${cells.map(formatCell).join(',')}\r\n`;
}

function formatRecording(recording: Recording): string {
  const species = findPrimarySpecies(recording);
  return formatRow(Object.values(COLUMNS).map((getCell) => getCell(recording, species)));
}

type Dependencies = Pick<Services, 'fileStorage'> & { recordingRepository: RecordingRepository };

/** Writes one row for each recording and returns the URI of the file. */
export async function exportCsv(
  { fileStorage, recordingRepository }: Dependencies,
  reportProgress: ReportProgress,
): Promise<string> {
  await recordingRepository.loadRecordings();
  const batches = splitIntoBatches(recordingRepository.getState().recordings, ROWS_PER_WRITE);
  return writeExportFile(fileStorage, 'recordings.csv', async (writer) => {
    await writer.appendBytes(strToU8(BYTE_ORDER_MARK + formatRow(Object.keys(COLUMNS))));
    for (const [batchIndex, batch] of batches.entries()) {
      reportProgress(batchIndex / batches.length);
      await writer.appendBytes(strToU8(batch.map(formatRecording).join('')));
    }
  });
}
