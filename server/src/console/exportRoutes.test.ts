import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { describe, expect, it } from 'vitest';

import { buildWav, overwriteText, TONE_M4A, TONE_M4A_LOCATION_TAG } from '../../test/audioFixtures';
import { setUpServer } from '../../test/setUpServer';
import { inspectAudio } from '../audio/inspectAudio';
import { generateArchiveEntries } from '../exports/archiveExport';

const server = setUpServer();
const CSV_NAMES = { training: 'manifest.csv', archive: 'recordings.csv' };

async function downloadExport(name) {
  const response = await server.reviewer.sendRequest(`/console/exports/${name}.zip`);
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  return { files, rows: parse(Buffer.from(files[CSV_NAMES[name]]), { bom: true, columns: true }) };
}

describe('the training export', () => {
  it('holds only approved recordings', async () => {
    const id = await server.addApprovedContribution();
    await server.addContribution();
    await server.submitReview('reject', await server.addContribution());

    const { files } = await downloadExport('training');

    expect(Object.keys(files)).toEqual([`field/${id}.m4a`, 'manifest.csv']);
  });

  it("labels a recording with the reviewer's species", async () => {
    await server.addApprovedContribution({ confirmedSpeciesId: 'amerob' });

    expect((await downloadExport('training')).rows).toMatchObject([
      { condition: 'field', species_id: 'blujay', label: 'Blue Jay', month: '5' },
    ]);
  });

  it('holds the audio as it was uploaded', async () => {
    const audio = buildWav(1000);
    await server.addApprovedContribution({}, audio);

    const { files, rows } = await downloadExport('training');

    expect(Buffer.from(files[rows[0].file])).toEqual(audio);
  });
});

describe('the archive export', () => {
  it('holds only selected recordings', async () => {
    const id = await server.addSelectedContribution();
    await server.addApprovedContribution({ archiveConsent: true });

    const { files } = await downloadExport('archive');

    expect(Object.keys(files)).toEqual([`audio/blujay-${id}.wav`, 'recordings.csv']);
  });

  it('omits a recording whose consent came only with a repeated upload', async () => {
    const id = await server.addApprovedContribution({ archiveConsent: false });
    await server.addContribution({ id, archiveConsent: true });
    await server.submitReview('select', id);

    expect(Object.keys((await downloadExport('archive')).files)).toEqual(['recordings.csv']);
  });

  it('never repeats a recording with an archive number', async () => {
    const id = await server.addSelectedContribution();
    await server.submitArchiveNumber(id, 'XC1');

    for (const action of ['deselect', 'reject', 'approve', 'select']) {
      await server.submitReview(action, id, { species: 'Blue Jay' });
    }

    expect(Object.keys((await downloadExport('archive')).files)).toEqual(['recordings.csv']);
  });

  it('omits a recording that is rejected during the download', async () => {
    await server.addSelectedContribution();
    const rejectedId = await server.addSelectedContribution();
    const entries = generateArchiveEntries(server.pool);
    await entries.next();

    await server.submitReview('reject', rejectedId);

    expect((await entries.next()).value.name).toBe('recordings.csv');
  });

  it('converts M4A to WAV', async () => {
    await server.addSelectedContribution();

    const { files, rows } = await downloadExport('archive');

    expect(inspectAudio(files[rows[0].file])).toEqual({
      format: 'wav',
      durationSec: expect.closeTo(3, 0),
    });
  });

  it('drops a location tag inside the audio file', async () => {
    await server.addSelectedContribution();

    const { files, rows } = await downloadExport('archive');

    expect(TONE_M4A.includes(TONE_M4A_LOCATION_TAG)).toBe(true);
    expect(Buffer.from(files[rows[0].file]).includes(TONE_M4A_LOCATION_TAG)).toBe(false);
  });

  it('lists an undecodable recording in skipped.txt and exports the others', async () => {
    const skippedId = await server.addSelectedContribution(
      {},
      overwriteText(TONE_M4A, 'esds', 'free'),
    );
    const exportedId = await server.addSelectedContribution();

    const { files, rows } = await downloadExport('archive');

    expect(Buffer.from(files['skipped.txt']).toString()).toContain(skippedId);
    expect(rows).toMatchObject([{ contribution_id: exportedId }]);
  });
});

describe.each(['training', 'archive'])('the CSV file of the %s export', (name) => {
  it('rounds coordinates to 0.1 degrees and keeps a negative one numeric', async () => {
    await server.addSelectedContribution({ lat: 42.444, lon: -76.5619 });

    expect((await downloadExport(name)).rows).toMatchObject([
      { latitude: '42.4', longitude: '-76.6' },
    ]);
  });

  it('leaves missing coordinates empty', async () => {
    await server.addSelectedContribution();

    expect((await downloadExport(name)).rows).toMatchObject([{ latitude: '', longitude: '' }]);
  });

  it.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])(
    'keeps the name %s as text',
    async (contributorName) => {
      await server.addSelectedContribution({ contributorName });

      expect((await downloadExport(name)).rows[0].recordist).toBe(`'${contributorName}`);
    },
  );

  it('keeps a name with quotes, a comma and accents', async () => {
    const contributorName = 'Zoë "Z", Nuñez';
    await server.addSelectedContribution({ contributorName });

    expect((await downloadExport(name)).rows[0].recordist).toBe(contributorName);
  });
});
