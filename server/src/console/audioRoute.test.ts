import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { TONE_M4A } from '../../test/audioFixtures';
import { setUpServer } from '../../test/setUpServer';

const server = setUpServer();

async function requestAudio(headers = {}) {
  const id = await server.addContribution();
  return server.reviewer.sendRequest(`/console/audio/${id}`, { headers });
}

describe('GET /console/audio/:id', () => {
  it('returns the uploaded bytes with the type of their container', async () => {
    const response = await requestAudio();

    expect(response.headers.get('content-type')).toBe('audio/mp4');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(TONE_M4A);
  });

  it('forbids caching', async () => {
    expect((await requestAudio()).headers.get('cache-control')).toBe('no-store');
  });

  it('returns a requested range', async () => {
    const response = await requestAudio({ range: 'bytes=4-7' });

    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes 4-7/${TONE_M4A.length}`);
    expect(await response.text()).toBe('ftyp');
  });

  it('answers 416 to a range past the end', async () => {
    expect((await requestAudio({ range: `bytes=${TONE_M4A.length}-` })).status).toBe(416);
  });

  it('answers 404 to an unknown id', async () => {
    expect((await server.reviewer.sendRequest(`/console/audio/${randomUUID()}`)).status).toBe(404);
  });
});
