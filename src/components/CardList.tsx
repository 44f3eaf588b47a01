import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { BLOCK_GAP, GUTTER, RADIUS, usePalette } from '../theme';
import { Divider, ROW_CARD_PADDING } from './Card';
import { useContentBottomPadding } from './useBottomInset';

interface Props<Item> {
  items: readonly Item[];
  renderRow: (item: Item) => ReactElement;
  /** Blocks that scroll above the rows. */
  header?: ReactElement;
  emptyState?: ReactElement;
  onEndReached?: () => void;
}

interface RowProps {
  index: number;
  rowCount: number;
  children: ReactElement;
}

/** The part of a card that one row of a virtualized list draws. */
export function CardListRow({ index, rowCount, children }: RowProps) {
  return (
    <View
      style={[
        styles.row,
        index === 0 && styles.firstRow,
        index === rowCount - 1 && styles.lastRow,
        { backgroundColor: usePalette().card },
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

/** A virtualized list whose rows look like one `RowCard`. Place it in a `Backdrop` or a `Sheet`. */
export function CardList<Item extends { id: string }>({
  items,
  renderRow,
  header,
  emptyState,
  onEndReached,
}: Props<Item>) {
  const paddingBottom = useContentBottomPadding();
  return (
    <FlatList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <CardListRow index={index} rowCount={items.length}>
          {renderRow(item)}
        </CardListRow>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      initialNumToRender={14}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: BLOCK_GAP, marginBottom: BLOCK_GAP },
  row: { paddingHorizontal: ROW_CARD_PADDING },
  firstRow: { paddingTop: 2, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastRow: {
    paddingBottom: 2,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
