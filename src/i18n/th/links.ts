import type { links as english } from '../en/links';
import type { Translation } from '../translation';

export const links: Translation<typeof english> = {
  suspicious: 'ลิงก์นี้อาจไม่ปลอดภัย',
  unknown: 'เว็บที่ไม่รู้จัก โปรดระวังก่อนเปิด',
  confirmTitle: 'เปิดลิงก์ที่อาจไม่ปลอดภัยไหม',
  advice: 'อย่ากรอกรหัสผ่าน รหัส OTP หรือเลขบัตรในเว็บนี้',
  openAnyway: 'ยืนยันเปิดลิงก์',
  openFailed: 'ไม่มีแอปในเครื่องที่เปิดลิงก์นี้ได้',
  reasons: {
    blocked_domain: 'เว็บนี้อยู่ในรายชื่อเว็บอันตราย',
    embedded_credentials: 'ลิงก์นี้ซ่อนปลายทางที่แท้จริง',
    ip_address: 'ลิงก์นี้ใช้ตัวเลขแทนชื่อเว็บ',
    lookalike_domain: 'ชื่อเว็บเลียนแบบเว็บที่คนรู้จัก',
    mixed_scripts: 'ชื่อเว็บปนตัวอักษรหลายภาษาที่หน้าตาคล้ายกัน',
    executable_download: 'ลิงก์นี้จะดาวน์โหลดแอปหรือโปรแกรม',
    sensitive_path: 'เป็นหน้าเข้าสู่ระบบหรือชำระเงินของเว็บที่ไม่รู้จัก',
    other: 'ลิงก์นี้ไม่ผ่านการตรวจความปลอดภัย',
  },
};
