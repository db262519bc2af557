import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '../api/errors';
import { EmptyState } from '../components/EmptyState';
import { ErrorState } from '../components/ErrorState';
import { useRoomNavigation } from './useRoomNavigation';

interface RoomErrorStateProps {
  error: ApiError;
  onRetry: () => void;
}

/** Replaces the content of a room's screen after a failed load or the end of the membership. */
export function RoomErrorState({ error, onRetry }: RoomErrorStateProps) {
  const { t } = useTranslation();
  const { openChatList } = useRoomNavigation();
  if (error.code !== 'room_not_found') return <ErrorState error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={UserRoundX}
      tone="neutral"
      title={t('chat.room.removedTitle')}
      message={t('chat.room.removedMessage')}
      action={{ label: t('chat.room.backToChats'), onPress: openChatList }}
    />
  );
}
