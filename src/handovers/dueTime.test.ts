import { createI18n } from '../i18n/createI18n';
import {
  formatDueTime,
  formatOverdue,
  getDefaultDueTime,
  setTimeOfDay,
  validateDueTime,
} from './dueTime';

const { t } = createI18n('en');
const now = new Date(2027, 0, 31, 9, 20);

test('the default due time is the end of today’s shift', () => {
  expect(getDefaultDueTime(now)).toEqual(new Date(2027, 0, 31, 17));
});

test('the default due time moves to tomorrow in the last hour of the shift', () => {
  expect(getDefaultDueTime(new Date(2027, 0, 31, 16, 5))).toEqual(new Date(2027, 1, 1, 17));
});

test.each([
  [24, 0, new Date(2027, 0, 31, 0, 0)],
  [-1, 0, new Date(2027, 0, 31, 23, 0)],
  [9, 60, new Date(2027, 0, 31, 9, 0)],
  [9, -15, new Date(2027, 0, 31, 9, 45)],
])('hour %i and minute %i wrap within the day', (hour, minute, expected) => {
  expect(setTimeOfDay(now, hour, minute)).toEqual(expected);
});

test('a due time in the past is refused', () => {
  expect(validateDueTime(new Date(2027, 0, 31, 9).toISOString(), now.getTime(), t)).toBe(
    'That time has passed'
  );
});

test('the due time is optional', () => {
  expect(validateDueTime('', now.getTime(), t)).toBeUndefined();
});

test.each([
  ['en', new Date(2027, 0, 31, 17), 'Today 17:00'],
  ['en', new Date(2027, 1, 1, 8), 'Tomorrow 08:00'],
  ['th', new Date(2027, 1, 2, 8), '2 ก.พ. 2570 08:00 น.'],
] as const)('in %s, %s reads "%s"', (language, dueTime, expected) => {
  expect(formatDueTime(dueTime, now, createI18n(language).t)).toBe(expected);
});

test.each([
  [0.2, 'Overdue 1 min'],
  [59, 'Overdue 59 min'],
  [150, 'Overdue 2 h'],
  [3000, 'Overdue 2 d'],
])('%d minutes after the due time reads "%s"', (minutes, expected) => {
  expect(formatOverdue(now.toISOString(), now.getTime() + minutes * 60_000, t)).toBe(expected);
});
