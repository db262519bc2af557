import type { editing as english } from '../en/editing';
import type { Translation } from '../translation';

export const editing: Translation<typeof english> = {
  title: 'แก้ไขข้อความ',
  cancel: 'ยกเลิกการแก้ไข',
  save: 'บันทึกการแก้ไข',
  label: 'แก้ไขแล้ว',
  refused: 'แก้ไขไม่สำเร็จ {{reason}}',
  unsaved: 'ข้อความที่กำลังแก้ไขยังไม่ได้บันทึก',
  discard: 'ทิ้งการแก้ไข',
};
