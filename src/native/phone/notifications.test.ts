import { AppRegistry, Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';

import type { LocalNotification } from '../notifications';
import { createForegroundService } from './foregroundService';
import { createNotifications } from './notifications';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('./pushToken', () => ({}));

const target = { tag: 'tag', kind: 'important', roomId: 'room', messageId: 'message', seq: 4 };
const notification: LocalNotification = {
  ...target,
  title: 'Crew',
  body: 'Wear a harness',
  channel: 'important',
  hasConfirmAction: true,
};
const notice = { title: 'Connected', body: 'Receiving messages' };

const getLastDisplayed = () => jest.mocked(notifee.displayNotification).mock.lastCall![0];

function emitBackgroundEvent(type: EventType, actionId = 'default') {
  const [observer] = jest.mocked(notifee.onBackgroundEvent).mock.lastCall!;
  const detail = { notification: getLastDisplayed(), pressAction: { id: actionId } };
  return observer({ type, detail });
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('delivers a tap that preceded the handler', async () => {
  const notifications = createNotifications();
  const handler = jest.fn();
  await notifications.show(notification);

  const backgroundTask = emitBackgroundEvent(EventType.PRESS);
  notifications.setResponseHandler(handler);
  await backgroundTask;

  expect(handler.mock.calls).toEqual([[{ action: 'open', target }]]);
});

test('keeps the background task pending until Confirm is handled', async () => {
  const notifications = createNotifications();
  const handledActions: string[] = [];
  notifications.setResponseHandler(async ({ action }) => {
    await new Promise<void>(resolve => setImmediate(resolve));
    handledActions.push(action);
  });
  await notifications.show(notification);

  await emitBackgroundEvent(EventType.ACTION_PRESS, 'confirm');

  expect(handledActions).toEqual(['confirm']);
});

test('ignores a dismissal', async () => {
  const notifications = createNotifications();
  const handler = jest.fn();
  notifications.setResponseHandler(handler);
  await notifications.show(notification);

  await emitBackgroundEvent(EventType.DISMISSED);

  expect(handler).not.toHaveBeenCalled();
});

test.each([
  ['android', 'a &lt;b> &amp; c'],
  ['ios', 'a <b> & c'],
] as const)('shows markup as text on %s', async (platform, expectedBody) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createNotifications().show({ ...notification, body: 'a <b> & c' });

  expect(getLastDisplayed().body).toBe(expectedBody);
});

describe('with a relayed notification and the service notification displayed', () => {
  beforeEach(() => {
    jest.mocked(notifee.getDisplayedNotifications).mockResolvedValue([
      { id: 'system-id', notification: { data: target } },
      { id: 'foreground-service', notification: {} },
    ] as never);
  });

  test('lists only the relayed one', async () => {
    expect(await createNotifications().listDisplayed()).toEqual([target]);
  });

  test('withdraws the relayed one by its tag', async () => {
    await createNotifications().withdraw([target.tag]);

    expect(notifee.cancelDisplayedNotification).toHaveBeenCalledWith('system-id');
  });
});

describe('foreground service', () => {
  beforeEach(() => jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation());

  test('finishes its headless task when it stops', async () => {
    const service = createForegroundService();
    await service.start(notice);
    const [runTask] = jest.mocked(notifee.registerForegroundService).mock.lastCall!;
    const task = runTask(getLastDisplayed());

    await service.stop();

    await expect(task).resolves.toBeUndefined();
  });

  test('sends no stop request before a start', async () => {
    await createForegroundService().stop();

    expect(notifee.stopForegroundService).not.toHaveBeenCalled();
  });

  test('displays nothing on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createForegroundService().start(notice);

    expect(notifee.displayNotification).not.toHaveBeenCalled();
  });
});
