package link

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strconv"
	"strings"
	"unicode"
)

// address is a normalised link. All its fields are ASCII, and each keeps its delimiter.
//
// It is not a url.URL because net/url rejects input that browsers open, such as a lone "%", and
// a link that cannot be parsed gets no warning.
type address struct {
	userInfo string // "name@" or empty
	host     string
	port     string // ":8443" or empty
	resource string // path, query and fragment
}

// String returns the https URL of the address.
func (a address) String() string {
	return "https://" + a.userInfo + a.host + a.port + a.resource
}

// splitResource returns the decoded, lower-case parts of the resource, as the rules compare them.
func (a address) splitResource() (path, query, fragment string) {
	decode := func(part string) string {
		// escapeText leaves only valid escapes.
		decoded, _ := url.PathUnescape(part)
		return strings.ToLower(decoded)
	}
	path, fragment, _ = strings.Cut(a.resource, "#")
	path, query, _ = strings.Cut(path, "?")
	return decode(path), decode(query), decode(fragment)
}

func parseAddress(rawURL string) (address, error) {
	// Browsers read a backslash as a slash.
	text := strings.ReplaceAll(strings.TrimSpace(rawURL), `\`, "/")
	if strings.ContainsFunc(text, unicode.IsControl) {
		return address{}, fmt.Errorf("%w: it contains a control character", ErrInvalidURL)
	}
	scheme := matchScheme(text)
	authority, resource := text[len(scheme):], ""
	if index := strings.IndexAny(authority, "/?#"); index >= 0 {
		authority, resource = authority[:index], authority[index:]
	}
	target, err := parseAuthority(scheme, authority, strings.HasPrefix(resource, "/"))
	if err != nil {
		return address{}, fmt.Errorf("%w: %w", ErrInvalidURL, err)
	}
	target.resource = escapeText(resource)
	return target, nil
}

// matchScheme returns "http://" or "https://" if text starts with it in any case, or else "".
func matchScheme(text string) string {
	for _, scheme := range [...]string{"https://", "http://"} {
		if len(text) >= len(scheme) && strings.EqualFold(text[:len(scheme)], scheme) {
			return scheme
		}
	}
	return ""
}

// parseAuthority parses "[user@]host[:port]". hasPath tells whether a slash follows it.
func parseAuthority(scheme, authority string, hasPath bool) (address, error) {
	hostStart := strings.LastIndexByte(authority, '@') + 1
	host, port := authority[hostStart:], ""
	if index := strings.LastIndexByte(host, ':'); index > strings.LastIndexByte(host, ']') {
		host, port = host[:index], host[index+1:]
	}
	host, err := url.PathUnescape(host)
	if err != nil {
		return address{}, fmt.Errorf("decode host: %w", err)
	}

	target := address{userInfo: escapeText(authority[:hostStart])}
	if target.host, err = normalizeHost(host); err != nil {
		return address{}, err
	}
	if target.port, err = normalizePort(scheme, port); err != nil {
		return address{}, err
	}
	if scheme == "" && !isBareLink(target, hasPath) {
		return address{}, errors.New("expected an http or https scheme, or a known top-level domain")
	}
	return target, nil
}

// isBareLink tells a link without a scheme from a file name, an email address or a version number.
func isBareLink(target address, hasPath bool) bool {
	if target.userInfo != "" && !hasPath {
		return false
	}
	if _, err := netip.ParseAddr(target.host); err == nil {
		return hasPath || target.port != ""
	}
	return hasKnownTopLevelDomain(target.host)
}

// normalizePort drops the default port of https and, since the link is upgraded, that of http.
func normalizePort(scheme, port string) (string, error) {
	if port == "" {
		return "", nil
	}
	number, err := strconv.ParseUint(port, 10, 16)
	if err != nil {
		return "", errors.New("port is not a number from 0 to 65535")
	}
	if number == 443 || (number == 80 && scheme != "https://") {
		return "", nil
	}
	return ":" + strconv.FormatUint(number, 10), nil
}

// escapeText percent-encodes the bytes that a URL cannot hold and keeps valid escapes as they are.
func escapeText(text string) string {
	const hexDigits = "0123456789ABCDEF"
	var escaped strings.Builder
	for index := range len(text) {
		character := text[index]
		isUnsafe := character <= ' ' || character > '~' || strings.IndexByte("\"<>\\^`{|}", character) >= 0
		if isUnsafe || (character == '%' && !startsWithEscape(text[index:])) {
			escaped.Write([]byte{'%', hexDigits[character>>4], hexDigits[character&0xF]})
		} else {
			escaped.WriteByte(character)
		}
	}
	return escaped.String()
}

func startsWithEscape(text string) bool {
	return len(text) >= 3 &&
		unicode.Is(unicode.ASCII_Hex_Digit, rune(text[1])) &&
		unicode.Is(unicode.ASCII_Hex_Digit, rune(text[2]))
}
