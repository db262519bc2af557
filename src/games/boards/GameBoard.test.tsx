import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '../../i18n/createI18n';
import type { GameName, Move } from '../view';
import { GameBoard } from './GameBoard';

const i18n = createI18n('en');

function renderBoard(game: GameName, cellCount: number, legalMoves: Move[]) {
  const onMove = jest.fn();
  const cells = Array<number>(cellCount).fill(0);
  const createElement = (disabled: boolean, moves: Move[]) => (
    <I18nextProvider i18n={i18n}>
      <GameBoard
        game={game}
        view={{ viewer: 0, phase: 'play', activePlayers: [0], cells, legalMoves: moves }}
        player={0}
        disabled={disabled}
        onMove={onMove}
      />
    </I18nextProvider>
  );
  render(createElement(false, legalMoves));
  const updateBoard = ({ disabled = false, moves = legalMoves }) =>
    screen.rerender(createElement(disabled, moves));
  return { onMove, updateBoard };
}

function pressTarget(label: string) {
  fireEvent.press(screen.getByLabelText(label));
}

test('a tap on a column submits the cell in which the disc lands', () => {
  const { onMove } = renderBoard('connect_four', 42, [[37]]);

  pressTarget('Column 3');

  expect(onMove.mock.calls).toEqual([[[37]]]);
});

test('gomoku submits only the confirmed cell', () => {
  const { onMove } = renderBoard('gomoku', 225, [[0], [1]]);

  pressTarget('A1, empty');
  pressTarget('Aim right');
  pressTarget('Place');

  expect(onMove.mock.calls).toEqual([[[1]]]);
});

test('Pass submits its action code', () => {
  const { onMove } = renderBoard('othello', 64, [[-1]]);

  pressTarget('Pass');

  expect(onMove.mock.calls).toEqual([[[-1]]]);
});

test('a disabled board submits nothing', () => {
  const { onMove, updateBoard } = renderBoard('tic_tac_toe', 9, [[0]]);
  updateBoard({ disabled: true });

  pressTarget('A1, empty');

  expect(onMove).not.toHaveBeenCalled();
});

test('a move is previewed while it is being sent', () => {
  const { updateBoard } = renderBoard('tic_tac_toe', 9, [[0]]);

  pressTarget('A1, empty');
  updateBoard({ disabled: true });

  expect(screen.getByLabelText('A1, empty, selected')).toBeOnTheScreen();
});

test('a move that failed can be made again', () => {
  const { onMove, updateBoard } = renderBoard('tic_tac_toe', 9, [[0]]);
  pressTarget('A1, empty');
  updateBoard({ disabled: true });
  updateBoard({ disabled: false });

  pressTarget('A1, empty');

  expect(onMove).toHaveBeenCalledTimes(2);
});

test('a new position clears the selection', () => {
  const { updateBoard } = renderBoard('nine_mens_morris', 24, [[0, 1]]);
  pressTarget('A1, empty');

  updateBoard({ moves: [[0, 9]] });

  expect(screen.queryByLabelText(/selected/)).toBeNull();
});
