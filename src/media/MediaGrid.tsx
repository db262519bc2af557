import { StyleSheet, View } from 'react-native';

import type { MediaItem } from '../transfers/mediaItem';
import { computeTileSizes, GRID_GAP } from './gridLayout';
import { MediaTile } from './MediaTile';

interface MediaGridProps {
  /** Photos and videos. */
  items: MediaItem[];
  width: number;
  onItemPress?: (index: number) => void;
  onLongPress?: () => void;
}

export function MediaGrid({ items, width, onItemPress, onLongPress }: MediaGridProps) {
  if (items.length === 0) return null;
  const tileSizes = computeTileSizes(items, width);
  const lastIndex = tileSizes.length - 1;
  return (
    <View style={[styles.grid, { width }]}>
      {items.map((item, index) => {
        const size = tileSizes[index];
        return (
          size && (
            <MediaTile
              key={index}
              {...size}
              item={item}
              index={index}
              itemCount={items.length}
              overflowCount={index === lastIndex ? items.length - tileSizes.length : 0}
              onPress={onItemPress && (() => onItemPress(index))}
              onLongPress={onLongPress}
            />
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: GRID_GAP,
  },
});
