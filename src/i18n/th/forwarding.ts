import type { forwarding as english } from '../en/forwarding';
import type { Translation } from '../translation';

export const forwarding: Translation<typeof english> = {
  title: 'ส่งต่อถึง',
  label: 'ส่งต่อมา',
};
