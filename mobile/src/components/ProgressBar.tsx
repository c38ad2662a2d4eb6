import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../hooks/useTheme';
import { radii } from '../theme';

/** `fraction` is 0 to 1. The text beside the bar states its meaning for screen readers. */
export function ProgressBar({ fraction }: { fraction: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    track: { borderRadius: radii.full, backgroundColor: colors.tonal },
    fill: { height: 8, minWidth: 8, borderRadius: radii.full, backgroundColor: colors.primary },
  }),
);
