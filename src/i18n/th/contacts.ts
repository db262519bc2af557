import type { contacts as english } from '../en/contacts';
import type { Translation } from '../translation';

export const contacts: Translation<typeof english> = {
  search: 'ค้นหารายชื่อ',
  add: 'เพิ่มรายชื่อ',
  emptyTitle: 'ยังไม่มีรายชื่อ',
  emptyMessage: 'เพิ่มเพื่อนร่วมงานด้วยเบอร์โทร\nหรือสแกนคิวอาร์โค้ดของเขา',
  noResultsTitle: 'ไม่พบรายชื่อ',
  noResultsMessage: 'ลองตรวจตัวสะกด หรือเพิ่มด้วยเบอร์โทร',
  lookUp: {
    message: 'กรอกเบอร์โทรที่เพื่อนร่วมงานใช้กับ Nangan',
    otherWays: 'หรือใช้คิวอาร์โค้ด',
    submit: 'ค้นหา',
  },
  profile: {
    isContact: 'อยู่ในรายชื่อของคุณ',
    isNotContact: 'ยังไม่อยู่ในรายชื่อของคุณ',
    message: 'ส่งข้อความ',
    add: 'เพิ่มในรายชื่อ',
    added: 'เพิ่ม {{name}} ในรายชื่อแล้ว',
    remove: 'ลบออกจากรายชื่อ',
    removeTitle: 'ลบ {{name}} ออกจากรายชื่อไหม',
    removeMessage: 'แชทเดิมยังอยู่ และเพิ่มกลับมาได้ทุกเมื่อ',
    removeConfirm: 'ลบรายชื่อ',
  },
};
