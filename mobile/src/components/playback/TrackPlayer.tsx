import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useRuntime } from '../../context/RuntimeContext';
import { useStoreSelector } from '../../hooks/useStore';
import { formatDuration } from '../../i18n/format';
import { createClip, type Track } from '../../playback/tracks';
import type { TimeRange } from '../../types/recording';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Row } from '../Stack';
import { AmplitudeStrip } from './AmplitudeStrip';
import { PlayButton } from './PlayButton';

type TrackPlayerProps = {
  testID: string;
  track: Track;
  startSec?: number;
  highlights?: TimeRange[];
};

export function TrackPlayer(props: TrackPlayerProps): ReactNode {
  const { testID, track, startSec = 0, highlights } = props;
  const { playbackController } = useRuntime();
  const isPlaying = useStoreSelector(playbackController, (state) => state?.trackId === track.id);

  function playFromPosition(positionSec: number): void {
    void playbackController.playClips([createClip(track, positionSec)]);
  }

  return (
    <Card testID={testID}>
      <Row canWrap style={styles.titleLine}>
        <AppText variant="rowTitle">{track.title}</AppText>
        <AppText variant="secondary">{formatDuration(track.durationSec)}</AppText>
      </Row>
      <Row gap="md">
        <PlayButton
          testID={`${testID}.play`}
          title={track.title}
          isPlaying={isPlaying}
          onPress={isPlaying ? playbackController.stopPlayback : () => playFromPosition(startSec)}
        />
        <AmplitudeStrip
          key={track.id}
          track={track}
          highlights={highlights}
          onSeek={playFromPosition}
        />
      </Row>
      {track.caption !== undefined && <AppText variant="credit">{track.caption}</AppText>}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleLine: { justifyContent: 'space-between' },
});
