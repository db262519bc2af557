import type { groups as english } from '../en/groups';
import type { Translation } from '../translation';

export const groups: Translation<typeof english> = {
  newGroup: 'สร้างกลุ่มใหม่',
  memberCount_other: 'สมาชิก {{count}} คน',
  members: 'สมาชิก',
  admin: 'แอดมิน',
  mute: 'ปิดแจ้งเตือน',
  name: {
    label: 'ชื่อกลุ่ม',
    hint: 'เช่น ชื่อไซต์ ชั้น หรือประเภทงาน',
    required: 'กรุณากรอกชื่อกลุ่ม',
    create: 'สร้างกลุ่ม',
    rename: 'เปลี่ยนชื่อกลุ่ม',
  },
  picker: {
    selectedCount: 'เลือกแล้ว {{count}} คน · สูงสุด {{limit}} คน',
    deselect: 'ไม่เลือก {{name}}',
    alreadyMember: 'อยู่ในกลุ่มแล้ว',
    full: 'กลุ่มเต็มแล้ว มีสมาชิกได้สูงสุด {{limit}} คน',
    next: 'ถัดไป',
    addMembers: 'เพิ่มสมาชิก',
    add: 'เพิ่มเข้ากลุ่ม',
  },
  promote: {
    action: 'ตั้งเป็นแอดมิน',
    title: 'ตั้ง {{name}} เป็นแอดมินไหม',
    message: 'แอดมินเพิ่มหรือนำสมาชิกออก ตั้งแอดมิน และเปลี่ยนชื่อกลุ่มได้',
  },
  demote: {
    action: 'ถอดจากแอดมิน',
    title: 'ถอด {{name}} จากแอดมินไหม',
    message: 'เขาจะยังเป็นสมาชิกของกลุ่มอยู่',
  },
  remove: {
    action: 'นำออกจากกลุ่ม',
    title: 'นำ {{name}} ออกจากกลุ่มไหม',
    message:
      'เขาจะเข้าแชทนี้และอ่านข้อความไม่ได้ทันที ลิงก์เชิญและคิวอาร์โค้ดของกลุ่มจะเปลี่ยนใหม่ด้วย ของเดิมจะใช้ไม่ได้อีก',
  },
  leave: {
    action: 'ออกจากกลุ่ม',
    title: 'ออกจากกลุ่ม “{{name}}” ใช่ไหม',
    message: 'คุณจะอ่านข้อความในแชทนี้ไม่ได้ จนกว่าแอดมินจะเพิ่มคุณอีกครั้ง',
    lastAdminMessage:
      'คุณจะอ่านข้อความในแชทนี้ไม่ได้ และเพราะคุณเป็นแอดมินคนเดียว สมาชิกที่อยู่มานานที่สุดจะเป็นแอดมินแทน',
    lastMemberMessage: 'คุณเป็นสมาชิกคนสุดท้าย จะไม่มีใครเปิดแชทนี้ได้อีก',
    confirm: 'ยืนยันออกจากกลุ่ม',
  },
};
