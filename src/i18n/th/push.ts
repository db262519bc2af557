import type { push as english } from '../en/push';
import type { Translation } from '../translation';

export const push: Translation<typeof english> = {
  channels: {
    messages: 'ข้อความ',
    important: 'ข้อความสำคัญและการแท็กถึงคุณ',
    connection: 'การเชื่อมต่อเบื้องหลัง',
  },
  confirm: 'รับทราบ',
  serviceTitle: 'Nangan กำลังทำงาน',
  serviceBody: 'คุณจะได้รับข้อความแม้ไม่ได้เปิดแอป',
};
