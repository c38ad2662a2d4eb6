import { useMemo, useState } from 'react';

import { useRuntime } from '../context/RuntimeContext';
import { groupGuideSpecies, type GuideFilter } from '../guide/guideFilters';
import { buildLifeList, type LifeList } from '../guide/lifeList';
import type { HabitatGroup, Species } from '../types/species';
import { useCurrentPosition } from './useCurrentPosition';
import { useStore } from './useStore';

export type GuideCriteria = { query: string; filter: GuideFilter; habitat: HabitatGroup | null };

export type SpeciesGuideState = {
  criteria: GuideCriteria;
  updateCriteria: (changes: Partial<GuideCriteria>) => void;
  speciesByFilter: Record<GuideFilter, Species[]>;
  lifeList: LifeList;
  hasPosition: boolean;
};

export const DEFAULT_CRITERIA: GuideCriteria = { query: '', filter: 'all', habitat: null };

export function useSpeciesGuide(): SpeciesGuideState {
  const { recordingRepository } = useRuntime();
  const { recordings } = useStore(recordingRepository);
  const [criteria, setCriteria] = useState(DEFAULT_CRITERIA);
  const position = useCurrentPosition();

  const { query, habitat } = criteria;
  const month = new Date().getMonth() + 1;
  const lifeList = useMemo(() => buildLifeList(recordings), [recordings]);
  const speciesByFilter = useMemo(
    () => groupGuideSpecies({ query, habitat, month, position, lifeList }),
    [query, habitat, month, position, lifeList],
  );

  return {
    criteria,
    updateCriteria: (changes) => setCriteria((current) => ({ ...current, ...changes })),
    speciesByFilter,
    lifeList,
    hasPosition: position !== undefined,
  };
}
