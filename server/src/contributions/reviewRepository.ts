import { DatabaseError, type Pool } from 'pg';

import { ALL_SPECIES } from '../../../mobile/src/species/catalog';

const UNIQUE_VIOLATION = '23505';

/** The contributions to change, and the account that changes them. */
export type ReviewTarget = { ids: string[]; username: string };

export type ArchiveNumberResult = 'stored' | 'notSelected' | 'duplicate';

async function countChangedRows(pool: Pool, statement: string, values: unknown[]): Promise<number> {
  const { rowCount } = await pool.query(statement, values);
  return rowCount ?? 0;
}

/**
 * Approves each contribution as `speciesId`. Without it, each keeps its approved species or takes
 * its suggested one, and those with neither are skipped. Returns the number approved.
 */
export function approveContributions(
  pool: Pool,
  { ids, username }: ReviewTarget,
  speciesId?: string,
): Promise<number> {
  return countChangedRows(
    pool,
    `INSERT INTO reviews (serial_number, decision, approved_species_id, reviewed_by)
     SELECT serial_number, 'approved', coalesce($3, approved_species_id, suggested_species_id), $2
     FROM contributions LEFT JOIN reviews USING (serial_number)
     WHERE id = ANY ($1) AND coalesce($3, approved_species_id, suggested_species_id) = ANY ($4)
     ON CONFLICT (serial_number) DO UPDATE SET decision = 'approved',
       approved_species_id = excluded.approved_species_id, reviewed_by = $2, reviewed_at = now()`,
    [ids, username, speciesId, ALL_SPECIES.map((species) => species.id)],
  );
}

/** Also removes each contribution from the next archive batch. Returns the number rejected. */
export function rejectContributions(pool: Pool, { ids, username }: ReviewTarget): Promise<number> {
  return countChangedRows(
    pool,
    `WITH targets AS (SELECT serial_number FROM contributions WHERE id = ANY ($1)),
     deselected AS (
       DELETE FROM archive_selections
       WHERE serial_number IN (SELECT serial_number FROM targets) AND archive_number IS NULL
     )
     INSERT INTO reviews (serial_number, decision, reviewed_by)
     SELECT serial_number, 'rejected', $2 FROM targets
     ON CONFLICT (serial_number) DO UPDATE SET decision = 'rejected',
       approved_species_id = NULL, reviewed_by = $2, reviewed_at = now()`,
    [ids, username],
  );
}

/**
 * Adds approved contributions with archive consent to the next archive batch. Those with detected
 * speech are skipped unless `isSpeechAccepted`. Returns the number added.
 */
export function selectForArchive(
  pool: Pool,
  { ids, username }: ReviewTarget,
  isSpeechAccepted = false,
): Promise<number> {
  return countChangedRows(
    pool,
    `INSERT INTO archive_selections (serial_number, selected_by)
     SELECT serial_number, $2 FROM contributions JOIN reviews USING (serial_number)
     WHERE id = ANY ($1) AND decision = 'approved' AND archive_consent AND ($3 OR NOT has_speech)
     ON CONFLICT (serial_number) DO NOTHING`,
    [ids, username, isSpeechAccepted],
  );
}

/** A selection with an archive number is permanent, so the recording cannot be exported again. */
export function deselectForArchive(pool: Pool, { ids }: ReviewTarget): Promise<number> {
  return countChangedRows(
    pool,
    `DELETE FROM archive_selections WHERE archive_number IS NULL
       AND serial_number IN (SELECT serial_number FROM contributions WHERE id = ANY ($1))`,
    [ids],
  );
}

/** Stores or corrects the number that the archive gave to a selected contribution. */
export async function setArchiveNumber(
  pool: Pool,
  id: string,
  archiveNumber: string,
): Promise<ArchiveNumberResult> {
  try {
    const rowCount = await countChangedRows(
      pool,
      `UPDATE archive_selections SET archive_number = $2
       WHERE serial_number = (SELECT serial_number FROM contributions WHERE id = $1)`,
      [id, archiveNumber],
    );
    return rowCount === 1 ? 'stored' : 'notSelected';
  } catch (error) {
    if (error instanceof DatabaseError && error.code === UNIQUE_VIOLATION) {
      return 'duplicate';
    }
    throw error;
  }
}
