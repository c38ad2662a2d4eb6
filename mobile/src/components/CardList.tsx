import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useIsWide, usePagePadding } from '../hooks/useLayout';
import { spacing } from '../theme';
import { useBottomPadding } from './Page';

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
      renderItem={({ item }) => <View style={isWide && styles.cell}>{renderCard(item)}</View>}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      columnWrapperStyle={isWide ? styles.row : undefined}
      contentContainerStyle={[styles.content, pagePadding, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm },
  header: { marginBottom: spacing.xs },
  row: { marginHorizontal: -spacing.xs },
  cell: { width: '50%', paddingHorizontal: spacing.xs },
});
