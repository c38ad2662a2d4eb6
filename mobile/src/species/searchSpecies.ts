import type { Species } from '../types/species';
import { ALL_SPECIES } from './catalog';

/** Forms of one name that reduce every comparison to a native substring search. */
type IndexedName = {
  /** "redwingedblackbird" */
  joined: string;
  /** " red winged blackbird " */
  words: string;
  /** " redwingedblackbird wingedblackbird blackbird" */
  suffixes: string;
};

type IndexEntry = {
  commonName: IndexedName;
  otherNames: IndexedName[];
  /** Every `joined` form, so that one substring search rejects most species. */
  allNames: string;
};

type MatchKind = 'exact' | 'wholeWords' | 'wordStarts' | 'insideWords' | 'none';

/** A lower rank is listed first; Infinity is not listed. */
const COMMON_NAME_RANKS: Record<MatchKind, number> = {
  exact: 0,
  wholeWords: 2,
  wordStarts: 3,
  insideWords: 6,
  none: Infinity,
};
const OTHER_NAME_RANKS: Record<MatchKind, number> = {
  exact: 1,
  wholeWords: 4,
  wordStarts: 5,
  insideWords: Infinity,
  none: Infinity,
};

/** Filled by the first search, not at launch. */
const indexEntries = new Map<string, IndexEntry>();

function splitIntoWords(text: string): string[] {
  return (
    text
      .toLowerCase()
      .replace(/['‘’ʼ`´]/g, '')
      .replaceAll('grey', 'gray')
      .replaceAll('colour', 'color')
      .match(/[^\s,.()‐-—-]+/g) ?? []
  );
}

function indexName(name: string): IndexedName {
  const words = splitIntoWords(name);
  return {
    joined: words.join(''),
    words: ` ${words.join(' ')} `,
    suffixes: words.map((_, index) => ` ${words.slice(index).join('')}`).join(''),
  };
}

function getIndexEntry(species: Species): IndexEntry {
  let entry = indexEntries.get(species.id);
  if (!entry) {
    const commonName = indexName(species.commonName);
    const otherNames = [species.scientificName, ...species.formerNames].map(indexName);
    const allNames = [commonName, ...otherNames].map((name) => name.joined).join(' ');
    entry = { commonName, otherNames, allNames };
    indexEntries.set(species.id, entry);
  }
  return entry;
}

function getMatchKind(name: IndexedName, queryWords: string[]): MatchKind {
  if (name.joined === queryWords.join('')) return 'exact';
  if (queryWords.every((word) => name.words.includes(` ${word} `))) return 'wholeWords';

  const startsWord = (word: string): boolean => name.suffixes.includes(` ${word}`);
  if (queryWords.every(startsWord)) return 'wordStarts';
  const isInside = queryWords.every((word) => startsWord(word) || name.words.includes(word));
  return isInside ? 'insideWords' : 'none';
}

function getRank(species: Species, queryWords: string[]): number {
  const { commonName, otherNames, allNames } = getIndexEntry(species);
  if (!queryWords.every((word) => allNames.includes(word))) {
    return Infinity;
  }
  return Math.min(
    COMMON_NAME_RANKS[getMatchKind(commonName, queryWords)],
    ...otherNames.map((name) => OTHER_NAME_RANKS[getMatchKind(name, queryWords)]),
  );
}

/**
 * Returns the species whose common, scientific or former name matches `query`, best match
 * first. Among equal matches, backyard species come first. A blank `query` matches all equally.
 */
export function searchSpecies(query: string): Species[] {
  const queryWords = splitIntoWords(query);
  return ALL_SPECIES.map((species) => ({
    species,
    rank: queryWords.length === 0 ? 0 : getRank(species, queryWords),
    habitatRank: species.habitatGroup === 'backyard' ? 0 : 1,
  }))
    .filter(({ rank }) => rank < Infinity)
    .sort((left, right) => left.rank - right.rank || left.habitatRank - right.habitatRank)
    .map(({ species }) => species);
}
