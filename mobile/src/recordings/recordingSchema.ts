import { z } from 'zod';

import { MAX_NOTE_LENGTH, MAX_RECORDING_SEC, MIN_RECORDING_SEC } from '../constants/limits';
import {
  CONFIDENCE_LEVELS,
  NO_MATCH_REASONS,
  RECORDING_SOURCES,
  RECORDING_STATUSES,
  type Recording,
} from '../types/recording';
import { parseFilePath } from './recordingFiles';

export const matchSchema = z.object({
  id: z.string(),
  recordingId: z.string(),
  speciesId: z.string(),
  score: z.number(),
  rank: z.number(),
  confidence: z.enum(CONFIDENCE_LEVELS),
  timeRanges: z.array(z.object({ startSec: z.number(), endSec: z.number() })),
  bestStartSec: z.number(),
  isUnusual: z.boolean(),
  rivalOfSpeciesId: z.string().optional(),
});

/** Validates a recording read from storage or from a backup. */
export const recordingSchema: z.ZodType<Recording> = z
  .object({
    id: z.string(),
    createdAt: z.iso.datetime(),
    durationSec: z.number().min(MIN_RECORDING_SEC).max(MAX_RECORDING_SEC),
    filePath: z.string(),
    source: z.enum(RECORDING_SOURCES),
    lat: z.number().optional(),
    lon: z.number().optional(),
    status: z.enum(RECORDING_STATUSES),
    confirmedSpeciesId: z.string().optional(),
    note: z.string().max(MAX_NOTE_LENGTH).optional(),
    modelVersion: z.string().optional(),
    matches: z.array(matchSchema),
    hasSpeech: z.boolean().optional(),
    noMatchReason: z.enum(NO_MATCH_REASONS).optional(),
  })
  .refine(({ id, filePath }) => parseFilePath(filePath)?.id === id, 'filePath must hold id');
