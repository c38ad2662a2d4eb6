import type { Recording } from '../types/recording';
import { findPrimarySpecies } from './recordingSummary';

export const LIBRARY_FILTERS = ['all', 'pending', 'confirmed'] as const;

export type LibraryFilter = (typeof LIBRARY_FILTERS)[number];

export function groupByFilter(
  recordings: readonly Recording[],
): Record<LibraryFilter, readonly Recording[]> {
  return {
    all: recordings,
    pending: recordings.filter(({ status }) => status !== 'analysed'),
    confirmed: recordings.filter(({ confirmedSpeciesId }) => confirmedSpeciesId !== undefined),
  };
}

export function filterBySpecies(recordings: readonly Recording[], speciesId: string): Recording[] {
  return recordings.filter((recording) => findPrimarySpecies(recording)?.id === speciesId);
}
