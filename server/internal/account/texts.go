package account

import "nangan.app/server/api"

// mailTemplate is a mail in one language. textFormat takes the link.
type mailTemplate struct {
	subject    string
	textFormat string
}

var verificationMails = map[api.Language]mailTemplate{
	api.LanguageEn: {
		subject: "Verify your email for Nangan",
		textFormat: `Welcome to Nangan.

Open this link to verify your email. It works for 24 hours.

%s

If you did not sign up, you can ignore this email.
`,
	},
	api.LanguageTh: {
		subject: "ยืนยันอีเมลสำหรับ Nangan",
		textFormat: `ยินดีต้อนรับสู่ Nangan

เปิดลิงก์นี้เพื่อยืนยันอีเมลของคุณ ลิงก์ใช้ได้ภายใน 24 ชั่วโมง

%s

หากคุณไม่ได้สมัครใช้งาน ไม่ต้องทำอะไรกับอีเมลนี้
`,
	},
}

var resetMails = map[api.Language]mailTemplate{
	api.LanguageEn: {
		subject: "Reset your Nangan password",
		textFormat: `Open this link to set a new password for Nangan. It works for 1 hour.

%s

If you did not ask for this, you can ignore this email. Your password stays the same.
`,
	},
	api.LanguageTh: {
		subject: "ตั้งรหัสผ่าน Nangan ใหม่",
		textFormat: `เปิดลิงก์นี้เพื่อตั้งรหัสผ่าน Nangan ใหม่ ลิงก์ใช้ได้ภายใน 1 ชั่วโมง

%s

หากคุณไม่ได้เป็นผู้ขอ ไม่ต้องทำอะไร รหัสผ่านเดิมยังใช้ได้ตามปกติ
`,
	},
}

// smsCodeFormats take the code. Each fits one SMS segment, which is 70 characters in Thai.
var smsCodeFormats = map[api.Language]string{
	api.LanguageEn: "%s is your Nangan code. It works for 10 minutes. Do not share it.",
	api.LanguageTh: "รหัส Nangan ของคุณคือ %s ใช้ได้ 10 นาที ห้ามบอกผู้อื่น",
}
