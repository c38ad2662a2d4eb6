import type { Pool } from 'pg';

import { findSpecies } from '../../../mobile/src/species/catalog';
import type { Species } from '../../../mobile/src/types/species';
import {
  CONTRIBUTION_COLUMNS,
  CONTRIBUTION_TABLES,
  STATUS_CONDITIONS,
  type StoredContribution,
} from '../contributions/contribution';

type RecordingRow = StoredContribution & { approvedSpeciesId: string; content: Buffer };

export type ExportedRecording = RecordingRow & {
  /** Undefined when the species has left the catalog since the review. */
  species: Species | undefined;
};

/**
 * Yields the recordings with `status`, oldest first. One query per recording keeps one file in
 * memory, holds no connection during a slow download, and omits a recording that is rejected or
 * deleted meanwhile.
 */
export async function* readRecordings(
  pool: Pool,
  status: 'approved' | 'selected',
): AsyncGenerator<ExportedRecording> {
  const condition = STATUS_CONDITIONS[status];
  const candidates = await pool.query<{ serialNumber: number }>(
    `SELECT serial_number AS "serialNumber" FROM ${CONTRIBUTION_TABLES}
     WHERE ${condition} ORDER BY serial_number`,
  );
  for (const { serialNumber } of candidates.rows) {
    const { rows } = await pool.query<RecordingRow>(
      `SELECT ${CONTRIBUTION_COLUMNS}, content
       FROM ${CONTRIBUTION_TABLES} JOIN contribution_audio USING (serial_number)
       WHERE serial_number = $1 AND ${condition}`,
      [serialNumber],
    );
    yield* rows.map((row) => ({ ...row, species: findSpecies(row.approvedSpeciesId) }));
  }
}
