import type { media as english } from '../en/media';
import type { Translation } from '../translation';

export const media: Translation<typeof english> = {
  kinds: { image: 'รูปภาพ', video: 'วิดีโอ', file: 'ไฟล์' },
  counts: { image: 'รูปภาพ {{count}} รูป', video: 'วิดีโอ {{count}} คลิป', file: '{{count}} ไฟล์' },
  itemLabel: '{{kind}}ที่ {{position}} จาก {{total}}',
  position: '{{position}} จาก {{total}}',
  sources: {
    camera: 'กล้อง',
    gallery: 'คลังภาพ',
    file: 'ไฟล์',
    takePhoto: 'ถ่ายรูป',
    recordVideo: 'ถ่ายวิดีโอ',
    chooseFromGallery: 'เลือกจากคลังภาพ',
  },
  pickFailed: 'เปิดไม่สำเร็จ ลองอีกครั้งหรือเลือกรายการอื่น',
  permission: {
    camera: {
      title: 'ยังไม่ได้อนุญาตให้ใช้กล้อง',
      message: 'อนุญาตให้ใช้กล้องในการตั้งค่าของเครื่อง เพื่อถ่ายรูปและวิดีโอหน้างาน',
    },
    photos: {
      title: 'ยังไม่ได้อนุญาตให้เข้าถึงรูป',
      message: 'อนุญาตให้เข้าถึงรูปในการตั้งค่าของเครื่อง เพื่อส่งรูปจากคลังภาพ',
    },
    microphone: {
      title: 'ยังไม่ได้อนุญาตให้ใช้ไมโครโฟน',
      message: 'อนุญาตให้ใช้ไมโครโฟนในการตั้งค่าของเครื่อง เพื่ออัดข้อความเสียง',
    },
    microphoneUnavailable: 'เครื่องนี้ไม่มีไมโครโฟนที่แอปใช้ได้',
    cameraUnavailable: 'เครื่องนี้ไม่มีกล้องที่แอปใช้ได้',
    openSettings: 'เปิดการตั้งค่า',
    dismiss: 'ไว้ทีหลัง',
  },
  preview: {
    title: 'ส่งถึง {{name}}',
    itemCount_other: '{{count}} รายการ',
    caption: 'เพิ่มคำอธิบาย',
    send: 'ส่ง',
    remove: 'เอา {{name}} ออก',
    add: 'เพิ่มอีก',
    chooseAgain: 'เลือกรายการอื่น',
    emptyTitle: 'ไม่มีรายการที่ส่งได้',
  },
  refusals: {
    too_large: '“{{name}}” ใหญ่เกิน 100 MB จึงส่งไม่ได้',
    video_too_long: '“{{name}}” ยาวเกิน 3 นาที ตัดให้สั้นลงแล้วลองใหม่',
    empty: '“{{name}}” เป็นไฟล์เปล่า จึงส่งไม่ได้',
    too_many: 'ไม่ได้แนบ “{{name}}” เพราะส่งได้ครั้งละไม่เกิน 20 รายการ',
    unreadable: 'อ่านไฟล์ “{{name}}” ไม่ได้ ลองแชร์อีกครั้ง',
  },
  upload: {
    label: 'การอัปโหลด',
    waiting: 'รอส่ง',
    progress: 'กำลังส่ง {{percent}}%',
    cancel: 'ยกเลิกการส่ง',
  },
  download: {
    label: 'การดาวน์โหลด',
    progress: 'กำลังดาวน์โหลด {{percent}}%',
    offline: 'รอสัญญาณ',
    failed: 'โหลดไม่ได้',
    retryHint: 'โหลดไม่ได้ แตะเพื่อลองใหม่',
    offlineHint: 'ไม่มีสัญญาณ แตะเพื่อลองใหม่',
    noApp: 'เครื่องนี้ไม่มีแอปที่เปิดไฟล์นี้ได้',
    shareFailed: 'แชร์ไฟล์ไม่สำเร็จ ลองอีกครั้ง',
  },
  viewer: {
    share: 'แชร์',
    play: 'เล่นวิดีโอ',
    previous: 'ก่อนหน้า',
    next: 'ถัดไป',
    playbackFailed: 'เล่นวิดีโอนี้ในแอปไม่ได้',
    openElsewhere: 'เปิดด้วยแอปอื่น',
  },
  library: {
    label: 'หมวด',
    sections: { details: 'ข้อมูล', visual: 'สื่อ', files: 'ไฟล์', links: 'ลิงก์' },
    empty: { visual: 'ยังไม่มีรูปหรือวิดีโอ', files: 'ยังไม่มีไฟล์', links: 'ยังไม่มีลิงก์' },
    emptyMessage: 'สิ่งที่ส่งในแชทนี้จะรวมอยู่ที่นี่',
  },
  photo: {
    profile: 'เปลี่ยนรูปโปรไฟล์',
    group: 'เปลี่ยนรูปกลุ่ม',
    remove: 'ลบรูป',
  },
};
