package link

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzCheck(f *testing.F) {
	for _, rawURL := range []string{"https://lek:pw@gооgle.com:8443/a?b=50%#c", "HTTP://[2001:db8::1]", "ตัวอย่าง.ไทย", "javascript:alert(1)"} {
		f.Add(rawURL)
	}
	screener := NewScreener(nil, []string{"a.test"})
	f.Fuzz(func(t *testing.T, rawURL string) {
		if result, err := screener.Check(rawURL); err == nil {
			parsed, err := url.Parse(result.URL)
			require.NoError(t, err)
			require.Equal(t, "https", parsed.Scheme)
		}
	})
}

func FuzzNormalizeListEntry(f *testing.F) {
	for _, entry := range []string{" *.Example.COM. ", "ตัวอย่าง.ไทย", "xn--80ak6aa92e.com", "192.0.2.1", "a..b"} {
		f.Add(entry)
	}
	f.Fuzz(func(t *testing.T, entry string) {
		if domain, err := normalizeListEntry(entry); err == nil {
			require.True(t, newDomainSet([]string{domain}).covers(domain), "domain %q", domain)
		}
	})
}
