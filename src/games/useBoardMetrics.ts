import { useWindowDimensions } from 'react-native';

import { spacing } from '../theme';

const MAX_BOARD_WIDTH = 440;
const NARROW_WINDOW_WIDTH = 360;
const SHORT_WINDOW_HEIGHT = 760;

/** A narrow phone gives its margins to the board, and a short one its second player card's row. */
export function useBoardMetrics() {
  const { width, height } = useWindowDimensions();
  const margin = width <= NARROW_WINDOW_WIDTH ? spacing.sm : spacing.lg;
  return {
    margin,
    boardWidth: Math.min(width - 2 * margin, MAX_BOARD_WIDTH),
    isWindowShort: height < SHORT_WINDOW_HEIGHT,
  };
}
