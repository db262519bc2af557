import { act } from '@testing-library/react-native';

import { createApiError, createMessage, createRoom } from '../../dev/testing/fixtures';
import { flushUpdates, renderHookWithApp } from '../../dev/testing/renderWithApp';
import { createApproval, createHandover, createTask } from '../../dev/testing/workFixtures';
import type { HandoverAction } from '../api/types';
import { useMessages } from '../rooms/useMessages';
import { useDecideApproval } from './useApproval';
import { useAddHandoverStep, useHandover, useSendHandover } from './useHandover';
import { useTaskBadgeCount, useTasks } from './useTasks';

const STEP_ROUTE = 'POST /handovers/{messageId}/steps';
const handover = createHandover();
const card = createMessage({ kind: 'handover', text: handover.title, handover });

jest.useFakeTimers();

async function renderOffline() {
  const app = await renderHookWithApp(
    () => {
      const messages = useMessages('r1');
      return {
        ...useHandover(card.id, messages.data?.[0]?.handover ?? handover),
        messages,
        tasks: useTasks(),
        badgeCount: useTaskBadgeCount(),
        send: useSendHandover('r1'),
        addStep: useAddHandoverStep(),
        decide: useDecideApproval('r1'),
      };
    },
    { rooms: [createRoom()], messages: { r1: [card] }, tasks: [createTask()] }
  );
  await flushUpdates();
  await app.setOnline(false);

  async function addStep(action: HandoverAction) {
    const step = { roomId: 'r1', messageId: card.id, title: handover.title, action };
    await act(() => app.result.current.addStep.mutateAsync(step));
    await flushUpdates();
  }

  async function reconnect() {
    await app.setOnline(true);
    await flushUpdates();
  }

  return { ...app, addStep, reconnect };
}

test('an offline handover shows as queued in the room and in Tasks', async () => {
  const { result } = await renderOffline();

  await act(() =>
    result.current.send.mutateAsync({ title: 'Pump', details: '', assigneeId: 'u2', photos: [] })
  );

  const expected = [{ text: 'Pump', handover: { state: 'open', assigneeId: 'u2' } }];
  expect(result.current.messages.queuedMessages).toMatchObject(expected);
  expect(result.current.tasks.queuedCards).toMatchObject(expected);
});

test('an offline accept shows at once and offers the next actions', async () => {
  const { result, addStep } = await renderOffline();

  await addStep('accept');

  expect(result.current.handover).toMatchObject({
    state: 'accepted',
    assigneeActions: ['complete', 'decline'],
  });
  expect(result.current.tasks.data).toMatchObject([{ isQueued: true }]);
});

test('the badge stops counting a handover once its completion is queued', async () => {
  const { result, addStep } = await renderOffline();
  await addStep('accept');
  expect(result.current.badgeCount).toBe(1);

  await addStep('complete');

  expect(result.current.badgeCount).toBe(0);
});

test('a refused step is undone and reported with its reason', async () => {
  const { backend, result, addStep, reconnect } = await renderOffline();
  backend.setRoute(STEP_ROUTE, () => Promise.reject(createApiError('assignee_required')));
  await addStep('accept');

  await reconnect();

  expect(result.current.handover.state).toBe('open');
  expect(result.current.refusedSteps).toMatchObject([{ errorCode: 'assignee_required' }]);
  expect(result.current.tasks.refusedEntries).toEqual(result.current.refusedSteps);
});

test('a step whose event precedes its response is listed once', async () => {
  const { backend, result, addStep, reconnect } = await renderOffline();
  backend.setRoute(STEP_ROUTE, () => new Promise(() => undefined));
  await addStep('accept');
  await reconnect();

  const change = backend.data.updateMessage('r1', card.id, { handover: result.current.handover });
  backend.emit({ ...change, type: 'handover:update' });
  await flushUpdates();

  expect(result.current.handover.steps.map(({ type }) => type)).toEqual(['create', 'accept']);
  expect(result.current.queuedSteps).toEqual([]);
});

test('an offline decision fails and is not queued', async () => {
  const { services, result } = await renderOffline();

  act(() => result.current.decide.mutate({ messageId: 'm2', decision: 'approved' }));
  await flushUpdates();

  expect(result.current.decide.error?.code).toBe('network_unavailable');
  expect(services.store.getState().outbox).toEqual([]);
});

test('a task:update replaces the tasks of its message', async () => {
  const { backend, result, reconnect } = await renderOffline();
  const tasks = [createTask({ type: 'approval', approval: createApproval() })];
  backend.data.addUserChange({ type: 'task:update', entityId: card.id, tasks });

  await reconnect();

  expect(result.current.tasks.data).toMatchObject([{ type: 'approval' }]);
});
