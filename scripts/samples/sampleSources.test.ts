import { describe, expect, it } from 'vitest';

import { getDownloadUrl, readSampleSources } from './sampleSources';

describe('the committed source list', () => {
  const sources = readSampleSources();

  it('covers 511 species', () => {
    expect(new Set(sources.map((source) => source.species_id)).size).toBe(511);
  });

  it('lists each recording once', () => {
    expect(new Set(sources.map((source) => source.source_url)).size).toBe(sources.length);
  });

  it('has no licence that forbids an excerpt', () => {
    expect(sources.filter(({ license }) => license.includes('-ND'))).toEqual([]);
  });
});

describe('getDownloadUrl', () => {
  it('appends /download to a xeno-canto page', () => {
    expect(getDownloadUrl('https://xeno-canto.org/119222')).toBe(
      'https://xeno-canto.org/119222/download',
    );
  });

  it('maps a Wikimedia Commons page to Special:FilePath', () => {
    expect(getDownloadUrl('https://commons.wikimedia.org/wiki/File:Dipper_%26_Geese.mp3')).toBe(
      'https://commons.wikimedia.org/wiki/Special:FilePath/Dipper_%26_Geese.mp3',
    );
  });
});
