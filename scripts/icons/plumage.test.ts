import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { createTemporaryDirectory } from '../../model/test/createTemporaryDirectory';
import { COLORS } from './colors';
import { readPlumages } from './plumage';

const VALID_ROW = {
  species_id: 'carchi',
  shape: 'chickadee',
  head: 'white',
  back: 'gray',
  breast: 'white',
  belly: 'white',
  wing: 'gray',
  tail: 'gray',
  bill: 'black',
  legs: 'slate',
  marks: '',
};

function writePlumageFile(overrides: Partial<typeof VALID_ROW>) {
  const row = { ...VALID_ROW, ...overrides };
  const filePath = path.join(createTemporaryDirectory(), 'plumage.csv');
  writeFileSync(filePath, `${Object.keys(row).join(',')}\n${Object.values(row).join(',')}\n`);
  return filePath;
}

describe('readPlumages', () => {
  it('returns the marks in their listed order', () => {
    const [plumage] = readPlumages(writePlumageFile({ marks: 'flank:buff cap:black' }));

    expect(plumage.marks).toEqual([
      { name: 'flank', color: COLORS.buff },
      { name: 'cap', color: COLORS.black },
    ]);
  });

  it('names the row and column of an unknown colour', () => {
    const filePath = writePlumageFile({ wing: 'grey' });

    expect(() => readPlumages(filePath)).toThrow(/row 2.*Unknown colour "grey".*wing/s);
  });

  it('rejects an unknown shape', () => {
    const filePath = writePlumageFile({ shape: 'penguin' });

    expect(() => readPlumages(filePath)).toThrow('Unknown shape "penguin"');
  });

  it('rejects an unknown mark', () => {
    const filePath = writePlumageFile({ marks: 'hat:black' });

    expect(() => readPlumages(filePath)).toThrow('Unknown mark "hat"');
  });

  it('rejects a mark without a colour', () => {
    const filePath = writePlumageFile({ marks: 'cap' });

    expect(() => readPlumages(filePath)).toThrow(/Unknown colour "".*marks\[0\]/s);
  });
});
