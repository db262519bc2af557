import { convertThaiDigits } from '../i18n/digits';

export const SMS_CODE_LENGTH = 6;

/** Keeps the first six digits of typed or pasted `text`. */
export function normalizeSmsCode(text: string): string {
  return convertThaiDigits(text).replace(/\D/g, '').slice(0, SMS_CODE_LENGTH);
}
