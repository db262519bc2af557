import type { reactions as english } from '../en/reactions';
import type { Translation } from '../translation';

export const reactions: Translation<typeof english> = {
  title: 'ความรู้สึก',
  picker: 'แสดงความรู้สึก',
  count: '{{name}} {{total}} คน',
  ownCount: '{{name}} {{total}} คน รวมคุณด้วย',
  remove: 'เอาออก',
  types: {
    like: 'ถูกใจ',
    love: 'รักเลย',
    laugh: 'ขำ',
    surprised: 'ว้าว',
    sad: 'เศร้า',
    thanks: 'ขอบคุณ',
  },
};
