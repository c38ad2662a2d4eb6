import type { Settings } from '../settings/settingsStore';
import type { Contribution, ContributionDetails } from '../types/contribution';
import type { Recording } from '../types/recording';
import type { UploadResult } from './contributionApi';

const MINUTE_MS = 60_000;
/** The delay after each failed attempt. The fifth failure has none and ends the retries. */
const RETRY_DELAYS_MS = [1, 5, 30, 30].map((minutes) => minutes * MINUTE_MS);
const MAX_RETRY_DELAY_MS = Math.max(...RETRY_DELAYS_MS);

/** An imported file may be someone else's recording. */
export function canContribute(recording: Recording): boolean {
  return recording.source !== 'import';
}

export function canChangeConsent({ state, hasUploadStarted }: Contribution): boolean {
  return state === 'queued' && !hasUploadStarted;
}

export function buildContributionDetails(
  recording: Recording,
  { installId, contributorName }: Settings,
): ContributionDetails {
  const { createdAt, confirmedSpeciesId, lat, lon, modelVersion, hasSpeech = false } = recording;
  const matches = recording.matches.map(({ speciesId, score, rank, timeRanges }) => ({
    speciesId,
    score,
    rank,
    timeRanges,
  }));
  return {
    installId,
    recordedAt: createdAt,
    contributorName: contributorName?.trim() || undefined,
    confirmedSpeciesId,
    lat,
    lon,
    analysis: modelVersion === undefined ? undefined : { modelVersion, hasSpeech, matches },
  };
}

/** Returns the time until the next upload, 0 when it is due, or null when none is to be made. */
export function getUploadDelayMs(
  { state, nextAttemptAt }: Contribution,
  nowMs: number,
): number | null {
  if (state === 'sent' || state === 'failed') {
    return null;
  }
  const delayMs = nextAttemptAt === undefined ? 0 : Math.max(0, Date.parse(nextAttemptAt) - nowMs);
  // A longer delay means that the clock was set back after `nextAttemptAt` was stored.
  return delayMs > MAX_RETRY_DELAY_MS ? 0 : delayMs;
}

export function applyUploadResult(
  contribution: Contribution,
  result: UploadResult,
  nowMs: number,
): Contribution {
  if (result.outcome === 'unreachable') {
    return { ...contribution, state: 'queued' };
  }
  const attempted = {
    ...contribution,
    attempts: contribution.attempts + 1,
    nextAttemptAt: undefined,
  };
  if (result.outcome === 'sent') {
    const sentAt = new Date(nowMs).toISOString();
    return { ...attempted, state: 'sent', sentAt, lastError: undefined };
  }
  const delayMs = RETRY_DELAYS_MS.at(contribution.attempts);
  if (result.outcome === 'rejected' || delayMs === undefined) {
    return { ...attempted, state: 'failed', lastError: result.message };
  }
  const nextAttemptAt = new Date(nowMs + delayMs).toISOString();
  return { ...attempted, state: 'queued', lastError: result.message, nextAttemptAt };
}
