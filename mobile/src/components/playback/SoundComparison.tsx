import type { ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { useReferenceTracks } from '../../hooks/useReferenceTracks';
import { useStoreSelector } from '../../hooks/useStore';
import { playbackText } from '../../i18n/playbackText';
import { speciesText } from '../../i18n/speciesText';
import { createNormalisedClip, createRecordingTrack } from '../../playback/tracks';
import { findMatch } from '../../recordings/recordingSummary';
import type { Recording } from '../../types/recording';
import type { SampleKind } from '../../types/species';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { Column } from '../Stack';
import { TrackPlayer } from './TrackPlayer';

type SoundComparisonProps = { recording: Recording; speciesId: string };

export function SoundComparison({ recording, speciesId }: SoundComparisonProps): ReactNode {
  const runtime = useRuntime();
  const { playbackController, recordingRepository } = runtime;
  const { kinds, selectedKind, selectKind, tracks } = useReferenceTracks(speciesId, recording.id);
  const isPlayingBoth = useStoreSelector(playbackController, (state) => state?.isSequence);
  const recordingTrack = createRecordingTrack(recordingRepository, recording);
  const match = findMatch(recording, speciesId);
  const bestStartSec = match?.bestStartSec ?? 0;

  function playBothClips(): void {
    void playbackController.playClips([
      createNormalisedClip(runtime, recordingTrack, bestStartSec),
      createNormalisedClip(runtime, tracks[0], 0),
    ]);
  }

  function switchKind(kind: SampleKind): void {
    playbackController.stopPlayback();
    selectKind(kind);
  }

  return (
    <Column>
      {tracks.length > 0 && (
        <Button
          testID="compare.playBoth"
          variant="tonal"
          icon={isPlayingBoth ? 'stop' : 'swap-vertical'}
          label={isPlayingBoth ? speciesText.stopBoth : speciesText.playBoth}
          onPress={isPlayingBoth ? playbackController.stopPlayback : playBothClips}
        />
      )}
      <TrackPlayer
        testID="compare.recording"
        track={recordingTrack}
        startSec={bestStartSec}
        highlights={match?.timeRanges}
      />
      {selectedKind === undefined && <Banner icon="music-note-off" {...speciesText.noSample} />}
      {selectedKind !== undefined && kinds.length > 1 && (
        <SegmentedControl
          testID="compare.kind"
          values={kinds}
          labels={playbackText.sampleKinds}
          selectedValue={selectedKind}
          onSelect={switchKind}
        />
      )}
      {tracks.map((track) => (
        <TrackPlayer key={track.id} testID="compare.reference" track={track} />
      ))}
    </Column>
  );
}
