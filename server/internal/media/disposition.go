package media

import (
	"fmt"
	"net/url"
	"strings"
	"unicode"
)

const defaultFileName = "file"

// FormatContentDisposition returns the Content-Disposition value for content of the given kind:
// inline for images, video and audio, otherwise attachment. The value is printable ASCII.
// filename* carries fileName without control characters, bidirectional overrides or path
// separators, and filename is its ASCII fallback.
func FormatContentDisposition(kind Kind, fileName string) string {
	dispositionType := "attachment"
	if kind == KindImage || kind == KindVideo || kind == KindAudio {
		dispositionType = "inline"
	}
	safeName := strings.TrimSpace(strings.Map(replaceUnsafeRune, fileName))
	if strings.Trim(safeName, ".") == "" {
		safeName = defaultFileName
	}
	// QueryEscape leaves only characters that RFC 8187 allows, but writes a space as "+".
	encodedName := strings.ReplaceAll(url.QueryEscape(safeName), "+", "%20")
	return fmt.Sprintf(`%s; filename="%s"; filename*=UTF-8''%s`, dispositionType, strings.Map(replaceNonASCIIRune, safeName), encodedName)
}

func replaceUnsafeRune(character rune) rune {
	switch {
	case unicode.IsControl(character), unicode.Is(unicode.Bidi_Control, character):
		return -1
	case character == '/', character == '\\':
		return '_'
	default:
		return character
	}
}

func replaceNonASCIIRune(character rune) rune {
	if character > unicode.MaxASCII || strings.ContainsRune(`"%;`, character) {
		return '_'
	}
	return character
}
