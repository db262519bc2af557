import { useNavigation } from '@react-navigation/native';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import { useTranslation } from 'react-i18next';

import type { ApiError, ApiErrorCode } from '../api/errors';
import { EmptyState } from '../components/EmptyState';
import { getErrorMessage } from '../i18n/errors';
import { RoomErrorState } from '../rooms/RoomErrorState';

const PERMANENT_ERROR_CODES: ApiErrorCode[] = ['message_unavailable', 'player_required'];

interface GameErrorStateProps {
  error: ApiError;
  onRetry: () => void;
}

export function GameErrorState({ error, onRetry }: GameErrorStateProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!PERMANENT_ERROR_CODES.includes(error.code)) {
    return <RoomErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={Gamepad2}
      tone="neutral"
      title={t('games.unavailable')}
      message={
        error.code === 'message_unavailable' ? t('games.inviteDeleted') : getErrorMessage(error, t)
      }
      action={{ label: t('games.actions.backToChat'), onPress: () => navigation.goBack() }}
    />
  );
}
