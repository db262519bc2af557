import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { Text } from '../../components/Text';
import { radii, type TextVariant } from '../../theme';
import { markColors } from '../../theme/boardColors';
import { CELL_SIZE, getBoxStyle, type Point, type Size } from './layout';

interface BoardFrameProps {
  board: Size;
  children: ReactNode;
}

/** Fills the available width and keeps the proportions of `board`. Its children are stacked. */
export function BoardFrame({ board, children }: BoardFrameProps) {
  return (
    <View style={[styles.frame, { aspectRatio: board.width / board.height }]}>{children}</View>
  );
}

/** An SVG in board coordinates that covers the frame. */
export function BoardLayer({ board, children }: BoardFrameProps) {
  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${board.width} ${board.height}`}>
        {children}
      </Svg>
    </View>
  );
}

interface PositionedProps {
  center: Point;
  opacity?: number;
  children: ReactNode;
}

/** Moves SVG shapes that are drawn around the origin to `center`. */
export function Positioned({ center, opacity, children }: PositionedProps) {
  return (
    <G transform={`translate(${center.x} ${center.y})`} opacity={opacity}>
      {children}
    </G>
  );
}

interface BoardTextProps {
  board: Size;
  center: Point;
  variant: TextVariant;
  text: string | number;
}

/** A number or letter on a deep surface. Screen readers get it from the cell's label instead. */
export function BoardText({ board, center, variant, text }: BoardTextProps) {
  return (
    <View aria-hidden style={[getBoxStyle(board, center, CELL_SIZE), styles.textBox]}>
      <Text variant={variant} weight="semiBold" maxFontSizeMultiplier={1.15} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: radii.card, overflow: 'hidden' },
  layer: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
  textBox: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  text: { color: markColors.highlight },
});
