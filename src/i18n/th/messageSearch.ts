import type { messageSearch as english } from '../en/messageSearch';
import type { Translation } from '../translation';

export const messageSearch: Translation<typeof english> = {
  label: 'ค้นหาแชทและข้อความ',
  roomLabel: 'ค้นหาในแชทนี้',
  chats: 'แชท',
  messages: 'ข้อความ',
  promptTitle: 'ค้นหาข้อความ',
  promptMessage: 'พิมพ์บางส่วนของข้อความหรือชื่อไฟล์',
  emptyTitle: 'ไม่พบสิ่งที่ค้นหา',
  emptyMessage: 'ลองตรวจตัวสะกด หรือใช้คำที่สั้นลง',
  noMessages: 'ไม่พบข้อความที่ตรงกัน',
  offlineTitle: 'ไม่มีสัญญาณ',
  offlineMessage: 'ต้องต่อเน็ตจึงจะค้นหาข้อความได้ ผลจะขึ้นเองเมื่อมีสัญญาณ',
};
