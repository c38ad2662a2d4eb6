// The rules of POST /contributions. This module uses no Node API, so it also runs in a browser.
import { z } from 'zod';

import { MAX_CONTRIBUTOR_NAME_LENGTH } from '../../../mobile/src/constants/limits';
import { findSpecies } from '../../../mobile/src/species/catalog';
import { InvalidAudioError } from '../audio/binary';
import { type AudioInfo, inspectAudio } from '../audio/inspectAudio';
import { HttpError } from '../httpError';

export const MAX_AUDIO_BYTES = 5_000_000;
export const AUDIO_TOO_LARGE_MESSAGE = `audio must be at most ${MAX_AUDIO_BYTES / 1_000_000} MB`;
export const NOT_MULTIPART_MESSAGE = 'Content-Type must be multipart/form-data';
const MAX_ANALYSIS_LENGTH = 32_000;
const MAX_AUDIO_DURATION_SEC = 300;
const MAX_MATCH_COUNT = 20;
const MAX_TIME_RANGE_COUNT = 50;

/** Returns zod parameters whose message completes a sentence that starts with the field name. */
function describeType(description: string): { error: (issue: { input?: unknown }) => string } {
  return { error: ({ input }) => (input === undefined ? 'is required' : `must be ${description}`) };
}

function createCoordinateSchema(limit: number): z.ZodType<number> {
  const params = describeType(`a number from -${limit} to ${limit}`);
  return z
    .string(params)
    .regex(/^-?\d+(\.\d+)?(e-\d+)?$/, params)
    .transform(Number)
    .refine((degrees) => Math.abs(degrees) <= limit, params);
}

function parseJsonField(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('must be valid JSON');
    return z.NEVER;
  }
}

// PostgreSQL's jsonb cannot store NUL or an unpaired surrogate.
const identifierSchema = z
  .string(describeType('text'))
  .regex(/^[^\p{Cc}\p{Cs}]{1,200}$/u, 'must be 1 to 200 printable characters');

const timeRangeSchema = z
  .object({
    startSec: z.number(describeType('a number')),
    endSec: z.number(describeType('a number')),
  })
  .refine(
    ({ startSec, endSec }) => startSec >= 0 && startSec <= endSec,
    'must have 0 <= startSec <= endSec',
  );

const matchSchema = z.object({
  // Not checked against the catalog: a prediction is shown, but never becomes a label by itself.
  speciesId: identifierSchema,
  score: z.number(describeType('a number from 0 to 1')).min(0).max(1),
  rank: z.int(describeType('a positive integer')).positive().optional(),
  timeRanges: z
    .array(timeRangeSchema, describeType(`an array of at most ${MAX_TIME_RANGE_COUNT} ranges`))
    .max(MAX_TIME_RANGE_COUNT)
    .default([]),
});

const analysisSchema = z.object(
  {
    modelVersion: identifierSchema,
    hasSpeech: z.boolean(describeType('true or false')).optional(),
    matches: z
      .array(matchSchema, describeType(`an array of at most ${MAX_MATCH_COUNT} matches`))
      .max(MAX_MATCH_COUNT),
  },
  describeType('a JSON object'),
);

const fieldsSchema = z
  .object({
    id: z.guid(describeType('a UUID')),
    installId: z.guid(describeType('a UUID')),
    archiveConsent: z
      .enum(['true', 'false'], describeType('true or false'))
      .transform((text) => text === 'true'),
    recordedAt: z.iso
      .datetime({ offset: true, abort: true, ...describeType('an ISO 8601 time with an offset') })
      .regex(/^(19|20)/, 'must be in the years 1900 to 2099')
      .transform((text) => new Date(text).toISOString()),
    contributorName: z
      .string(describeType(`text of at most ${MAX_CONTRIBUTOR_NAME_LENGTH} characters`))
      .trim()
      .max(MAX_CONTRIBUTOR_NAME_LENGTH)
      .refine((name) => !name.includes('\0'), 'must not contain NUL')
      .optional(),
    confirmedSpeciesId: z
      .string(describeType('text'))
      .refine(findSpecies, 'must be a species id in the catalog')
      .optional(),
    lat: createCoordinateSchema(90).optional(),
    lon: createCoordinateSchema(180).optional(),
    analysis: z
      .string(describeType(`JSON text of at most ${MAX_ANALYSIS_LENGTH} characters`))
      .max(MAX_ANALYSIS_LENGTH)
      .transform(parseJsonField)
      .pipe(analysisSchema)
      .optional(),
  })
  .refine(({ lat, lon }) => (lat === undefined) === (lon === undefined), {
    path: ['lat'],
    error: 'and lon must be sent together',
  });

export type Analysis = z.infer<typeof analysisSchema>;
export type UploadFields = z.infer<typeof fieldsSchema>;
export type Upload = { fields: UploadFields; audio: AudioInfo & { content: Uint8Array } };

/** One part of the multipart body: a text field or the content of a file. */
export type UploadPart = [name: string, value: string | Uint8Array];

function parseFields(parts: UploadPart[]): UploadFields {
  // HTTP clients commonly send an unset optional field as an empty one.
  const filledParts = parts.filter(([, value]) => typeof value !== 'string' || value.trim() !== '');
  const result = fieldsSchema.safeParse(Object.fromEntries(filledParts));
  if (!result.success) {
    const [{ path, message }] = result.error.issues;
    throw new HttpError(400, `${path.join('.')} ${message}`);
  }
  return result.data;
}

function readAudioInfo(content: Uint8Array): AudioInfo {
  try {
    return inspectAudio(content);
  } catch (error) {
    if (error instanceof InvalidAudioError) {
      throw new HttpError(415, `audio must be M4A or WAV audio, but the file ${error.message}`);
    }
    throw error;
  }
}

function parseAudio(content: UploadPart[1] | undefined): Upload['audio'] {
  if (content === undefined || typeof content === 'string') {
    throw new HttpError(400, 'audio is required and must be a file');
  }
  if (content.length > MAX_AUDIO_BYTES) {
    throw new HttpError(413, AUDIO_TOO_LARGE_MESSAGE);
  }
  const info = readAudioInfo(content);
  const hasValidDuration = info.durationSec > 0 && info.durationSec <= MAX_AUDIO_DURATION_SEC;
  if (!hasValidDuration) {
    throw new HttpError(400, `audio duration must be between 0 and ${MAX_AUDIO_DURATION_SEC} s`);
  }
  return { ...info, content };
}

/** Throws an HttpError with a 4xx status that names the first invalid part. */
export function parseUpload(parts: UploadPart[]): Upload {
  const names = parts.map(([name]) => name);
  const duplicateName = names.find((name, index) => names.indexOf(name) !== index);
  if (duplicateName !== undefined) {
    throw new HttpError(400, `${duplicateName} must be sent once`);
  }
  return { fields: parseFields(parts), audio: parseAudio(new Map(parts).get('audio')) };
}
