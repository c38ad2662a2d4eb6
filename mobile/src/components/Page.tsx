import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useBottomPadding, usePagePadding } from '../hooks/useLayout';
import { createThemedStyles } from '../hooks/useTheme';
import { layout, spacing } from '../theme';

type PageProps = {
  testID: string;
  maxWidth?: number;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
};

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
