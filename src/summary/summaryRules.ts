import type { TFunction } from 'i18next';

import type { Summary, SummaryRange } from '../api/types';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** Prefers the unread messages, then the fixed range of the `latest` summary. */
export function getDefaultRange(
  unreadCount: number,
  latest?: Pick<Summary, 'range'>
): SummaryRange {
  if (unreadCount > 0) return 'since_read';
  return latest && latest.range !== 'since_read' ? latest.range : 'last_100';
}

export function describeQuotaDelay(delaySeconds: number, t: TFunction): string {
  const minuteCount = Math.ceil(delaySeconds / SECONDS_PER_MINUTE);
  return minuteCount < MINUTES_PER_HOUR
    ? t('summary.nextInMinutes', { count: minuteCount })
    : t('summary.nextInHours', { count: Math.round(minuteCount / MINUTES_PER_HOUR) });
}
