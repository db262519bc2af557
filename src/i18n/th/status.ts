import type { status as english } from '../en/status';
import type { Translation } from '../translation';

export const status: Translation<typeof english> = {
  label: 'สถานะของคุณ',
  options: {
    available: 'ว่าง',
    busy: 'ไม่ว่าง',
    meeting: 'ประชุม',
    on_call: 'ติดสาย',
  },
};
