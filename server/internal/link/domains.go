package link

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
)

var defaultAllowedDomains = []string{
	"apple.com",
	"facebook.com",
	"google.co.th",
	"google.com",
	"line.me",
	"maps.app.goo.gl",
	"microsoft.com",
	"wikimedia.org",
	"wikipedia.org",
	"youtu.be",
	"youtube.com",
}

// ReadDomainList reads a file with one domain on each line. Blank lines and text after # are
// ignored. The error for an invalid entry names its line.
func ReadDomainList(path string) ([]string, error) {
	content, err := os.ReadFile(filepath.Clean(path))
	if err != nil {
		return nil, fmt.Errorf("read domain list: %w", err)
	}
	const byteOrderMark = "\uFEFF"
	var domains []string
	for index, line := range strings.Split(strings.TrimPrefix(string(content), byteOrderMark), "\n") {
		entry, _, _ := strings.Cut(line, "#")
		if strings.TrimSpace(entry) == "" {
			continue
		}
		domain, err := normalizeListEntry(entry)
		if err != nil {
			return nil, fmt.Errorf("%s:%d: expected a domain such as example.com: %w", path, index+1, err)
		}
		domains = append(domains, domain)
	}
	return domains, nil
}

// normalizeListEntry accepts a "*." prefix, which adds nothing because entries cover subdomains.
func normalizeListEntry(entry string) (string, error) {
	return normalizeHost(strings.TrimPrefix(strings.TrimSpace(entry), "*."))
}

// domainSet holds normalised domains.
type domainSet map[string]bool

func newDomainSet(entries []string) domainSet {
	set := domainSet{}
	for _, entry := range entries {
		if domain, err := normalizeListEntry(entry); err == nil {
			set[domain] = true
		}
	}
	return set
}

// covers reports whether the set holds host or one of its parent domains.
func (set domainSet) covers(host string) bool {
	for domain := host; domain != ""; _, domain, _ = strings.Cut(domain, ".") {
		if set[domain] {
			return true
		}
	}
	return false
}
