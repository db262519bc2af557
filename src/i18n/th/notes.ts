import type { notes as english } from '../en/notes';
import type { Translation } from '../translation';

export const notes: Translation<typeof english> = {
  library: {
    title: 'โน้ตและอัลบั้ม',
    sections: { notes: 'โน้ต', albums: 'อัลบั้ม' },
  },
  search: {
    label: 'ค้นหาโน้ตและรูป',
    types: { note: 'โน้ต', album: 'อัลบั้ม', photo: 'รูป' },
    emptyTitle: 'ไม่พบผลการค้นหา',
    emptyMessage: 'ไม่มีคำนี้ในโน้ต ชื่ออัลบั้ม หรือคำบรรยายรูป ลองใช้คำที่สั้นลง',
    hasMore: 'ยังมีผลการค้นหาอีก พิมพ์เพิ่มเพื่อให้ตรงขึ้น',
  },
  title: 'โน้ต',
  create: 'เขียนโน้ต',
  edit: 'แก้ไขโน้ต',
  empty: { title: 'ยังไม่มีโน้ต', message: 'จดแผนงาน เบอร์ติดต่อ และกฎหน้างานไว้ที่นี่' },
  form: { title: 'หัวข้อ', titleRequired: 'กรอกหัวข้อ', body: 'เนื้อหา' },
  delete: {
    action: 'ลบโน้ต',
    title: 'ลบโน้ตนี้ไหม',
    message: '“{{title}}” จะถูกลบสำหรับทุกคน',
  },
  conflict: {
    title: 'มีคนแก้ไขโน้ตนี้',
    deletedTitle: 'โน้ตนี้ถูกลบแล้ว',
    message: 'ข้อความที่คุณพิมพ์ยังอยู่ครบ เลือกวิธีบันทึก',
    theirVersion: 'ฉบับล่าสุด',
    saveAsNew: 'บันทึกเป็นโน้ตใหม่',
    overwrite: 'บันทึกทับฉบับล่าสุด',
    keepEditing: 'แก้ไขต่อ',
  },
};
