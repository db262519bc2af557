// Package link finds web links in text and screens them by general rules. It never requests a URL.
package link

import (
	"errors"
	"slices"
	"unicode/utf16"
)

// Verdict is the outcome of screening a link.
type Verdict string

// The verdicts. VerdictUnknown means that the link is neither allowed nor caught by a rule.
const (
	VerdictSafe       Verdict = "safe"
	VerdictSuspicious Verdict = "suspicious"
	VerdictUnknown    Verdict = "unknown"
)

// Reason names the rule behind VerdictSuspicious. It is empty for the other verdicts.
type Reason string

// The reasons, in order of precedence.
const (
	ReasonBlockedDomain       Reason = "blocked_domain"
	ReasonEmbeddedCredentials Reason = "embedded_credentials"
	ReasonIPAddress           Reason = "ip_address"
	ReasonLookalikeDomain     Reason = "lookalike_domain"
	ReasonMixedScripts        Reason = "mixed_scripts"
	ReasonExecutableDownload  Reason = "executable_download"
	ReasonSensitivePath       Reason = "sensitive_path"
)

// ErrInvalidURL is wrapped by every error of Check.
var ErrInvalidURL = errors.New("url is not a web link")

// Result is a screened link. URL is normalised ASCII with the https scheme, and is the only
// address that a client may open for the link.
type Result struct {
	URL     string
	Verdict Verdict
	Reason  Reason
}

// Span is a screened link within a text. Start and Length count UTF-16 code units.
type Span struct {
	Start   int
	Length  int
	URL     string
	Verdict Verdict
	Reason  Reason
}

// Screener is immutable and safe for concurrent use.
type Screener struct {
	allowed domainSet
	blocked domainSet
	brands  []brand
}

// NewScreener extends the default allow list with allowedDomains. An entry covers its subdomains,
// and blockedDomains takes precedence. Entries that ReadDomainList would reject are ignored.
func NewScreener(allowedDomains, blockedDomains []string) *Screener {
	allowed := newDomainSet(slices.Concat(defaultAllowedDomains, allowedDomains))
	return &Screener{allowed: allowed, blocked: newDomainSet(blockedDomains), brands: listBrands(allowed)}
}

// Check screens one link, with or without a scheme.
func (s *Screener) Check(rawURL string) (Result, error) {
	target, err := parseAddress(rawURL)
	if err != nil {
		return Result{}, err
	}
	return s.screen(target), nil
}

// Scan returns the links of text in order, without overlap, in time linear in the length of text.
func (s *Screener) Scan(text string) []Span {
	var spans []Span
	byteOffset, unitOffset := 0, 0
	for _, match := range findLinks(text) {
		start := unitOffset + countUTF16Units(text[byteOffset:match.start])
		length := countUTF16Units(text[match.start:match.end])
		byteOffset, unitOffset = match.end, start+length
		result := s.screen(match.target)
		spans = append(spans, Span{
			Start: start, Length: length, URL: result.URL, Verdict: result.Verdict, Reason: result.Reason,
		})
	}
	return spans
}

func (s *Screener) screen(target address) Result {
	result := Result{URL: target.String(), Verdict: VerdictUnknown}
	isAllowed := s.allowed.covers(target.host)
	if result.Reason = s.findReason(target, isAllowed); result.Reason != "" {
		result.Verdict = VerdictSuspicious
	} else if isAllowed && !mayRedirect(target) {
		result.Verdict = VerdictSafe
	}
	return result
}

// findReason returns the first rule that target breaks. An allowed domain can host other people's
// files, so it is not exempt from the rule for executables.
func (s *Screener) findReason(target address, isAllowed bool) Reason {
	switch {
	case s.blocked.covers(target.host):
		return ReasonBlockedDomain
	case target.userInfo != "":
		return ReasonEmbeddedCredentials
	case !isAllowed && isIPAddress(target.host):
		return ReasonIPAddress
	case !isAllowed && isLookalike(target.host, s.brands):
		return ReasonLookalikeDomain
	case !isAllowed && hasMixedScripts(target.host):
		return ReasonMixedScripts
	case isExecutableDownload(target):
		return ReasonExecutableDownload
	case !isAllowed && hasSensitivePath(target):
		return ReasonSensitivePath
	default:
		return ""
	}
}

func countUTF16Units(text string) int {
	unitCount := 0
	for _, character := range text {
		unitCount += utf16.RuneLen(character)
	}
	return unitCount
}
