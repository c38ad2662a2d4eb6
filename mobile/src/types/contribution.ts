export type ContributionState = 'queued' | 'uploading' | 'sent' | 'failed';

export type Contribution = {
  id: string;
  recordingId: string;
  archiveConsent: boolean;
  state: ContributionState;
  attempts: number;
  lastError?: string;
  sentAt?: string;
};
