import type { Cache } from '../cache/cache';
import { createI18n } from '../i18n/createI18n';
import type { IncomingCallResponse } from '../native/callAudio';
import type { NativeModules } from '../native/modules';
import type { AppStore, RootState } from '../services/store';
import { watchState } from '../state/watchState';
import { callUpdated, isLive } from './callSlice';

interface CallAlertOptions {
  nativeModules: NativeModules;
  store: AppStore;
  cache: Cache;
  onAnswer(): void;
  onDecline(): void;
}

function selectIncomingCallId({ call: { current } }: RootState) {
  return current?.phase === 'incoming' ? current.callId : undefined;
}

/** Makes the tones and the incoming-call notification follow the call. Returns the stop function. */
export function startCallAlerts(options: CallAlertOptions) {
  const { nativeModules, store, cache, onAnswer, onDecline } = options;
  const { callAudio, voicePlayer } = nativeModules;
  /** After a cold start, the response arrives before the socket has reported its call. */
  let pendingResponse: IncomingCallResponse | undefined;

  function applyPendingResponse() {
    if (!pendingResponse || pendingResponse.callId !== selectIncomingCallId(store.getState())) {
      return;
    }
    const { action } = pendingResponse;
    pendingResponse = undefined;
    if (action === 'decline') {
      onDecline();
      return;
    }
    store.dispatch(callUpdated({ isMinimized: false }));
    if (action === 'answer') onAnswer();
  }

  function showNotification(callId: string) {
    const { call, preferences } = store.getState();
    const { t } = createI18n(preferences.language);
    const callerId = call.current?.otherUserId;
    return callAudio.showIncomingCall({
      callId,
      title: (callerId && cache.getProfiles()[callerId]?.displayName) || t('chat.unknownUser'),
      body: t('calls.status.incoming'),
      channelName: t('calls.notice.channel'),
      answerLabel: t('calls.actions.answer'),
      declineLabel: t('calls.actions.decline'),
    });
  }

  const unsubscribers = [
    watchState(
      store,
      state => isLive(state.call.current),
      hasCall => hasCall && voicePlayer.stop()
    ),
    watchState(
      store,
      state => state.call.current?.phase === 'incoming',
      isRinging => (isRinging ? callAudio.startRingtone() : callAudio.stopRingtone())
    ),
    watchState(
      store,
      state => state.call.current?.phase === 'outgoing',
      isRinging => (isRinging ? callAudio.startRingback() : callAudio.stopRingback())
    ),
    watchState(
      store,
      state => (state.device.isForeground ? undefined : selectIncomingCallId(state)),
      callId =>
        void (callId ? showNotification(callId) : callAudio.hideIncomingCall()).catch(
          (error: unknown) => console.warn('the incoming-call notification failed', error)
        )
    ),
    watchState(store, selectIncomingCallId, applyPendingResponse),
    callAudio.setResponseHandler(response => {
      pendingResponse = response;
      applyPendingResponse();
    }),
  ];
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
