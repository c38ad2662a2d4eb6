import type { ContributionFields } from '../contributions/contributionApi';

export const CONTRIBUTION_STATES = ['queued', 'uploading', 'sent', 'failed'] as const;

export type ContributionState = (typeof CONTRIBUTION_STATES)[number];

/** What the consent sheet listed. Later edits to the recording or the settings are not sent. */
export type ContributionDetails = Omit<ContributionFields, 'id' | 'archiveConsent'>;

export type Contribution = {
  id: string;
  recordingId: string;
  archiveConsent: boolean;
  state: ContributionState;
  attempts: number;
  lastError?: string;
  sentAt?: string;
  queuedAt: string;
  nextAttemptAt?: string;
  /** The server keeps the first consent that it stores, so consent is fixed from the first upload. */
  hasUploadStarted: boolean;
  details: ContributionDetails;
};
