import { isConfident } from '../analysis/rankMatches';
import { findSpecies } from '../species/catalog';
import type { Coordinates, Match, Recording } from '../types/recording';
import type { Species } from '../types/species';

type Identification = {
  confirmedSpeciesId?: string;
  matches: readonly Pick<Match, 'speciesId' | 'score'>[];
};

export function hasConfidentMatch({ matches }: Identification): boolean {
  return isConfident(matches);
}

/** Returns the confirmed species, or else the top match if it is confident. */
export function findPrimarySpecies(identification: Identification): Species | undefined {
  const { confirmedSpeciesId, matches } = identification;
  if (confirmedSpeciesId !== undefined) {
    return findSpecies(confirmedSpeciesId);
  }
  return hasConfidentMatch(identification) ? findSpecies(matches[0].speciesId) : undefined;
}

export function findMatch({ matches }: Recording, speciesId: string): Match | undefined {
  return matches.find((match) => match.speciesId === speciesId);
}

export function getPosition({ lat, lon }: Partial<Coordinates>): Coordinates | undefined {
  return lat === undefined || lon === undefined ? undefined : { lat, lon };
}

/** Returns the month of recording, 1 to 12, in the device's time zone. */
export function getRecordingMonth({ createdAt }: Recording): number {
  return new Date(createdAt).getMonth() + 1;
}
