package link

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

// trailingPunctuation belongs to the sentence when it ends a link.
const trailingPunctuation = ".,;:!?'*"

var (
	// unspacedScripts are written without spaces, so their words can touch a link.
	unspacedScripts = []*unicode.RangeTable{
		unicode.Thai, unicode.Lao, unicode.Khmer, unicode.Myanmar,
		unicode.Han, unicode.Hiragana, unicode.Katakana,
	}
	portPattern = regexp.MustCompile(`^:[0-9]{1,5}\b`)
	ipv6Pattern = regexp.MustCompile(`^\[[0-9A-Fa-f:.]{2,45}\]`)
)

func isUnspaced(character rune) bool {
	return character >= utf8.RuneSelf && unicode.In(character, unspacedScripts...)
}

// isAlphanumeric includes combining marks, except those that belong to an emoji.
func isAlphanumeric(character rune) bool {
	if unicode.IsLetter(character) || unicode.IsDigit(character) {
		return true
	}
	return unicode.In(character, unicode.Mn, unicode.Mc) && !unicode.Is(unicode.Variation_Selector, character)
}

func isSpacedAlphanumeric(character rune) bool {
	return !isUnspaced(character) && isAlphanumeric(character)
}

// readBareAuthority returns the "[user@]host[:port]" that starts text. It stops before a scheme.
func readBareAuthority(text string) string {
	end := 0
	for index, character := range text {
		isSeparator := strings.ContainsRune("-_.@", character)
		if isSeparator && !strings.HasPrefix(text[index:], "..") {
			continue
		}
		if !isSpacedAlphanumeric(character) || matchScheme(text[index:]) != "" {
			break
		}
		end = index + utf8.RuneLen(character)
	}
	return appendPort(text, end)
}

// readAuthority returns the "[user@]host[:port]" that starts text, which follows a scheme.
func readAuthority(text string) string {
	hostStart := len(readUserInfo(text))
	host := ipv6Pattern.FindString(text[hostStart:])
	if host == "" {
		host = readHost(text[hostStart:])
	}
	return appendPort(text, hostStart+len(host))
}

// readUserInfo returns the prefix of text up to and including the last "@" before the path.
func readUserInfo(text string) string {
	end := 0
	for index, character := range text {
		if character == '@' {
			end = index + 1
		} else if !isSpacedAlphanumeric(character) && !strings.ContainsRune("-._~%!$&'*+,;=:", character) {
			break
		}
	}
	return text[:end]
}

// readHost returns the host that starts text. A label may be Thai from its first letter, as in
// thnic.ไทย; Thai that follows other letters, or that is no top-level domain, is the sentence.
func readHost(text string) string {
	end, labelStart, isUnspacedLabel := 0, 0, false
	for index, character := range text {
		if character == '.' && index > labelStart {
			labelStart = index + 1
			continue
		}
		if index == labelStart {
			isUnspacedLabel = isUnspaced(character)
		}
		if strings.ContainsRune("-_%", character) {
			continue
		}
		if !isAlphanumeric(character) || (isUnspaced(character) && !isUnspacedLabel) {
			break
		}
		end = index + utf8.RuneLen(character)
	}

	host := text[:end]
	if firstIndex := strings.IndexFunc(host, isUnspaced); firstIndex >= 0 {
		if normalized, err := normalizeHost(host); err != nil || !hasKnownTopLevelDomain(normalized) {
			return strings.TrimSuffix(host[:firstIndex], ".")
		}
	}
	return host
}

// appendPort returns text up to hostEnd, extended by the port that follows, if any.
func appendPort(text string, hostEnd int) string {
	if !strings.HasPrefix(text[hostEnd:], ":") {
		return text[:hostEnd]
	}
	return text[:hostEnd+len(portPattern.FindString(text[hostEnd:]))]
}

// readResource returns the path, query and fragment that start text. Thai ends a bare link. With
// a scheme, Thai is part of the link where it starts a segment, a word of a slug or a value.
func readResource(text string, hasScheme bool) string {
	if text == "" || !strings.ContainsRune("/?#", rune(text[0])) {
		return ""
	}
	end, bracketDepth, allowsUnspaced, isUnspacedWord := len(text), 0, false, false
	for index, character := range text {
		switch {
		case strings.ContainsRune("([", character):
			bracketDepth++
		case strings.ContainsRune(")]", character):
			bracketDepth--
		case strings.ContainsRune("/?#&=+-_", character):
			allowsUnspaced, isUnspacedWord = hasScheme, false
		case isUnspaced(character):
			isUnspacedWord = true
		case !isUnspacedWord:
			allowsUnspaced = false
		}
		if bracketDepth < 0 || !isResourceCharacter(character) || (isUnspaced(character) && !allowsUnspaced) {
			end = index
			break
		}
	}
	return strings.TrimRight(text[:end], trailingPunctuation+"([")
}

func isResourceCharacter(character rune) bool {
	if character < utf8.RuneSelf {
		return character > ' ' && character <= '~' && !strings.ContainsRune("\"<>\\`", character)
	}
	return isAlphanumeric(character)
}
