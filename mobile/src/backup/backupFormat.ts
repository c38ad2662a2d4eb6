import { z } from 'zod';

import { contributionSchema } from '../contributions/contributionSchema';
import { isRecording } from '../recordings/recordingValidation';
import type { Recording } from '../types/recording';

export const BACKUP_FORMAT = 'yardsong-backup';
export const BACKUP_FORMAT_VERSION = 1;
export const MANIFEST_PATH = 'manifest.json';
/** Records are split into parts, so that no single parse blocks the JS thread. */
export const RECORDS_PER_PART = 50;

/** Both limits keep the archive within the original ZIP format, without ZIP64. */
export const MAX_BACKUP_AUDIO_BYTES = 4_000_000_000;
export const MAX_BACKUP_RECORDING_COUNT = 60_000;

export const manifestSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  formatVersion: z.int().positive(),
  recordingCount: z.int().nonnegative(),
});

/** `contribution` is present only when it was sent, so that a restore has nothing to upload. */
const recordSchema = z
  .object({
    recording: z.custom<Recording>(isRecording),
    contribution: contributionSchema.optional(),
  })
  .refine(({ contribution }) => contribution === undefined || contribution.state === 'sent');

export const partSchema = z.array(recordSchema);

export type BackupManifest = z.infer<typeof manifestSchema>;
export type BackupRecord = z.infer<typeof recordSchema>;

export function getPartPath(partIndex: number): string {
  return `records/${partIndex}.json`;
}
