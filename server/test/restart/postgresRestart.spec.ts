import { expect, it, onTestFinished } from 'vitest';

import { listStoredIds, uploadWithInterruption } from '../interruptedUploads';
import { startServerProcess } from '../serverProcess';
import { createTemporaryDatabase } from '../temporaryDatabase';
import { startPrivateCluster } from './privateCluster';

// The immediate mode skips the shutdown checkpoint, so the restart runs crash recovery.
it.each(['fast', 'immediate'])(
  'keeps every acknowledged upload whole when PostgreSQL restarts in %s mode',
  async (shutdownMode) => {
    const cluster = await startPrivateCluster();
    onTestFinished(cluster.removeCluster);
    const database = await createTemporaryDatabase(cluster.url);
    const server = await startServerProcess(database.url);
    onTestFinished(() => server.stop());

    const acknowledgedIds = await uploadWithInterruption(server.url, () =>
      cluster.restartCluster(shutdownMode),
    );

    expect(await listStoredIds(database)).toEqual({ completeIds: acknowledgedIds, partialIds: [] });
  },
);
