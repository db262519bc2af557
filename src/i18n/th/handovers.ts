import type { handovers as english } from '../en/handovers';
import type { Translation } from '../translation';

export const handovers: Translation<typeof english> = {
  you: 'คุณ',
  form: {
    screenTitle: 'ส่งมอบงาน',
    title: 'ชื่องาน',
    titlePlaceholder: 'เช่น ถอดแบบหล่อ ชั้น 11',
    titleRequired: 'กรุณาใส่ชื่องาน',
    assignee: 'ผู้รับงาน',
    assigneePlaceholder: 'เลือกสมาชิก',
    assigneeRequired: 'กรุณาเลือกผู้รับงาน',
    details: 'รายละเอียด (ไม่บังคับ)',
    detailsPlaceholder: 'ทำถึงไหนแล้ว เหลืออะไร ต้องระวังอะไร',
    photos: 'รูปหน้างาน',
    submit: 'ส่งงานต่อ',
  },
  due: {
    label: 'กำหนดเสร็จ',
    none: 'ไม่กำหนด',
    value: '{{day}} {{time}} น.',
    set: 'กำหนดเป็น {{time}}',
    remove: 'ไม่กำหนดเวลา',
    past: 'เวลานี้ผ่านไปแล้ว',
    day: 'วัน',
    time: 'เวลา',
    hour: {
      label: 'นาฬิกา',
      earlier: 'ลด 1 ชั่วโมง',
      later: 'เพิ่ม 1 ชั่วโมง',
    },
    minute: {
      label: 'นาที',
      earlier: 'ลด 15 นาที',
      later: 'เพิ่ม 15 นาที',
    },
  },
  overdue: {
    minutes: 'เลยกำหนด {{minutes}} นาที',
    hours: 'เลยกำหนด {{hours}} ชม.',
    days: 'เลยกำหนด {{days}} วัน',
  },
  actions: {
    accept: 'รับงาน',
    decline: 'ไม่รับงาน',
    complete: 'แจ้งงานเสร็จ',
    reassign: 'เปลี่ยนคน',
    cancel: 'ยกเลิกงาน',
  },
  steps: {
    create: '{{name}}ส่งงานให้{{assignee}}',
    accept: '{{name}}รับงานแล้ว',
    decline: '{{name}}ไม่รับงาน',
    complete: '{{name}}แจ้งว่างานเสร็จแล้ว',
    reassign: '{{name}}เปลี่ยนผู้รับงานเป็น{{assignee}}',
    cancel: '{{name}}ยกเลิกงาน',
    leave: '{{name}}ออกจากแชท',
  },
  showHistory: 'ดูประวัติ {{stepCount}} รายการ',
  hideHistory: 'ซ่อนประวัติ',
  decline: {
    title: 'ไม่รับงานนี้',
    note: 'เหตุผล',
    placeholder: 'เช่น ติดงานชั้น 9 ถึง 18:00 น.',
    required: 'กรุณาบอกเหตุผล ผู้ส่งจะได้หาคนอื่นมารับงาน',
  },
  complete: {
    title: 'ปิดงาน',
    photos: 'รูปงานที่เสร็จ (ไม่บังคับ)',
    note: 'หมายเหตุ (ไม่บังคับ)',
    placeholder: 'สิ่งที่ผู้ส่งงานควรรู้',
  },
  cancellation: {
    title: 'ยกเลิกงานนี้ไหม',
    message: 'งาน “{{title}}” จะถูกปิด และยังดูย้อนหลังได้ในบันทึกงาน',
    confirm: 'ยืนยันยกเลิกงาน',
  },
  reassignment: {
    title: 'ส่งงานให้ {{name}} ไหม',
    message: 'ผู้รับคนใหม่จะได้รับแจ้งให้กดรับงาน “{{title}}”',
    confirm: 'ส่งงาน',
  },
};
