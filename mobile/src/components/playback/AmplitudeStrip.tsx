import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { measureLevels } from '../../audio/audioLevels';
import { useRuntime } from '../../context/RuntimeContext';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { createThemedStyles } from '../../hooks/useTheme';
import type { Track } from '../../playback/tracks';
import { radii } from '../../theme';
import type { TimeRange } from '../../types/recording';

const BAR_COUNT = 44;
const STRIP_HEIGHT = 44;
const MIN_BAR_HEIGHT = 4;
/** Keeps the noise floor of a silent recording from filling the strip. */
const MIN_FULL_SCALE_LEVEL = 0.002;
const SILENT_LEVELS = new Array<number>(BAR_COUNT).fill(0);

type AmplitudeStripProps = {
  /** Fixed for the life of the component. Give the component a `key` to change it. */
  track: Track;
  /** Without it, the whole strip is highlighted. */
  highlights?: TimeRange[];
  onSeek: (startSec: number) => void;
};

export function AmplitudeStrip(props: AmplitudeStripProps): ReactNode {
  const { highlights, onSeek } = props;
  const [track] = useState(props.track);
  const { audioDecoder, playbackController } = useRuntime();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const playedFraction = useSharedValue<number | null>(null);

  const { value: levels = SILENT_LEVELS } = useAsyncValue(
    useCallback(async () => {
      const { samples } = await audioDecoder.decodeAudioFile(await track.getFileUri());
      return measureLevels(samples, BAR_COUNT);
    }, [audioDecoder, track]),
  );

  useEffect(
    () =>
      playbackController.subscribe(() => {
        const state = playbackController.getState();
        const isPlaying = state?.trackId === track.id;
        playedFraction.set(isPlaying ? Math.min(1, state.positionSec / track.durationSec) : null);
      }),
    [playbackController, playedFraction, track],
  );

  const playheadStyle = useAnimatedStyle(() => ({
    opacity: playedFraction.get() === null ? 0 : 1,
    transform: [{ translateX: (playedFraction.get() ?? 0) * width }],
  }));
  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x }) => onSeek(Math.max(0, x / width) * track.durationSec));
  const fullScaleLevel = Math.max(MIN_FULL_SCALE_LEVEL, ...levels);

  function isHighlighted(barIndex: number): boolean {
    const timeSec = ((barIndex + 0.5) / BAR_COUNT) * track.durationSec;
    return highlights?.some((range) => range.startSec <= timeSec && timeSec < range.endSec) ?? true;
  }

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        aria-hidden
        collapsable={false}
        style={styles.strip}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {levels.map((level, barIndex) => (
          <View
            key={barIndex}
            style={[
              styles.bar,
              isHighlighted(barIndex) && styles.highlightedBar,
              { height: Math.max(MIN_BAR_HEIGHT, (level / fullScaleLevel) * STRIP_HEIGHT) },
            ]}
          />
        ))}
        <Animated.View style={[styles.playhead, playheadStyle]} />
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    strip: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, height: STRIP_HEIGHT },
    bar: { flex: 1, borderRadius: radii.full, backgroundColor: colors.cardBorder },
    highlightedBar: { backgroundColor: colors.primary },
    playhead: { position: 'absolute', width: 2, height: '100%', backgroundColor: colors.heading },
  }),
);
