package link_test

import (
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"nangan.app/server/internal/link"
)

// exampleCount examples are generated for each property, from the seeds 0 to exampleCount-1.
const exampleCount = 2000

// requireValidSpans asserts that the spans of text are ordered and that the displayed text and the
// URL that opens both screen to the span's result.
func requireValidSpans(t *testing.T, screener *link.Screener, text string) {
	t.Helper()
	spans := screener.Scan(text)
	previousEnd := 0
	for index, linkText := range sliceSpans(text, spans) {
		span := spans[index]
		require.GreaterOrEqual(t, span.Start, previousEnd, "%q", text)
		previousEnd = span.Start + span.Length

		expected := link.Result{URL: span.URL, Verdict: span.Verdict, Reason: span.Reason}
		for _, rawURL := range []string{linkText, span.URL} {
			result, err := screener.Check(rawURL)
			require.NoError(t, err, "%q", text)
			require.Equal(t, expected, result, "%q", text)
		}
		parsed, err := url.Parse(span.URL)
		require.NoError(t, err, "%q", text)
		require.Equal(t, "https", parsed.Scheme, "%q", text)
	}
}

func TestSpansOfGeneratedTextAreValid(t *testing.T) {
	fragments := rapid.SliceOfN(rapid.SampledFrom([]string{
		"https://", "HTTP://", "google.com", "a.test", "example", ".com", ".ไทย", "192.0.2.1", "[::1]", ":80", "/login",
		".apk", "ครับ", "о", "👷", "\u200b", " ", ".", "/", "@", ":", "?", "#", "%", "%2e", "(", ")", "-", `\`, "xn--",
	}), 3, 20)
	screener := link.NewScreener(nil, []string{"a.test"})
	for seed := range exampleCount {
		requireValidSpans(t, screener, strings.Join(fragments.Example(seed), ""))
	}
}

func TestLinkIsFoundInsideAnyThaiSentence(t *testing.T) {
	sentence := rapid.StringMatching(`[ก-ฮะ-ูเ-ไ่-๋ 👷]{0,12}`)
	links := rapid.StringMatching(`(https://)?[a-z]{1,9}\.(com|co\.th|test)(/[a-z0-9]{1,6}){0,2}`)
	screener := link.NewScreener(nil, nil)
	for seed := range exampleCount {
		expectedLink := links.Example(seed)
		text := sentence.Example(seed) + expectedLink + sentence.Example(seed+exampleCount)

		require.Equal(t, []string{expectedLink}, sliceSpans(text, screener.Scan(text)), text)
	}
}

func FuzzScan(f *testing.F) {
	f.Add("ดูที่example-bad.test/login ด่วน")
	f.Add("(https://lek:pw@gооgle.com:8443/wiki/คอนกรีต?a=50%#b)ครับ")
	f.Add("👷 http://[2001:db8::1]/a.apk lek+site@example.com xn--80ak6aa92e.com \xff")
	screener := link.NewScreener(nil, []string{"a.test"})
	f.Fuzz(func(t *testing.T, text string) {
		requireValidSpans(t, screener, text)
	})
}
