package storage

import (
	"fmt"
	"regexp"
	"strings"
)

// Key is the SHA-256 digest of an object's content, in lower-case hexadecimal.
type Key string

// Variant selects an object or one of the files derived from it.
type Variant string

const (
	// Original is the uploaded content.
	Original Variant = "original"
	// Thumbnail is an image's small JPEG preview.
	Thumbnail Variant = "thumbnail"
	// Sanitized is an image without its location metadata.
	Sanitized Variant = "sanitized"
)

var keyPattern = regexp.MustCompile(`^[0-9a-f]{64}$`)

// ParseKey accepts a hexadecimal digest in either case, or returns ErrInvalidKey.
func ParseKey(digest string) (Key, error) {
	key := Key(strings.ToLower(strings.TrimSpace(digest)))
	if err := key.validate(); err != nil {
		return "", err
	}
	return key, nil
}

func (k Key) validate() error {
	if !keyPattern.MatchString(string(k)) {
		return fmt.Errorf("%w: %.80q", ErrInvalidKey, string(k))
	}
	return nil
}
