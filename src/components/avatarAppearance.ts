import { avatarColors } from '../theme';

const THAI_LEADING_VOWELS = /^[เแโใไ]+/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const THAI_CHARACTER = /[\u0E00-\u0E7F]/;

/**
 * Returns the first letter or digit of up to `maxCount` words in `name`.
 * A Thai name yields one initial: its first consonant, which follows any leading vowel.
 */
export function getInitials(name: string, maxCount: number): string {
  const initials = name
    .split(/[\s&]+/)
    .flatMap(word => word.replace(THAI_LEADING_VOWELS, '').match(LETTER_OR_DIGIT) ?? [])
    .slice(0, maxCount);
  const [firstInitial] = initials;
  if (firstInitial === undefined) return Array.from(name.trim())[0] ?? '';
  const text = initials.join('');
  return (THAI_CHARACTER.test(text) ? firstInitial : text).toUpperCase();
}

export function getAvatarColor(id: string): string | undefined {
  const hash = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColors[hash % avatarColors.length];
}
