import { act } from '@testing-library/react-native';

import { createDeferred } from '../../dev/testing/async';
import {
  createAttachment,
  createMessage,
  createMessages,
  createRoom,
} from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import type { TestAppOptions } from '../../dev/testing/startTestApp';
import { useOutbox } from '../outbox/useOutbox';
import { useConfirmations } from './useConfirmations';
import { useMessages } from './useMessages';
import { useRoomMedia } from './useRoomMedia';
import { useRoom } from './useRooms';

const PAGE_ROUTE = 'GET /rooms/{roomId}/messages';

jest.useFakeTimers();

async function renderInRoom<Result>(useHook: () => Result, options: TestAppOptions = {}) {
  const app = await renderHookWithApp(useHook, { rooms: [createRoom()], ...options });
  await flushUpdates();
  return {
    ...app,
    async runAction(action: () => unknown) {
      act(() => void action());
      await flushUpdates();
    },
  };
}

/** Renders a room of 300 messages, after a jump to the 200th, which shows 175 to 224. */
async function renderWindow() {
  const app = await renderInRoom(() => useMessages('r1'), {
    messages: { r1: createMessages(300) },
  });
  await app.runAction(() => app.result.current.jumpTo(200));
  const getRange = () => [app.result.current.data?.[0]?.seq, app.result.current.data?.at(-1)?.seq];
  return { ...app, getRange };
}

test('a window pages in both directions', async () => {
  const { result, runAction, getRange } = await renderWindow();

  await runAction(() => result.current.loadOlder());
  await runAction(() => result.current.loadNewer());

  expect(getRange()).toEqual([125, 274]);
  expect(result.current.hasNewer).toBe(true);
});

test('a window that reaches the newest message receives new ones', async () => {
  const { result, runAction, receiveMessage, getRange } = await renderWindow();
  await runAction(() => result.current.loadNewer());
  await runAction(() => result.current.loadNewer());

  await receiveMessage('r1');
  await flushUpdates();

  expect(getRange()).toEqual([175, 301]);
  expect(result.current.hasNewer).toBe(false);
});

test('a message that arrives during a jump appears on return to the latest', async () => {
  const { result, runAction, receiveMessage, getRange } = await renderWindow();
  await receiveMessage('r1');
  await flushUpdates();
  expect(getRange()).toEqual([175, 224]);

  await runAction(() => result.current.returnToLatest());

  expect(getRange()).toEqual([251, 301]);
});

test('a deletion reaches the window', async () => {
  const { result, backend, runAction } = await renderWindow();

  await runAction(() =>
    backend.emit(
      backend.data.updateMessage(
        'r1',
        'r1-m175',
        { text: undefined, deletedForAll: true },
        'message:delete'
      )
    )
  );

  expect(result.current.data?.[0]).toMatchObject({ seq: 175, text: undefined });
});

test('a late response to a jump is ignored after a return to the latest', async () => {
  const { result, backend, runAction, getRange } = await renderWindow();
  const page = createDeferred<unknown>();
  backend.setRoute(PAGE_ROUTE, () => page.promise);
  await runAction(() => result.current.jumpTo(1));

  await runAction(() => result.current.returnToLatest());
  await runAction(() =>
    page.resolve({ messages: createMessages(2), hasNewer: true, seq: 300, users: [] })
  );

  expect(getRange()).toEqual([251, 300]);
});

test('a hidden message stays out of a page that was in flight', async () => {
  const { result, backend, runAction } = await renderInRoom(() => useMessages('r1'), {
    messages: { r1: createMessages(52) },
  });
  const page = createDeferred<unknown>();
  backend.setRoute(PAGE_ROUTE, () => page.promise);
  await runAction(() => result.current.loadOlder());

  await runAction(() =>
    backend.emit(
      backend.data.addUserChange({ type: 'message:hide', roomId: 'r1', entityId: 'r1-m1' })
    )
  );
  await runAction(() =>
    page.resolve({ messages: createMessages(2), hasMore: false, seq: 52, users: [] })
  );

  expect(result.current.data?.[0]?.seq).toBe(2);
});

test('the media list gains new photos, newest first, and ignores text', async () => {
  const photo = { kind: 'media' as const, attachments: [createAttachment()] };
  const { result, receiveMessage } = await renderInRoom(() => useRoomMedia('r1', 'visual'), {
    messages: { r1: [createMessage(photo)] },
  });

  await receiveMessage('r1');
  await receiveMessage('r1', photo);
  await flushUpdates();

  expect(result.current.data?.map(({ seq }) => seq)).toEqual([3, 1]);
});

test('Confirm shows at once offline', async () => {
  const { result, setOnline, runAction } = await renderInRoom(
    () => ({ room: useRoom('r1').data, ...useOutbox() }),
    {
      rooms: [createRoom({ unconfirmedMessageIds: ['m2', 'm1'] })],
    }
  );
  await setOnline(false);

  await runAction(() => result.current.confirmMessage('r1', 'm2'));

  expect(result.current.room).toMatchObject({
    unconfirmedCount: 1,
    unconfirmedMessageIds: ['m1'],
    confirmedMessageIds: ['m2'],
  });
});

test('the confirmation list follows the room log', async () => {
  const confirmed = { userId: 'u2', reminderCount: 0, confirmedAt: '2027-01-09T02:00:00Z' };
  const listConfirmations = jest
    .fn(() => ({ confirmations: [confirmed], seq: 1, users: [] }))
    .mockReturnValueOnce({ confirmations: [], seq: 0, users: [] });
  const { result, backend, runAction } = await renderInRoom(() => useConfirmations('r1', 'm1'), {
    routes: { 'GET /messages/{messageId}/confirmations': listConfirmations },
  });

  await runAction(() =>
    backend.emit(backend.data.addRoomChange('r1', { type: 'important:ack', entityId: 'm1' }))
  );
  await flushUpdates();

  expect(result.current.data).toEqual([confirmed]);
});
