package recordcsv

var columnKeys = []string{
	"type", "title", "details", "state", "author", "created", "due", "event", "person", "time", "received", "assignee", "note",
}

// labels is keyed by column, record type, record state and event.
var labels = map[string]struct{ english, thai string }{
	"type":     {"Type", "ประเภท"},
	"title":    {"Title", "เรื่อง"},
	"details":  {"Details", "รายละเอียด"},
	"state":    {"Status", "สถานะ"},
	"author":   {"Created by", "ผู้สร้าง"},
	"created":  {"Created", "สร้างเมื่อ"},
	"due":      {"Due", "กำหนดเสร็จ"},
	"event":    {"Action", "การดำเนินการ"},
	"person":   {"By", "ผู้ดำเนินการ"},
	"time":     {"Time", "เวลา"},
	"received": {"Reached the server", "เวลาที่ระบบได้รับ"},
	"assignee": {"Assigned to", "ผู้รับงาน"},
	"note":     {"Item or note", "รายการหรือหมายเหตุ"},

	"handover":  {"Handover", "ส่งมอบงาน"},
	"approval":  {"Approval", "ขออนุมัติ"},
	"important": {"Important message", "ข้อความสำคัญ"},
	"checklist": {"Checklist", "เช็กลิสต์"},

	"open":        {"Waiting to be accepted", "รอรับงาน"},
	"accepted":    {"Accepted", "รับงานแล้ว"},
	"declined":    {"Declined", "ไม่รับงาน"},
	"done":        {"Done", "เสร็จแล้ว"},
	"cancelled":   {"Cancelled", "ยกเลิกแล้ว"},
	"pending":     {"Pending", "รออนุมัติ"},
	"approved":    {"Approved", "อนุมัติแล้ว"},
	"rejected":    {"Rejected", "ไม่อนุมัติ"},
	"withdrawn":   {"Withdrawn", "ถอนคำขอแล้ว"},
	"unconfirmed": {"Not confirmed", "ยังไม่รับทราบ"},
	"confirmed":   {"Confirmed", "รับทราบแล้ว"},
	"incomplete":  {"Incomplete", "ทำไม่ครบ"},
	"completed":   {"Completed", "ทำครบแล้ว"},

	"step_create":   {"Handed over", "ส่งมอบงาน"},
	"step_accept":   {"Accepted", "รับงาน"},
	"step_decline":  {"Declined", "ไม่รับงาน"},
	"step_complete": {"Marked done", "แจ้งงานเสร็จ"},
	"step_reassign": {"Reassigned", "เปลี่ยนผู้รับงาน"},
	"step_cancel":   {"Cancelled", "ยกเลิกงาน"},
	"step_leave":    {"Left the room", "ออกจากห้อง"},
	"undecided":     {"No decision", "ยังไม่ได้พิจารณา"},
	"ticked":        {"Ticked", "ทำแล้ว"},
	"unticked":      {"Not ticked", "ยังไม่ได้ทำ"},
}
