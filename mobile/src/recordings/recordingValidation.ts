// Type guards instead of a zod schema, because every launch validates the whole library and zod
// is several times slower on Hermes. See docs/performance.md.
import { MAX_NOTE_LENGTH, MAX_RECORDING_SEC, MIN_RECORDING_SEC } from '../constants/limits';
import { isJsonObject } from '../storage/storedJson';
import {
  CONFIDENCE_LEVELS,
  NO_MATCH_REASONS,
  RECORDING_SOURCES,
  RECORDING_STATUSES,
  type Match,
  type Recording,
} from '../types/recording';
import { parseFilePath } from './recordingFiles';

/** The part of a match that a contribution carries. */
export type MatchSummary = Pick<Match, 'speciesId' | 'score' | 'rank' | 'timeRanges'>;

type FieldRule = (value: unknown, recording: Record<string, unknown>) => boolean;

const UTC_TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d+)?Z$/;

function isOneOf(value: unknown, allowedValues: readonly unknown[]): boolean {
  return allowedValues.includes(value);
}

function isUtcTimestamp(value: unknown): boolean {
  return (
    typeof value === 'string' &&
    UTC_TIMESTAMP_PATTERN.test(value) &&
    !Number.isNaN(Date.parse(value))
  );
}

function isTimeRange(value: unknown): boolean {
  return isJsonObject(value) && Number.isFinite(value.startSec) && Number.isFinite(value.endSec);
}

export function isMatchSummary(value: unknown): boolean {
  return (
    isJsonObject(value) &&
    typeof value.speciesId === 'string' &&
    Number.isFinite(value.score) &&
    Number.isFinite(value.rank) &&
    Array.isArray(value.timeRanges) &&
    value.timeRanges.every(isTimeRange)
  );
}

function isMatch(value: unknown): boolean {
  return (
    isJsonObject(value) &&
    isMatchSummary(value) &&
    typeof value.id === 'string' &&
    typeof value.recordingId === 'string' &&
    isOneOf(value.confidence, CONFIDENCE_LEVELS) &&
    Number.isFinite(value.bestStartSec) &&
    typeof value.isUnusual === 'boolean' &&
    (value.rivalOfSpeciesId === undefined || typeof value.rivalOfSpeciesId === 'string')
  );
}

const FIELD_RULES: Record<keyof Recording, FieldRule> = {
  id: (value) => typeof value === 'string',
  createdAt: isUtcTimestamp,
  durationSec: (value) =>
    typeof value === 'number' && value >= MIN_RECORDING_SEC && value <= MAX_RECORDING_SEC,
  filePath: (value, { id }) => typeof value === 'string' && parseFilePath(value)?.id === id,
  source: (value) => isOneOf(value, RECORDING_SOURCES),
  lat: (value) => value === undefined || Number.isFinite(value),
  lon: (value) => value === undefined || Number.isFinite(value),
  status: (value) => isOneOf(value, RECORDING_STATUSES),
  confirmedSpeciesId: (value) => value === undefined || typeof value === 'string',
  note: (value) =>
    value === undefined || (typeof value === 'string' && value.length <= MAX_NOTE_LENGTH),
  modelVersion: (value) => value === undefined || typeof value === 'string',
  matches: (value) => Array.isArray(value) && value.every(isMatch),
  hasSpeech: (value) => value === undefined || typeof value === 'boolean',
  noMatchReason: (value) => value === undefined || isOneOf(value, NO_MATCH_REASONS),
};

const FIELD_NAMES = Object.keys(FIELD_RULES) as (keyof Recording)[];

function findInvalidField(recording: Record<string, unknown>): keyof Recording | undefined {
  return FIELD_NAMES.find((name) => !FIELD_RULES[name](recording[name], recording));
}

/** Validates a recording read from storage or from a backup. */
export function isRecording(value: unknown): value is Recording {
  return isJsonObject(value) && findInvalidField(value) === undefined;
}

/** Throws for a recording that could not be read back after it is stored. */
export function checkRecording(recording: Recording): void {
  const fieldName = findInvalidField(recording);
  if (fieldName !== undefined) {
    throw new TypeError(`The recording with id ${recording.id} has an invalid ${fieldName}`);
  }
}
