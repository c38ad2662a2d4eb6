import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { setUpServer } from '../../test/setUpServer';

const server = setUpServer();
const installId = randomUUID();

function submitDeletion(values = { isConfirmed: 'true' }) {
  return server.reviewer.submitForm('/console/deletion', { installId, ...values });
}

function readSummaryPage(searchedId = installId) {
  return server.reviewer.readPage(`/console/deletion?installId=${searchedId}`);
}

describe('deletion by installId', () => {
  it.each(['contributions', 'contribution_audio', 'reviews', 'archive_selections'])(
    'leaves nothing in %s',
    async (tableName) => {
      await server.addSelectedContribution({ installId });
      await server.addContribution({ installId });

      await submitDeletion();

      expect(await server.database.queryRows(`SELECT * FROM ${tableName}`)).toEqual([]);
    },
  );

  it('keeps the contributions of another installId', async () => {
    await server.addContribution({ installId });
    const id = await server.addContribution();

    await submitDeletion();

    expect(await server.database.queryRows('SELECT id FROM contributions')).toEqual([{ id }]);
  });

  it('deletes nothing without the confirmation', async () => {
    const id = await server.addContribution({ installId });

    await submitDeletion({});

    expect(await server.database.queryRows('SELECT id FROM contributions')).toEqual([{ id }]);
  });

  it('first lists the recordings that are already in the archive', async () => {
    await server.submitArchiveNumber(await server.addSelectedContribution({ installId }), 'XC77');

    expect(await readSummaryPage()).toContain('Already on xeno-canto: XC77');
  });

  it('shows HTML in a contributor name as text', async () => {
    await server.addContribution({ installId, contributorName: '<b>name</b>' });

    expect(await readSummaryPage()).toContain('&lt;b&gt;name&lt;/b&gt;');
  });

  it('explains a malformed installId', async () => {
    expect(await readSummaryPage('1234')).toContain("That isn't a whole install ID");
  });
});
