import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import { createCallAudio } from './callAudio';
import { createCallNotification } from './callNotification';

jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  startRingtone: jest.fn(),
  stopRingtone: jest.fn(),
  chooseAudioRoute: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
  getIsWiredHeadsetPluggedIn: async () => ({ isWiredHeadsetPluggedIn: false }),
}));
NativeModules.InCallManager = { addListener: jest.fn(), removeListeners: jest.fn() };

const notice = { title: 'Call', body: 'Somchai' };
const service = { setCallNotice: jest.fn(async () => undefined) };
const onRoutesChange = jest.fn();
let callAudio: ReturnType<typeof createCallAudio>;

async function startSession(platform: 'android' | 'ios') {
  jest.replaceProperty(Platform, 'OS', platform);
  callAudio = createCallAudio(service, createCallNotification());
  await callAudio.startSession({ notice, onRoutesChange });
}

function emitAndroidDevices(deviceNames: string[], selectedAudioDevice: string) {
  DeviceEventEmitter.emit('onAudioDeviceChanged', {
    availableAudioDeviceList: JSON.stringify(deviceNames),
    selectedAudioDevice,
  });
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => callAudio.stopSession());

describe('on Android', () => {
  beforeEach(() => startSession('android'));

  test('reports the audio devices as routes', () => {
    emitAndroidDevices(['BLUETOOTH', 'SPEAKER_PHONE', 'EARPIECE'], 'BLUETOOTH');

    expect(onRoutesChange).toHaveBeenLastCalledWith({
      available: ['earpiece', 'speaker', 'bluetooth'],
      selected: 'bluetooth',
    });
  });

  test('replaces the earpiece with a wired headset', () => {
    emitAndroidDevices(['WIRED_HEADSET', 'SPEAKER_PHONE', 'EARPIECE'], 'EARPIECE');

    expect(onRoutesChange).toHaveBeenLastCalledWith({
      available: ['speaker', 'headset'],
      selected: 'headset',
    });
  });

  test('selects a route by its device name', () => {
    callAudio.selectRoute('speaker');

    expect(InCallManager.chooseAudioRoute).toHaveBeenCalledWith('SPEAKER_PHONE');
  });

  test('does not ring during a session', () => {
    callAudio.startRingtone();

    expect(InCallManager.startRingtone).not.toHaveBeenCalled();
  });

  test('releases the service once when it is stopped twice', async () => {
    await Promise.all([callAudio.stopSession(), callAudio.stopSession()]);

    expect(service.setCallNotice.mock.calls).toEqual([[notice], [null]]);
  });

  test('reports no route after the session', async () => {
    await callAudio.stopSession();

    emitAndroidDevices(['SPEAKER_PHONE'], 'SPEAKER_PHONE');

    expect(onRoutesChange).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  beforeEach(() => startSession('ios'));

  test('starts on the earpiece', () => {
    expect(onRoutesChange.mock.calls).toEqual([
      [{ available: ['earpiece', 'speaker'], selected: 'earpiece' }],
    ]);
  });

  test('forces the speaker', () => {
    callAudio.selectRoute('speaker');

    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(true);
  });

  test('leaves the speaker for a headset that is plugged in', () => {
    callAudio.selectRoute('speaker');

    DeviceEventEmitter.emit('WiredHeadset', { isPlugged: true });

    expect(onRoutesChange).toHaveBeenLastCalledWith({
      available: ['headset', 'speaker'],
      selected: 'headset',
    });
  });
});
