import { ALL_SPECIES, findSpecies, getSpecies } from './catalog';

describe('ALL_SPECIES', () => {
  it.each(['id', 'commonName', 'taxonKey', 'listenFor'] as const)(
    'has 539 distinct values of %s',
    (field) => {
      expect(new Set(ALL_SPECIES.map((species) => species[field])).size).toBe(539);
    },
  );

  it('gives every species at least three months', () => {
    expect(ALL_SPECIES.filter(({ monthsPresent }) => monthsPresent.length < 3)).toEqual([]);
  });
});

describe('findSpecies', () => {
  it('returns undefined for an unknown id', () => {
    expect(findSpecies('dodo')).toBeUndefined();
  });
});

describe('getSpecies', () => {
  it('returns a renamed species by its original id', () => {
    expect(getSpecies('gryjay').commonName).toBe('Canada Jay');
  });

  it('throws for an unknown id', () => {
    expect(() => getSpecies('dodo')).toThrow('speciesId must be in the catalog, received dodo');
  });
});
