import { createI18n } from '../i18n/createI18n';
import { describeConfirmation } from './confirmationText';

const { t } = createI18n('en');
const confirmedAt = new Date(2027, 0, 10, 9, 20).toISOString();

test('an unconfirmed recipient shows the reminder count', () => {
  expect(describeConfirmation({ userId: 'u2', reminderCount: 3 }, t)).toBe('Reminded 3 times');
});

test('a prompt confirmation shows one time', () => {
  const confirmation = { userId: 'u2', reminderCount: 0, confirmedAt, receivedAt: confirmedAt };

  expect(describeConfirmation(confirmation, t)).toBe('10 Jan 2027 09:20');
});

test('a confirmation made without signal also shows its arrival', () => {
  const receivedAt = new Date(2027, 0, 10, 9, 50).toISOString();

  expect(describeConfirmation({ userId: 'u2', reminderCount: 0, confirmedAt, receivedAt }, t)).toBe(
    '10 Jan 2027 09:20\nArrived 10 Jan 2027 09:50'
  );
});
