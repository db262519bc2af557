import { useTranslation } from 'react-i18next';

import type { Message } from '../../api/types';
import { useToday } from '../../components/useToday';
import { formatListTime } from '../../i18n/dateFormats';
import { useUserNames } from '../../users/useUserNames';

/** Returns a function that describes when a message was sent, and last, as it can be long, by whom. */
export function useMessageOrigin(): (message: Message) => string {
  const { t } = useTranslation();
  const { getName } = useUserNames();
  const today = useToday();
  return ({ senderId, createdAt }) =>
    `${formatListTime(new Date(createdAt), today, t)} · ${getName(senderId)}`;
}
