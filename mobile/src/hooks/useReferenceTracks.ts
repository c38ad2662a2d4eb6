import { useState } from 'react';

import { useRuntime } from '../context/RuntimeContext';
import { formatDate } from '../i18n/format';
import { speciesText } from '../i18n/speciesText';
import {
  createRecordingTrack,
  createSampleTrack,
  listSamples,
  type Track,
} from '../playback/tracks';
import type { SampleKind } from '../types/species';
import { useStore } from './useStore';

const MAX_OWN_REFERENCE_COUNT = 3;

type ReferenceTracks = {
  /** The kinds of which the species has a sample. */
  kinds: SampleKind[];
  selectedKind: SampleKind | undefined;
  selectKind: (kind: SampleKind) => void;
  /** Samples of the selected kind or, without any sample, the user's other confirmed recordings. */
  tracks: Track[];
};

export function useReferenceTracks(speciesId: string, recordingId: string): ReferenceTracks {
  const { recordingRepository, referenceLibrary } = useRuntime();
  const { recordings } = useStore(recordingRepository);
  const samples = listSamples(referenceLibrary, speciesId);
  const kinds = [...new Set(samples.map(({ kind }) => kind))];
  const [selectedKind, selectKind] = useState(kinds.at(0));

  const sampleTracks = samples
    .filter(({ kind }) => kind === selectedKind)
    .map((sample) => createSampleTrack(referenceLibrary, sample));
  const ownTracks = recordings
    .filter(({ id, confirmedSpeciesId }) => confirmedSpeciesId === speciesId && id !== recordingId)
    .slice(0, MAX_OWN_REFERENCE_COUNT)
    .map((recording) => ({
      ...createRecordingTrack(recordingRepository, recording),
      title: speciesText.formatOwnReference(formatDate(recording.createdAt)),
    }));

  return { kinds, selectedKind, selectKind, tracks: samples.length > 0 ? sampleTracks : ownTracks };
}
