package link_test

import (
	"strings"
	"testing"
	"unicode/utf16"

	"github.com/stretchr/testify/assert"

	"nangan.app/server/internal/link"
)

// sliceSpans returns the text of each span as JavaScript would slice it.
func sliceSpans(text string, spans []link.Span) []string {
	units := utf16.Encode([]rune(text))
	var texts []string
	for _, span := range spans {
		texts = append(texts, string(utf16.Decode(units[span.Start:span.Start+span.Length])))
	}
	return texts
}

func TestScanFindsLinkBoundaries(t *testing.T) {
	expectedLinksByText := map[string][]string{
		"ดูที่example-bad.test/login ด่วน":            {"example-bad.test/login"},
		"ดูexample.comนะ":                             {"example.com"},
		"(https://example.com/a)ครับ":                 {"https://example.com/a"},
		"example.com/bครับ":                           {"example.com/b"},
		"example.com/คอนกรีต":                         {"example.com/"},
		"https://example.com/wiki/คอนกรีต":            {"https://example.com/wiki/คอนกรีต"},
		"https://example.com/พ.ศ._2567?q=ปูน นะ":      {"https://example.com/พ.ศ._2567?q=ปูน"},
		"https://example.com/aครับ":                   {"https://example.com/a"},
		"https://example.com/12ครับ":                  {"https://example.com/12"},
		"https://example.comครับ":                     {"https://example.com"},
		"https://example.com.ครับ":                    {"https://example.com"},
		"https://ตัวอย่าง.ไทย/a":                      {"https://ตัวอย่าง.ไทย/a"},
		"https://example.com/wiki/Crane_(machine).":   {"https://example.com/wiki/Crane_(machine)"},
		"See WWW.Example.CO.TH, then example.org!":    {"WWW.Example.CO.TH", "example.org"},
		"Seen example.com?":                           {"example.com"},
		"wait...example.com...ok":                     {"example.com"},
		"plan:example.com:8443/a?b=1#c":               {"example.com:8443/a?b=1#c"},
		"seeHTTPS://example.com":                      {"HTTPS://example.com"},
		"👷‍♂️example.com/a👍 ⚠️example.org":            {"example.com/a", "example.org"},
		"“example.com/a” <example.org/b>":             {"example.com/a", "example.org/b"},
		"example.com/a\u200bexample.org\nb.invalid":   {"example.com/a", "example.org", "b.invalid"},
		"https://example.com:pw@example.test/ now":    {"https://example.com:pw@example.test/"},
		"example.com@example.test/a":                  {"example.com@example.test/a"},
		"http://192.0.2.1 192.0.2.1/a 192.0.2.1:81":   {"http://192.0.2.1", "192.0.2.1/a", "192.0.2.1:81"},
		"http://[2001:db8::1]:8080/a":                 {"http://[2001:db8::1]:8080/a"},
		"https://example.com/?next=http://a.test/50%": {"https://example.com/?next=http://a.test/50%"},
	}
	screener := link.NewScreener(nil, nil)
	for text, expectedLinks := range expectedLinksByText {
		assert.Equal(t, expectedLinks, sliceSpans(text, screener.Scan(text)), text)
	}
}

func TestScanIgnoresTextThatIsNoLink(t *testing.T) {
	screener := link.NewScreener(nil, nil)
	for _, text := range []string{
		"", "10.30 น.", "ม.ค.", "2.5ม.", "๑๐.๓๐", "plan.pdf", "e.g. this", "1.2.3.4", "12.50/kg", ".com",
		"lek@example.com", "lek.co@example.com", "lek.co+site@example.com", "https://", "javascript:alert(1)",
	} {
		assert.Empty(t, screener.Scan(text), text)
	}
}

func TestScanReturnsScreenedSpanInUTF16Units(t *testing.T) {
	spans := link.NewScreener(nil, nil).Scan("👷ดูที่example-bad.test/login ด่วน")

	assert.Equal(t, []link.Span{{
		Start:   7,
		Length:  22,
		URL:     "https://example-bad.test/login",
		Verdict: link.VerdictSuspicious,
		Reason:  link.ReasonSensitivePath,
	}}, spans)
}

// BenchmarkScan repeats each pattern to 10,000 code points, the limit of a message.
func BenchmarkScan(b *testing.B) {
	screener := link.NewScreener(nil, nil)
	for _, pattern := range []string{
		"เทปูนชั้นสอง ", "เทปูน 10.30 น. ", "pour at ten. ", "a.", "a@", "a-", "a.b/", "a.b+", "a.co ", "я.co ",
		"a.co/(", "http://", "http://a:", "http://ก.", "http://a,", "я",
	} {
		text := string([]rune(strings.Repeat(pattern, 10_000))[:10_000])
		b.Run(pattern, func(b *testing.B) {
			for b.Loop() {
				screener.Scan(text)
			}
		})
	}
}
