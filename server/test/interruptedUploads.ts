import { setTimeout as sleep } from 'node:timers/promises';

import { createHttpContributionApi } from '../../mobile/src/api/httpContributionApi';
import { buildWav } from './audioFixtures';
import { buildFields, runConcurrently } from './uploads';

const UPLOAD_COUNT = 1000;
const CONCURRENCY = 16;
const INTERRUPT_AT_COUNT = 300;
const RETRY_DELAY_MS = 200;
const MAX_RETRY_COUNT = 300;
const AUDIO = buildWav(20_000);

/**
 * Sends 1,000 uploads with the app's client, retrying each until it is acknowledged, and calls
 * `interruptServer` while they are in flight. An acknowledged upload is never sent again.
 */
export async function uploadWithInterruption(serverUrl, interruptServer) {
  const api = createHttpContributionApi({
    baseUrl: serverUrl,
    fetch,
    openAudioFile: async () => new Blob([AUDIO]),
  });
  const acknowledgedIds = [];
  let failureCount = 0;
  let interruption;
  await runConcurrently(UPLOAD_COUNT, CONCURRENCY, async () => {
    const fields = buildFields();
    let result = await api.uploadContribution(fields, 'recording.wav');
    for (let retryCount = 0; result.outcome !== 'sent'; retryCount += 1) {
      if (result.outcome === 'rejected' || retryCount === MAX_RETRY_COUNT) {
        throw new Error(`Upload ended as ${JSON.stringify(result)} after ${retryCount} retries`);
      }
      failureCount += 1;
      await sleep(RETRY_DELAY_MS);
      result = await api.uploadContribution(fields, 'recording.wav');
    }
    acknowledgedIds.push(fields.id);
    if (acknowledgedIds.length === INTERRUPT_AT_COUNT) {
      interruption = interruptServer();
    }
  });
  await interruption;
  if (failureCount === 0) {
    throw new Error('interruptServer interrupted no upload');
  }
  return acknowledgedIds.sort();
}

/** Returns the sorted ids of the records with intact audio, and of those without. */
export async function listStoredIds(database) {
  const rows = await database.queryRows(
    `SELECT id, content IS NOT DISTINCT FROM $1 AS "isComplete"
     FROM contributions FULL JOIN contribution_audio USING (serial_number) ORDER BY id`,
    [AUDIO],
  );
  return {
    completeIds: rows.filter((row) => row.isComplete).map((row) => row.id),
    partialIds: rows.filter((row) => !row.isComplete).map((row) => row.id),
  };
}
