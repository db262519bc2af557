import type { sharing as english } from '../en/sharing';
import type { Translation } from '../translation';

export const sharing: Translation<typeof english> = {
  title: 'แชร์เข้าแชท',
  chooseChats: 'เลือกแชท',
  search: 'ค้นหาแชท',
  send: 'ส่ง',
  sendToCount_other: 'ส่งถึง {{count}} แชท',
  sentToCount_other: 'กำลังส่งถึง {{count}} แชท',
  noChats: 'ยังไม่มีแชท',
  noChatsMessage: 'เริ่มแชทกับเพื่อนก่อน แล้วค่อยแชร์อีกครั้ง',
  noMatches: 'ไม่พบแชทชื่อนี้',
};
