// Package textinput normalises text as people type it. Length limits are in openapi.yaml.
package textinput

import (
	"strings"
	"unicode"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
)

// IsBlank reports whether text has no visible character.
func IsBlank(text string) bool {
	return !strings.ContainsFunc(text, func(character rune) bool {
		return !isSeparator(character) && !unicode.Is(unicode.Cf, character)
	})
}

// RequireText returns a required error for field when text is blank.
func RequireText(field, text string) error {
	if IsBlank(text) {
		return apperror.NewForField(apperror.Invalid, field, api.ErrorCodeRequired, "%s must not be blank", field)
	}
	return nil
}

// NormalizeName returns name on one line with single spaces, or a required error for field when
// it is blank. It removes bidirectional controls, which would reorder the text around the name.
func NormalizeName(field, name string) (string, error) {
	words := strings.FieldsFunc(name, func(character rune) bool {
		return isSeparator(character) || unicode.Is(unicode.Bidi_Control, character)
	})
	normalized := strings.Join(words, " ")
	return normalized, RequireText(field, normalized)
}

// IsUTF16Boundary reports whether index lies between two code points of units, or at either end.
func IsUTF16Boundary(units []uint16, index int) bool {
	const firstLowSurrogate, lastLowSurrogate = 0xDC00, 0xDFFF
	if index < 0 || index >= len(units) {
		return index == len(units)
	}
	return units[index] < firstLowSurrogate || units[index] > lastLowSurrogate
}

func isSeparator(character rune) bool {
	return unicode.IsSpace(character) || unicode.IsControl(character)
}
