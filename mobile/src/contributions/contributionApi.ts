import type { RankedMatch } from '../types/recording';

export type ContributionAnalysis = {
  modelVersion: string;
  hasSpeech: boolean;
  matches: Pick<RankedMatch, 'speciesId' | 'score' | 'rank' | 'timeRanges'>[];
};

/** The form fields of `POST /contributions`, apart from `audio`. */
export type ContributionFields = {
  id: string;
  installId: string;
  archiveConsent: boolean;
  recordedAt: string;
  contributorName?: string;
  confirmedSpeciesId?: string;
  lat?: number;
  lon?: number;
  analysis?: ContributionAnalysis;
};

export type UploadResult =
  /** A 201 response with the same id. */
  | { outcome: 'sent' }
  /** No connection to the server, or a response that is not the server's. Not an attempt. */
  | { outcome: 'unreachable' }
  /** A 4xx response. */
  | { outcome: 'rejected'; message: string }
  /** A 5xx response or a timeout. */
  | { outcome: 'retryable'; message: string };

export type ContributionApi = {
  uploadContribution: (fields: ContributionFields, audioUri: string) => Promise<UploadResult>;
};
