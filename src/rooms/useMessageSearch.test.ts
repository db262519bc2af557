import { act } from '@testing-library/react-native';
import { useState } from 'react';

import { advanceTime } from '../../dev/testing/async';
import { createMessage, createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { SEARCH_DELAY_MS } from '../cache/useDebouncedQuery';
import { useMessageSearch } from './useMessageSearch';

const SEARCH_ROUTE = 'GET /search/messages';

jest.useFakeTimers();

function createPage(messageIds: string[], nextCursor?: string) {
  const messages = messageIds.map(id => createMessage({ id }));
  const matches = messageIds.map(() => ({
    snippet: { before: '', match: 'ปูน', after: '' },
    isFileName: false,
  }));
  return { messages, matches, nextCursor, users: [] };
}

async function renderSearch(input: string) {
  const app = await renderHookWithApp(
    () => {
      const [typedInput, setInput] = useState('');
      return { ...useMessageSearch(typedInput, 'r1'), setInput };
    },
    {
      rooms: [createRoom({ id: 'r1' })],
      messages: { r1: [createMessage({ id: 'm2', roomId: 'r1', seq: 1 })] },
      routes: {
        [SEARCH_ROUTE]: ({ query }) =>
          query.cursor ? createPage(['m1']) : createPage(['m2'], 'next'),
      },
    }
  );
  act(() => app.result.current.setInput(input));
  await act(() => advanceTime(SEARCH_DELAY_MS));
  await flushUpdates();
  return { ...app, getIds: () => app.result.current.data?.map(({ message }) => message.id) };
}

test('a blank query has no results and sends no request', async () => {
  const { backend, getIds } = await renderSearch('  ');

  expect(getIds()).toEqual([]);
  expect(backend.getRequests(SEARCH_ROUTE)).toEqual([]);
});

test('the trimmed query is sent with the room', async () => {
  const { backend } = await renderSearch(' ปูน ');

  expect(backend.getRequests(SEARCH_ROUTE)).toMatchObject([
    { query: { query: 'ปูน', roomId: 'r1' } },
  ]);
});

test('the next page follows the first', async () => {
  const { result, getIds } = await renderSearch('ปูน');

  act(() => result.current.loadMore());
  await flushUpdates();

  expect(getIds()).toEqual(['m2', 'm1']);
  expect(result.current.hasMore).toBe(false);
});

test('a deleted message leaves the results', async () => {
  const { backend, getIds } = await renderSearch('ปูน');
  backend.setRoute(SEARCH_ROUTE, () => createPage([]));

  act(() =>
    backend.emit(backend.data.updateMessage('r1', 'm2', { deletedForAll: true }, 'message:delete'))
  );
  await flushUpdates();

  expect(getIds()).toEqual([]);
});
