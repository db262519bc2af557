import { filterByName } from './nameSearch';

test.each([
  ['case and outer spaces', 'Tower B', '  tOWER '],
  ['word order', 'Tower B structure', 'structure tower'],
  ['Thai digits', 'ชั้นที่ ๒', 'ชั้นที่ 2'],
  ['a decomposed sara am', 'ปั๊ม\u0E19\u0E4D\u0E49\u0E32', 'น้ำ'],
  ['a zero-width space', 'คอน\u200Bกรีต', 'คอนกรีต'],
])('ignores %s', (_difference, name, query) => {
  expect(filterByName([name], query, String)).toEqual([name]);
});

test('distinguishes Thai tone marks', () => {
  expect(filterByName(['ข้าว'], 'ขาว', String)).toEqual([]);
});

test('matches pattern characters literally', () => {
  expect(filterByName(['Tower B', 'M&E (L12)'], '(', String)).toEqual(['M&E (L12)']);
});
