import { useNavigation } from '@react-navigation/native';

import { LIMITS } from '../api/limits';
import type { MessageOptions } from '../outbox/entries';
import { useMediaPicker } from './useMediaPicker';

/** Picks files for a message to a room and opens their preview. */
export function useRoomMediaPicker(
  roomId: string,
  options: Pick<MessageOptions, 'important'> = {}
) {
  const navigation = useNavigation();
  return useMediaPicker({
    maxCount: LIMITS.attachmentMaxCount,
    allowsVideos: true,
    onPicked: files => navigation.navigate('SendMedia', { roomId, files, ...options }),
  });
}
