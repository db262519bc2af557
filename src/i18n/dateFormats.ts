import type { TFunction } from 'i18next';

import type { dates } from './en/dates';

// Dates are formatted in the device's time zone from translated names, because Hermes'
// Intl.DateTimeFormat does not produce Buddhist years consistently across platforms.

const BUDDHIST_ERA_OFFSET_YEARS = 543;
const DAY_MS = 24 * 60 * 60 * 1000;
const DAYS_PER_WEEK = 7;

type WeekdayIndex = keyof typeof dates.weekdays;
type MonthIndex = keyof typeof dates.months;

function getDayNumber(date: Date): number {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

function getDateParts(date: Date, t: TFunction) {
  return {
    day: date.getDate(),
    month: t(`dates.months.${String(date.getMonth()) as MonthIndex}`),
    gregorianYear: date.getFullYear(),
    buddhistYear: date.getFullYear() + BUDDHIST_ERA_OFFSET_YEARS,
  };
}

export function isSameDay(first: Date, second: Date): boolean {
  return getDayNumber(first) === getDayNumber(second);
}

/** `00:30` */
export function formatTime(date: Date): string {
  return [date.getHours(), date.getMinutes()].map(part => String(part).padStart(2, '0')).join(':');
}

/** `10 Jan 2027`, `10 ม.ค. 2570` */
export function formatDate(date: Date, t: TFunction): string {
  return t('dates.date', getDateParts(date, t));
}

/** `10 Jan 2027 00:30` */
export function formatDateTime(date: Date, t: TFunction): string {
  return `${formatDate(date, t)} ${formatTime(date)}`;
}

/** `Today`, `Yesterday` or the full date. */
export function formatDayLabel(date: Date, now: Date, t: TFunction): string {
  const ageDays = getDayNumber(now) - getDayNumber(date);
  if (ageDays === 0) return t('dates.today');
  if (ageDays === 1) return t('dates.yesterday');
  return formatDate(date, t);
}

/** The shortest unambiguous form for a list row: `09:38`, `Yesterday`, `Fri`, `2 Jan` or the date. */
export function formatListTime(date: Date, now: Date, t: TFunction): string {
  const ageDays = getDayNumber(now) - getDayNumber(date);
  if (ageDays <= 0) return formatTime(date);
  if (ageDays === 1) return t('dates.yesterday');
  if (ageDays < DAYS_PER_WEEK) return t(`dates.weekdays.${String(date.getDay()) as WeekdayIndex}`);
  if (date.getFullYear() === now.getFullYear())
    return t('dates.dayAndMonth', getDateParts(date, t));
  return formatDate(date, t);
}
