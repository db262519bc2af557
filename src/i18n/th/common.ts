import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'Nangan',
  back: 'ย้อนกลับ',
  cancel: 'ยกเลิก',
  close: 'ปิด',
  save: 'บันทึก',
  delete: 'ลบ',
  retry: 'ลองอีกครั้ง',
  loading: 'กำลังโหลด',
  loadFailed: 'โหลดข้อมูลไม่สำเร็จ',
  clearSearch: 'ล้างคำค้นหา',
  showPassword: 'แสดงรหัสผ่าน',
  hidePassword: 'ซ่อนรหัสผ่าน',
  offline: 'ออฟไลน์ กำลังรอสัญญาณ',
  offlineWithUnsent_other: 'ออฟไลน์ มี {{count}} ข้อความรอส่ง',
  storageFailure: 'พื้นที่ในเครื่องเต็ม ข้อความที่ยังไม่ได้ส่งอาจหายหากปิดแอป',
  discardTitle: 'ทิ้งการแก้ไขใช่ไหม',
  discard: 'ทิ้งการแก้ไข',
  tabs: { chats: 'แชท', contacts: 'รายชื่อ', settings: 'ตั้งค่า' },
};
