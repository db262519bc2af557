import notifee, { EventType } from 'react-native-notify-kit';

import { createCallNotification } from './callNotification';
import { createNotifications } from './notifications';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('./pushToken', () => ({}));

const notice = {
  callId: 'call',
  title: 'Somchai',
  body: 'Incoming call',
  channelName: 'Calls',
  answerLabel: 'Answer',
  declineLabel: 'Decline',
};

beforeEach(() => jest.clearAllMocks());

test.each([
  [EventType.ACTION_PRESS, 'answer', 'answer'],
  [EventType.ACTION_PRESS, 'decline', 'decline'],
  [EventType.PRESS, 'default', 'open'],
])('delivers event %i with ID %s that preceded the handler', async (type, id, action) => {
  const callNotification = createCallNotification();
  createNotifications(callNotification.handleEvent);
  await callNotification.show(notice);
  const [notification] = jest.mocked(notifee.displayNotification).mock.lastCall!;
  const [observer] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;
  const handler = jest.fn();

  const backgroundTask = observer({ type, detail: { notification, pressAction: { id } } });
  callNotification.setResponseHandler(handler);
  await backgroundTask;

  expect(handler.mock.calls).toEqual([[{ action, callId: 'call' }]]);
});

test('cancels a notification only after displaying it', async () => {
  const callNotification = createCallNotification();

  await Promise.all([callNotification.show(notice), callNotification.hide()]);

  const [displayOrder] = jest.mocked(notifee.displayNotification).mock.invocationCallOrder;
  const [cancelOrder] = jest.mocked(notifee.cancelDisplayedNotification).mock.invocationCallOrder;
  expect(cancelOrder).toBeGreaterThan(displayOrder!);
});

test('keeps the iOS category of important messages', async () => {
  await createNotifications().configure({
    channelNames: { messages: 'Messages', important: 'Important', connection: 'Connection' },
    confirmAction: 'Confirm',
  });

  await createCallNotification().show(notice);

  const [categories] = jest.mocked(notifee.setNotificationCategories).mock.lastCall!;
  expect(categories.map(({ id }) => id).sort()).toEqual(['confirmable', 'incoming-call']);
});
