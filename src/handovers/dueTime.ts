import type { TFunction } from 'i18next';

import { formatDayLabel, formatTime, isSameDay } from '../i18n/dateFormats';

export const MINUTE_STEP = 15;
const END_OF_SHIFT_HOUR = 17;
const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

export function addDays(date: Date, dayCount: number): Date {
  const result = new Date(date);
  result.setDate(result.getDate() + dayCount);
  return result;
}

/** Returns the day of `date` at the given time. Both parts wrap without changing the day. */
export function setTimeOfDay(date: Date, hour: number, minute: number): Date {
  const result = new Date(date);
  result.setHours(
    (hour + HOURS_PER_DAY) % HOURS_PER_DAY,
    (minute + MINUTES_PER_HOUR) % MINUTES_PER_HOUR,
    0,
    0
  );
  return result;
}

/** Returns the next end of the day shift that is more than an hour away. */
export function getDefaultDueTime(now: Date): Date {
  const day = now.getHours() < END_OF_SHIFT_HOUR - 1 ? now : addDays(now, 1);
  return setTimeOfDay(day, END_OF_SHIFT_HOUR, 0);
}

export function validateDueTime(dueAt: string, nowMs: number, t: TFunction): string | undefined {
  return dueAt && Date.parse(dueAt) <= nowMs ? t('handovers.due.past') : undefined;
}

/** `Tomorrow 17:00`, `12 Jan 2027 08:00` */
export function formatDueTime(dueTime: Date, now: Date, t: TFunction): string {
  const day = isSameDay(dueTime, addDays(now, 1))
    ? t('dates.tomorrow')
    : formatDayLabel(dueTime, now, t);
  return t('handovers.due.value', { day, time: formatTime(dueTime) });
}

/** `Overdue 2 h`, in the largest unit that has passed. */
export function formatOverdue(dueAt: string, nowMs: number, t: TFunction): string {
  const minutes = Math.max(1, Math.floor((nowMs - Date.parse(dueAt)) / MINUTE_MS));
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  const days = Math.floor(hours / HOURS_PER_DAY);
  if (days > 0) return t('handovers.overdue.days', { days });
  return hours > 0
    ? t('handovers.overdue.hours', { hours })
    : t('handovers.overdue.minutes', { minutes });
}
