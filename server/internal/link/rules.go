package link

import (
	"path"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

var (
	executableExtensions = []string{
		".apk", ".apkm", ".apks", ".appimage", ".bat", ".cmd", ".deb", ".dmg", ".exe", ".hta", ".ipa", ".jar",
		".lnk", ".mobileconfig", ".msi", ".msix", ".pkg", ".ps1", ".scr", ".vbs", ".xapk",
	}
	sensitivePathPattern = regexp.MustCompile(
		`(^|[^a-z])((log|sign)[-_]?(in|on)|auth|password|otp|verify|verification|` +
			`pay|payments?|checkout|billing|banking|wallet)([^a-z]|$)` +
			`|เข้าสู่ระบบ|ล็อกอิน|รหัสผ่าน|ยืนยันตัวตน|ชำระเงิน|โอนเงิน`)
	// eastAsianScripts are mixed with each other in ordinary Japanese and Korean names.
	eastAsianScripts = []*unicode.RangeTable{unicode.Han, unicode.Hiragana, unicode.Katakana, unicode.Hangul}
)

func isExecutableDownload(target address) bool {
	resourcePath, _, _ := target.splitResource()
	return slices.Contains(executableExtensions, path.Ext(strings.TrimRight(resourcePath, "/. ")))
}

// hasSensitivePath reports a sign-in or payment page. Single-page sites route by the fragment.
func hasSensitivePath(target address) bool {
	resourcePath, _, fragment := target.splitResource()
	return sensitivePathPattern.MatchString(resourcePath) || sensitivePathPattern.MatchString(fragment)
}

// mayRedirect reports a query that holds another URL. The host then says nothing of the destination.
func mayRedirect(target address) bool {
	_, query, _ := target.splitResource()
	return strings.Contains(query, "//")
}

func hasMixedScripts(host string) bool {
	return strings.Contains(host, "xn--") &&
		slices.ContainsFunc(strings.Split(decodeHost(host), "."), isMixedScriptLabel)
}

func isMixedScriptLabel(label string) bool {
	var labelScripts []*unicode.RangeTable
	for _, character := range label {
		if unicode.In(character, unicode.Common, unicode.Inherited) {
			continue
		}
		if labelScripts == nil {
			labelScripts = findCompatibleScripts(character)
		} else if !unicode.In(character, labelScripts...) {
			return true
		}
	}
	return false
}

// findCompatibleScripts returns the scripts that may share a label with character.
func findCompatibleScripts(character rune) []*unicode.RangeTable {
	if unicode.In(character, eastAsianScripts...) {
		return eastAsianScripts
	}
	for _, script := range unicode.Scripts {
		if unicode.Is(script, character) {
			return []*unicode.RangeTable{script}
		}
	}
	return nil
}
