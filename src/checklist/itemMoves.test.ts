import fc from 'fast-check';

import { createChecklistItem } from '../../dev/testing/workFixtures';
import { applyMove } from '../work/checklist';
import { createMove } from './itemMoves';

const items = ['a', 'b', 'c', 'd', 'e'].map(id => createChecklistItem({ id }));

test('a move to the top has no preceding item', () => {
  expect(createMove(items, 'c', 0)).toEqual({ itemId: 'c', afterItemId: undefined });
});

test('a move puts the item at the requested index', () => {
  const toIndexes = fc.nat(items.length - 1);
  fc.assert(
    fc.property(fc.constantFrom(...items), toIndexes, (item, toIndex) => {
      expect(applyMove(items, createMove(items, item.id, toIndex))[toIndex]).toBe(item);
    }),
    { seed: 1 }
  );
});
