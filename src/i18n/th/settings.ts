import type { settings as english } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof english> = {
  title: 'การตั้งค่า',
  editName: 'แก้ไขชื่อ',
  language: 'ภาษา',
  theme: 'ธีม',
  themes: { system: 'ตามระบบ', light: 'สว่าง', dark: 'มืด' },
  lightThemeHint: 'อ่านง่ายที่สุดเมื่ออยู่กลางแดด',
};
