import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { MeasuredView } from '../media/MeasuredView';
import { spacing } from '../theme';

const COLUMN_COUNT = 2;
/** Limits the thumbnails that a poor connection downloads. */
const MOUNTED_SCREEN_COUNT = 3;
const CELL_MARGIN = spacing.md / 2;
const LIST_PADDING = spacing.lg - CELL_MARGIN;

interface TileGridProps<Item> {
  items: Item[];
  renderTile: (item: Item, index: number, tileSize: number) => ReactElement;
}

/** Fills the remaining space with two columns of tiles. */
export function TileGrid<Item extends { id: string }>({ items, renderTile }: TileGridProps<Item>) {
  return (
    <MeasuredView>
      {({ width }) => {
        const tileSize = Math.floor((width - 2 * LIST_PADDING) / COLUMN_COUNT) - 2 * CELL_MARGIN;
        return (
          <FlatList
            windowSize={MOUNTED_SCREEN_COUNT}
            data={items}
            numColumns={COLUMN_COUNT}
            keyExtractor={item => item.id}
            renderItem={({ item, index }) => (
              <View style={[styles.cell, { width: tileSize }]}>
                {renderTile(item, index, tileSize)}
              </View>
            )}
            contentContainerStyle={styles.content}
          />
        );
      }}
    </MeasuredView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: LIST_PADDING, paddingVertical: CELL_MARGIN },
  cell: { margin: CELL_MARGIN },
});
