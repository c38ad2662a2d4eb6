import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { beforeEach, describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../model/test/createTemporaryDirectory';
import { readManifest } from './readManifest';

const HEADER = 'file,condition,species_id,month,latitude,longitude';
const MANIFEST = `${HEADER}\na.wav,clean,amerob,5,41.5,-83.2\na.wav,non_bird,,,,\n`;

let directory;

function readClips(content) {
  writeFileSync(path.join(directory, 'manifest.csv'), content);
  return readManifest(directory, ['amerob']);
}

beforeEach(() => {
  directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, 'a.wav'), '');
});

describe('readManifest', () => {
  it.each([
    ['plain CSV', MANIFEST],
    ['a byte order mark and CRLF', `\uFEFF${MANIFEST.replaceAll('\n', '\r\n')}`],
    ['mixed line ends', MANIFEST.replace('\n', '\r\n')],
    ['semicolons', MANIFEST.replaceAll(',', ';')],
    ['UTF-16 with tabs', Buffer.from(`\uFEFF${MANIFEST.replaceAll(',', '\t')}`, 'utf16le')],
    ['spaces around cells', MANIFEST.replaceAll(',', ' , ')],
    ['an upper-case header', MANIFEST.replace(HEADER, HEADER.toUpperCase())],
    ['empty rows', `\n${MANIFEST},,,,,\n\n`],
  ])('reads %s', (_name, content) => {
    const filePath = path.join(directory, 'a.wav');
    const context = { month: 5, position: { lat: 41.5, lon: -83.2 } };
    expect(readClips(content)).toEqual([
      { filePath, condition: 'clean', speciesId: 'amerob', context },
      { filePath, condition: 'non_bird' },
    ]);
  });

  it.each([
    ['a title row', `My clips\n${MANIFEST}`, /first row must name the columns.*My clips/],
    ['a missing column', 'file,condition\na.wav,clean', /lacks species_id/],
    ['a header alone', HEADER, /lists no clips/],
    ['a missing file', MANIFEST.replace('a.wav', 'b.wav'), /line 2: file "b.wav" does not exist/],
    ['an unknown species', MANIFEST.replace('amerob', 'Robin'), /line 2: species_id "Robin"/],
    ['a month name', MANIFEST.replace(',5,', ',May,'), /line 2: month .* received "May"/],
    ['a decimal comma', MANIFEST.replace('41.5', '"41,5"'), /line 2: latitude .* received "41,5"/],
  ])('names the cause for %s', (_name, content, expectedMessage) => {
    expect(() => readClips(content)).toThrow(expectedMessage);
  });
});
