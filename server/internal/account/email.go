package account

import (
	netmail "net/mail"
	"strings"
	"unicode"

	"golang.org/x/net/idna"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/textinput"
)

// parseEmail returns the address trimmed, in lower case and with its domain in ASCII.
func parseEmail(text string) (string, error) {
	if err := textinput.RequireText("email", text); err != nil {
		return "", err
	}
	trimmed := strings.TrimFunc(text, func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Cf)
	})
	localPart, domain, _ := strings.Cut(strings.ToLower(trimmed), "@")
	asciiDomain, err := idna.Lookup.ToASCII(domain)
	email := localPart + "@" + asciiDomain
	if err != nil || !strings.Contains(asciiDomain, ".") || !isBareASCIIAddress(email) {
		return "", apperror.NewForField(apperror.Invalid, "email", api.ErrorCodeEmailInvalid,
			"email is not an address of the form name@example.com")
	}
	return email, nil
}

func isBareASCIIAddress(email string) bool {
	if strings.ContainsFunc(email, func(character rune) bool { return character > unicode.MaxASCII }) {
		return false
	}
	address, err := netmail.ParseAddress(email)
	return err == nil && address.Address == email
}
