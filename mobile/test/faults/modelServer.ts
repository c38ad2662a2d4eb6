import type { ContributionFields, UploadResult } from '../../src/contributions/contributionApi';

/** On a `lossy` network every upload arrives and every response times out. */
export const NETWORK_STATES = ['offline', 'lossy', 'online'] as const;

/** Keeps every request, so that the test can compare the repetitions of an upload. */
export function createModelServer() {
  const requests: { fields: ContributionFields; audio: Uint8Array }[] = [];
  const server = {
    networkState: 'online' as (typeof NETWORK_STATES)[number],
    listRequests: (audio: Uint8Array) =>
      requests
        .filter((request) => Buffer.compare(request.audio, audio) === 0)
        .map(({ fields }) => fields),
    receiveUpload(fields: ContributionFields, audio: Uint8Array | undefined): UploadResult {
      if (!audio) {
        return { outcome: 'rejected', message: 'The audio file is missing' };
      }
      if (server.networkState === 'offline') {
        return { outcome: 'unreachable' };
      }
      requests.push({ fields, audio });
      return server.networkState === 'lossy'
        ? { outcome: 'retryable', message: 'Timeout' }
        : { outcome: 'sent' };
    },
  };
  return server;
}
