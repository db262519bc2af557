import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useErrorToast } from '../components/useErrorToast';
import { useNativeModules } from '../native/NativeModulesContext';
import { useRoomNavigation } from '../rooms/useRoomNavigation';
import { draftChanged } from '../state/draftsSlice';
import { useServices } from '../state/ServicesContext';

/** On launch, previews the photo that a room's camera took while Android ended the process. */
export function useCaptureRecovery(): void {
  const navigation = useNavigation();
  const { openRoom } = useRoomNavigation();
  const { mediaPicker } = useNativeModules();
  const { store } = useServices();
  const showError = useErrorToast();

  async function recoverPhoto() {
    const { drafts } = store.getState();
    const roomId = Object.keys(drafts).find(id => drafts[id]?.isCapturing);
    if (!roomId) return;
    store.dispatch(draftChanged({ roomId, isCapturing: false }));
    const files = await mediaPicker.recoverCapture();
    if (files.length === 0) return;
    openRoom(roomId);
    navigation.navigate('SendMedia', { roomId, files, important: drafts[roomId]?.important });
  }

  const startRecovery = useEffectEvent(() => void recoverPhoto().catch(showError));
  useEffect(() => startRecovery(), []);
}
