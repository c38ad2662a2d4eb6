import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useBottomPadding, useIsWide, usePagePadding } from '../hooks/useLayout';
import { createThemedStyles } from '../hooks/useTheme';
import { spacing } from '../theme';

type CardListProps<Item> = {
  testID: string;
  items: readonly Item[];
  renderCard: (item: Item) => ReactNode;
  header?: ReactElement;
  emptyState: ReactElement;
};

/** A virtualised page of cards, in two columns on a wide screen. */
export function CardList<Item extends { id: string }>(props: CardListProps<Item>): ReactNode {
  const { testID, items, renderCard, header, emptyState } = props;
  const isWide = useIsWide();
  const columnCount = isWide ? 2 : 1;
  const pagePadding = usePagePadding();
  const { paddingHorizontal } = pagePadding;
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <FlatList
      // FlatList cannot change its column count while it is mounted.
      key={columnCount}
      testID={testID}
      data={items}
      numColumns={columnCount}
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={isWide ? styles.cell : { paddingHorizontal }}>{renderCard(item)}</View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={[pagePadding, styles.header]}
      ListEmptyComponent={<View style={[pagePadding, styles.emptyState]}>{emptyState}</View>}
      columnWrapperStyle={isWide ? [styles.row, { paddingHorizontal }] : undefined}
      style={items.length > 0 && styles.list}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const useStyles = createThemedStyles((colors) =>
  StyleSheet.create({
    list: { backgroundColor: colors.card },
    content: { flexGrow: 1, gap: spacing.sm, paddingTop: spacing.lg },
    header: { marginTop: -spacing.lg, marginBottom: spacing.xs, backgroundColor: colors.page },
    emptyState: { flexGrow: 1 },
    row: { marginHorizontal: -spacing.xs },
    cell: { width: '50%', paddingHorizontal: spacing.xs },
  }),
);
