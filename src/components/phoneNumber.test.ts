import { convertToE164, formatCountryPrefix, formatPhoneNumber } from './phoneNumber';

test.each(['081-234-5678', '+66 81 234 5678', '+660812345678', '๐๘๑๒๓๔๕๖๗๘', ' 0812345678 '])(
  'converts "%s" to +66812345678',
  text => {
    expect(convertToE164({ country: 'TH', text })).toBe('+66812345678');
  }
);

test('reads a national number in the selected country', () => {
  expect(convertToE164({ country: 'MM', text: '09 421 234 567' })).toBe('+959421234567');
});

test('passes text that is not a number on for the server to refuse', () => {
  expect(convertToE164({ country: 'TH', text: ' lek ' })).toBe('lek');
});

test('shows the country of a pasted international number', () => {
  expect(formatCountryPrefix({ country: 'TH', text: '+91 98765 43210' })).toBe('IN +91');
});

test.each([
  ['+66812345678', '081 234 5678'],
  ['+6581234567', '+65 8123 4567'],
])('displays %s as %s', (e164, expected) => {
  expect(formatPhoneNumber(e164)).toBe(expected);
});
