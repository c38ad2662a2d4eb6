import { isSpeciesAbsent } from '../species/presence';
import { searchSpecies } from '../species/searchSpecies';
import type { Coordinates } from '../types/recording';
import type { HabitatGroup, Species } from '../types/species';
import type { LifeList } from './lifeList';

export const GUIDE_FILTERS = ['all', 'likely', 'lifeList'] as const;

export type GuideFilter = (typeof GUIDE_FILTERS)[number];

type GuideQuery = {
  query: string;
  habitat: HabitatGroup | null;
  month: number;
  position?: Coordinates;
  lifeList: LifeList;
};

/** Returns the species that match `query` and `habitat`, for each filter tile. */
export function groupGuideSpecies(guideQuery: GuideQuery): Record<GuideFilter, Species[]> {
  const { query, habitat, month, position, lifeList } = guideQuery;
  const all = searchSpecies(query).filter(
    ({ habitatGroup }) => habitat === null || habitatGroup === habitat,
  );
  return {
    all,
    likely: all.filter(({ id }) => !isSpeciesAbsent(id, month, position)),
    lifeList: all.filter(({ id }) => lifeList.has(id)),
  };
}
