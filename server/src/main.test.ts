import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { buildContributionForm } from '../../mobile/src/api/httpContributionApi';
import { TONE_M4A } from '../test/audioFixtures';
import { startDatabaseProxy } from '../test/databaseProxy';
import { listStoredIds, uploadWithInterruption } from '../test/interruptedUploads';
import { startServerProcess } from '../test/serverProcess';
import { createTemporaryDatabase } from '../test/temporaryDatabase';
import { buildFields, postUpload } from '../test/uploads';

let database;

beforeEach(async (context) => {
  database = await createTemporaryDatabase();
  context.onTestFinished(database.drop);
});

async function startServer(databaseUrl = database.url, environment = {}) {
  const server = await startServerProcess(databaseUrl, environment);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy(database.url);
  onTestFinished(proxy.stopProxy);
  return { proxy, server: await startServer(proxy.url) };
}

function waitForLog(server, text) {
  return vi.waitUntil(() => server.logLines.some((line) => line.includes(text)), 30_000);
}

/** Sends all of an upload except `remainingBytes`, and waits until the server has the request. */
async function startPartialUpload(server) {
  const encodedForm = new Response(buildContributionForm(buildFields(), new Blob([TONE_M4A])));
  const body = Buffer.from(await encodedForm.arrayBuffer());
  const request = createRequest(`${server.url}/contributions`, {
    method: 'POST',
    headers: { ...Object.fromEntries(encodedForm.headers), 'content-length': body.length },
  });
  request.write(body.subarray(0, -1000));
  await waitForLog(server, 'incoming request');
  return { request, remainingBytes: body.subarray(-1000) };
}

describe('replicas', () => {
  it('stores one record for 50 concurrent uploads of one id over two replicas', async () => {
    const replicas = await Promise.all([startServer(), startServer()]);
    const fields = buildFields();

    const statuses = await Promise.all(
      Array.from({ length: 50 }, (_, index) => postUpload(replicas[index % 2].url, fields)),
    );

    expect(statuses).toEqual(Array(50).fill(201));
    expect(
      await database.queryRows(
        'SELECT id FROM contributions FULL JOIN contribution_audio USING (serial_number)',
      ),
    ).toEqual([{ id: fields.id }]);
  });
});

describe('durability', () => {
  it('keeps every acknowledged upload whole when the server is killed', async () => {
    const server = await startServer();

    const acknowledgedIds = await uploadWithInterruption(server.url, async () => {
      await server.stop('SIGKILL');
      await startServer(database.url, { PORT: new URL(server.url).port });
    });

    expect(await listStoredIds(database)).toEqual({ completeIds: acknowledgedIds, partialIds: [] });
  });

  it('keeps every acknowledged upload whole through a database outage', async () => {
    const { proxy, server } = await startServerBehindProxy();

    const acknowledgedIds = await uploadWithInterruption(server.url, async () => {
      proxy.startOutage();
      await sleep(1000);
      proxy.endOutage();
    });

    expect(await listStoredIds(database)).toEqual({ completeIds: acknowledgedIds, partialIds: [] });
  });

  it('stores nothing when the client disconnects during an upload', async () => {
    const server = await startServer();
    const { request } = await startPartialUpload(server);

    await once(request.destroy(), 'error');

    expect(await server.stop()).toBe(0);
    expect(await database.queryRows('SELECT id FROM contributions')).toEqual([]);
  });

  it('finishes an upload in progress before exiting on SIGTERM', async () => {
    const server = await startServer();
    const { request, remainingBytes } = await startPartialUpload(server);

    const exitCode = server.stop('SIGTERM');
    await waitForLog(server, 'Shutting down');
    const [response] = await once(request.end(remainingBytes), 'response');

    expect(response.statusCode).toBe(201);
    expect(await exitCode).toBe(0);
  });
});

describe('GET /health', () => {
  it('answers 503 only while the database is unavailable', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const getHealthStatus = async () => (await fetch(`${server.url}/health`)).status;

    expect(await getHealthStatus()).toBe(200);
    proxy.startOutage();
    expect(await getHealthStatus()).toBe(503);
    proxy.endOutage();
    expect(await getHealthStatus()).toBe(200);
  });
});

describe('logs', () => {
  it('writes one JSON object a line', async () => {
    const server = await startServer();
    await postUpload(server.url);
    await server.stop();

    expect(server.logLines.map((line) => JSON.parse(line).req)).toContainEqual({
      method: 'POST',
      route: '/contributions',
    });
  });

  it('omits the coordinates that a database error quotes', async () => {
    const server = await startServer();
    await database.queryRows('ALTER TABLE contributions ADD CHECK (false)');

    await postUpload(server.url, buildFields({ lat: 42.4440123, lon: -76.5019456 }));
    await waitForLog(server, 'violates check constraint');

    expect(server.logLines.join('\n')).not.toMatch(/42\.4440123|76\.5019456/);
  });
});

describe('a new database', () => {
  it('has no account', async () => {
    await startServer();

    expect(await database.queryRows('SELECT * FROM accounts')).toEqual([]);
  });
});
