import type { ReactNode } from 'react';

import { useRuntime } from '../../context/RuntimeContext';
import { playbackText } from '../../i18n/playbackText';
import { createRecordingTrack } from '../../playback/tracks';
import { findMatch, findPrimarySpecies } from '../../recordings/recordingSummary';
import type { Recording } from '../../types/recording';
import { TrackPlayer } from './TrackPlayer';

/** Plays a whole recording, and marks the times at which its primary species was heard. */
export function RecordingPlayer({ recording }: { recording: Recording }): ReactNode {
  const { recordingRepository } = useRuntime();
  const species = findPrimarySpecies(recording);
  const match = species && findMatch(recording, species.id);
  const caption = species && match && playbackText.formatHighlight(species.commonName);
  return (
    <TrackPlayer
      testID="player.recording"
      track={{ ...createRecordingTrack(recordingRepository, recording), caption }}
      highlights={match?.timeRanges}
    />
  );
}
