import type { checklist as english } from '../en/checklist';
import type { Translation } from '../translation';

export const checklist: Translation<typeof english> = {
  title: 'เช็กลิสต์',
  progress: 'เสร็จ {{doneCount}} จาก {{total}} รายการ',
  allDone: 'เสร็จครบแล้ว',
  offlineWithUnsent_other: 'ออฟไลน์ จะส่ง {{count}} รายการเมื่อมีสัญญาณ',
  dragHint: 'กดค้างที่จุดเพื่อย้าย หรือแตะเพื่อดูตัวเลือก',
  empty: {
    title: 'ยังไม่มีรายการ',
    adminMessage: 'เพิ่มสิ่งที่ต้องตรวจ ให้ทุกคนช่วยกันติ๊ก',
    memberMessage: 'รายการจะแสดงที่นี่เมื่อแอดมินเพิ่ม',
  },
  item: {
    label: 'รายการ',
    hint: 'เช่น ตรวจระยะเหล็กเสริม',
    required: 'กรอกสิ่งที่ต้องตรวจ',
    add: 'เพิ่มรายการ',
    addAnother: 'บันทึกและเพิ่มต่อ',
    added: 'เพิ่ม “{{text}}” แล้ว',
    edit: 'แก้ไขรายการ',
    options: 'ตัวเลือกของ {{text}}',
    photo: 'รูปของ {{text}}',
    queued: 'รอส่ง',
    photoTicks: 'เมื่อแนบรูป รายการนี้จะถูกติ๊กด้วย',
    photoLocked: 'เปลี่ยนรูปได้เฉพาะคนที่ติ๊กรายการนี้',
    viewPhoto: 'ดูรูป',
    photoRecovered: 'แนบรูปที่ถ่ายไว้ให้แล้ว',
    moveUp: 'เลื่อนขึ้น',
    moveDown: 'เลื่อนลง',
    moved: 'ย้ายไปลำดับที่ {{position}} จาก {{total}}',
  },
  untick: {
    title: 'เอาติ๊กออกไหม',
    message: 'ชื่อผู้ติ๊ก เวลา และรูปของ “{{text}}” จะถูกลบ',
    confirm: 'เอาติ๊กออก',
  },
  removePhoto: { title: 'ลบรูปนี้ไหม', message: '“{{text}}” จะยังติ๊กอยู่เหมือนเดิม' },
  delete: {
    action: 'ลบรายการ',
    title: 'ลบรายการนี้ไหม',
    message: '“{{text}}” จะถูกลบสำหรับทุกคน',
  },
  reset: {
    action: 'เริ่มเช็กลิสต์รอบใหม่',
    title: 'เริ่มรอบใหม่ไหม',
    message: 'ทุกรายการจะกลับเป็นยังไม่ติ๊ก ผลของรอบนี้จะเก็บไว้ในบันทึกงาน',
    confirm: 'เริ่มรอบใหม่',
  },
  refusedTick: { title: 'ไม่ได้บันทึก: {{text}}', dismiss: 'ปิด' },
};
