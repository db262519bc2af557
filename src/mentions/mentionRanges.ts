import type { Mention } from '../api/types';

/** The `userId` of a mention of all members. */
export const EVERYONE = 'everyone';

/** Text with its mentions in text order. Ranges count UTF-16 code units. */
export interface MentionedText {
  text: string;
  mentions: Mention[];
}

export interface TextRange {
  start: number;
  end: number;
}

interface TextEdit {
  start: number;
  removedLength: number;
  insertedLength: number;
}

/** Moves the mentions after `edit`, and drops those whose text it changes. */
function shiftMentions(mentions: Mention[], edit: TextEdit): Mention[] {
  const offset = edit.insertedLength - edit.removedLength;
  return mentions.flatMap(mention => {
    if (mention.start + mention.length <= edit.start) return [mention];
    if (mention.start < edit.start + edit.removedLength) return [];
    return [{ ...mention, start: mention.start + offset }];
  });
}

/**
 * Returns the smallest edits that turn `before` into `after`. Repeated characters allow several
 * positions; the one at `selection` comes first.
 */
function findEdits(before: string, after: string, selection: TextRange): TextEdit[] {
  const sharedLength = Math.min(before.length, after.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && before[prefixLength] === after[prefixLength]) {
    prefixLength++;
  }
  let suffixLength = 0;
  while (
    suffixLength < sharedLength &&
    before[before.length - 1 - suffixLength] === after[after.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }

  const keptLength = Math.min(prefixLength + suffixLength, sharedLength);
  const removedLength = before.length - keptLength;
  const insertedLength = after.length - keptLength;
  const minStart = keptLength - suffixLength;
  const selectedStart = Math.min(Math.max(selection.end - removedLength, minStart), prefixLength);
  return [selectedStart, minStart, prefixLength].map(start => ({
    start,
    removedLength,
    insertedLength,
  }));
}

/**
 * Returns the mentions and the caret after an input's text became `text`. `selection` only breaks
 * ties, because platforms differ in whether they report it before or after the text.
 */
export function applyTextChange(previous: MentionedText, text: string, selection: TextRange) {
  return findEdits(previous.text, text, selection)
    .map(edit => ({
      text,
      mentions: shiftMentions(previous.mentions, edit),
      caret: edit.start + edit.insertedLength,
    }))
    .reduce((best, next) => (next.mentions.length > best.mentions.length ? next : best));
}

/** Replaces `range` with a mention of `userId` and a space. */
export function insertMention(
  previous: MentionedText,
  { start, end }: TextRange,
  { userId, name }: { userId: string; name: string }
) {
  const insertedText = `@${name} `;
  const edit = { start, removedLength: end - start, insertedLength: insertedText.length };
  const mention = { userId, start, length: insertedText.length - 1 };
  return {
    text: previous.text.slice(0, start) + insertedText + previous.text.slice(end),
    mentions: [...shiftMentions(previous.mentions, edit), mention].sort(
      (first, second) => first.start - second.start
    ),
    caret: start + insertedText.length,
  };
}

export function trimMentionedText({ text, mentions }: MentionedText): MentionedText {
  const removedLength = text.length - text.trimStart().length;
  return {
    text: text.trim(),
    mentions: shiftMentions(mentions, { start: 0, removedLength, insertedLength: 0 }),
  };
}
