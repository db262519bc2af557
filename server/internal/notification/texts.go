package notification

import (
	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

var templatesByKind = map[api.NotificationKind]model.NoticeTemplate{
	api.NotificationKindMessage: {
		api.LanguageEn: "{sender}: {preview}",
		api.LanguageTh: "{sender}: {preview}",
	},
	api.NotificationKindMention: {
		api.LanguageEn: "{sender} mentioned you: {preview}",
		api.LanguageTh: "{sender} กล่าวถึงคุณ: {preview}",
	},
	api.NotificationKindImportant: {
		api.LanguageEn: "Important from {sender}: {preview}",
		api.LanguageTh: "ข้อความสำคัญจาก {sender}: {preview}",
	},
	api.NotificationKindReminder: {
		api.LanguageEn: "Please confirm this from {sender}: {preview}",
		api.LanguageTh: "กรุณากดรับทราบข้อความจาก {sender}: {preview}",
	},
	api.NotificationKindUnconfirmed: {
		api.LanguageEn: "Still not confirmed by {names}: {preview}",
		api.LanguageTh: "{names} ยังไม่ได้กดรับทราบ: {preview}",
	},
	api.NotificationKindTask:       {api.LanguageEn: "Task update: {preview}", api.LanguageTh: "อัปเดตงาน: {preview}"},
	api.NotificationKindGame:       {api.LanguageEn: "{sender}: {preview}", api.LanguageTh: "{sender}: {preview}"},
	api.NotificationKindCall:       {api.LanguageEn: "Incoming voice call", api.LanguageTh: "สายเรียกเข้า"},
	api.NotificationKindMissedCall: {api.LanguageEn: "Missed call", api.LanguageTh: "สายที่ไม่ได้รับ"},
}

var messageLabels = map[api.MessageKind]map[api.Language]string{
	api.MessageKindVoice:      {api.LanguageEn: "Voice message", api.LanguageTh: "ข้อความเสียง"},
	api.MessageKindCallInvite: {api.LanguageEn: "Voice call", api.LanguageTh: "การโทรด้วยเสียง"},
	api.MessageKindGame:       {api.LanguageEn: "Game invitation", api.LanguageTh: "คำชวนเล่นเกม"},
}

var attachmentLabels = map[api.AttachmentKind]map[api.Language]string{
	api.AttachmentKindImage: {api.LanguageEn: "Photo", api.LanguageTh: "รูปภาพ"},
	api.AttachmentKindVideo: {api.LanguageEn: "Video", api.LanguageTh: "วิดีโอ"},
}

var (
	// The title of a direct room is already the sender's name.
	directMessageTemplate = model.NoticeTemplate{api.LanguageEn: "{preview}", api.LanguageTh: "{preview}"}

	everyoneLabel    = map[api.Language]string{api.LanguageEn: "everyone", api.LanguageTh: "ทุกคน"}
	moreNamesFormat  = map[api.Language]string{api.LanguageEn: "%s and %d more", api.LanguageTh: "%s และอีก %d คน"}
	photoCountFormat = map[api.Language]string{api.LanguageEn: "%d photos", api.LanguageTh: "รูปภาพ %d รูป"}
	fileCountFormat  = map[api.Language]string{api.LanguageEn: "%d files", api.LanguageTh: "ไฟล์ %d รายการ"}
)
