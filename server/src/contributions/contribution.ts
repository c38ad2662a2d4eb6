import type { AudioFormat } from '../../../mobile/src/audio/audioFormat';
import type { Analysis } from '../upload/uploadRules';

export const CONTRIBUTION_STATUSES = [
  'unreviewed',
  'approved',
  'rejected',
  'selected',
  'archived',
] as const;

export type ContributionStatus = (typeof CONTRIBUTION_STATUSES)[number];

/** An upload with its review and its archive selection. */
export type StoredContribution = {
  serialNumber: number;
  id: string;
  installId: string;
  archiveConsent: boolean;
  recordedAt: Date;
  contributorName: string | null;
  confirmedSpeciesId: string | null;
  lat: number | null;
  lon: number | null;
  analysis: Analysis | null;
  suggestedSpeciesId: string | null;
  audioFormat: AudioFormat;
  durationSec: number;
  decision: 'approved' | 'rejected' | null;
  approvedSpeciesId: string | null;
  reviewedBy: string | null;
  selectedBy: string | null;
  archiveNumber: string | null;
};

export const CONTRIBUTION_TABLES = `contributions
  LEFT JOIN reviews USING (serial_number)
  LEFT JOIN archive_selections USING (serial_number)`;

/** Selects a StoredContribution from CONTRIBUTION_TABLES. */
export const CONTRIBUTION_COLUMNS = `serial_number AS "serialNumber", id,
  install_id AS "installId", archive_consent AS "archiveConsent", recorded_at AS "recordedAt",
  contributor_name AS "contributorName", confirmed_species_id AS "confirmedSpeciesId", lat, lon,
  analysis, suggested_species_id AS "suggestedSpeciesId", audio_format AS "audioFormat",
  duration_sec AS "durationSec", decision, approved_species_id AS "approvedSpeciesId",
  reviewed_by AS "reviewedBy", selected_by AS "selectedBy", archive_number AS "archiveNumber"`;

/** Conditions on CONTRIBUTION_TABLES. `approved` includes selected and archived recordings. */
export const STATUS_CONDITIONS: Record<ContributionStatus, string> = {
  unreviewed: 'reviews.serial_number IS NULL',
  approved: "decision = 'approved'",
  rejected: "decision = 'rejected'",
  selected: `decision = 'approved' AND archive_consent
    AND selected_by IS NOT NULL AND archive_number IS NULL`,
  archived: 'archive_number IS NOT NULL',
};

/** Returns the furthest status that `contribution` has reached. */
export function getContributionStatus(contribution: StoredContribution): ContributionStatus {
  if (contribution.archiveNumber !== null) {
    return 'archived';
  }
  if (contribution.decision === 'approved' && contribution.selectedBy !== null) {
    return 'selected';
  }
  return contribution.decision ?? 'unreviewed';
}
