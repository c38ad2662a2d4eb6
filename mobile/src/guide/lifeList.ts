import type { Recording } from '../types/recording';

/** Maps each confirmed species id to the time of its earliest confirmed recording. */
export type LifeList = ReadonlyMap<string, string>;

export function buildLifeList(recordings: readonly Recording[]): LifeList {
  const lifeList = new Map<string, string>();
  for (const { confirmedSpeciesId, createdAt } of recordings) {
    if (confirmedSpeciesId !== undefined) {
      const earliestCreatedAt = lifeList.get(confirmedSpeciesId);
      if (earliestCreatedAt === undefined || createdAt < earliestCreatedAt) {
        lifeList.set(confirmedSpeciesId, createdAt);
      }
    }
  }
  return lifeList;
}
