package link

import (
	"fmt"
	"net/netip"
	"regexp"
	"slices"
	"strings"

	"golang.org/x/net/idna"
	"golang.org/x/net/publicsuffix"
)

// maxHostBytes bounds the input of Punycode, which is quadratic. It fits any valid DNS name.
const maxHostBytes = 1024

var (
	// hostProfile maps a host as browsers do, which accept underscores and any hyphens.
	hostProfile = idna.New(idna.MapForLookup(), idna.BidiRule(), idna.VerifyDNSLength(true),
		idna.StrictDomainName(false), idna.CheckHyphens(false))
	asciiHostPattern = regexp.MustCompile(`^[a-z0-9_-]+(\.[a-z0-9_-]+)*$`)
	// Browsers read a host whose last label is a number as IPv4: 3232235777, 0xc0.0xa8.1.1.
	numericLabelPattern     = regexp.MustCompile(`^([0-9]+|0x[0-9a-f]*)$`)
	reservedTopLevelDomains = []string{"example", "invalid", "test"}
)

// normalizeHost returns host in lower-case ASCII without a trailing dot. IPv6 keeps its brackets.
func normalizeHost(host string) (string, error) {
	if len(host) > maxHostBytes {
		return "", fmt.Errorf("host is longer than %d bytes", maxHostBytes)
	}
	if strings.HasPrefix(host, "[") && strings.HasSuffix(host, "]") {
		ip, err := netip.ParseAddr(host[1 : len(host)-1])
		if err != nil || !ip.Is6() || ip.Zone() != "" {
			return "", fmt.Errorf("host %q is not an IPv6 address", host)
		}
		return "[" + ip.String() + "]", nil
	}
	asciiHost, err := hostProfile.ToASCII(strings.ToValidUTF8(strings.TrimSuffix(host, "."), " "))
	if err != nil || !asciiHostPattern.MatchString(asciiHost) {
		return "", fmt.Errorf("host %q is not a valid domain name", host)
	}
	return asciiHost, nil
}

// decodeHost returns the Unicode form of a normalised host or of some of its labels.
func decodeHost(host string) string {
	// normalizeHost has validated the Punycode.
	decoded, _ := idna.ToUnicode(host)
	return decoded
}

func getLastLabel(host string) string {
	return host[strings.LastIndexByte(host, '.')+1:]
}

func isIPAddress(host string) bool {
	return strings.HasPrefix(host, "[") || numericLabelPattern.MatchString(getLastLabel(host))
}

// hasKnownTopLevelDomain reports whether host has two or more labels and ends in a top-level
// domain that is reserved or in the public suffix list.
func hasKnownTopLevelDomain(host string) bool {
	if !strings.Contains(host, ".") {
		return false
	}
	// For an unlisted top-level domain the suffix is its single label and isICANN is false.
	suffix, isICANN := publicsuffix.PublicSuffix(host)
	return isICANN || strings.Contains(suffix, ".") || slices.Contains(reservedTopLevelDomains, suffix)
}
