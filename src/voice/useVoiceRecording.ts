import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { useToast } from '../components/Toast';
import { useErrorToast } from '../components/useErrorToast';
import { useStableCallback } from '../components/useStableCallback';
import { usePermissionRequest } from '../media/usePermissionRequest';
import { useNativeModules } from '../native/NativeModulesContext';
import { useDraft } from '../rooms/useDraft';
import { useSendVoice } from '../transfers/useSendVoice';
import { createRecordingSession } from './recordingSession';
import { useIsInCall } from './useIsInCall';
import { UNSENT_RECORDING_KEY } from './usePlayback';
import { usePlaybackStore } from './VoicePlaybackProvider';

/** Records and queues a room's voice message. The caller renders `permissionDialog`. */
export function useVoiceRecording(roomId: string) {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const { voiceRecorder, haptics } = useNativeModules();
  const { requestPermission, permissionDialog } = usePermissionRequest();
  const playbackStore = usePlaybackStore();
  const [{ replyTo }, updateDraft] = useDraft(roomId);
  const sendVoice = useSendVoice(roomId);
  const isSendingRef = useRef(false);
  const isInCall = useIsInCall();
  const isInterrupted = !useIsFocused() || isInCall;
  const showTooShort = useStableCallback(() => showToast(t('voice.recorder.tooShort')));
  const [session] = useState(() => createRecordingSession(voiceRecorder, showTooShort));
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const isRecording = state.phase === 'recording';

  useEffect(() => session.reset, [session]);

  useEffect(() => {
    if (!isRecording) return undefined;
    const interrupt = () => void session.stop('interruption');
    if (isInterrupted) return interrupt();
    const appState = AppState.addEventListener('change', status => {
      if (status === 'background') interrupt();
    });
    const unsubscribe = playbackStore.subscribe(interrupt);
    return () => {
      appState.remove();
      unsubscribe();
    };
  }, [session, playbackStore, isRecording, isInterrupted]);

  async function startRecording() {
    if (isInCall) return showToast(t('voice.inCall'));
    try {
      if (!(await requestPermission('microphone'))) return;
      playbackStore.stop();
      // iOS mutes haptics once the microphone is open.
      haptics.trigger('longPress');
      await session.start();
    } catch {
      showToast(t('voice.recorder.failed'));
    }
  }

  function discardRecording() {
    if (playbackStore.getPlayback()?.key === UNSENT_RECORDING_KEY) playbackStore.stop();
    session.reset();
  }

  /** A recording that cannot be queued stays in the bar. */
  async function sendRecording() {
    if (isSendingRef.current) return;
    isSendingRef.current = true;
    try {
      const unsent = await session.stop('user');
      if (!unsent) return;
      await sendVoice.mutateAsync({ recording: unsent.recording, voice: unsent.voice, replyTo });
      if (replyTo) updateDraft({ replyTo: undefined });
      discardRecording();
    } catch (error) {
      showError(error);
    } finally {
      isSendingRef.current = false;
    }
  }

  return {
    state,
    startRecording,
    stopRecording: () => void session.stop('user'),
    discardRecording,
    sendRecording,
    permissionDialog,
  };
}
