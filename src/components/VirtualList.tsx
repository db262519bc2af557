import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ComponentPropsWithRef, Ref } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { useStableCallback } from './useStableCallback';

/**
 * FlashList binds a cell's `onLayout` to the cell's index, and throws for an index beyond `data`.
 * react-native-web calls the handler that it read a timer earlier, by which time the list can have
 * shrunk and reused the cell. The latest handler has the cell's current index.
 */
function Cell({ onLayout, ref, style, children }: ComponentPropsWithRef<typeof View>) {
  const handleLayout = useStableCallback((event: LayoutChangeEvent) => onLayout?.(event));
  return (
    <View ref={ref} style={style} onLayout={handleLayout}>
      {children}
    </View>
  );
}

interface VirtualListProps<Item> extends Omit<FlashListProps<Item>, 'CellRendererComponent'> {
  ref?: Ref<FlashListRef<Item>>;
}

/** The app's FlashList. */
export function VirtualList<Item>(props: VirtualListProps<Item>) {
  return <FlashList {...props} CellRendererComponent={Cell} />;
}
