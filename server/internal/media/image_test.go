package media

import (
	"bytes"
	"context"
	"encoding/binary"
	"image"
	"image/gif"
	"slices"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/require"
)

// expectedQuadrants is where drawPattern's white quadrant appears for each orientation.
var expectedQuadrants = map[orientation]image.Point{
	1: {0, 0}, 2: {1, 0}, 3: {1, 1}, 4: {0, 1}, 5: {0, 0}, 6: {1, 0}, 7: {1, 1}, 8: {0, 1},
}

func requireUprightPattern(t *testing.T, data []byte, value orientation) image.Point {
	expectedSize := image.Pt(400, 300)
	if value >= 5 {
		expectedSize = image.Pt(300, 400)
	}
	decoded, quadrant := decodeBytes(t, data), expectedQuadrants[value]
	require.Equal(t, expectedSize, decoded.Bounds().Size(), "orientation %d", value)
	red, _, _, _ := decoded.At(100+quadrant.X*150, 100+quadrant.Y*150).RGBA()
	require.Greater(t, red, uint32(0xf000), "orientation %d", value)
	return expectedSize
}

func TestJPEGSizeAndThumbnailAreUpright(t *testing.T) {
	for value := range expectedQuadrants {
		info := inspectBytes(t, buildJPEG(t, drawPattern(400, 300), value))

		expectedSize := requireUprightPattern(t, info.Thumbnail, value)
		require.Equal(t, expectedSize, image.Pt(info.Width, info.Height))
	}
}

func TestSanitizedJPEGKeepsOrientation(t *testing.T) {
	for value := range expectedQuadrants {
		sanitized := sanitizeBytes(t, buildJPEG(t, drawPattern(400, 300), value))

		requireUprightPattern(t, inspectBytes(t, sanitized).Thumbnail, value)
	}
}

func TestSanitizedPNGHasUprightPixels(t *testing.T) {
	for value := range expectedQuadrants {
		requireUprightPattern(t, sanitizeBytes(t, buildPNG(t, drawPattern(400, 300), value)), value)
	}
}

func TestSanitizedImageKeepsPixelsWithoutGPS(t *testing.T) {
	for mimeType, original := range map[string][]byte{
		"image/jpeg": buildJPEG(t, drawPattern(40, 30), 6),
		"image/png":  buildPNG(t, drawPattern(40, 30), upright),
		"image/webp": buildWebP(upright),
		"image/gif":  buildGIF(t),
	} {
		t.Run(mimeType, func(t *testing.T) {
			sanitized := sanitizeBytes(t, original)

			require.NotContains(t, string(sanitized), gpsText)
			require.Equal(t, decodeBytes(t, original), decodeBytes(t, sanitized))
			require.Equal(t, mimeType, inspectBytes(t, original).SanitizedMIMEType)
		})
	}
}

func TestRotatedWebPIsSanitizedAsPNG(t *testing.T) {
	require.Equal(t, "image/png", inspectBytes(t, buildWebP(6)).SanitizedMIMEType)
	require.Equal(t, "image/png", inspectBytes(t, sanitizeBytes(t, buildWebP(6))).MIMEType)
}

func TestSanitizedGIFKeepsAnimation(t *testing.T) {
	animation, err := gif.DecodeAll(bytes.NewReader(sanitizeBytes(t, buildGIF(t))))

	require.NoError(t, err)
	require.Equal(t, []int{5, 7}, animation.Delay)
}

func TestThumbnailFitsMaximumSide(t *testing.T) {
	for size, expectedSize := range map[image.Point]image.Point{{960, 600}: {480, 300}, {1, 2000}: {1, 480}} {
		info := inspectBytes(t, buildPNG(t, drawPattern(size.X, size.Y), upright))

		require.Equal(t, expectedSize, decodeBytes(t, info.Thumbnail).Bounds().Size())
	}
}

func TestThumbnailOfTransparentImageIsWhite(t *testing.T) {
	info := inspectBytes(t, buildPNG(t, image.NewNRGBA(image.Rect(0, 0, 8, 8)), upright))

	red, _, _, _ := decodeBytes(t, info.Thumbnail).At(4, 4).RGBA()
	require.Greater(t, red, uint32(0xf000))
}

func TestOversizedImageIsRefusedFromHeader(t *testing.T) {
	header := binary.BigEndian.AppendUint32(binary.BigEndian.AppendUint32(nil, 10_001), 10_000)
	data := slices.Concat([]byte(pngSignature), buildPNGChunk("IHDR", append(header, 8, 2, 0, 0, 0)), buildPNGChunk("IDAT", nil))

	_, err := NewInspector().Inspect(t.Context(), newReader(data))

	require.ErrorIs(t, err, ErrImageTooLarge)
}

func TestDecodingWaitsForPixelBudget(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		inspector := NewInspector()
		require.True(t, inspector.pixelBudget.TryAcquire(maxConcurrentPixels))
		ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
		defer cancel()

		_, err := inspector.Inspect(ctx, newReader(buildGIF(t)))

		require.ErrorIs(t, err, context.DeadlineExceeded)
	})
}

func TestUnsupportedContentIsFile(t *testing.T) {
	for mimeType, data := range map[string]string{
		"image/heic":      "\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic",
		"image/svg+xml":   `<svg xmlns="http://www.w3.org/2000/svg"></svg>`,
		"text/html":       "<!DOCTYPE html><html></html>",
		"application/pdf": "%PDF-1.7\n",
		"text/plain":      "",
		"image/jpeg":      string(buildJPEG(t, drawPattern(400, 300), upright)[:900]),
		"video/x-msvideo": "RIFF\x00\x01\x00\x00AVI LIST\x00\x00\x00\x00",
	} {
		require.Equal(t, Info{Kind: KindFile, MIMEType: mimeType}, inspectBytes(t, []byte(data)))
	}
}
