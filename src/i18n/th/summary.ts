import type { summary as english } from '../en/summary';
import type { Translation } from '../translation';

export const summary: Translation<typeof english> = {
  title: 'สรุปด้วย AI',
  rangeLabel: 'ช่วงที่จะสรุป',
  ranges: {
    since_read: 'ที่ยังไม่ได้อ่าน',
    last_100: '100 ข้อความ',
    last_300: '300 ข้อความ',
    last_500: '500 ข้อความ',
  },
  messages: 'ล่าสุด',
  unreadCount: '{{count, unreadCount}} ข้อความ',
  nothingUnread: 'อ่านครบแล้ว',
  messageCount_other: '{{count}} ข้อความ',
  intro: { title: 'ตามเรื่องทันในนาทีเดียว', message: 'ดูประเด็นสำคัญของแชทนี้ สรุปนี้เห็นเฉพาะคุณ' },
  pending: { title: 'กำลังสรุป', message: 'อาจใช้เวลาถึง 2 นาที' },
  failed: { title: 'ยังไม่มีสรุป', message: 'สรุปไม่สำเร็จ ไม่เสียสิทธิ์' },
  heading: 'สรุป',
  disclaimer: 'AI อาจสรุปผิดได้ ควรตรวจเวลาและเรื่องความปลอดภัยในแชท',
  generate: 'สรุปแชท',
  regenerate: 'สรุปใหม่',
  copy: 'คัดลอกสรุป',
  remaining: 'เหลือ {{count}} จาก 10 ครั้งใน 24 ชั่วโมง',
  nextInHours_other: 'สรุปใหม่ได้ในอีกประมาณ {{count}} ชั่วโมง',
  nextInMinutes_other: 'สรุปใหม่ได้ในอีก {{count}} นาที',
  offline: { title: 'การสรุปต้องใช้อินเทอร์เน็ต', message: 'หน้านี้จะเปิดเองเมื่อมีสัญญาณ' },
  notConfigured: {
    title: 'ยังไม่ได้เปิดใช้การสรุป',
    message: 'แจ้งผู้ดูแลระบบของบริษัทเพื่อเปิดใช้งาน',
  },
};
