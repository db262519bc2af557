import { splitSnippet } from './snippets';

test('splits unspaced Thai text around the match', () => {
  expect(splitSnippet({ text: 'พรุ่งนี้เทคอนกรีตชั้นสาม', start: 10, length: 7 })).toEqual({
    before: 'พรุ่งนี้เท',
    match: 'คอนกรีต',
    after: 'ชั้นสาม',
  });
});

test('counts offsets in UTF-16 code units', () => {
  expect(splitSnippet({ text: '🚧 crane lift', start: 3, length: 5 }).match).toBe('crane');
});

test('replaces line breaks without shifting the match', () => {
  expect(splitSnippet({ text: 'Gate\r\ncrane', start: 6, length: 5 })).toEqual({
    before: 'Gate  ',
    match: 'crane',
    after: '',
  });
});
