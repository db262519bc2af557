import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import type { Room } from '../api/types';
import { IconButton } from '../components/IconButton';
import { useProfile } from '../users/useProfiles';
import { useCallActions } from './useCall';

/** The call button of a room's header. In a group with a live call, it joins that call. */
export function RoomCallButton({ room }: { room: Room }) {
  const { t } = useTranslation();
  const { startCall } = useCallActions();
  const peer = useProfile(room.peerId);
  if (peer?.deleted) return null;
  return (
    <IconButton
      icon={Phone}
      label={t(room.type === 'group' ? 'calls.actions.startGroupCall' : 'calls.actions.call')}
      onPress={() => startCall(room.id)}
    />
  );
}
