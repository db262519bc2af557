import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Size } from './gridLayout';

interface MeasuredViewProps {
  children: (size: Size) => ReactNode;
}

/** Fills the remaining space and renders `children` with its size, once that is known. */
export function MeasuredView({ children }: MeasuredViewProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={styles.container}
    >
      {size && <View style={StyleSheet.absoluteFill}>{children(size)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
