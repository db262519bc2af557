package link_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/link"
)

func checkURL(t *testing.T, rawURL string) link.Result {
	t.Helper()
	screener := link.NewScreener(
		[]string{" Sitecrew.Example ", "198.51.100.7"},
		[]string{"blocked.test", "old.sitecrew.example"},
	)
	result, err := screener.Check(rawURL)
	require.NoError(t, err, rawURL)
	return result
}

func TestCheckNamesTheRuleThatALinkBreaks(t *testing.T) {
	urlsByExpectedReason := map[link.Reason][]string{
		link.ReasonBlockedDomain: {
			"blocked.test", "https://WWW.Blocked.test./a", "ｂｌｏｃｋｅｄ.test", "https://%62locked.test",
			"old.sitecrew.example", `https://blocked.test\@google.com`,
		},
		link.ReasonEmbeddedCredentials: {"https://google.com@a.test", "https://lek:pw@google.com", "line.me@a.test/"},
		link.ReasonIPAddress:           {"http://192.0.2.1", "192.0.2.1/a", "http://3221225985", "http://0xc0000201", "http://[2001:db8::1]"},
		link.ReasonLookalikeDomain: {
			"g00gle.com", "gogle.com", "googel.com", "rnicrosoft.com", "gооgle.com", "xn--80ak6aa92e.com", "fácebook.com",
			"l1ne.me", "line.me.a.test", "apple-com.test", "facebook-help.test", "sitecrevv.example",
		},
		link.ReasonMixedScripts:       {"pаint.test", "https://ปูนcement.com"},
		link.ReasonExecutableDownload: {"a.test/app.APK", "a.test/plan.pdf.exe?v=1", "a.test/app%2Eapk", "google.com/a.apk"},
		link.ReasonSensitivePath: {
			"example-bad.test/login", "a.test/user/Sign-In.php", "a.test/%6Cogin", "a.test/#/payment", "https://a.test/ชำระเงิน",
		},
	}
	for expectedReason, urls := range urlsByExpectedReason {
		for _, rawURL := range urls {
			result := checkURL(t, rawURL)

			assert.Equal(t, link.VerdictSuspicious, result.Verdict, rawURL)
			assert.Equal(t, expectedReason, result.Reason, rawURL)
		}
	}
}

func TestCheckGivesNoWarningForOrdinaryLinks(t *testing.T) {
	urlsByExpectedVerdict := map[link.Verdict][]string{
		link.VerdictSafe: {
			"google.com", "https://accounts.google.com/signin", "th.wikipedia.org/wiki/a", "sitecrew.example/login",
			"http://198.51.100.7/a",
		},
		link.VerdictUnknown: {
			"example.com", "google.de", "google.com.au", "pineapple.com", "online.me", "lime.me", "a.test/blogindex",
			"a.test/payload", "a.test/plan.pdf", "https://ตัวอย่าง.ไทย", "пример.рф", "https://例え.jp", "http://intranet",
			"google.com/url?q=https%3A%2F%2Fa.test",
		},
	}
	for expectedVerdict, urls := range urlsByExpectedVerdict {
		for _, rawURL := range urls {
			result := checkURL(t, rawURL)

			assert.Equal(t, expectedVerdict, result.Verdict, rawURL)
			assert.Empty(t, result.Reason, rawURL)
		}
	}
}

func TestCheckNormalizesURL(t *testing.T) {
	expectedURLByInput := map[string]string{
		"  Example.COM/Plan?A=1#B\n":    "https://example.com/Plan?A=1#B",
		"HTTP://example.com:80/a":       "https://example.com/a",
		"https://example.com.:443":      "https://example.com",
		"example.com:08443":             "https://example.com:8443",
		"https://example.com/ก 50%/%41": "https://example.com/%E0%B8%81%2050%25/%41",
		"https://thnic.ไทย":             "https://thnic.xn--o3cw4h",
	}
	for input, expectedURL := range expectedURLByInput {
		assert.Equal(t, expectedURL, checkURL(t, input).URL)
	}
}

func TestCheckRejectsInputThatIsNoWebLink(t *testing.T) {
	screener := link.NewScreener(nil, nil)
	for _, input := range []string{
		"", "hello", "plan.pdf", "lek@example.com", "mailto:lek@example.com", "javascript:alert(1)", "file:///a.com",
		"ftp://example.com", "https://", "https://a b.com", "https://a..com", "example.com:70000", "example.com/a\nb",
		strings.Repeat("a", 64) + ".com",
	} {
		_, err := screener.Check(input)

		assert.ErrorIs(t, err, link.ErrInvalidURL, input)
	}
}
