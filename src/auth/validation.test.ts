import { createI18n } from '../i18n/createI18n';
import { validateDisplayName, validateNewPassword } from './validation';

const { t } = createI18n('en');

test.each([
  ['7 letters', 'a'.repeat(7), 'Use at least 8 characters.'],
  ['30 Thai letters', 'ก'.repeat(30), undefined],
  ['128 emoji', '👷'.repeat(128), undefined],
  ['129 letters', 'a'.repeat(129), 'Use 128 characters or fewer.'],
])('validates a new password of %s', (_description, password, expected) => {
  expect(validateNewPassword(password, t)).toBe(expected);
});

test.each([
  ['only spaces', '   ', 'Enter your name.'],
  ['40 emoji between spaces', ` ${'👷'.repeat(40)} `, undefined],
  ['41 letters', 'ก'.repeat(41), 'Use 40 characters or fewer.'],
])('validates a name of %s', (_description, name, expected) => {
  expect(validateDisplayName(name, t)).toBe(expected);
});
