import { createI18n } from '../i18n/createI18n';
import { describeQuotaDelay, getDefaultRange } from './summaryRules';

const { t } = createI18n('en');

test('unread messages are the default range', () => {
  expect(getDefaultRange(3, { range: 'last_300' })).toBe('since_read');
});

test('without unread messages the latest range is the default', () => {
  expect(getDefaultRange(0, { range: 'last_300' })).toBe('last_300');
});

test('an empty unread range is never the default', () => {
  expect(getDefaultRange(0, { range: 'since_read' })).toBe('last_100');
});

test.each([
  [1, 'in 1 minute.'],
  [3540, 'in 59 minutes.'],
  [3600, 'in about 1 hour.'],
  [86_390, 'in about 24 hours.'],
])('a quota delay of %i seconds reads "%s"', (delaySeconds, expected) => {
  expect(describeQuotaDelay(delaySeconds, t)).toContain(expected);
});
