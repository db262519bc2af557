// Package phone converts phone numbers and codes, as people type them, to their stored form.
package phone

import (
	"errors"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers"
	"golang.org/x/text/width"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/textinput"
)

const defaultRegion = "TH"

// zeroDigits holds the digit zero of the Thai, Lao, Myanmar and Khmer scripts.
var zeroDigits = []rune{'๐', '໐', '၀', '០'}

// Parse returns the E.164 form of a mobile number, or an error for field that names the cause.
// A number without a country code is Thai.
func Parse(field, text string) (string, error) {
	if err := textinput.RequireText(field, text); err != nil {
		return "", err
	}
	digits := NormalizeDigits(text)
	// The library would convert letters to keypad digits, or drop them.
	if strings.ContainsFunc(digits, unicode.IsLetter) {
		return "", newFieldError(field, api.ErrorCodePhoneInvalid)
	}
	number, err := phonenumbers.Parse(digits, defaultRegion)
	if err != nil {
		return "", newFieldError(field, classifyParseError(err))
	}
	switch phonenumbers.GetNumberType(number) {
	case phonenumbers.MOBILE, phonenumbers.FIXED_LINE_OR_MOBILE:
		return phonenumbers.Format(number, phonenumbers.E164), nil
	case phonenumbers.UNKNOWN:
		return "", newFieldError(field, classifyInvalidNumber(number))
	default:
		return "", newFieldError(field, api.ErrorCodePhoneNotMobile)
	}
}

// NormalizeDigits converts digits to ASCII and removes spaces, dashes and invisible characters.
func NormalizeDigits(text string) string {
	return strings.Map(func(character rune) rune {
		if unicode.In(character, unicode.White_Space, unicode.Dash, unicode.Cf) {
			return -1
		}
		for _, zero := range zeroDigits {
			if zero <= character && character <= zero+9 {
				return '0' + character - zero
			}
		}
		return character
	}, width.Narrow.String(text))
}

func classifyParseError(err error) api.ErrorCode {
	switch {
	case errors.Is(err, phonenumbers.ErrTooShortNSN), errors.Is(err, phonenumbers.ErrTooShortAfterIDD):
		return api.ErrorCodePhoneTooShort
	case errors.Is(err, phonenumbers.ErrNumTooLong):
		return api.ErrorCodePhoneTooLong
	default:
		return api.ErrorCodePhoneInvalid
	}
}

// classifyInvalidNumber compares number's length with that of a mobile number of its country.
func classifyInvalidNumber(number *phonenumbers.PhoneNumber) api.ErrorCode {
	region := phonenumbers.GetRegionCodeForCountryCode(int(number.GetCountryCode()))
	example := phonenumbers.GetExampleNumberForType(region, phonenumbers.MOBILE)
	if example == nil {
		return api.ErrorCodePhoneInvalid
	}
	length := len(phonenumbers.GetNationalSignificantNumber(number))
	expectedLength := len(phonenumbers.GetNationalSignificantNumber(example))
	switch {
	case length < expectedLength:
		return api.ErrorCodePhoneTooShort
	case length > expectedLength:
		return api.ErrorCodePhoneTooLong
	default:
		return api.ErrorCodePhoneInvalid
	}
}

func newFieldError(field string, code api.ErrorCode) error {
	return apperror.NewForField(apperror.Invalid, field, code, "%s is not a valid mobile number", field)
}
