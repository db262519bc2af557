import fc from 'fast-check';

import {
  applyTextChange,
  insertMention,
  trimMentionedText,
  type MentionedText,
} from './mentionRanges';

const LEK = { userId: 'u2', name: 'Lek' };
const EMPTY: MentionedText = { text: '', mentions: [] };

function createCaret(index: number) {
  return { start: index, end: index };
}

function getMentionedTexts({ text, mentions }: MentionedText) {
  return mentions.map(({ start, length }) => text.slice(start, start + length));
}

test('a range counts UTF-16 code units', () => {
  const result = insertMention({ text: '👷 ดู @l', mentions: [] }, { start: 6, end: 8 }, LEK);

  expect(result).toEqual({
    text: '👷 ดู @Lek ',
    mentions: [{ userId: 'u2', start: 6, length: 4 }],
    caret: 11,
  });
});

test('an edit inside a mention turns it into plain text', () => {
  const draft = insertMention(EMPTY, createCaret(0), LEK);

  expect(applyTextChange(draft, '@Lk ', createCaret(3)).mentions).toEqual([]);
});

test.each([0, 1])('typing @ before a mention moves it, with the caret reported at %i', caret => {
  const draft = insertMention(EMPTY, createCaret(0), LEK);

  expect(applyTextChange(draft, '@@Lek ', createCaret(caret)).mentions).toEqual([
    { userId: 'u2', start: 1, length: 4 },
  ]);
});

test.each([
  [{ start: 0, end: 5 }, 'u3'],
  [{ start: 5, end: 10 }, 'u2'],
])('deleting %j of two equal names keeps the mention of %s', (selection, userId) => {
  const first = insertMention(EMPTY, createCaret(0), LEK);
  const both = insertMention(first, createCaret(5), { userId: 'u3', name: 'Lek' });

  expect(applyTextChange(both, '@Lek ', selection).mentions).toEqual([
    { userId, start: 0, length: 4 },
  ]);
});

test('trimming moves the ranges with the text', () => {
  const draft = insertMention({ text: ' \n', mentions: [] }, createCaret(2), LEK);

  expect(trimMentionedText(draft)).toEqual({
    text: '@Lek',
    mentions: [{ userId: 'u2', start: 0, length: 4 }],
  });
});

describe('for any edit', () => {
  const text = fc.string({
    unit: fc.constantFrom('@', 'L', 'e', 'k', ' ', 'ดู', '👷'),
    maxLength: 6,
  });
  const name = fc.constantFrom('Lek', 'Le', 'เล็ก 👷', '@L');
  const drafts = fc.array(fc.tuple(text, name), { maxLength: 4 }).map(parts =>
    parts.reduce<MentionedText>((draft, [prefix, userId]) => {
      const extended = { ...draft, text: draft.text + prefix };
      return insertMention(extended, createCaret(extended.text.length), { userId, name: userId });
    }, EMPTY)
  );
  const edits = fc
    .tuple(drafts, fc.nat(), fc.nat(8), text)
    .map(([draft, index, length, inserted]) => {
      const start = index % (draft.text.length + 1);
      const end = Math.min(start + length, draft.text.length);
      const nextText = draft.text.slice(0, start) + inserted + draft.text.slice(end);
      return { draft, start, end, result: applyTextChange(draft, nextText, { start, end }) };
    });
  const options = { seed: 2570, numRuns: 2000 };

  test('each remaining range covers the name of its user', () => {
    fc.assert(
      fc.property(edits, ({ result }) => {
        expect(getMentionedTexts(result)).toEqual(
          result.mentions.map(({ userId }) => `@${userId}`)
        );
      }),
      options
    );
  });

  test('no mention outside the edited range is lost', () => {
    fc.assert(
      fc.property(edits, ({ draft, start, end, result }) => {
        const untouched = draft.mentions.filter(
          mention => mention.start + mention.length <= start || mention.start >= end
        );
        expect(result.mentions.length).toBeGreaterThanOrEqual(untouched.length);
      }),
      options
    );
  });
});
