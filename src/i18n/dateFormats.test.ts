import { createI18n } from './createI18n';
import { formatDateTime, formatDayLabel, formatListTime } from './dateFormats';

const now = new Date('2027-01-10T09:41:00+07:00');

test.each([
  ['th', '10 ม.ค. 2570 00:30'],
  ['en', '10 Jan 2027 00:30'],
] as const)('formats a UTC time for Bangkok in %s', (language, expected) => {
  expect(formatDateTime(new Date('2027-01-09T17:30:00Z'), createI18n(language).t)).toBe(expected);
});

test.each([
  ['2027-01-10T00:00:00+07:00', 'Today'],
  ['2027-01-09T23:59:00+07:00', 'Yesterday'],
  ['2027-01-08T12:00:00+07:00', '8 Jan 2027'],
])('labels the day of %s as %s', (time, expected) => {
  expect(formatDayLabel(new Date(time), now, createI18n('en').t)).toBe(expected);
});

test.each([
  ['2027-01-10T09:05:00+07:00', '09:05'],
  ['2027-01-09T23:59:00+07:00', 'Yesterday'],
  ['2027-01-08T12:00:00+07:00', 'Fri'],
  ['2027-01-03T12:00:00+07:00', '3 Jan'],
  ['2026-12-31T12:00:00+07:00', '31 Dec 2026'],
])('shortens %s to %s in a list', (time, expected) => {
  expect(formatListTime(new Date(time), now, createI18n('en').t)).toBe(expected);
});
