import { splitText } from './textSegments';

test('a text is split at its links and mentions in text order', () => {
  const link = { start: 2, length: 6, url: 'https://a.test', verdict: 'unknown' } as const;
  const mention = { userId: 'u2', start: 9, length: 4 };

  expect(splitText({ text: 'ดูa.test @Lek', mentions: [mention], links: [link] })).toEqual([
    { start: 0, text: 'ดู' },
    { start: 2, text: 'a.test', link },
    { start: 8, text: ' ' },
    { start: 9, text: '@Lek', mention },
  ]);
});

test('a message without text has no segments', () => {
  expect(splitText({})).toEqual([]);
});
