import { ALL_SPECIES, findSpecies } from '../../../mobile/src/species/catalog';
import type { Species } from '../../../mobile/src/types/species';

/** Finds a species by its exact common name, scientific name or id, ignoring case. */
export function findSpeciesByName(name: string): Species | undefined {
  const expectedName = name.trim().toLowerCase().replaceAll('’', "'");
  return ALL_SPECIES.find(({ commonName, scientificName, id }) =>
    [commonName, scientificName, id].some((text) => text.toLowerCase() === expectedName),
  );
}

/** Returns the common name, or `speciesId` itself when the catalog lacks it. */
export function getSpeciesName(speciesId: string): string {
  return findSpecies(speciesId)?.commonName ?? speciesId;
}
