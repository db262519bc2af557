import type { approvals as english } from '../en/approvals';
import type { Translation } from '../translation';

export const approvals: Translation<typeof english> = {
  form: {
    screenTitle: 'ขออนุมัติ',
    subject: 'เรื่อง',
    subjectPlaceholder: 'เช่น ทำงานล่วงเวลา 3 ชั่วโมง',
    subjectRequired: 'กรุณาใส่เรื่องที่ขออนุมัติ',
    approvers: 'ผู้อนุมัติ',
    approversPlaceholder: 'เลือกอย่างน้อย 1 คน',
    approversRequired: 'กรุณาเลือกผู้อนุมัติอย่างน้อย 1 คน',
    done: 'เสร็จ',
    description: 'รายละเอียด (ไม่บังคับ)',
    descriptionPlaceholder: 'ใช้ทำอะไร จำนวนเท่าไร ต้องการเมื่อไร',
    attachments: 'ไฟล์แนบ',
    hint: 'ผู้อนุมัติต้องอนุมัติครบทุกคน ส่งแล้วแก้ไขคำขอไม่ได้',
    submit: 'ส่งคำขอ',
  },
  progress: 'อนุมัติแล้ว {{approvedCount}}/{{approverCount}}',
  waiting: 'รอพิจารณา',
  noDecision: 'ไม่ได้พิจารณา',
  approve: 'อนุมัติ',
  reject: 'ไม่อนุมัติ',
  withdraw: 'ถอนคำขอ',
  offline: 'ต้องมีสัญญาณจึงจะพิจารณาได้',
  approvalTitle: 'อนุมัติคำขอนี้ไหม',
  decisionMessage: 'ชื่อของคุณและเวลาจะถูกบันทึกในคำขอ “{{subject}}” และแก้ไขภายหลังไม่ได้',
  rejection: {
    title: 'ยืนยันไม่อนุมัติคำขอนี้',
    comment: 'เหตุผล (ไม่บังคับ)',
  },
  withdrawal: {
    title: 'ถอนคำขอนี้ไหม',
    message: 'คำขอ “{{subject}}” จะถูกปิด และยังดูย้อนหลังได้ในบันทึกงาน',
  },
  closure: {
    withdrawn: 'ผู้ขอถอนคำขอแล้ว',
    cancelled: 'ยกเลิกเพราะมีผู้เกี่ยวข้องออกจากแชท',
  },
  deletionNote: 'ข้อความจะถูกลบสำหรับทุกคน แต่คำขอนี้มีผลพิจารณาแล้ว จึงยังอยู่ในบันทึกงานของแชทนี้',
};
