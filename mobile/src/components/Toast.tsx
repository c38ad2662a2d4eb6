import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../hooks/useTheme';
import { radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Illustration } from './illustrations/Illustration';

/** Clears the tab bar and a page's footer. */
const BOTTOM_CLEARANCE = 88;

export type ToastContent = { message: string; isCelebration?: boolean };

/** Stays mounted without content, because a live region announces only changes. */
export function Toast({ content }: { content: ToastContent | null }): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View aria-live="polite" style={[styles.region, { bottom: bottom + BOTTOM_CLEARANCE }]}>
      {content && (
        <Animated.View
          key={content.message}
          testID="toast"
          entering={content.isCelebration ? ZoomIn : FadeIn}
          style={styles.toast}
        >
          {content.isCelebration && <Illustration name="celebration" width={96} />}
          <AppText variant="rowTitle" color="onToast">
            {content.message}
          </AppText>
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    region: {
      position: 'absolute',
      left: spacing.lg,
      right: spacing.lg,
      alignItems: 'center',
      pointerEvents: 'none',
    },
    toast: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      maxWidth: '100%',
      paddingVertical: spacing.md,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.tile,
      backgroundColor: colors.toast,
    },
  }),
);
