package pages

import "nangan.app/server/api"

type stateText struct {
	Title  string
	Body   string
	Action string
}

type translation struct {
	States       map[state]stateText
	Password     string
	Confirmation string
	// LengthFormat takes the minimum and maximum length.
	LengthFormat string
	Mismatch     string
}

var translations = map[api.Language]translation{
	api.LanguageEn: {
		States: map[state]stateText{
			stateVerifyForm: {"Verify your email", "Confirm that this is the email for your Nangan account.", "Verify email"},
			stateVerifyDone: {"Email verified", "Go back to the app to link your phone number.", "Open Nangan"},
			stateVerifyExpired: {
				"This link no longer works",
				"It has expired or was already used. If the app still asks you to verify, resend the email from there.",
				"Open Nangan",
			},
			stateResetForm: {"Set a new password", "You will be signed out on all your devices.", "Save password"},
			stateResetDone: {"Password changed", "Open the app and sign in with your new password.", "Open Nangan"},
			stateResetExpired: {
				"This link no longer works",
				"It has expired or was already used. If you just saved a new password, sign in with it. If not, ask for a new link in the app.",
				"Open Nangan",
			},
			stateFailed: {"Something went wrong", "The server could not finish this. Nothing was changed.", "Try again"},
		},
		Password:     "New password",
		Confirmation: "Repeat the new password",
		LengthFormat: "Use %d to %d characters.",
		Mismatch:     "The two passwords do not match.",
	},
	api.LanguageTh: {
		States: map[state]stateText{
			stateVerifyForm: {"ยืนยันอีเมลของคุณ", "กดยืนยันว่านี่คืออีเมลสำหรับบัญชี Nangan ของคุณ", "ยืนยันอีเมล"},
			stateVerifyDone: {"ยืนยันอีเมลแล้ว", "กลับไปที่แอปเพื่อผูกเบอร์โทรศัพท์ได้เลย", "เปิด Nangan"},
			stateVerifyExpired: {
				"ลิงก์นี้ใช้ไม่ได้แล้ว",
				"ลิงก์หมดอายุหรือถูกใช้ไปแล้ว หากแอปยังขอให้ยืนยันอีเมล ให้กดส่งอีเมลอีกครั้งในแอป",
				"เปิด Nangan",
			},
			stateResetForm: {"ตั้งรหัสผ่านใหม่", "เมื่อบันทึกแล้ว ทุกเครื่องของคุณจะออกจากระบบ", "บันทึกรหัสผ่าน"},
			stateResetDone: {"เปลี่ยนรหัสผ่านแล้ว", "เปิดแอปแล้วเข้าสู่ระบบด้วยรหัสผ่านใหม่ได้เลย", "เปิด Nangan"},
			stateResetExpired: {
				"ลิงก์นี้ใช้ไม่ได้แล้ว",
				"ลิงก์หมดอายุหรือถูกใช้ไปแล้ว หากเพิ่งตั้งรหัสผ่านใหม่ ใช้เข้าสู่ระบบได้เลย หากยังไม่ได้ตั้ง ให้ขอลิงก์ใหม่ในแอป",
				"เปิด Nangan",
			},
			stateFailed: {"เกิดข้อผิดพลาด", "เซิร์ฟเวอร์ทำรายการไม่สำเร็จ ข้อมูลของคุณยังเหมือนเดิม", "ลองอีกครั้ง"},
		},
		Password:     "รหัสผ่านใหม่",
		Confirmation: "พิมพ์รหัสผ่านใหม่อีกครั้ง",
		LengthFormat: "ใช้ %d ถึง %d ตัวอักษร",
		Mismatch:     "รหัสผ่านทั้งสองช่องไม่ตรงกัน",
	},
}
