package approval

import (
	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

var requestedTemplate = model.NoticeTemplate{
	api.LanguageEn: "{names} needs your approval: {preview}",
	api.LanguageTh: "{names} ขออนุมัติจากคุณ: {preview}",
}

var outcomeTemplates = map[api.ApprovalState]model.NoticeTemplate{
	api.ApprovalStateApproved: {
		api.LanguageEn: "Approved: {preview}",
		api.LanguageTh: "อนุมัติแล้ว: {preview}",
	},
	api.ApprovalStateRejected: {
		api.LanguageEn: "{names} rejected: {preview}",
		api.LanguageTh: "{names} ไม่อนุมัติ: {preview}",
	},
	api.ApprovalStateCancelled: {
		api.LanguageEn: "Cancelled because {names} left: {preview}",
		api.LanguageTh: "คำขอถูกยกเลิกเพราะ {names} ออกจากห้อง: {preview}",
	},
}
