import type { records as english } from '../en/records';
import type { Translation } from '../translation';

export const records: Translation<typeof english> = {
  title: 'บันทึกงาน',
  type: 'ประเภท',
  state: 'สถานะ',
  allTypes: 'ทุกประเภท',
  allStates: 'ทุกสถานะ',
  emptyTitle: 'ยังไม่มีบันทึกงาน',
  emptyMessage: 'เช็กลิสต์ที่จบรอบแล้ว งานที่ส่งมอบ คำขออนุมัติ และข้อความสำคัญ จะเก็บไว้ที่นี่',
  noMatch: 'ไม่พบบันทึกที่ตรงกับตัวกรอง',
  clearFilters: 'ล้างตัวกรอง',
  checklistTitle: 'เสร็จ {{doneCount}} จาก {{itemCount}} รายการ',
  notTicked: 'ไม่ได้ติ๊ก',
  showInChat: 'ดูในแชท',
  messageDeleted: 'ข้อความถูกลบแล้ว แต่ยังเก็บผลพิจารณาไว้',
  export: 'ส่งออกไฟล์ CSV',
  fileName: 'บันทึกงาน {{room}} {{date}}',
};
