import { describe, expect, it } from 'vitest';

import { buildWav } from '../../test/audioFixtures';
import { setUpServer } from '../../test/setUpServer';
import { buildFields, postUpload } from '../../test/uploads';

const server = setUpServer();

function postFromAddress(url, address) {
  return postUpload(url, buildFields(), { headers: { 'x-forwarded-for': address } });
}

describe('POST /contributions', () => {
  it.each([
    [415, 'application/json', '{}'],
    [415, 'audio/wav', 'RIFF'],
    [400, 'multipart/form-data', 'no boundary'],
    [400, 'multipart/form-data; boundary=b', ''],
    [
      400,
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="id"\r\n\r\n1',
    ],
    [
      400,
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="audio"; filename="a"\r\n\r\n1',
    ],
  ])('answers %i to %s with the body %j', async (expectedStatus, contentType, body) => {
    const response = await fetch(`${server.url}/contributions`, {
      method: 'POST',
      headers: { 'content-type': contentType },
      body,
    });

    expect(response.status).toBe(expectedStatus);
  });

  it('answers 413 to a body of ten times the limit', async () => {
    expect(await postUpload(server.url, buildFields(), { audio: Buffer.alloc(50_000_000) })).toBe(
      413,
    );
  });

  it('stores no record when the audio cannot be stored', async ({ onTestFinished }) => {
    await server.pool.query('ALTER TABLE contribution_audio ADD CONSTRAINT fault CHECK (false)');
    onTestFinished(() => server.pool.query('ALTER TABLE contribution_audio DROP CONSTRAINT fault'));

    expect(await postUpload(server.url, buildFields(), { audio: buildWav() })).toBe(500);
    expect(await server.database.queryRows('SELECT id FROM contributions')).toEqual([]);
  });
});

describe('the upload rate limit', () => {
  const behindProxy = { uploadLimitPerHour: 1, trustedProxies: '127.0.0.1' };

  it('admits a queue of 100 at once by default', async () => {
    const statuses = await Promise.all(Array.from({ length: 100 }, () => postUpload(server.url)));

    expect(statuses).toEqual(Array(100).fill(201));
  });

  it('is shared by replicas', async () => {
    const url = await server.startReplica({ uploadLimitPerHour: 1 });
    await postUpload(server.url);

    expect(await postUpload(url)).toBe(429);
  });

  it('counts each client behind a trusted proxy separately', async () => {
    const url = await server.startReplica(behindProxy);
    await postFromAddress(url, '192.0.2.1');

    expect(await postFromAddress(url, '192.0.2.2')).toBe(201);
  });

  it('counts an IPv6 /64 network as one client', async () => {
    const url = await server.startReplica(behindProxy);
    await postFromAddress(url, '2001:db8::1');

    expect(await postFromAddress(url, '2001:db8::2')).toBe(429);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const url = await server.startReplica({ uploadLimitPerHour: 1 });
    await postFromAddress(url, '192.0.2.1');

    expect(await postFromAddress(url, '192.0.2.2')).toBe(429);
  });
});
