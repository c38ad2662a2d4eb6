import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '../theme';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= layout.wideWidth;
}

/** Returns the padding that centres a page's content, caps its width and clears the notch. */
export function usePagePadding(maxWidth: number = layout.maxContentWidth): ViewStyle {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const margin = width < layout.narrowWidth ? spacing.lg : spacing.xl;
  return {
    paddingVertical: spacing.lg,
    paddingHorizontal: Math.max(margin + Math.max(left, right), (width - maxWidth) / 2),
  };
}
