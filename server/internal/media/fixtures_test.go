package media

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"io"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"
)

const (
	gpsText = "GPSLatitude 13.7563"
	// webpPixel is the lossless bitstream of a 1 x 1 image.
	webpPixel = "\x2f\x00\x00\x00\x10\x07\x10\x11\x11\x88\x88\xfe\x07"
)

func newReader(data []byte) *io.SectionReader {
	return io.NewSectionReader(bytes.NewReader(data), 0, int64(len(data)))
}

func inspectBytes(t *testing.T, data []byte) Info {
	info, err := NewInspector().Inspect(t.Context(), newReader(data))
	require.NoError(t, err)
	return info
}

func sanitizeBytes(t *testing.T, data []byte) []byte {
	var output bytes.Buffer
	require.NoError(t, NewInspector().WriteSanitizedImage(t.Context(), &output, newReader(data)))
	return output.Bytes()
}

func decodeBytes(t *testing.T, data []byte) image.Image {
	decoded, _, err := image.Decode(bytes.NewReader(data))
	require.NoError(t, err)
	return decoded
}

// drawPattern returns a black image whose top-left quadrant is white.
func drawPattern(width, height int) image.Image {
	pattern := image.NewGray(image.Rect(0, 0, width, height))
	draw.Draw(pattern, image.Rect(0, 0, width/2, height/2), image.White, image.Point{}, draw.Src)
	return pattern
}

// buildEXIF returns little-endian TIFF data with an orientation and a GPS directory.
func buildEXIF(value orientation) []byte {
	return slices.Concat(
		[]byte("II\x2a\x00\x08\x00\x00\x00\x02\x00"),
		[]byte{0x12, 0x01, 3, 0, 1, 0, 0, 0, byte(value), 0, 0, 0},
		[]byte{0x25, 0x88, 4, 0, 1, 0, 0, 0, 38, 0, 0, 0, 0, 0, 0, 0},
		[]byte{1, 0, 0x1b, 0, 7, 0, byte(len(gpsText)), 0, 0, 0, 56, 0, 0, 0, 0, 0, 0, 0},
		[]byte(gpsText),
	)
}

func buildJPEG(t testing.TB, source image.Image, value orientation) []byte {
	var encoded, metadata bytes.Buffer
	require.NoError(t, jpeg.Encode(&encoded, source, nil))
	writeSegment(&metadata, markerAPP1, append([]byte(exifPrefix), buildEXIF(value)...))
	writeSegment(&metadata, markerAPP1, []byte("http://ns.adobe.com/xap/1.0/\x00"+gpsText))
	return slices.Concat(encoded.Bytes()[:2], metadata.Bytes(), encoded.Bytes()[2:], []byte(gpsText))
}

func buildPNGChunk(chunkType string, payload []byte) []byte {
	chunk := slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(payload))), []byte(chunkType), payload)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE(chunk[4:]))
}

func buildPNG(t testing.TB, source image.Image, value orientation) []byte {
	const headerEndOffset = 33
	var encoded bytes.Buffer
	require.NoError(t, png.Encode(&encoded, source))
	metadata := slices.Concat(buildPNGChunk("eXIf", buildEXIF(value)), buildPNGChunk("iTXt", []byte(gpsText)))
	return slices.Insert(encoded.Bytes(), headerEndOffset, metadata...)
}

func buildRIFFChunk(chunkType string, payload []byte) []byte {
	header := binary.LittleEndian.AppendUint32([]byte(chunkType), uint32(len(payload)))
	return slices.Concat(header, payload, make([]byte, len(payload)%2))
}

func buildWebP(value orientation) []byte {
	return buildRIFFChunk("RIFF", slices.Concat(
		[]byte("WEBP"),
		buildRIFFChunk("VP8X", []byte{webpMetadataFlags, 9: 0}),
		buildRIFFChunk("VP8L", []byte(webpPixel)),
		buildRIFFChunk("EXIF", buildEXIF(value)),
		buildRIFFChunk("XMP ", []byte(gpsText)),
	))
}

func buildGIF(t testing.TB) []byte {
	frame := image.NewPaletted(image.Rect(0, 0, 4, 3), color.Palette{color.Black, color.White})
	var encoded bytes.Buffer
	require.NoError(t, gif.EncodeAll(&encoded, &gif.GIF{Image: []*image.Paletted{frame, frame}, Delay: []int{5, 7}}))
	xmp := slices.Concat([]byte("\x21\xff\x0bXMP DataXMP"), []byte{byte(len(gpsText))}, []byte(gpsText), []byte{0})
	return slices.Insert(encoded.Bytes(), encoded.Len()-1, xmp...)
}
