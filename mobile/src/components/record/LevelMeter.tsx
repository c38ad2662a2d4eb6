import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { PROGRESS_INTERVAL_MS } from '../../capture/captureController';
import { createThemedStyles } from '../../hooks/useTheme';
import type { ReadonlyStore } from '../../state/store';
import { spacing } from '../../theme';

const BAR_COUNT = 23;
const METER_HEIGHT = 36;
const MIN_SCALE = 0.12;
const FLOOR_DB = -65;
const CEILING_DB = -10;

function convertToScale(levelDb: number): number {
  return Math.min(1, Math.max(MIN_SCALE, (levelDb - FLOOR_DB) / (CEILING_DB - FLOOR_DB)));
}

type LevelBarProps = { scales: SharedValue<number[]>; index: number };

function LevelBar({ scales, index }: LevelBarProps): ReactNode {
  const animatedStyle = useAnimatedStyle(() => {
    const scale = scales.get()[index] ?? MIN_SCALE;
    return { transform: [{ scaleY: withTiming(scale, { duration: PROGRESS_INTERVAL_MS }) }] };
  });
  return <Animated.View style={[useStyles().bar, animatedStyle]} />;
}

type LevelMeterProps = { source: ReadonlyStore<{ levelDb: number }>; isActive: boolean };

/** Shows recent input levels, newest on the right. It animates on the UI thread, with no render. */
export function LevelMeter({ source, isActive }: LevelMeterProps): ReactNode {
  const styles = useStyles();
  const scales = useSharedValue<number[]>([]);

  useEffect(() => {
    let history: number[] = [];
    scales.set(history);
    if (isActive) {
      return source.subscribe(() => {
        history = [convertToScale(source.getState().levelDb), ...history].slice(0, BAR_COUNT);
        scales.set(history);
      });
    }
  }, [isActive, scales, source]);

  return (
    <View testID="levelMeter" aria-hidden style={[styles.meter, !isActive && styles.inactive]}>
      {Array.from({ length: BAR_COUNT }, (_, index) => (
        <LevelBar key={index} scales={scales} index={index} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    // Clipped, because the animation can overshoot after a stalled frame.
    meter: { flexDirection: 'row-reverse', gap: spacing.xs, overflow: 'hidden' },
    inactive: { opacity: 0.35 },
    bar: { width: 5, height: METER_HEIGHT, borderRadius: 2, backgroundColor: colors.primary },
  }),
);
