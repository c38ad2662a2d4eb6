import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../hooks/useTheme';
import { playbackText } from '../../i18n/playbackText';
import { radii } from '../../theme';
import { IconButton } from '../IconButton';

type PlayButtonProps = { testID: string; title: string; isPlaying: boolean; onPress: () => void };

export function PlayButton({ testID, title, isPlaying, onPress }: PlayButtonProps): ReactNode {
  const styles = useStyles();
  const scale = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  // Reanimated skips the animation when the system asks for reduced motion.
  useEffect(() => {
    scale.set(isPlaying ? withRepeat(withTiming(1.07, { duration: 700 }), -1, true) : 1);
  }, [isPlaying, scale]);

  return (
    <Animated.View style={pulseStyle}>
      <IconButton
        testID={testID}
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? playbackText.formatStop(title) : playbackText.formatPlay(title)}
        color={isPlaying ? 'onPrimary' : 'heading'}
        style={[styles.button, isPlaying && styles.playing]}
        onPress={onPress}
      />
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    button: { width: 48, height: 48, borderRadius: radii.full, backgroundColor: colors.tonal },
    playing: { backgroundColor: colors.primary },
  }),
);
