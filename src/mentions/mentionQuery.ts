import { LIMITS } from '../api/limits';
import type { Room } from '../api/types';
import type { MentionedText, TextRange } from './mentionRanges';

/** An `@` after one of these is part of an email address. Thai needs no space before a mention. */
const EMAIL_CHARACTER = /[\w.+-]/;

export interface MentionQuery extends TextRange {
  /** What follows the `@`, up to the caret. */
  name: string;
}

/** Returns the unfinished mention that ends at `caret`. */
export function findMentionQuery(
  { text, mentions }: MentionedText,
  caret: number
): MentionQuery | undefined {
  const start = text.slice(0, caret).lastIndexOf('@');
  if (start < 0 || EMAIL_CHARACTER.test(text.charAt(start - 1))) return undefined;
  if (mentions.some(mention => mention.start < caret && start < mention.start + mention.length)) {
    return undefined;
  }
  const name = text.slice(start + 1, caret);
  if (name.length > LIMITS.displayNameMaxLength || /^\s|\n/.test(name)) return undefined;
  return { start, end: caret, name };
}

export function canMentionEveryone(room: Room): boolean {
  return room.role === 'admin' || room.memberCount <= LIMITS.everyoneMentionMaxMembers;
}
