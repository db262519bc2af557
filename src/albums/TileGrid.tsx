import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MeasuredView } from '../media/MeasuredView';
import { spacing } from '../theme';

const COLUMN_COUNT = 2;
const CELL_PADDING = spacing.md / 2;
const LIST_PADDING = spacing.lg - CELL_PADDING;

interface TileGridProps<Item> {
  items: Item[];
  renderTile: (item: Item, index: number, tileSize: number) => ReactElement;
}

/** Fills the remaining space with two columns of tiles. */
export function TileGrid<Item extends { id: string }>({ items, renderTile }: TileGridProps<Item>) {
  return (
    <MeasuredView>
      {({ width }) => {
        const tileSize = Math.floor((width - 2 * LIST_PADDING) / COLUMN_COUNT) - 2 * CELL_PADDING;
        return (
          <FlashList
            data={items}
            numColumns={COLUMN_COUNT}
            keyExtractor={item => item.id}
            renderItem={({ item, index }) => (
              <View style={styles.cell}>{renderTile(item, index, tileSize)}</View>
            )}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={styles.content}
          />
        );
      }}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING, paddingVertical: CELL_PADDING },
  cell: { padding: CELL_PADDING },
});
