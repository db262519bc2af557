package link

import (
	"regexp"
	"strings"
	"unicode/utf8"
)

// match is a link at the byte offsets start to end of a text.
type match struct {
	start, end int
	target     address
}

// emailSuffixPattern matches the "+tag@" that makes the preceding word part of an email address.
var emailSuffixPattern = regexp.MustCompile(`^\+[\w.+-]{0,63}@`)

// findLinks returns the links of text in order. A rejected authority is skipped as a whole and a
// resource is read only behind an accepted one, which keeps the scan linear.
func findLinks(text string) []match {
	if !strings.Contains(text, ".") && !strings.Contains(text, "://") {
		return nil
	}
	var matches []match
	for offset := 0; offset < len(text); {
		character, size := utf8.DecodeRuneInString(text[offset:])
		if !isSpacedAlphanumeric(character) {
			offset += size
			continue
		}
		target, length, isLink := matchLink(text[offset:])
		if isLink {
			matches = append(matches, match{start: offset, end: offset + length, target: target})
		}
		offset += length
	}
	return matches
}

// matchLink reads the link at the start of text, which begins with a letter or digit. If there is
// none, length is the positive number of bytes to skip.
func matchLink(text string) (target address, length int, isLink bool) {
	scheme := matchScheme(text)
	var authority string
	if scheme == "" {
		authority = readBareAuthority(text)
	} else {
		authority = readAuthority(text[len(scheme):])
	}
	length = len(scheme) + len(authority)
	remainder := text[length:]
	if scheme == "" && (!strings.Contains(authority, ".") || emailSuffixPattern.MatchString(remainder)) {
		return address{}, length, false
	}

	target, err := parseAuthority(scheme, authority, strings.HasPrefix(remainder, "/"))
	if err != nil {
		return address{}, length, false
	}
	resource := readResource(remainder, scheme != "")
	target.resource = escapeText(resource)
	return target, length + len(resource), true
}
