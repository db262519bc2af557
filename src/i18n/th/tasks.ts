import type { tasks as english } from '../en/tasks';
import type { Translation } from '../translation';

export const tasks: Translation<typeof english> = {
  tabLabel: 'งาน มี {{taskCount}} รายการรอคุณ',
  groups: {
    for_me: 'งานของฉัน',
    waiting: 'รอคนอื่น',
  },
  attachments: 'ไฟล์แนบในแชท: {{summary}}',
  refused: {
    message: 'ข้อความของคุณ',
    edit: 'ข้อความที่คุณแก้ไข',
  },
  empty: {
    for_me: {
      title: 'ไม่มีงานค้าง',
      message: 'เรื่องที่รอคุณรับทราบ รับงาน ปิดงาน หรืออนุมัติ จะมาอยู่ที่นี่',
    },
    waiting: {
      title: 'ไม่มีเรื่องที่รอใครอยู่',
      message: 'ส่งมอบงาน ขออนุมัติ หรือส่งข้อความสำคัญในแชท แล้วติดตามได้ที่นี่',
    },
  },
  openChats: 'ไปที่แชท',
};
