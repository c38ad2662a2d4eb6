import type { Pool } from 'pg';

import {
  CONTRIBUTION_COLUMNS,
  CONTRIBUTION_TABLES,
  type ContributionStatus,
  STATUS_CONDITIONS,
  type StoredContribution,
} from './contribution';

export const PAGE_SIZE = 25;

export type ContributionQuery = {
  status?: ContributionStatus;
  /** The approved species, or the suggested one for a recording that has none. */
  speciesId?: string;
  /** An install id or a contribution id. */
  uuid?: string;
  archiveConsent?: boolean;
  hasSpeech?: boolean;
  /** Cursor: the page holds the serial numbers just below this one. */
  before?: number;
  /** Cursor: the page holds the serial numbers just above this one. */
  after?: number;
};

export type ContributionPage = {
  /** Newest first. */
  contributions: StoredContribution[];
  hasNewer: boolean;
  hasOlder: boolean;
};

export type StatusCounts = Record<ContributionStatus | 'all', number>;

/** Pages by serial number, so a deep page costs the same as the first. */
export async function listContributions(
  pool: Pool,
  { status, speciesId, uuid, archiveConsent, hasSpeech, before, after }: ContributionQuery,
): Promise<ContributionPage> {
  const isAscending = after !== undefined;
  const { rows } = await pool.query<StoredContribution>(
    `SELECT ${CONTRIBUTION_COLUMNS} FROM ${CONTRIBUTION_TABLES}
     WHERE ${status ? STATUS_CONDITIONS[status] : 'true'}
       AND ($1::text IS NULL OR coalesce(approved_species_id, suggested_species_id) = $1)
       -- Redundant with the line above, but answered from the two species indexes.
       AND ($1::text IS NULL OR serial_number = ANY (ARRAY(
         SELECT serial_number FROM reviews WHERE approved_species_id = $1
         UNION ALL SELECT serial_number FROM contributions WHERE suggested_species_id = $1)))
       AND ($2::uuid IS NULL OR install_id = $2 OR id = $2)
       AND ($3::boolean IS NULL OR archive_consent = $3)
       AND ($4::boolean IS NULL OR has_speech = $4)
       AND ($5::integer IS NULL OR serial_number < $5)
       AND ($6::integer IS NULL OR serial_number > $6)
     ORDER BY serial_number ${isAscending ? 'ASC' : 'DESC'}
     LIMIT ${PAGE_SIZE + 1}`,
    [speciesId, uuid, archiveConsent, hasSpeech, before, after],
  );
  const contributions = rows.slice(0, PAGE_SIZE);
  const hasMore = rows.length > PAGE_SIZE;
  return isAscending
    ? { contributions: contributions.reverse(), hasNewer: hasMore, hasOlder: true }
    : { contributions, hasNewer: before !== undefined, hasOlder: hasMore };
}

export async function countByStatus(pool: Pool): Promise<StatusCounts> {
  const { rows } = await pool.query<Omit<StatusCounts, 'unreviewed'>>(
    `SELECT * FROM
       (SELECT count(*)::integer AS all FROM contributions) AS contribution_counts,
       (SELECT count(*) FILTER (WHERE decision = 'approved')::integer AS approved,
          count(*) FILTER (WHERE decision = 'rejected')::integer AS rejected
        FROM reviews) AS review_counts,
       (SELECT count(*) FILTER (WHERE archive_number IS NULL)::integer AS selected,
          count(archive_number)::integer AS archived
        FROM archive_selections) AS selection_counts`,
  );
  const [counts] = rows;
  return { ...counts, unreviewed: counts.all - counts.approved - counts.rejected };
}
