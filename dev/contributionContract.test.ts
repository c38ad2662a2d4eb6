import { describe, expect, it } from 'vitest';

import { createHttpContributionApi } from '../mobile/src/api/httpContributionApi';
import { listContributions } from '../server/src/contributions/listContributions';
import { MAX_AUDIO_BYTES } from '../server/src/upload/uploadRules';
import { buildWav, TONE_M4A } from '../server/test/audioFixtures';
import { setUpServer } from '../server/test/setUpServer';
import { buildAnalysis, buildFields } from '../server/test/uploads';
import { createFakeContributionServer } from './fakeContributionServer';

const realServer = setUpServer();

function connectToRealServer() {
  async function listRecords() {
    const { contributions } = await listContributions(realServer.pool, {});
    return contributions.map((row) => ({ ...row, recordedAt: row.recordedAt.toISOString() }));
  }
  return { baseUrl: realServer.url, fetch, listRecords };
}

function connectToFakeServer() {
  return { baseUrl: 'https://fake.invalid', ...createFakeContributionServer() };
}

function uploadToServer({ baseUrl, fetch }, fields, audio = TONE_M4A) {
  const openAudioFile = async () => new Blob([audio]);
  return createHttpContributionApi({ baseUrl, fetch, openAudioFile }).uploadContribution(
    fields,
    'recording.m4a',
  );
}

describe.each([
  ['real', connectToRealServer],
  ['fake', connectToFakeServer],
])("the app's client against the %s server", (_name, connectToServer) => {
  it('stores every field', async () => {
    const server = connectToServer();
    const fields = buildFields({
      archiveConsent: true,
      contributorName: 'Zoë "鳥" <b>',
      confirmedSpeciesId: 'amerob',
      lat: 1e-7,
      lon: -76.5019,
      analysis: buildAnalysis({ hasSpeech: true }),
    });

    expect(await uploadToServer(server, fields)).toEqual({ outcome: 'sent' });
    expect(await server.listRecords()).toMatchObject([fields]);
  });

  it('accepts optional fields that are undefined', async () => {
    const fields = buildFields({ contributorName: undefined, lat: undefined, lon: undefined });

    expect(await uploadToServer(connectToServer(), fields)).toEqual({ outcome: 'sent' });
  });

  it('identifies the format by content, not by file name', async () => {
    const server = connectToServer();

    await uploadToServer(server, buildFields(), buildWav());

    expect(await server.listRecords()).toMatchObject([{ audioFormat: 'wav' }]);
  });

  it('accepts a file of exactly the size limit', async () => {
    const result = await uploadToServer(
      connectToServer(),
      buildFields(),
      buildWav(MAX_AUDIO_BYTES),
    );

    expect(result).toEqual({ outcome: 'sent' });
  });

  it.each([true, false])(
    'keeps the first archiveConsent of %s on a repeat',
    async (archiveConsent) => {
      const server = connectToServer();
      const fields = buildFields({ archiveConsent });
      await uploadToServer(server, fields);

      const result = await uploadToServer(server, { ...fields, archiveConsent: !archiveConsent });

      expect(result).toEqual({ outcome: 'sent' });
      expect(await server.listRecords()).toMatchObject([{ archiveConsent }]);
    },
  );

  it('creates no second record when the response is lost', async () => {
    const server = connectToServer();
    const fields = buildFields();
    async function fetchAndLoseResponse(url, init) {
      await server.fetch(url, init);
      throw new TypeError('Network request failed');
    }

    const firstResult = await uploadToServer({ ...server, fetch: fetchAndLoseResponse }, fields);
    const retryResult = await uploadToServer(server, fields);

    expect([firstResult.outcome, retryResult.outcome]).toEqual(['unreachable', 'sent']);
    expect(await server.listRecords()).toHaveLength(1);
  });

  it.each([
    ['(error 400). installId must be a UUID', { installId: 'phone' }, TONE_M4A],
    ['(error 400). lat must be a number from -90 to 90', { lat: NaN, lon: 0 }, TONE_M4A],
    ['(error 415). audio must be M4A or WAV audio', {}, Buffer.from('not audio')],
    ['the file is truncated', {}, TONE_M4A.subarray(0, 1000)],
    ['(error 413). audio must be at most 5 MB', {}, buildWav(MAX_AUDIO_BYTES + 2)],
  ])('reports "%s" and stores nothing', async (expectedMessage, overrides, audio) => {
    const server = connectToServer();

    const result = await uploadToServer(server, buildFields(overrides), audio);

    expect(result).toEqual({
      outcome: 'rejected',
      message: expect.stringContaining(expectedMessage),
    });
    expect(await server.listRecords()).toEqual([]);
  });
});
