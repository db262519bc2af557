import { AppRegistry, AppState, Platform } from 'react-native';
import notifee, { AndroidForegroundServiceType } from 'react-native-notify-kit';

import { createForegroundService, type PhoneForegroundService } from './foregroundService';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const connectionNotice = { title: 'Connected', body: 'Receiving messages' };
const callNotice = { title: 'Call', body: 'Somchai' };
let service: PhoneForegroundService;

function getLastNotice() {
  const [{ title, android }] = jest.mocked(notifee.displayNotification).mock.lastCall!;
  const usesMicrophone = android?.foregroundServiceTypes?.includes(
    AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE
  );
  return { title, usesMicrophone };
}

async function setAppState(state: 'active' | 'background') {
  AppState.currentState = state;
  jest.mocked(AppState.addEventListener).mock.lastCall![1](state);
  await new Promise<void>(resolve => setImmediate(resolve));
}

beforeEach(async () => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  service = createForegroundService();
  await setAppState('active');
  await service.start(connectionNotice);
});

test('takes the microphone type for a call', async () => {
  await service.setCallNotice(callNotice);

  expect(getLastNotice()).toEqual({ title: 'Call', usesMicrophone: true });
});

test('drops the microphone type after the call', async () => {
  await service.setCallNotice(callNotice);

  await service.setCallNotice(null);

  expect(getLastNotice()).toEqual({ title: 'Connected', usesMicrophone: false });
});

test('takes the microphone type only once the app is active', async () => {
  await setAppState('background');
  await service.setCallNotice(callNotice);
  expect(getLastNotice().usesMicrophone).toBe(false);

  await setAppState('active');

  expect(getLastNotice().usesMicrophone).toBe(true);
});

test('keeps the microphone type through an update in the background', async () => {
  await service.setCallNotice(callNotice);
  await setAppState('background');

  await service.start(connectionNotice);

  expect(getLastNotice()).toEqual({ title: 'Call', usesMicrophone: true });
});

test('defers a stop until the call ends', async () => {
  await service.setCallNotice(callNotice);
  await service.stop();
  expect(notifee.stopForegroundService).not.toHaveBeenCalled();

  await service.setCallNotice(null);

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});
