// Package media classifies uploaded content from its bytes and derives what is served for it.
package media

import (
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"strings"
	"time"

	"github.com/gabriel-vasile/mimetype"
	"golang.org/x/sync/semaphore"
)

// Kind says how content is presented. Only KindFile is never served inline.
type Kind string

const (
	KindImage Kind = "image"
	KindVideo Kind = "video"
	KindAudio Kind = "audio"
	KindFile  Kind = "file"
)

// Limits that Inspect enforces.
const (
	MaxImagePixels   = 100_000_000
	MaxVideoDuration = 3 * time.Minute
)

// Errors to test for with errors.Is.
var (
	ErrImageTooLarge = errors.New("image exceeds MaxImagePixels")
	ErrVideoTooLong  = errors.New("video exceeds MaxVideoDuration")
)

var errMalformed = errors.New("malformed content")

// plainAudioTypes are the formats that are served as audio without being parsed.
var plainAudioTypes = []string{"audio/mpeg", "audio/aac", "audio/wav", "audio/flac", "audio/amr", "audio/ogg"}

// Info describes inspected content.
type Info struct {
	Kind Kind
	// MIMEType is the type of the original bytes, without parameters.
	MIMEType string
	// Width and Height are the upright size in pixels of an image or video, otherwise 0.
	Width, Height int
	// Duration is set for video and for MP4 or WebM audio, otherwise 0.
	Duration time.Duration
	// Thumbnail is an image's upright JPEG preview, at most 480 pixels a side, otherwise nil.
	Thumbnail []byte
	// SanitizedMIMEType is the type that WriteSanitizedImage produces for an image.
	SanitizedMIMEType string
}

// Inspector bounds the memory of concurrent image decoding, so a server shares one instance.
type Inspector struct {
	pixelBudget *semaphore.Weighted
}

// NewInspector returns an Inspector that decodes at most 32 megapixels at a time.
// A larger image is decoded alone.
func NewInspector() *Inspector {
	return &Inspector{pixelBudget: semaphore.NewWeighted(maxConcurrentPixels)}
}

// Inspect classifies content, or returns ErrImageTooLarge, ErrVideoTooLong, a read error or
// the error of ctx.
//
// Unsupported and malformed content is KindFile, not an error. That includes HEIC, SVG, HTML
// and any video whose duration cannot be read, which therefore never plays inline.
func (i *Inspector) Inspect(ctx context.Context, content *io.SectionReader) (Info, error) {
	mimeType, err := detectMIMEType(content)
	if err != nil {
		return Info{}, err
	}
	info, err := i.inspectFormat(ctx, content, mimeType)
	switch {
	case err == nil:
		return info, nil
	case errors.Is(err, ErrImageTooLarge), errors.Is(err, ErrVideoTooLong):
		return Info{}, err
	case ctx.Err() != nil:
		return Info{}, ctx.Err()
	default:
		return Info{Kind: KindFile, MIMEType: mimeType}, nil
	}
}

func (i *Inspector) inspectFormat(ctx context.Context, content *io.SectionReader, mimeType string) (Info, error) {
	if _, isImage := imageFormats[mimeType]; isImage {
		return i.inspectImage(ctx, content, mimeType)
	}
	switch {
	case slices.Contains(plainAudioTypes, mimeType):
		return Info{Kind: KindAudio, MIMEType: mimeType}, nil
	case hasMatroskaSignature(content):
		return inspectContainer(content, mimeType, parseMatroska)
	case hasMP4Signature(content) && !strings.HasPrefix(mimeType, "image/"):
		return inspectContainer(content, mimeType, parseMP4)
	default:
		return Info{Kind: KindFile, MIMEType: mimeType}, nil
	}
}

func detectMIMEType(content *io.SectionReader) (string, error) {
	detected, err := mimetype.DetectReader(cloneReader(content))
	if err != nil {
		return "", fmt.Errorf("detect MIME type: %w", err)
	}
	if parent := detected.Parent(); parent != nil && parent.Is("image/png") {
		return "image/png", nil // An animated PNG is also a valid PNG.
	}
	mimeType, _, _ := strings.Cut(detected.String(), ";")
	return mimeType, nil
}

// cloneReader returns a reader of the same bytes with its own offset, starting at 0.
func cloneReader(content *io.SectionReader) *io.SectionReader {
	return io.NewSectionReader(content, 0, content.Size())
}

// readAt returns exactly length bytes of content, starting at offset.
func readAt(content *io.SectionReader, offset, length int64) ([]byte, error) {
	data := make([]byte, length)
	_, err := io.ReadFull(io.NewSectionReader(content, offset, length), data)
	return data, err
}
