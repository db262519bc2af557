package media

import (
	"bufio"
	"bytes"
	"encoding/binary"
	"errors"
	"fmt"
	"io"
)

const (
	markerPrefix = 0xff
	markerRST0   = 0xd0
	markerRST7   = 0xd7
	markerSOI    = 0xd8
	markerEOI    = 0xd9
	markerSOS    = 0xda
	markerAPP0   = 0xe0
	markerAPP1   = 0xe1
	markerAPP2   = 0xe2
	markerAPP14  = 0xee

	// maxScanCount bounds decoding time: each progressive scan visits the whole image.
	maxScanCount = 64
)

// renderingSegments are the identifiers of the application segments that affect color.
var renderingSegments = map[byte]string{markerAPP0: "JFIF\x00", markerAPP2: "ICC_PROFILE\x00", markerAPP14: "Adobe"}

// stripJPEG stops at the first EOI marker, which drops appended images and motion-photo videos.
func stripJPEG(output *bufio.Writer, content *io.SectionReader) (orientation, error) {
	input := bufio.NewReader(cloneReader(content))
	imageOrientation, hasEXIF, scanCount := upright, false, 0
	for {
		marker, err := copyUntilMarker(output, input)
		if err != nil {
			return 0, err
		}
		if marker == markerSOI || marker == markerEOI {
			_, _ = output.Write([]byte{markerPrefix, marker})
			if marker == markerEOI {
				return imageOrientation, nil
			}
			continue
		}
		if marker == markerSOS {
			if scanCount++; scanCount > maxScanCount {
				return 0, fmt.Errorf("%w: more than %d JPEG scans", errMalformed, maxScanCount)
			}
		}
		payload, err := readSegment(input)
		if err != nil {
			return 0, err
		}
		if marker == markerAPP1 && !hasEXIF && bytes.HasPrefix(payload, []byte(exifPrefix)) {
			imageOrientation, hasEXIF = parseOrientation(payload), true
			writeSegment(output, marker, imageOrientation.encodeEXIF())
		} else if isRenderingSegment(marker, payload) {
			writeSegment(output, marker, payload)
		}
	}
}

func isRenderingSegment(marker byte, payload []byte) bool {
	identifier, isListed := renderingSegments[marker]
	return marker < markerAPP0 || (isListed && bytes.HasPrefix(payload, []byte(identifier)))
}

// copyUntilMarker copies entropy-coded data, with its stuffed bytes and restart markers,
// and returns the next other marker.
func copyUntilMarker(output *bufio.Writer, input *bufio.Reader) (byte, error) {
	for {
		data, err := input.ReadSlice(markerPrefix)
		if errors.Is(err, bufio.ErrBufferFull) {
			_, _ = output.Write(data)
			continue
		}
		if err != nil {
			return 0, err
		}
		_, _ = output.Write(data[:len(data)-1])
		marker := byte(markerPrefix)
		for marker == markerPrefix {
			if marker, err = input.ReadByte(); err != nil {
				return 0, err
			}
		}
		if marker != 0 && (marker < markerRST0 || marker > markerRST7) {
			return marker, nil
		}
		_, _ = output.Write([]byte{markerPrefix, marker})
	}
}

func readSegment(input io.Reader) ([]byte, error) {
	var length uint16
	if err := binary.Read(input, binary.BigEndian, &length); err != nil {
		return nil, err
	}
	if length < 2 {
		return nil, fmt.Errorf("%w: JPEG segment length %d", errMalformed, length)
	}
	payload := make([]byte, length-2)
	_, err := io.ReadFull(input, payload)
	return payload, err
}

func writeSegment(output io.Writer, marker byte, payload []byte) {
	_, _ = output.Write(binary.BigEndian.AppendUint16([]byte{markerPrefix, marker}, uint16(len(payload)+2)))
	_, _ = output.Write(payload)
}
