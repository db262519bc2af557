import { createRoom } from '../../dev/testing/fixtures';
import { canMentionEveryone, findMentionQuery } from './mentionQuery';

test.each([
  ['@', ''],
  ['ask @Pim Wa', 'Pim Wa'],
  ['ฝาก@สม', 'สม'],
  ['lek@example', undefined],
  ['meet @ 14:00', undefined],
  ['@Pim\nnext line', undefined],
  ['no mention', undefined],
])('the query at the end of %j is %j', (text, expectedName) => {
  expect(findMentionQuery({ text, mentions: [] }, text.length)?.name).toBe(expectedName);
});

test('a finished mention is not a query', () => {
  const mentions = [{ userId: 'u2', start: 0, length: 4 }];

  expect(findMentionQuery({ text: '@Lek ', mentions }, 5)).toBeUndefined();
});

test('the query ends at the caret', () => {
  expect(findMentionQuery({ text: '@Le is here', mentions: [] }, 3)).toEqual({
    start: 0,
    end: 3,
    name: 'Le',
  });
});

test.each([
  ['member', 50, true],
  ['member', 51, false],
  ['admin', 51, true],
] as const)(
  'for the role %s among %i members, "everyone" is allowed: %s',
  (role, memberCount, expected) => {
    expect(canMentionEveryone(createRoom({ role, memberCount }))).toBe(expected);
  }
);
