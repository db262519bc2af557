const THAI_ZERO_CHAR_CODE = 0x0e50;

/** Replaces Thai digits (U+0E50 to U+0E59) with ASCII digits and keeps every other character. */
export function convertThaiDigits(text: string): string {
  return text.replace(/[๐-๙]/g, digit => String(digit.charCodeAt(0) - THAI_ZERO_CHAR_CODE));
}
