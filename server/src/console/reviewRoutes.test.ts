import { describe, expect, it } from 'vitest';

import { setUpServer } from '../../test/setUpServer';
import { buildAnalysis } from '../../test/uploads';
import { getContributionStatus } from '../contributions/contribution';
import { listContributions } from '../contributions/listContributions';

const server = setUpServer();
const SPEECH_FIELDS = { archiveConsent: true, analysis: buildAnalysis({ hasSpeech: true }) };

async function readContribution(id) {
  return (await listContributions(server.pool, { uuid: id })).contributions[0];
}

async function readStatus(id) {
  return getContributionStatus(await readContribution(id));
}

describe('review', () => {
  it("stores a correction apart from the app's prediction", async () => {
    const id = await server.addContribution({ analysis: buildAnalysis() });

    await server.submitReview('approve', id, { species: 'Blue Jay' });

    expect(await readContribution(id)).toMatchObject({
      approvedSpeciesId: 'blujay',
      reviewedBy: 'reviewer',
      analysis: buildAnalysis(),
    });
  });

  it('refuses a species outside the catalog', async () => {
    const id = await server.addContribution({ analysis: buildAnalysis() });

    expect((await server.submitReview('approve', id, { species: 'Dodo' })).status).toBe(400);
    expect(await readStatus(id)).toBe('unreviewed');
  });

  it('rejects an approved recording', async () => {
    const id = await server.addApprovedContribution();

    await server.submitReview('reject', id);

    expect(await readStatus(id)).toBe('rejected');
  });

  it('returns to the same list page and row', async () => {
    const id = await server.addContribution();

    const response = await server.reviewer.submitForm('/console/reviews?consent=false&before=90', {
      action: 'reject',
      ids: id,
    });

    expect(response.headers.get('location')).toBe(
      `/console?consent=false&before=90#recording-${id}`,
    );
  });
});

describe('bulk approval without a species', () => {
  it("takes the contributor's confirmation, or else the top match", async () => {
    const analysis = buildAnalysis();
    const confirmedId = await server.addContribution({ analysis, confirmedSpeciesId: 'amerob' });
    const predictedId = await server.addContribution({ analysis });

    await server.submitReview('approve', [confirmedId, predictedId]);

    expect((await readContribution(confirmedId)).approvedSpeciesId).toBe('amerob');
    expect((await readContribution(predictedId)).approvedSpeciesId).toBe('norcar');
  });

  it('keeps an earlier correction', async () => {
    const id = await server.addApprovedContribution({ analysis: buildAnalysis() });

    await server.submitReview('approve', id);

    expect((await readContribution(id)).approvedSpeciesId).toBe('blujay');
  });

  it('skips and reports a recording with only a weak guess', async () => {
    const analysis = buildAnalysis({ matches: [{ speciesId: 'norcar', score: 0.1 }] });

    await server.submitReview('approve', await server.addContribution({ analysis }));

    expect(await server.reviewer.readPage('/console')).toContain(
      '0 recordings approved. 1 skipped',
    );
  });
});

describe('archive selection', () => {
  it('selects an approved recording with consent', async () => {
    expect(await readStatus(await server.addSelectedContribution())).toBe('selected');
  });

  it.each([
    ['without consent', { archiveConsent: false }],
    ['with detected speech', SPEECH_FIELDS],
  ])('skips a recording %s', async (_name, fields) => {
    const id = await server.addApprovedContribution(fields);

    await server.submitReview('select', id);

    expect(await readStatus(id)).toBe('approved');
  });

  it('skips an unreviewed recording', async () => {
    const id = await server.addContribution({ archiveConsent: true });

    await server.submitReview('select', id);

    expect((await readContribution(id)).selectedBy).toBeNull();
  });

  it('selects a recording with speech once the reviewer accepts it', async () => {
    const id = await server.addApprovedContribution(SPEECH_FIELDS);

    await server.submitReview('select', id, { isSpeechAccepted: 'true' });

    expect(await readStatus(id)).toBe('selected');
  });

  it.each(['deselect', 'reject'])('is removed by the action %s', async (action) => {
    const id = await server.addSelectedContribution();

    await server.submitReview(action, id);

    expect((await readContribution(id)).selectedBy).toBeNull();
  });

  it('cannot be inserted into the database without consent', async () => {
    await server.addApprovedContribution({ archiveConsent: false });

    await expect(
      server.pool.query(`INSERT INTO archive_selections (serial_number, selected_by)
        SELECT serial_number, 'reviewer' FROM contributions`),
    ).rejects.toThrow('violates foreign key constraint');
  });
});

describe('archive numbers', () => {
  it.each(['XC123456', ' xc 123456 ', '123456'])('stores %j as XC123456', async (archiveNumber) => {
    const id = await server.addSelectedContribution();

    await server.submitArchiveNumber(id, archiveNumber);

    expect((await readContribution(id)).archiveNumber).toBe('XC123456');
  });

  it('refuses an empty number', async () => {
    const id = await server.addSelectedContribution();

    expect((await server.submitArchiveNumber(id, '')).status).toBe(400);
  });

  it('refuses the number of another recording', async () => {
    await server.submitArchiveNumber(await server.addSelectedContribution(), 'XC1');
    const id = await server.addSelectedContribution();

    expect((await server.submitArchiveNumber(id, 'XC1')).status).toBe(409);
  });

  it('refuses a recording that is not selected', async () => {
    const id = await server.addApprovedContribution();

    expect((await server.submitArchiveNumber(id, 'XC1')).status).toBe(409);
  });
});
