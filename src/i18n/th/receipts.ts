import type { receipts as english } from '../en/receipts';
import type { Translation } from '../translation';

export const receipts: Translation<typeof english> = {
  read: 'อ่านแล้ว',
  readCount: 'อ่านแล้ว {{total}}',
  readers: 'อ่านแล้ว {{total}} คน',
  noReaders: 'ยังไม่มีใครอ่านข้อความนี้',
  typing: {
    direct: 'กำลังพิมพ์…',
    one: '{{name}} กำลังพิมพ์…',
    several: '{{total}} คนกำลังพิมพ์…',
  },
};
