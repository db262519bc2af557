import { changeFilterType, listRecordStates } from './recordFilters';

test('a state that two types share is listed once', () => {
  expect(listRecordStates(undefined).filter(state => state === 'cancelled')).toHaveLength(1);
});

test('changing the type keeps a state that the new type has', () => {
  expect(changeFilterType({ type: 'handover', state: 'cancelled' }, 'approval')).toEqual({
    type: 'approval',
    state: 'cancelled',
  });
});

test('changing the type drops a state that the new type lacks', () => {
  expect(changeFilterType({ type: 'handover', state: 'done' }, 'approval')).toEqual({
    type: 'approval',
  });
});
