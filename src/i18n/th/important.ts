import type { important as english } from '../en/important';
import type { Translation } from '../translation';

export const important: Translation<typeof english> = {
  label: 'สำคัญ',
  confirm: 'รับทราบ',
  youConfirmed: 'คุณรับทราบแล้ว',
  confirmationQueued: 'กดรับทราบแล้ว กำลังรอส่ง',
  progress: 'รับทราบแล้ว {{confirmedCount}}/{{recipientCount}}',
  markedBy: '{{name}} ตั้งเป็นข้อความสำคัญ',
  markTitle: 'ตั้งเป็นข้อความสำคัญไหม',
  markMessage: 'ระบบจะเตือนคนอื่นในแชททุก 15 นาทีจนกว่าจะกดรับทราบ แม้ปิดแจ้งเตือนไว้ก็ตาม เมื่อตั้งแล้วจะยกเลิกไม่ได้',
  composerTitle: 'ข้อความสำคัญ',
  composerHint: 'เตือนทุก 15 นาทีจนกว่าจะรับทราบ',
  cancel: 'ส่งเป็นข้อความธรรมดา',
  exhausted_other: 'เตือนครบแล้ว เหลือ {{count}} คนที่ยังไม่รับทราบ',
  remindAgain: 'เตือนอีกรอบ',
  reminded: 'ส่งเตือนแล้ว',
  list: {
    unconfirmed: 'ยังไม่รับทราบ · {{count}} คน',
    confirmed: 'รับทราบแล้ว · {{count}} คน',
    notReminded: 'ยังไม่ได้เตือนซ้ำ',
    reminderCount_other: 'เตือนแล้ว {{count}} ครั้ง',
    arrived: 'ส่งถึงเมื่อ {{time}}',
    empty: 'ไม่มีใครในแชทนี้ที่ต้องรับทราบ',
  },
};
