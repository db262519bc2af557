import { getInitials } from './avatarAppearance';

test.each([
  ['เอกชัย', 1, 'อ'],
  ['ไพโรจน์', 1, 'พ'],
  ['กิตติ ศรีสุข', 1, 'ก'],
  ['งานระบบ ชั้น 12', 2, 'ง'],
  ['pim Wattana', 1, 'P'],
  ['Tower B structure', 2, 'TB'],
  ['M&E level 12', 2, 'ME'],
  ['👷 Lek', 1, 'L'],
  ['👷', 1, '👷'],
  ['', 1, ''],
])('the initials of "%s", at most %d, are "%s"', (name, maxCount, expected) => {
  expect(getInitials(name, maxCount)).toBe(expected);
});
