/** Returns the device's IANA time zone, in which the server writes times for the user. */
export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}
