package handover

import (
	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

var (
	assignedTemplate = model.NoticeTemplate{
		api.LanguageEn: "{names} handed you a job: {preview}",
		api.LanguageTh: "{names} ส่งมอบงานให้คุณ: {preview}",
	}
	acceptedTemplate = model.NoticeTemplate{
		api.LanguageEn: "{names} accepted: {preview}",
		api.LanguageTh: "{names} รับงานแล้ว: {preview}",
	}
	declinedTemplate = model.NoticeTemplate{
		api.LanguageEn: "{names} declined: {preview}",
		api.LanguageTh: "{names} ไม่รับงาน: {preview}",
	}
	doneTemplate = model.NoticeTemplate{
		api.LanguageEn: "{names} finished: {preview}",
		api.LanguageTh: "{names} ทำงานเสร็จแล้ว: {preview}",
	}
	reassignedTemplate = model.NoticeTemplate{
		api.LanguageEn: "{names} gave this job to someone else: {preview}",
		api.LanguageTh: "{names} มอบงานนี้ให้คนอื่นแล้ว: {preview}",
	}
	cancelledTemplate = model.NoticeTemplate{
		api.LanguageEn: "{names} cancelled: {preview}",
		api.LanguageTh: "{names} ยกเลิกงาน: {preview}",
	}
	leftTemplate = model.NoticeTemplate{
		api.LanguageEn: "{names} left, so this job needs someone else: {preview}",
		api.LanguageTh: "{names} ออกจากห้องแล้ว กรุณามอบงานนี้ให้คนอื่น: {preview}",
	}
)
