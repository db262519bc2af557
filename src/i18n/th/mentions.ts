import type { mentions as english } from '../en/mentions';
import type { Translation } from '../translation';

export const mentions: Translation<typeof english> = {
  everyone: 'ทุกคน',
  everyoneHint: 'แจ้งเตือนสมาชิกทั้งกลุ่ม',
  everyoneLimit: 'กลุ่มที่เกิน {{limit}} คน ใช้ได้เฉพาะแอดมิน',
  picker: 'เลือกคนที่จะแท็ก',
};
