import { applyTap, isCompleteMove, listNextCells } from './tapPath';

const jumps = [
  [40, 26, 12],
  [40, 26, 8],
  [42, 28],
];
const placements = [[2, 9], [2, 10], [5]];

test('lists each first cell once', () => {
  expect(listNextCells(jumps, [])).toEqual([40, 42]);
});

test('lists the branches of a partial path', () => {
  expect(listNextCells(jumps, [40, 26])).toEqual([12, 8]);
});

test('does not list an action code as a cell', () => {
  expect(listNextCells([[-2], [-3]], [])).toEqual([]);
});

test('a prefix of a legal move is not complete', () => {
  expect(isCompleteMove(jumps, [40, 26])).toBe(false);
});

test.each([
  ['a next cell extends the path', [40], 26, [40, 26]],
  ['the last cell undoes one step', [40, 26], 26, [40]],
  ['another movable piece restarts the path', [40, 26], 42, [42]],
  ['an unrelated cell keeps the path', [40], 63, [40]],
  ['another destination replaces that of a complete path', [40, 26, 12], 8, [40, 26, 8]],
])('a tap on %s', (_description, path, index, expected) => {
  expect(applyTap(jumps, path, index)).toEqual(expected);
});

test('a tap that misses a removal does not become another placement', () => {
  expect(applyTap(placements, [2], 5)).toEqual([2]);
});

test('a path can return to its origin', () => {
  expect(applyTap([[1, 19, 33, 1]], [1, 19, 33], 1)).toEqual([1, 19, 33, 1]);
});
