import type { notifications as english } from '../en/notifications';
import type { Translation } from '../translation';

export const notifications: Translation<typeof english> = {
  title: 'การแจ้งเตือน',
  on: 'เปิด',
  off: 'ปิด',
  offTitle: 'การแจ้งเตือนปิดอยู่',
  offMessage: 'คุณอาจพลาดข้อความสำคัญ',
  settings: 'ไปที่ตั้งค่า',
  batteryTitle: 'รับข้อความให้ทันเวลา',
  batteryMessage: 'โหมดประหยัดแบตอาจทำให้ข้อความมาช้าตอนปิดหน้าจอ อนุญาตให้แอปทำงานเบื้องหลังได้',
  batteryHint: 'ปิดการประหยัดแบตสำหรับแอปนี้',
  notNow: 'ไว้ทีหลัง',
  allow: 'อนุญาต',
};
