import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '../theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.wideWidth;
}

/** True on a small phone, and on any phone whose text is so large that a line holds as little. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < layout.narrowWidth;
}

/** Returns the padding that centres a page's content, caps its width and clears the notch. */
export function usePagePadding(maxWidth: number = layout.maxContentWidth): ViewStyle {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const margin = useIsNarrow() ? spacing.lg : spacing.xl;
  return {
    paddingVertical: spacing.lg,
    paddingHorizontal: Math.max(margin + Math.max(left, right), (width - maxWidth) / 2),
  };
}

/** Returns the padding that clears the home indicator, unless the tab bar already does. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return spacing.lg + (hasTabBar ? 0 : bottom);
}
