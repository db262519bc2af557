import type { phone as english } from '../en/phone';
import type { Translation } from '../translation';

export const phone: Translation<typeof english> = {
  label: 'เบอร์โทรศัพท์',
  required: 'กรุณากรอกเบอร์โทรศัพท์',
  country: 'ประเทศ',
  countryButton: 'ประเทศ: {{country}}',
  otherCountryHint: 'ประเทศอื่น ให้พิมพ์ + ตามด้วยรหัสประเทศและเบอร์โทร',
  countries: {
    TH: 'ไทย',
    MM: 'เมียนมา',
    KH: 'กัมพูชา',
    LA: 'ลาว',
    VN: 'เวียดนาม',
    MY: 'มาเลเซีย',
    SG: 'สิงคโปร์',
    CN: 'จีน',
    JP: 'ญี่ปุ่น',
  },
};
