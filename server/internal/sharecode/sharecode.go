// Package sharecode builds the codes and links that QR codes carry.
package sharecode

import (
	"crypto/rand"
	"fmt"
	"regexp"
	"strings"

	"nangan.app/server/api"
)

// Kind is what a code opens. It is the first segment of a link.
type Kind string

// The kinds of code.
const (
	Contact Kind = "contact"
	Invite  Kind = "invite"
	Desktop Kind = "desktop"
)

// PagePath is the prefix of the web pages that open a link in the app.
const PagePath = "/open"

var codePattern = regexp.MustCompile(`^[A-Z0-9]{1,64}$`)

// Generate returns a code with 128 random bits.
func Generate() string {
	return rand.Text()
}

// Normalize returns typedCode as Generate writes it.
func Normalize(typedCode string) string {
	return strings.ToUpper(strings.TrimSpace(typedCode))
}

// IsWellFormed reports whether code is safe to put in a link.
func IsWellFormed(code string) bool {
	return codePattern.MatchString(code)
}

// BuildAppURL returns the link that the app handles.
func BuildAppURL(kind Kind, code string) string {
	return fmt.Sprintf("nangan://%s/%s", kind, code)
}

// Present returns code with both of its links. publicURL has no trailing slash.
func Present(publicURL string, kind Kind, code string) api.ShareCode {
	return api.ShareCode{Code: code, URL: BuildAppURL(kind, code), WebURL: fmt.Sprintf("%s%s/%s/%s", publicURL, PagePath, kind, code)}
}
