import { parse } from 'csv-parse/sync';

import { buildMatch, storeRecording } from '../../test/factories';
import { createFakeServices } from '../../test/fakeServices';
import { launchRuntime } from '../../test/launchRuntime';
import { exportCsv } from './exportCsv';

async function exportRow(overrides) {
  const services = createFakeServices();
  storeRecording(services.disk, overrides);
  const fileUri = await exportCsv(await launchRuntime(services), () => {});
  return parse(Buffer.from(services.disk.files.get(fileUri)), { bom: true, columns: true })[0];
}

it('lists the date, time, species and score', async () => {
  expect(await exportRow({})).toMatchObject({
    date: '2026-05-14',
    time: '12:00:00',
    common_name: 'Northern Cardinal',
    score: '0.9',
  });
});

it('names no species for a weak guess', async () => {
  expect((await exportRow({ matches: [buildMatch({ score: 0.1 })] })).common_name).toBe('');
});

it('preserves quotes, commas, line breaks and accents in a note', async () => {
  const note = 'A "piñon", then\na café';
  expect((await exportRow({ note })).note).toBe(note);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1'])('keeps the note %j as text', async (note) => {
  expect((await exportRow({ note })).note).toBe(`'${note}`);
});

it('keeps a negative longitude as a number', async () => {
  expect((await exportRow({ lat: 42.4, lon: -76.5 })).longitude).toBe('-76.5');
});
