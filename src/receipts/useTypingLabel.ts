import { useTranslation } from 'react-i18next';

import type { Room } from '../api/types';
import { useTypingUserIds } from '../rooms/useTyping';
import { getFirstName, useUserNames } from '../users/useUserNames';

/** Returns who is typing in `room`, in words short enough for its header. */
export function useTypingLabel(room: Room): string | undefined {
  const { t } = useTranslation();
  const { getName } = useUserNames();
  const userIds = useTypingUserIds(room.id);
  const [firstUserId] = userIds;
  if (!firstUserId) return undefined;
  if (room.type === 'direct') return t('receipts.typing.direct');
  if (userIds.length > 1) return t('receipts.typing.several', { total: userIds.length });
  return t('receipts.typing.one', { name: getFirstName(getName(firstUserId)) });
}
