package phone_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/phone"
)

func TestParseAcceptsMobileNumbersAsTyped(t *testing.T) {
	for text, expected := range map[string]string{
		"081-234-5678":                 "+66812345678",
		"+66 81 234 5678":              "+66812345678",
		"+660812345678":                "+66812345678",
		"66812345678":                  "+66812345678",
		"๐๘๑๒๓๔๕๖๗๘":                   "+66812345678",
		"＋６６８１２３４５６７８":                 "+66812345678",
		" (081) 234.5678\n":            "+66812345678",
		"\u202a081\u00a02345678\u202c": "+66812345678",
		"0612345678":                   "+66612345678",
		"+95 ၉ ၂၁၂ ၃၄၅၆":               "+9592123456",
		"+1 201 555 0123":              "+12015550123",
	} {
		t.Run(text, func(t *testing.T) {
			number, err := phone.Parse("phone", text)

			require.NoError(t, err)
			require.Equal(t, expected, number)
		})
	}
}

func TestParseNamesTheCauseOfARefusal(t *testing.T) {
	for text, expectedCode := range map[string]api.ErrorCode{
		" ":                     api.ErrorCodeRequired,
		"021234567":             api.ErrorCodePhoneNotMobile,
		"081234567":             api.ErrorCodePhoneTooShort,
		"+66 8":                 api.ErrorCodePhoneTooShort,
		"08123456789":           api.ErrorCodePhoneTooLong,
		strings.Repeat("8", 30): api.ErrorCodePhoneTooLong,
		"081234567O":            api.ErrorCodePhoneInvalid,
		"081-FLOWERS":           api.ErrorCodePhoneInvalid,
		"+999 812345678":        api.ErrorCodePhoneInvalid,
		"???":                   api.ErrorCodePhoneInvalid,
	} {
		t.Run(text, func(t *testing.T) {
			_, err := phone.Parse("mobile", text)

			var codedError *apperror.Error
			require.ErrorAs(t, err, &codedError)
			require.Equal(t, map[string]api.ErrorCode{"mobile": expectedCode}, codedError.Fields)
		})
	}
}
