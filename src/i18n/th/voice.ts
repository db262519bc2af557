import type { voice as english } from '../en/voice';
import type { Translation } from '../translation';

export const voice: Translation<typeof english> = {
  label: 'ข้อความเสียง',
  play: 'ฟังข้อความเสียง {{duration}}',
  pause: 'หยุดฟังชั่วคราว',
  position: 'ตำแหน่งที่กำลังฟัง',
  speed: 'ความเร็วเสียง {{speed}}×',
  playbackFailed: 'เล่นไม่ได้ แตะเพื่อลองใหม่',
  inCall: 'ใช้ข้อความเสียงได้หลังวางสาย',
  recorder: {
    start: 'อัดข้อความเสียง',
    recording: 'กำลังอัดเสียง',
    stop: 'หยุดอัด',
    discard: 'ลบเสียงที่อัด',
    send: 'ส่งข้อความเสียง',
    holdHint: 'ปล่อยเพื่อส่ง เลื่อนซ้ายเพื่อยกเลิก',
    cancelHint: 'ปล่อยเพื่อยกเลิก',
    remaining_other: 'อัดได้อีก {{count}} วินาที',
    limitReached: 'อัดครบ 5 นาทีแล้ว กดส่งได้เลย',
    interrupted: 'การอัดถูกขัดจังหวะ เสียงที่อัดไว้ยังอยู่ กดส่งได้เลย',
    tooShort: 'เสียงสั้นเกินไป พูดก่อนแล้วค่อยกดส่ง',
    failed: 'ใช้ไมโครโฟนไม่ได้ ลองดูว่ามีแอปอื่นใช้อยู่หรือเปล่า',
  },
};
