import type { CallAudio, IncomingCallResponse } from '../../src/native/callAudio';
import { createResponseQueue } from '../../src/native/responseQueue';
import { getNotificationStatus } from './permissions';
import { createTone, RINGBACK, RINGTONE } from './tones';

/** The operating system routes a computer's audio, and a page's notification has no buttons. */
export function createCallAudio(): CallAudio {
  const ringtone = createTone(RINGTONE);
  const ringback = createTone(RINGBACK);
  const responseQueue = createResponseQueue<IncomingCallResponse>();
  let notification: Notification | undefined;

  const closeNotification = () => notification?.close();
  window.addEventListener('pagehide', closeNotification);

  return {
    startRingtone: ringtone.start,
    stopRingtone: ringtone.stop,
    startRingback: ringback.start,
    stopRingback: ringback.stop,
    async startSession({ onRoutesChange }) {
      onRoutesChange({ available: ['speaker'], selected: 'speaker' });
    },
    stopSession: async () => ringback.stop(),
    selectRoute: () => undefined,
    async showIncomingCall({ callId, title, body }) {
      closeNotification();
      if (getNotificationStatus() === 'granted') {
        notification = new Notification(title, { body, silent: true, requireInteraction: true });
        notification.onclick = () => {
          window.focus();
          void responseQueue.deliver({ action: 'open', callId });
        };
      }
    },
    hideIncomingCall: async () => closeNotification(),
    setResponseHandler: responseQueue.setHandler,
  };
}
