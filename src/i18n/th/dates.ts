import type { dates as english } from '../en/dates';
import type { Translation } from '../translation';

export const dates: Translation<typeof english> = {
  today: 'วันนี้',
  yesterday: 'เมื่อวาน',
  months: {
    '0': 'ม.ค.',
    '1': 'ก.พ.',
    '2': 'มี.ค.',
    '3': 'เม.ย.',
    '4': 'พ.ค.',
    '5': 'มิ.ย.',
    '6': 'ก.ค.',
    '7': 'ส.ค.',
    '8': 'ก.ย.',
    '9': 'ต.ค.',
    '10': 'พ.ย.',
    '11': 'ธ.ค.',
  },
  weekdays: {
    '0': 'อาทิตย์',
    '1': 'จันทร์',
    '2': 'อังคาร',
    '3': 'พุธ',
    '4': 'พฤหัสฯ',
    '5': 'ศุกร์',
    '6': 'เสาร์',
  },
  date: '{{day}} {{month}} {{buddhistYear}}',
  dayAndMonth: '{{day}} {{month}}',
};
