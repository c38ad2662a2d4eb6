import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createConsoleClient } from '../server/test/consoleClient';
import { setUpServer } from '../server/test/setUpServer';
import { startContributionServer } from './contributionServer';

const PREVIEW_ORIGIN = 'http://localhost:8081';

const productionServer = setUpServer();
let devServer;

beforeAll(async () => {
  devServer = await startContributionServer({
    databaseUrl: productionServer.database.url,
    port: 0,
  });
});

afterAll(() => devServer.stop());

async function getAllowedOrigin(url, origin) {
  const response = await fetch(`${url}/contributions`, { method: 'POST', headers: { origin } });
  return response.headers.get('access-control-allow-origin');
}

describe('the dev server', () => {
  it('accepts the test login', async () => {
    const client = createConsoleClient(devServer.url);

    await client.signIn(devServer.testLogin);

    expect((await client.sendRequest('/console')).status).toBe(200);
  });

  it('lets the preview read an upload response', async () => {
    expect(await getAllowedOrigin(devServer.url, PREVIEW_ORIGIN)).toBe(PREVIEW_ORIGIN);
  });

  it('allows no origin outside loopback', async () => {
    expect(await getAllowedOrigin(devServer.url, 'http://localhost.example')).toBeNull();
  });
});

describe('a production server on the same database', () => {
  it('refuses the test login', async () => {
    const response = await createConsoleClient(productionServer.url).signIn(devServer.testLogin);

    expect(response.status).toBe(401);
  });

  it('refuses a session of the test login', async () => {
    const devClient = createConsoleClient(devServer.url);
    await devClient.signIn(devServer.testLogin);

    const client = createConsoleClient(productionServer.url, {
      cookie: devClient.getCookieHeader(),
    });

    expect((await client.sendRequest('/console')).status).toBe(303);
  });

  it('sends no CORS header', async () => {
    expect(await getAllowedOrigin(productionServer.url, PREVIEW_ORIGIN)).toBeNull();
  });
});
