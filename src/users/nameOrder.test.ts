import { sortByName } from './nameOrder';

test.each([
  ['th', ['เก่ง', 'สมชาย', 'Lek']],
  ['en', ['Lek', 'เก่ง', 'สมชาย']],
])('names are sorted in the order of %s', (language, expected) => {
  expect(sortByName(['สมชาย', 'Lek', 'เก่ง'], language, name => name)).toEqual(expected);
});
