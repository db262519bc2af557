import { NO_PLAYER } from '../view';
import { createGridLayout, findCellInDirection, orientLayout } from './layout';
import { getStoreIndex, mancalaLayout } from './mancala';

const grid = createGridLayout(9, 10);

test.each([0, NO_PLAYER])('cell 0 is at the top left for player %d', player => {
  expect(orientLayout(grid, player).getCenter(0)).toEqual({ x: 0.5, y: 0.5 });
});

test('cell 0 is at the bottom right for player 1', () => {
  expect(orientLayout(grid, 1).getCenter(0)).toEqual({ x: 8.5, y: 9.5 });
});

test('a cell keeps its name on a rotated board', () => {
  expect(orientLayout(grid, 1).getCellName(11)).toBe('C2');
});

test.each([0, 1])('the mancala pits of player %d are in the bottom row', player => {
  const layout = orientLayout(mancalaLayout, player);

  expect(layout.getCenter(getStoreIndex(player) - 1).y).toBeGreaterThan(layout.height / 2);
});

test.each([0, 1])('the mancala store of player %d is on the right', player => {
  const layout = orientLayout(mancalaLayout, player);

  expect(layout.getCenter(getStoreIndex(player)).x).toBeGreaterThan(layout.width - 1);
});

test('finds the nearest candidate in a direction', () => {
  expect(findCellInDirection(grid, [0, 5, 3, 11], 1, { x: 1, y: 0 })).toBe(3);
});

test('does not wrap to the next row', () => {
  expect(findCellInDirection(grid, [9], 8, { x: 1, y: 0 })).toBeUndefined();
});
