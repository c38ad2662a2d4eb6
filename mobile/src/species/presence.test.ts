import { ALL_SPECIES, getSpecies } from './catalog';
import { getMonthsPresent, isInsidePresenceGrid, isSpeciesAbsent } from './presence';
import grid from './presenceGrid.generated.json';

const ITHACA = { lat: 42.4, lon: -76.5 };
const DALLAS = { lat: 32.8, lon: -96.8 };
const FAIRBANKS = { lat: 64.8, lon: -147.7 };
const LONDON = { lat: 51.5, lon: -0.1 };
const JANUARY = 1;
const JUNE = 6;

describe('the presence grid', () => {
  it('lists the species of the catalog', () => {
    expect(grid.speciesIds).toEqual(ALL_SPECIES.map(({ id }) => id));
  });
});

describe('isInsidePresenceGrid', () => {
  it.each([
    ['Key West', 24.6, -81.8],
    ['Brownsville', 25.9, -97.5],
    ['Laredo', 27.5, -99.5],
    ['Nogales', 31.3, -110.9],
    ['San Diego', 32.7, -117.2],
    ['Atlantic City', 39.4, -74.4],
    ['St. John’s', 47.6, -52.7],
    ['Edmonton', 53.5, -113.5],
    ['Adak', 51.9, -176.7],
    ['Utqiagvik', 71.3, -156.8],
    ['Honolulu', 21.3, -157.9],
  ])('returns true for %s', (_, lat, lon) => {
    expect(isInsidePresenceGrid({ lat, lon })).toBe(true);
  });

  it.each([LONDON, { lat: 0, lon: 0 }, { lat: NaN, lon: NaN }])(
    'returns false for $lat, $lon',
    (position) => {
      expect(isInsidePresenceGrid(position)).toBe(false);
    },
  );
});

describe('getMonthsPresent', () => {
  it('returns the national months without a position', () => {
    expect(getMonthsPresent('scatan')).toEqual(getSpecies('scatan').monthsPresent);
  });

  it('returns the national months outside the grid', () => {
    expect(getMonthsPresent('scatan', LONDON)).toEqual(getSpecies('scatan').monthsPresent);
  });

  it('returns every month for a resident', () => {
    expect(getMonthsPresent('bkcchi', ITHACA)).toHaveLength(12);
  });

  it('returns the local season of a summer visitor', () => {
    expect(getMonthsPresent('balori', ITHACA)).toEqual([4, 5, 6, 7, 8, 9, 10]);
  });

  it('returns the local season of a winter visitor', () => {
    expect(getMonthsPresent('daejun', DALLAS)).toEqual([1, 2, 3, 4, 10, 11, 12]);
  });

  it('returns no months outside the range of the species', () => {
    expect(getMonthsPresent('stejay', ITHACA)).toEqual([]);
  });
});

describe('isSpeciesAbsent', () => {
  it('returns true in January for a species that winters in South America', () => {
    expect(isSpeciesAbsent('aldfly', JANUARY)).toBe(true);
  });

  it('returns false without a position for a species present anywhere in the country', () => {
    expect(isSpeciesAbsent('daejun', JUNE)).toBe(false);
  });

  it('returns true for a species present nationally but absent locally', () => {
    expect(isSpeciesAbsent('daejun', JUNE, DALLAS)).toBe(true);
  });

  it('returns true for a summer visitor to Alaska in January', () => {
    expect(isSpeciesAbsent('yelwar', JANUARY, FAIRBANKS)).toBe(true);
  });

  it.each(['wilpta', 'borowl', 'borchi2', 'sprgro', 'comrav'])(
    'returns false for the Alaskan resident %s in January',
    (speciesId) => {
      expect(isSpeciesAbsent(speciesId, JANUARY, FAIRBANKS)).toBe(false);
    },
  );
});
