import type { TFunction } from 'i18next';

import { countCodePoints, LIMITS } from '../api/limits';

// Each function returns a translated error, or undefined for a valid value. The server checks the
// same limits and also the format of the email.

function validateMaxLength(text: string, limit: number, t: TFunction): string | undefined {
  return countCodePoints(text) > limit ? t('errors.maxLength', { limit }) : undefined;
}

export function validateEmail(email: string, t: TFunction): string | undefined {
  if (email.trim() === '') return t('auth.emailRequired');
  return validateMaxLength(email.trim(), LIMITS.emailMaxLength, t);
}

export function validatePassword(password: string, t: TFunction): string | undefined {
  if (password === '') return t('auth.passwordRequired');
  return validateMaxLength(password, LIMITS.passwordMaxLength, t);
}

export function validateNewPassword(password: string, t: TFunction): string | undefined {
  const limit = LIMITS.passwordMinLength;
  if (countCodePoints(password) < limit) return t('errors.minLength', { limit });
  return validatePassword(password, t);
}

export function validateDisplayName(name: string, t: TFunction): string | undefined {
  if (name.trim() === '') return t('auth.nameRequired');
  return validateMaxLength(name.trim(), LIMITS.displayNameMaxLength, t);
}
