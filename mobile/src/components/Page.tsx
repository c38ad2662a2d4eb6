import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePagePadding } from '../hooks/useLayout';
import { createThemedStyles } from '../hooks/useTheme';
import { layout, spacing } from '../theme';

type PageProps = {
  testID: string;
  maxWidth?: number;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

/** Returns the padding that clears the home indicator, unless the tab bar already does. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return spacing.lg + (hasTabBar ? 0 : bottom);
}

export function Page({ testID, maxWidth, footer, children }: PageProps): ReactNode {
  const styles = useStyles();
  const pagePadding = usePagePadding(maxWidth);
  const footerPadding = usePagePadding(layout.maxTextWidth);
  const paddingBottom = useBottomPadding();
  return (
    <View testID={testID} style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, pagePadding, !footer && { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[footerPadding, styles.footer, { paddingBottom }]}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    content: { flexGrow: 1, gap: spacing.lg },
    footer: { gap: spacing.sm, borderTopWidth: 1, borderTopColor: colors.rowBorder },
  }),
);
