import { getCountryCallingCode, parsePhoneNumberFromString } from 'libphonenumber-js/min';

import { convertThaiDigits } from '../i18n/digits';

/** The picker's countries. A number from any other country is typed with its `+` prefix. */
export const phoneCountries = ['TH', 'MM', 'KH', 'LA', 'VN', 'MY', 'SG', 'CN', 'JP'] as const;

export type PhoneCountry = (typeof phoneCountries)[number];

export interface PhoneInput {
  country: PhoneCountry;
  /** The number exactly as typed. */
  text: string;
}

export const emptyPhoneInput: PhoneInput = { country: 'TH', text: '' };

function parsePhoneInput({ country, text }: PhoneInput) {
  return parsePhoneNumberFromString(convertThaiDigits(text), country);
}

/** Returns E.164, or the typed text when it cannot be parsed. The server decides what is valid. */
export function convertToE164(input: PhoneInput): string {
  return parsePhoneInput(input)?.number ?? input.text.trim();
}

/** `TH +66`. An international prefix in the text takes precedence over the selected country. */
export function formatCountryPrefix(input: PhoneInput): string {
  const country = parsePhoneInput(input)?.country ?? input.country;
  return `${country} +${getCountryCallingCode(country)}`;
}

/** Formats an E.164 number: `081 234 5678` in Thailand, international format elsewhere. */
export function formatPhoneNumber(e164: string): string {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber) return e164;
  return phoneNumber.country === 'TH'
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** For `useFormSubmit`: the error codes that belong beside a field named `phone`. */
export const phoneErrorFields = {
  phone_invalid: 'phone',
  phone_too_short: 'phone',
  phone_too_long: 'phone',
  phone_not_mobile: 'phone',
  phone_taken: 'phone',
} as const;
