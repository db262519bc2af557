import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { ActionButtons } from './ActionButtons';
import { BattleshipBoard } from './BattleshipBoard';
import type { BoardProps } from './boardProps';
import { DotsAndBoxesBoard } from './DotsAndBoxesBoard';
import { MancalaBoard } from './MancalaBoard';
import { PieceBoard } from './PieceBoard';
import { isPieceGame } from './themes';

/**
 * Draws the server's view of any game across the available width, and calls `onMove` with one of
 * `view.legalMoves`. Set `disabled` while a move is being sent: the board then previews that move.
 */
export function GameBoard(props: BoardProps) {
  const { game } = props;
  return (
    <View testID="game-board" style={styles.column}>
      {isPieceGame(game) && <PieceBoard {...props} game={game} />}
      {game === 'dots_and_boxes' && <DotsAndBoxesBoard {...props} />}
      {game === 'mancala' && <MancalaBoard {...props} />}
      {game === 'battleship' && <BattleshipBoard {...props} />}
      <ActionButtons {...props} />
    </View>
  );
}

const styles = StyleSheet.create({ column: { width: '100%', gap: spacing.sm } });
