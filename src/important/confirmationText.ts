import type { TFunction } from 'i18next';

import type { Confirmation } from '../api/types';
import { formatDateTime } from '../i18n/dateFormats';

/** A confirmation that took this long to reach the server was made without signal. */
const LATE_ARRIVAL_MS = 60_000;

/** Returns when a recipient confirmed, or how often they have been reminded. */
export function describeConfirmation(confirmation: Confirmation, t: TFunction): string {
  const { confirmedAt, receivedAt, reminderCount } = confirmation;
  if (!confirmedAt) {
    return reminderCount > 0
      ? t('important.list.reminderCount', { count: reminderCount })
      : t('important.list.notReminded');
  }
  const time = formatDateTime(new Date(confirmedAt), t);
  if (!receivedAt || Date.parse(receivedAt) - Date.parse(confirmedAt) < LATE_ARRIVAL_MS) {
    return time;
  }
  const arrivalTime = formatDateTime(new Date(receivedAt), t);
  return `${time}\n${t('important.list.arrived', { time: arrivalTime })}`;
}
