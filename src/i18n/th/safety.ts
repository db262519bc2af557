import type { safety as english } from '../en/safety';
import type { Translation } from '../translation';

export const safety: Translation<typeof english> = {
  blockOrReport: 'บล็อกหรือรายงาน',
  unblockOrReport: 'เลิกบล็อกหรือรายงาน',
  blockOrReportMember: 'บล็อกหรือรายงานสมาชิก',
  isBlocked: 'บล็อกอยู่',
  deletedPeer: 'บัญชีนี้ถูกลบแล้ว คุณยังอ่านแชทได้ แต่ตอบกลับไม่ได้',
  block: {
    action: 'บล็อก',
    detail: 'ไม่รับข้อความ สายโทร และคำเชิญจากคนนี้',
    title: 'บล็อก {{name}} ไหม',
    message:
      'แชทส่วนตัวจะถูกซ่อน และข้อความของเขาในกลุ่มจะถูกย่อไว้ โดยเขาจะไม่รู้ ข้อความสำคัญและงานที่ส่งถึงคุณยังแสดงในแท็บงาน',
    done: 'บล็อก {{name}} แล้ว',
  },
  unblock: {
    action: 'เลิกบล็อก',
    detail: 'กลับมารับข้อความและสายโทรจากคนนี้',
    title: 'เลิกบล็อก {{name}} ไหม',
    message: 'แชทเดิมจะกลับมา และเขาจะส่งข้อความหรือโทรหาคุณได้อีกครั้ง',
    done: 'เลิกบล็อก {{name}} แล้ว',
  },
  blockedUsers: {
    title: 'ผู้ใช้ที่บล็อก',
    emptyTitle: 'คุณยังไม่ได้บล็อกใคร',
    emptyMessage: 'บล็อกได้จากโปรไฟล์ของคนนั้น หรือกดค้างที่ข้อความของเขา',
  },
  collapsed: {
    message: 'ข้อความจากคนที่บล็อก',
    important: 'ข้อความสำคัญจากคนที่บล็อก',
    show: 'แสดง',
    hide: 'ซ่อนข้อความ',
  },
  report: {
    action: 'รายงาน',
    detail: 'แจ้งผู้ดูแลระบบเรื่องคนนี้',
    messageDetail: 'ส่งข้อความนี้ให้ผู้ดูแลระบบตรวจสอบ',
    privacy: 'เขาจะไม่รู้ว่าใครเป็นคนรายงาน',
    messagePrivacy: 'เราจะแนบสำเนาข้อความไปด้วย เขาจะไม่รู้ว่าใครเป็นคนรายงาน',
    reason: 'เกิดปัญหาอะไร',
    reasonRequired: 'กรุณาเลือกเหตุผล',
    reasons: {
      spam: { title: 'สแปม', detail: 'โฆษณาหรือส่งข้อความซ้ำ ๆ' },
      abuse: { title: 'คุกคาม', detail: 'ข่มขู่ กลั่นแกล้ง หรือก่อกวน' },
      scam: { title: 'หลอกลวง', detail: 'หลอกขอเงินหรือรหัสผ่าน' },
      other: { title: 'เรื่องอื่น', detail: 'อธิบายในช่องรายละเอียด' },
    },
    note: 'รายละเอียด (ไม่บังคับ)',
    submit: 'ส่งรายงาน',
    sent: 'ส่งรายงานให้ผู้ดูแลระบบแล้ว',
  },
};
