import type { Species } from '../types/species';
import catalog from './catalog.generated.json';

/** A digest of the catalog and the presence grid. It changes whenever either does. */
export const CATALOG_VERSION: string = catalog.version;

/** In taxonomic order. */
export const ALL_SPECIES = catalog.species as readonly Species[];

const SPECIES_BY_ID = new Map(ALL_SPECIES.map((species) => [species.id, species]));

export function findSpecies(speciesId: string): Species | undefined {
  return SPECIES_BY_ID.get(speciesId);
}

export function getSpecies(speciesId: string): Species {
  const species = findSpecies(speciesId);
  if (!species) {
    throw new RangeError(`speciesId must be in the catalog, received ${speciesId}`);
  }
  return species;
}
