import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import {
  createHttpContributionApi,
  UPLOAD_TIMEOUT_MS,
} from '../mobile/src/api/httpContributionApi';
import { TONE_M4A } from '../server/test/audioFixtures';
import { buildFields } from '../server/test/uploads';
import { createFakeContributionServer, FAKE_SERVER_DELAY_MS } from './fakeContributionServer';

function startUpload(mode) {
  const server = createFakeContributionServer();
  server.setMode(mode);
  const api = createHttpContributionApi({
    baseUrl: 'https://fake.invalid',
    fetch: server.fetch,
    openAudioFile: async () => new Blob([TONE_M4A]),
  });
  return { server, result: api.uploadContribution(buildFields(), 'recording.m4a') };
}

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});

afterEach(() => {
  vi.useRealTimers();
});

describe('the fake contribution server', () => {
  it.each([
    ['error400', 'rejected'],
    ['error500', 'retryable'],
    ['timeout', 'retryable'],
  ])('in mode %s makes an upload %s and stores nothing', async (mode, expectedOutcome) => {
    const { server, result } = startUpload(mode);

    await vi.advanceTimersByTimeAsync(UPLOAD_TIMEOUT_MS);

    expect((await result).outcome).toBe(expectedOutcome);
    expect(server.listRecords()).toEqual([]);
  });

  it('in mode delay accepts an upload only after the delay', async () => {
    const { server, result } = startUpload('delay');

    await vi.advanceTimersByTimeAsync(FAKE_SERVER_DELAY_MS - 1);
    expect(server.listRecords()).toEqual([]);

    await vi.advanceTimersByTimeAsync(1);
    expect(await result).toEqual({ outcome: 'sent' });
  });
});
