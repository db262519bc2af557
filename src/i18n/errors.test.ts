import { createApiError } from '../../dev/testing/fixtures';
import type { ErrorCode } from '../api/types';
import { createI18n } from './createI18n';
import { getErrorMessage } from './errors';

const { t } = createI18n('en');

test('prefers the cause of the named field', () => {
  const error = createApiError('validation_failed', { fields: { name: 'too_long' } });

  expect(getErrorMessage(error, t, 'name')).toBe('This is too long.');
});

test.each([
  [1, 'Too many tries. Try again in 1 second.'],
  [61, 'Too many tries. Try again in 2 minutes.'],
])('states a retry delay of %d seconds', (retryAfterSeconds, expected) => {
  expect(getErrorMessage(createApiError('rate_limited', { retryAfterSeconds }), t)).toBe(expected);
});

test.each([
  ['an exception', new TypeError('x is undefined')],
  ['an unknown code', createApiError('added_later' as ErrorCode)],
])('reports %s as an internal error', (_description, error) => {
  expect(getErrorMessage(error, t)).toBe(t('errors.codes.internal_error'));
});
