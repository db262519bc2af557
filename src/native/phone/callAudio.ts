import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

import type { CallAudio } from '../callAudio';
import { startAudioRouter, type AudioRouter } from './audioRouter';
import { MAX_RING_SEC, type CallNotification } from './callNotification';
import type { PhoneForegroundService } from './foregroundService';

/** The library plays a pattern once, so this one alternates each second for the whole ring. */
const VIBRATION_PATTERN = [0, ...Array<number>(MAX_RING_SEC).fill(1000)];

export interface PhoneCallAudio extends CallAudio {
  hasSession(): boolean;
}

export function createCallAudio(
  service: Pick<PhoneForegroundService, 'setCallNotice'>,
  notification: CallNotification
): PhoneCallAudio {
  // iOS offers no system tones to apps. Its tones are the files in ios/Nangan/Sounds.
  const [ringtone, ringback] =
    Platform.OS === 'android' ? ['_DEFAULT_', '_DTMF_'] : ['_BUNDLE_', '_BUNDLE_'];
  let router: AudioRouter | undefined;

  return {
    hasSession: () => router !== undefined,
    startRingtone() {
      // The ringtone would end the session.
      if (!router) {
        InCallManager.startRingtone(ringtone, VIBRATION_PATTERN, 'default', MAX_RING_SEC);
      }
    },
    stopRingtone: () => InCallManager.stopRingtone(),
    startRingback: () => InCallManager.startRingback(ringback),
    stopRingback: () => InCallManager.stopRingback(),
    async startSession({ notice, onRoutesChange }) {
      // Stopping the ringtone later would deactivate the iOS audio session.
      InCallManager.stopRingtone();
      InCallManager.start({ media: 'audio' });
      router?.stop();
      router = startAudioRouter(onRoutesChange);
      await service.setCallNotice(notice);
    },
    async stopSession() {
      if (router) {
        router.stop();
        router = undefined;
        InCallManager.stop();
        await service.setCallNotice(null);
      }
    },
    selectRoute: route => router?.select(route),
    showIncomingCall: notification.show,
    hideIncomingCall: notification.hide,
    setResponseHandler: notification.setResponseHandler,
  };
}
