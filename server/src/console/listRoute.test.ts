import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { setUpServer } from '../../test/setUpServer';
import { buildAnalysis } from '../../test/uploads';
import { PAGE_SIZE } from '../contributions/listContributions';

const server = setUpServer();
const HTML_TEXT = '"><script>alert(1)</script>';

async function readList(path) {
  const html = await server.reviewer.readPage(path);
  return {
    ids: [...html.matchAll(/id="recording-([^"]+)"/g)].map(([, id]) => id),
    newerPath: /rel="prev" href="([^"]+)"/.exec(html)?.[1],
    olderPath: /rel="next" href="([^"]+)"/.exec(html)?.[1],
  };
}

/** Returns the ids, newest first. */
async function addContributions(count) {
  const ids = [];
  for (let index = 0; index < count; index += 1) {
    ids.unshift(await server.addContribution());
  }
  return ids;
}

describe('paging', () => {
  it('lists each contribution once, newest first, while new ones arrive', async () => {
    const expectedIds = await addContributions(PAGE_SIZE + 2);

    const firstPage = await readList('/console');
    await server.addContribution();
    const secondPage = await readList(firstPage.olderPath);

    expect([...firstPage.ids, ...secondPage.ids]).toEqual(expectedIds);
    expect(secondPage.olderPath).toBeUndefined();
  });

  it('returns to the newer page', async () => {
    await addContributions(PAGE_SIZE + 1);
    const firstPage = await readList('/console');
    const secondPage = await readList(firstPage.olderPath);

    expect(await readList(secondPage.newerPath)).toEqual(firstPage);
  });

  it('redirects an empty later page to the first page', async () => {
    const response = await server.reviewer.sendRequest('/console?status=unreviewed&before=1');

    expect(response.headers.get('location')).toBe('/console?status=unreviewed');
  });
});

describe('filters', () => {
  const uuid = randomUUID();

  it.each([
    ['archive consent', 'consent=true', { archiveConsent: true }],
    ['speech', 'speech=true', { analysis: buildAnalysis({ hasSpeech: true }) }],
    ['predicted species', 'search=northern+cardinal', { analysis: buildAnalysis() }],
    ['confirmed species', 'search=Turdus+migratorius', { confirmedSpeciesId: 'amerob' }],
    ['install id', `search=${uuid}`, { installId: uuid }],
    ['contribution id', `search=${uuid}&status=&consent=`, { id: uuid }],
  ])('filters by %s', async (_name, query, fields) => {
    const expectedId = await server.addContribution(fields);
    await server.addContribution();

    expect((await readList(`/console?${query}`)).ids).toEqual([expectedId]);
  });

  it.each(['unreviewed', 'approved', 'rejected'])('filters by the status %s', async (status) => {
    const [unreviewed, approved, rejected] = await addContributions(3);
    await server.submitReview('approve', approved, { species: 'Blue Jay' });
    await server.submitReview('reject', rejected);

    const { ids } = await readList(`/console?status=${status}`);

    expect(ids).toEqual([{ unreviewed, approved, rejected }[status]]);
  });

  it('finds a corrected recording under its approved species only', async () => {
    const id = await server.addContribution({ analysis: buildAnalysis() });
    await server.submitReview('approve', id, { species: 'Blue Jay' });

    expect((await readList('/console?search=blujay')).ids).toEqual([id]);
    expect((await readList('/console?search=norcar')).ids).toEqual([]);
  });

  it.each(['status=unknown', 'before=1e99', 'search=a&search=b'])(
    'answers 400 to %s',
    async (query) => {
      expect((await server.reviewer.sendRequest(`/console?${query}`)).status).toBe(400);
    },
  );
});

describe('a row', () => {
  it("links each of the app's matches to its time in the audio", async () => {
    const id = await server.addContribution({ analysis: buildAnalysis() });

    expect(await server.reviewer.readPage('/console')).toContain(`/console/audio/${id}#t=1.5`);
  });

  it.each([
    ['contributorName', { contributorName: HTML_TEXT }],
    ['modelVersion', { analysis: buildAnalysis({ modelVersion: HTML_TEXT }) }],
    ['speciesId', { analysis: buildAnalysis({ matches: [{ speciesId: HTML_TEXT, score: 1 }] }) }],
  ])('shows HTML in %s as text', async (_name, fields) => {
    await server.addContribution(fields);

    const html = await server.reviewer.readPage('/console');

    expect(html).toContain('&quot;&gt;&lt;script&gt;alert(1)');
    expect(html).not.toContain('<script>alert');
  });
});
