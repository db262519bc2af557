import type { cards as english } from '../en/cards';
import type { Translation } from '../translation';

export const cards: Translation<typeof english> = {
  types: {
    handover: 'ส่งมอบงาน',
    approval: 'ขออนุมัติ',
    important: 'สำคัญ',
    checklist: 'เช็กลิสต์',
  },
  states: {
    open: 'รอรับงาน',
    accepted: 'กำลังทำ',
    declined: 'ไม่รับงาน',
    done: 'เสร็จแล้ว',
    cancelled: 'ยกเลิกแล้ว',
    pending: 'รออนุมัติ',
    approved: 'อนุมัติแล้ว',
    rejected: 'ไม่อนุมัติ',
    withdrawn: 'ถอนคำขอแล้ว',
    unconfirmed: 'รับทราบยังไม่ครบ',
    confirmed: 'รับทราบครบแล้ว',
    incomplete: 'ติ๊กไม่ครบ',
    completed: 'ติ๊กครบแล้ว',
  },
  showMore: 'ดูเพิ่มเติม',
  showLess: 'ย่อลง',
  queued: 'รอส่ง',
  notSent: 'ส่งไม่สำเร็จ',
  refused: 'บันทึก “{{action}}” ไม่สำเร็จ {{reason}}',
  tick: 'ติ๊กรายการ',
  edit: 'แก้ไข',
  dismiss: 'ทิ้งรายการนี้',
  summarize: 'สรุปแชทนี้',
  form: {
    clear: 'ล้างฟอร์ม',
    clearTitle: 'ล้างฟอร์มนี้ไหม',
    clearMessage: 'ข้อความที่พิมพ์และไฟล์ที่แนบไว้จะหายไป',
    removeFile: 'เอา {{name}} ออก',
    tooManyFiles: 'แนบได้ไม่เกิน {{limit}} รายการ ส่วนที่เกินไม่ได้แนบไป',
  },
  members: {
    search: 'ค้นหาสมาชิก',
    noMatch: 'ไม่พบสมาชิกชื่อนี้',
    empty: 'ไม่มีสมาชิกคนอื่นให้เลือกในแชทนี้',
  },
};
