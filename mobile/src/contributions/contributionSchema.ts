import { z } from 'zod';

import { isMatchSummary, type MatchSummary } from '../recordings/recordingValidation';
import { CONTRIBUTION_STATES, type Contribution } from '../types/contribution';

const analysisSchema = z.object({
  modelVersion: z.string(),
  hasSpeech: z.boolean(),
  matches: z.array(z.custom<MatchSummary>(isMatchSummary)),
});

/** Validates a contribution read from storage or from a backup. */
export const contributionSchema: z.ZodType<Contribution> = z.object({
  id: z.string(),
  recordingId: z.string(),
  archiveConsent: z.boolean(),
  state: z.enum(CONTRIBUTION_STATES),
  attempts: z.number(),
  lastError: z.string().optional(),
  sentAt: z.iso.datetime().optional(),
  queuedAt: z.iso.datetime(),
  nextAttemptAt: z.iso.datetime().optional(),
  hasUploadStarted: z.boolean(),
  details: z.object({
    installId: z.string(),
    recordedAt: z.iso.datetime(),
    contributorName: z.string().optional(),
    confirmedSpeciesId: z.string().optional(),
    lat: z.number().optional(),
    lon: z.number().optional(),
    analysis: analysisSchema.optional(),
  }),
});
