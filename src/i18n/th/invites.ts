import type { invites as english } from '../en/invites';
import type { Translation } from '../translation';

export const invites: Translation<typeof english> = {
  scanner: {
    title: 'สแกนคิวอาร์โค้ด',
    instructions: 'ส่องกล้องไปที่โค้ดของเพื่อนร่วมงาน\nหรือโค้ดเชิญเข้ากลุ่ม',
    unknownCode: 'นี่ไม่ใช่โค้ดของ Nangan ลองสแกนโค้ดอื่น',
    unknownLink: 'ลิงก์นี้ไม่ครบ กรุณาขอลิงก์อีกครั้ง',
    torchOn: 'เปิดไฟฉาย',
    torchOff: 'ปิดไฟฉาย',
    permissionTitle: 'ยังไม่ได้อนุญาตให้ใช้กล้อง',
    permissionMessage: 'Nangan ต้องใช้กล้องเพื่ออ่านคิวอาร์โค้ด โดยไม่ถ่ายภาพเก็บไว้',
    allow: 'อนุญาตให้ใช้กล้อง',
    openSettings: 'เปิดการตั้งค่าเครื่อง',
    failedTitle: 'เปิดกล้องไม่ได้',
    failedMessage: 'ปิดแอปอื่นที่ใช้กล้องอยู่ แล้วลองอีกครั้ง',
    invalidTitle: 'โค้ดนี้ใช้ไม่ได้',
    scanAgain: 'สแกนโค้ดอื่น',
  },
  code: {
    share: 'แชร์ลิงก์',
    copy: 'คัดลอกลิงก์',
    copied: 'คัดลอกลิงก์แล้ว',
    reset: 'เปลี่ยนโค้ดใหม่',
    resetTitle: 'เปลี่ยนโค้ดใหม่ไหม',
    resetConfirm: 'เปลี่ยนโค้ด',
    resetDone: 'โค้ดใหม่พร้อมใช้แล้ว',
  },
  personal: {
    title: 'คิวอาร์โค้ดของฉัน',
    hint: 'ให้เพื่อนร่วมงานสแกนเพื่อเพิ่มคุณ\nเขาจะไม่เห็นเบอร์โทรของคุณ',
    resetMessage: 'โค้ดและลิงก์เดิมจะใช้ไม่ได้อีก คนที่เพิ่มคุณไว้แล้วยังมีรายชื่อคุณอยู่',
    shareText: 'เพิ่ม {{name}} ใน Nangan: {{url}}',
    ownCodeTitle: 'นี่คือโค้ดของคุณเอง',
    ownCode: 'ให้เพื่อนร่วมงานสแกนเพื่อเพิ่มคุณ',
  },
  group: {
    title: 'เชิญเข้ากลุ่ม',
    hint: 'ทุกคนที่มีโค้ดหรือลิงก์นี้เข้ากลุ่มและอ่านข้อความย้อนหลังได้',
    resetMessage: 'โค้ดและลิงก์เดิมจะใช้ไม่ได้อีก คนที่เข้ามาแล้วยังอยู่ในกลุ่มเหมือนเดิม',
    shareText: 'เข้ากลุ่ม {{name}} ใน Nangan: {{url}}',
  },
  join: {
    title: 'คำเชิญเข้ากลุ่ม',
    memberCount_other: 'สมาชิก {{count}} คน',
    admins: 'แอดมิน',
    hint: 'สมาชิกจะเห็นชื่อและรูปของคุณ แต่ไม่เห็นเบอร์โทร',
    isMember: 'คุณอยู่ในกลุ่มนี้แล้ว',
    submit: 'เข้ากลุ่ม',
    open: 'เปิดกลุ่ม',
  },
};
