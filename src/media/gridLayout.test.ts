import { computeTileSizes, GRID_GAP, MAX_TILE_COUNT } from './gridLayout';

test.each([
  ['keeps the aspect ratio of a landscape photo', { width: 1600, height: 900 }, 135],
  ['crops a tall screenshot', { width: 100, height: 2000 }, 320],
  ['crops a panorama', { width: 2000, height: 100 }, 120],
  ['assumes 4:3 without dimensions', {}, 180],
])('a single tile %s', (_description, item, expectedHeight) => {
  expect(computeTileSizes([item], 240)).toEqual([{ width: 240, height: expectedHeight }]);
});

test.each([0, 2, 3, 4, 5, 6])('gives each of %i items a tile', itemCount => {
  expect(computeTileSizes(Array(itemCount).fill({}), 240)).toHaveLength(itemCount);
});

test('limits the number of tiles', () => {
  expect(computeTileSizes(Array(20).fill({}), 240)).toHaveLength(MAX_TILE_COUNT);
});

test('fills a row of two and a row of three with five items', () => {
  const widths = computeTileSizes(Array(5).fill({}), 240 + GRID_GAP).map(size => size.width);
  expect(widths).toEqual([120, 120, 79, 79, 79]);
});
