import { useTranslation } from 'react-i18next';

import type { ChecklistItem } from '../api/types';
import { useToday } from '../components/useToday';
import { formatDayLabel, formatTime, isSameDay } from '../i18n/dateFormats';
import { useUserNames } from '../users/useUserNames';

/** Returns a function that describes who ticked an item and when, or gives `undefined` if nobody has. */
export function useTickDescription(): (item: ChecklistItem) => string | undefined {
  const { t } = useTranslation();
  const { getName } = useUserNames();
  const today = useToday();
  return ({ doneBy, doneAt }) => {
    if (!doneBy || !doneAt) return undefined;
    const date = new Date(doneAt);
    const dayPrefix = isSameDay(date, today) ? '' : `${formatDayLabel(date, today, t)} `;
    return `${getName(doneBy)} · ${dayPrefix}${formatTime(date)}`;
  };
}
