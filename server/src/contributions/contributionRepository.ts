import type { Pool } from 'pg';

import { MIN_CONFIDENT_SCORE } from '../../../mobile/src/analysis/rankMatches';
import type { AudioFormat } from '../../../mobile/src/audio/audioFormat';
import type { Upload, UploadFields } from '../upload/uploadRules';

type StoredAudio = { format: AudioFormat; content: Buffer };

type InstallSummary = {
  contributionCount: number;
  contributorNames: string[];
  archiveNumbers: string[];
};

function getSuggestedSpeciesId({ confirmedSpeciesId, analysis }: UploadFields): string | undefined {
  const confidentMatches = (analysis?.matches ?? [])
    .filter(({ score }) => score >= MIN_CONFIDENT_SCORE)
    .sort((left, right) => right.score - left.score);
  return confirmedSpeciesId ?? confidentMatches.at(0)?.speciesId;
}

/** Stores the record and its audio in one statement, so in one transaction. A repeat is ignored. */
export async function insertContribution(pool: Pool, { fields, audio }: Upload): Promise<void> {
  await pool.query(
    `WITH inserted AS (
       INSERT INTO contributions (id, install_id, archive_consent, recorded_at, contributor_name,
         confirmed_species_id, lat, lon, analysis, suggested_species_id, audio_format, duration_sec)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
       ON CONFLICT (id) DO NOTHING
       RETURNING serial_number
     )
     INSERT INTO contribution_audio (serial_number, content) SELECT serial_number, $13 FROM inserted`,
    [
      fields.id,
      fields.installId,
      fields.archiveConsent,
      fields.recordedAt,
      fields.contributorName,
      fields.confirmedSpeciesId,
      fields.lat,
      fields.lon,
      fields.analysis,
      getSuggestedSpeciesId(fields),
      audio.format,
      audio.durationSec,
      audio.content,
    ],
  );
}

export async function findAudio(pool: Pool, id: string): Promise<StoredAudio | undefined> {
  const { rows } = await pool.query<StoredAudio>(
    `SELECT audio_format AS format, content
     FROM contributions JOIN contribution_audio USING (serial_number) WHERE id = $1`,
    [id],
  );
  return rows.at(0);
}

export async function getInstallSummary(pool: Pool, installId: string): Promise<InstallSummary> {
  const { rows } = await pool.query<InstallSummary>(
    `SELECT count(*)::integer AS "contributionCount",
       coalesce(array_remove(array_agg(DISTINCT contributor_name), NULL), '{}') AS "contributorNames",
       coalesce(array_remove(array_agg(archive_number), NULL), '{}') AS "archiveNumbers"
     FROM contributions LEFT JOIN archive_selections USING (serial_number) WHERE install_id = $1`,
    [installId],
  );
  return rows[0];
}

/** Deletes the records with their audio, reviews and selections. Returns the record count. */
export async function deleteInstallContributions(pool: Pool, installId: string): Promise<number> {
  const result = await pool.query('DELETE FROM contributions WHERE install_id = $1', [installId]);
  return result.rowCount ?? 0;
}
