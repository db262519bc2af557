import { DeviceEventEmitter, NativeEventEmitter, NativeModules, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type { AudioRoute, AudioRoutes } from '../callAudio';

export interface AudioRouter {
  select(route: AudioRoute): void;
  stop(): void;
}

type RoutesListener = (routes: AudioRoutes) => void;

interface AndroidDeviceStatus {
  /** A JSON array of device names. */
  availableAudioDeviceList: string;
  selectedAudioDevice: string;
}

const ANDROID_DEVICE_NAMES: Record<AudioRoute, string> = {
  earpiece: 'EARPIECE',
  speaker: 'SPEAKER_PHONE',
  headset: 'WIRED_HEADSET',
  bluetooth: 'BLUETOOTH',
};

function parseAndroidRoutes(status: AndroidDeviceStatus): AudioRoutes {
  const deviceNames: string[] = JSON.parse(status.availableAudioDeviceList);
  const available = (Object.keys(ANDROID_DEVICE_NAMES) as AudioRoute[])
    .filter(route => deviceNames.includes(ANDROID_DEVICE_NAMES[route]))
    // The library lists the earpiece, but Android plays through a wired headset instead.
    .filter(route => route !== 'earpiece' || !deviceNames.includes(ANDROID_DEVICE_NAMES.headset));
  const selected = available.find(
    route => ANDROID_DEVICE_NAMES[route] === status.selectedAudioDevice
  );
  return {
    available,
    selected: selected ?? (available.includes('headset') ? 'headset' : 'speaker'),
  };
}

function startAndroidRouter(onRoutesChange: RoutesListener): AudioRouter {
  const subscription = DeviceEventEmitter.addListener('onAudioDeviceChanged', status =>
    onRoutesChange(parseAndroidRoutes(status))
  );
  return {
    select: route => void InCallManager.chooseAudioRoute(ANDROID_DEVICE_NAMES[route]),
    stop: () => subscription.remove(),
  };
}

/** On iOS the library only toggles the speaker, and reports no Bluetooth headset. */
function startIosRouter(onRoutesChange: RoutesListener): AudioRouter {
  let available: AudioRoute[] = [];
  let isStopped = false;

  function select(selected: AudioRoute) {
    if (!isStopped) {
      InCallManager.setForceSpeakerphoneOn(selected === 'speaker');
      onRoutesChange({ available, selected });
    }
  }

  function updateHeadset(isPlugged: boolean) {
    const defaultRoute = isPlugged ? 'headset' : 'earpiece';
    available = [defaultRoute, 'speaker'];
    select(defaultRoute);
  }

  // An iOS module sends events only to the listeners of its own emitter.
  const subscription = new NativeEventEmitter(NativeModules.InCallManager).addListener(
    'WiredHeadset',
    event => updateHeadset((event as { isPlugged: boolean }).isPlugged)
  );
  void InCallManager.getIsWiredHeadsetPluggedIn().then(status =>
    updateHeadset(status.isWiredHeadsetPluggedIn)
  );
  return {
    select,
    stop() {
      isStopped = true;
      subscription.remove();
    },
  };
}

/** Call it directly after `InCallManager.start`, whose first event arrives asynchronously. */
export function startAudioRouter(onRoutesChange: RoutesListener): AudioRouter {
  return (Platform.OS === 'android' ? startAndroidRouter : startIosRouter)(onRoutesChange);
}
