import type { albums as english } from '../en/albums';
import type { Translation } from '../translation';

export const albums: Translation<typeof english> = {
  title: 'อัลบั้ม',
  create: 'อัลบั้มใหม่',
  rename: 'เปลี่ยนชื่ออัลบั้ม',
  options: 'ตัวเลือกอัลบั้ม',
  photoCount_other: '{{count}} รูป',
  empty: { title: 'ยังไม่มีอัลบั้ม', message: 'รวมรูปหน้างาน แยกตามชั้น วัน หรืองาน' },
  name: {
    label: 'ชื่ออัลบั้ม',
    hint: 'เช่น ชั้นหรือชื่องาน',
    required: 'กรอกชื่ออัลบั้ม',
    create: 'สร้างอัลบั้ม',
  },
  delete: {
    action: 'ลบอัลบั้ม',
    title: 'ลบอัลบั้มนี้ไหม',
    message: '“{{name}}” และรูปทั้งหมดในอัลบั้มจะถูกลบสำหรับทุกคน',
  },
  photos: {
    add: 'เพิ่มรูป',
    submit: 'เพิ่มลงอัลบั้ม',
    emptyTitle: 'ยังไม่มีรูป',
    emptyMessage: 'ทุกคนในแชทนี้เพิ่มรูปได้',
    options: 'ตัวเลือกของรูปที่ {{position}}',
    removeTitle: 'ลบรูปนี้ไหม',
    removeMessage: 'รูปจะถูกลบออกจากอัลบั้มสำหรับทุกคน',
  },
  unsent: {
    label: 'รูปที่ยังไม่ได้ส่ง',
    title: 'รูปที่คุณเพิ่มลงอัลบั้ม',
    count_other: 'ยังไม่ได้ส่ง {{count}} รูป',
    othersUnavailable: 'ยังโหลดรูปอื่นในอัลบั้มไม่ได้',
    deleteTitle: 'ลบรูปนี้ไหม',
    deleteMessage: 'รูปนี้ยังไม่ได้เพิ่มลงอัลบั้ม จึงยังไม่มีใครเห็น',
  },
  saving: {
    title: 'เก็บลงอัลบั้ม',
    photo: 'รูปที่ {{position}}',
    chooseAlbum: 'เลือกอัลบั้ม',
    submit_other: 'เก็บ {{count}} รูป',
    saved: 'เก็บลง “{{name}}” แล้ว',
  },
  caption: {
    label: 'คำบรรยาย',
    numberedLabel: 'คำบรรยายรูปที่ {{position}}',
    hint: 'ไม่ใส่ก็ได้ แต่คำบรรยายช่วยให้ค้นหารูปเจอ',
    placeholder: 'งานอะไร ตรงไหน',
    edit: 'แก้ไขคำบรรยาย',
    none: 'ไม่มีคำบรรยาย',
  },
};
