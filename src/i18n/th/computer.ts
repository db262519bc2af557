import type { computer as english } from '../en/computer';
import type { Translation } from '../translation';

export const computer: Translation<typeof english> = {
  title: 'ใช้ Nangan บนคอมพิวเตอร์',
  subtitle: 'เข้าสู่ระบบด้วยมือถือ ไม่ต้องใช้รหัสผ่าน',
  steps: {
    open: 'เปิดแอป Nangan ในมือถือ',
    navigate: 'ไปที่ “ตั้งค่า” แล้วแตะ “เชื่อมต่อคอมพิวเตอร์”',
    scan: 'สแกนคิวอาร์โค้ดนี้ แล้วกดยืนยันในมือถือ',
  },
  advice: 'ถ้าใช้เครื่องนี้ร่วมกับคนอื่น อย่าลืมออกจากระบบเมื่อใช้เสร็จ',
  qrCode: 'คิวอาร์โค้ดสำหรับเข้าสู่ระบบ',
  expiresIn: 'หมดอายุใน {{time}}',
  expired: 'คิวอาร์โค้ดหมดอายุแล้ว',
  refresh: 'ขอโค้ดใหม่',
  sessionRevoked: 'เครื่องนี้ออกจากระบบแล้ว สแกนโค้ดเพื่อเข้าสู่ระบบอีกครั้ง',
  otherTab: {
    title: 'Nangan เปิดอยู่ในแท็บอื่น',
    message: 'ใช้ได้ทีละแท็บ แชทและข้อความที่พิมพ์ค้างไว้จะตามมาด้วย',
    takeOver: 'ใช้ในแท็บนี้',
  },
  siteSettings: {
    title: 'เปลี่ยนได้ที่เบราว์เซอร์',
    message: 'คลิกไอคอนทางซ้ายของที่อยู่เว็บ แล้วเลือกสิทธิ์ที่จะให้เว็บนี้',
  },
};
