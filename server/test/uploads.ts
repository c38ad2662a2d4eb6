import { randomUUID } from 'node:crypto';

import { buildContributionForm } from '../../mobile/src/api/httpContributionApi';
import type {
  ContributionAnalysis,
  ContributionFields,
} from '../../mobile/src/contributions/contributionApi';
import { TONE_M4A } from './audioFixtures';

export function buildAnalysis(overrides: Partial<ContributionAnalysis> = {}): ContributionAnalysis {
  const timeRanges = [{ startSec: 1.5, endSec: 3 }];
  return {
    modelVersion: 'test-model',
    hasSpeech: false,
    matches: [{ speciesId: 'norcar', score: 0.9, rank: 1, timeRanges }],
    ...overrides,
  };
}

export function buildFields(overrides: Partial<ContributionFields> = {}): ContributionFields {
  return {
    id: randomUUID(),
    installId: randomUUID(),
    archiveConsent: false,
    recordedAt: '2026-05-04T10:30:00.000Z',
    ...overrides,
  };
}

/** Resolves to the response status. */
export async function postUpload(
  serverUrl: string,
  fields = buildFields(),
  { audio = TONE_M4A, headers }: { audio?: BlobPart; headers?: HeadersInit } = {},
): Promise<number> {
  const body = buildContributionForm(fields, new Blob([audio]));
  const response = await fetch(`${serverUrl}/contributions`, { method: 'POST', body, headers });
  await response.arrayBuffer();
  return response.status;
}

/** Calls `task` `taskCount` times, with at most `concurrency` calls pending. */
export async function runConcurrently(
  taskCount: number,
  concurrency: number,
  task: () => Promise<void>,
): Promise<void> {
  let startedCount = 0;
  async function runWorker(): Promise<void> {
    while (startedCount < taskCount) {
      startedCount += 1;
      await task();
    }
  }
  await Promise.all(Array.from({ length: concurrency }, runWorker));
}
