import { ALL_SPECIES } from './catalog';
import { searchSpecies } from './searchSpecies';

function searchNames(query: string) {
  return searchSpecies(query).map(({ commonName }) => commonName);
}

describe('searchSpecies', () => {
  it.each([
    ['BLUE JAY', 'Blue Jay'],
    ['bluejay', 'Blue Jay'],
    ['  red winged  black bird ', 'Red-winged Blackbird'],
    ['redwing', 'Red-winged Blackbird'],
    ['red–winged', 'Red-winged Blackbird'],
    ['whippoorwill', 'Eastern Whip-poor-will'],
    ["Cooper's Hawk", "Cooper's Hawk"],
    ['Cooper’s Hawk', "Cooper's Hawk"],
    ['coopers', "Cooper's Hawk"],
    ['grey catbird', 'Gray Catbird'],
    ['clay-coloured sparrow', 'Clay-colored Sparrow'],
    ['robin, american', 'American Robin'],
    ['car wre', 'Carolina Wren'],
    ['Turdus migratorius', 'American Robin'],
    ['grey jay', 'Canada Jay'],
    ['myrtle', 'Yellow-rumped Warbler'],
    ['Accipiter cooperii', "Cooper's Hawk"],
  ])('ranks the species for "%s" first', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it.each(['commonName', 'scientificName'] as const)('ranks every exact %s first', (field) => {
    const firstIds = ALL_SPECIES.map((species) => searchSpecies(species[field])[0].id);

    expect(firstIds).toEqual(ALL_SPECIES.map(({ id }) => id));
  });

  it('returns both species of a split', () => {
    expect(searchNames('rufous-sided towhee')).toEqual(['Spotted Towhee', 'Eastern Towhee']);
  });

  it('ranks a whole word before the start of a word', () => {
    expect(searchNames('crow').slice(0, 2)).toEqual(['American Crow', 'Fish Crow']);
  });

  it('ranks the start of a word before the inside of a word', () => {
    const names = searchNames('ter');

    expect(names.indexOf('Royal Tern')).toBeLessThan(names.indexOf('Eastern Phoebe'));
  });

  it('ranks a current name before a former name', () => {
    expect(searchNames('sparrow').at(-1)).toBe('American Kestrel');
  });

  it('ranks a backyard species first among equal matches', () => {
    expect(searchNames('warbler')[0]).toBe('Yellow-rumped Warbler');
  });

  it('returns every species for a blank query', () => {
    expect(searchSpecies(' ')).toHaveLength(ALL_SPECIES.length);
  });

  it.each(['penguin', '[*', '鳥'])('returns no species for "%s"', (query) => {
    expect(searchSpecies(query)).toEqual([]);
  });
});
