import type { TFunction } from 'i18next';

import { ApiError, getErrorCode, type ApiErrorCode } from '../api/errors';

const SECONDS_PER_MINUTE = 60;

/** A code from a server newer than the app is reported as `internal_error`. */
export function translateErrorCode(code: ApiErrorCode, t: TFunction): string {
  return t([`errors.codes.${code}`, 'errors.codes.internal_error']);
}

function translateRetryDelay(delaySeconds: number, t: TFunction): string {
  return delaySeconds < SECONDS_PER_MINUTE
    ? t('errors.retryAfterSeconds', { count: delaySeconds })
    : t('errors.retryAfterMinutes', { count: Math.ceil(delaySeconds / SECONDS_PER_MINUTE) });
}

/** Returns the user-facing cause of `error`, or the cause for `fieldName` when it has one. */
export function getErrorMessage(error: unknown, t: TFunction, fieldName?: string): string {
  if (error instanceof ApiError) {
    const fieldCode = fieldName && error.fields[fieldName];
    if (fieldCode) return translateErrorCode(fieldCode, t);
    if (error.retryAfterSeconds) return translateRetryDelay(error.retryAfterSeconds, t);
  }
  return translateErrorCode(getErrorCode(error), t);
}
