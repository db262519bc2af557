import { useTranslation } from 'react-i18next';

import { useToast } from '../components/Toast';
import { useErrorToast } from '../components/useErrorToast';
import { useCreateRoom } from '../rooms/useRoomMutations';
import { useAppSelector } from '../state/hooks';
import { useServices } from '../state/ServicesContext';
import type { CurrentCall } from './callSlice';

/** Includes a call that has ended, for as long as its outcome is shown. */
export function useCurrentCall(): CurrentCall | undefined {
  return useAppSelector(state => state.call.current);
}

export function useCallActions() {
  const { t } = useTranslation();
  const { session } = useServices();
  const showToast = useToast();
  const findCallEngine = () => session.findEngine()?.calls;
  return {
    startCall(roomId: string, callId?: string) {
      if (findCallEngine()?.startCall(roomId, callId) === false) {
        showToast(t('errors.codes.call_in_progress'));
      }
    },
    answerCall: () => findCallEngine()?.answerCall(),
    endCall: () => findCallEngine()?.endCall(),
    setMuted: (isMuted: boolean) => findCallEngine()?.setMuted(isMuted),
  };
}

/** Returns a function that calls a user. It still works after its sheet has unmounted. */
export function useCallUser(): (userId: string) => void {
  const { cache } = useServices();
  const { startCall } = useCallActions();
  const createRoom = useCreateRoom();
  const showError = useErrorToast();
  return userId => {
    const rooms = Object.values(cache.getOverview()?.rooms ?? {});
    const existingRoom = rooms.find(room => room.peerId === userId);
    if (existingRoom) {
      startCall(existingRoom.id);
      return;
    }
    createRoom
      .mutateAsync({ type: 'direct', memberIds: [userId] })
      .then(room => startCall(room.id), showError);
  };
}
