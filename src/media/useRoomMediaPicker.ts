import { useNavigation } from '@react-navigation/native';

import { LIMITS } from '../api/limits';
import { useDraft } from '../rooms/useDraft';
import { useMediaPicker } from './useMediaPicker';

/** Picks files for a message to a room and opens their preview. */
export function useRoomMediaPicker(roomId: string) {
  const navigation = useNavigation();
  const [{ important }, updateDraft] = useDraft(roomId);
  return useMediaPicker({
    maxCount: LIMITS.attachmentMaxCount,
    allowsVideos: true,
    onPicked: files => navigation.navigate('SendMedia', { roomId, files, important }),
    onCapturingChange: isCapturing => updateDraft({ isCapturing }),
  });
}
