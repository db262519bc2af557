import { act } from '@testing-library/react-native';
import { useState } from 'react';

import { advanceTime } from '../../dev/testing/async';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { SEARCH_DELAY_MS } from '../cache/useDebouncedQuery';
import { useRoomSearch } from './useRoomSearch';

const SEARCH_ROUTE = 'GET /rooms/r1/search';

jest.useFakeTimers();

test.each([
  { name: 'quick typing sends only the last query', inputs: ['ป', 'ปู', 'ปูน '], expected: ['ปูน'] },
  { name: 'a blank query sends no request', inputs: ['  '], expected: [] },
])('$name', async ({ inputs, expected }) => {
  const { backend, result } = await renderHookWithApp(
    () => {
      const [input, setInput] = useState('');
      return { ...useRoomSearch('r1', input), setInput };
    },
    { routes: { [SEARCH_ROUTE]: () => ({ results: [], hasMore: false }) } }
  );

  inputs.forEach(input => act(() => result.current.setInput(input)));
  await act(() => advanceTime(SEARCH_DELAY_MS));
  await flushUpdates();

  expect(backend.getRequests(SEARCH_ROUTE).map(({ query }) => query.query)).toEqual(expected);
  expect(result.current).toMatchObject({ data: { results: [] }, isSearching: false });
});
