package media

import (
	"bytes"
	"encoding/binary"
	"image"
	"io"

	"github.com/kovidgoyal/imaging"
)

// orientation is the value of the EXIF Orientation tag, from 1 to 8.
type orientation uint8

const (
	upright orientation = 1

	exifPrefix     = "Exif\x00\x00"
	maxEXIFBytes   = 64 << 10
	orientationTag = 0x0112
	ifdEntryBytes  = 12
)

var uprightTransforms = map[orientation]func(image.Image) image.Image{
	2: imaging.FlipH,
	3: imaging.Rotate180,
	4: imaging.FlipV,
	5: imaging.Transpose,
	6: imaging.Rotate270,
	7: imaging.Transverse,
	8: imaging.Rotate90,
}

func (o orientation) swapsAxes() bool { return o >= 5 }

func (o orientation) makeUpright(stored image.Image) image.Image {
	if o == upright {
		return stored
	}
	return uprightTransforms[o](stored)
}

// encodeEXIF returns an EXIF block whose only tag is the orientation.
func (o orientation) encodeEXIF() []byte {
	exif := []byte(exifPrefix + "MM\x00\x2a\x00\x00\x00\x08")
	exif = append(exif, 0, 1)                                           // Entry count.
	exif = append(exif, 0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, byte(o), 0, 0) // Tag, SHORT, count, value.
	return append(exif, 0, 0, 0, 0)                                     // No next directory.
}

// readOrientation parses the EXIF block of length bytes at offset.
func readOrientation(content *io.SectionReader, offset, length int64) (orientation, error) {
	exif, err := readAt(content, offset, min(length, maxEXIFBytes))
	return parseOrientation(exif), err
}

// parseOrientation reads the first image file directory only, so offsets cannot form a loop.
// A missing or invalid tag means upright.
func parseOrientation(exif []byte) orientation {
	tiff := bytes.TrimPrefix(exif, []byte(exifPrefix))
	if len(tiff) < 8 {
		return upright
	}
	var byteOrder binary.ByteOrder = binary.BigEndian
	if tiff[0] == 'I' {
		byteOrder = binary.LittleEndian
	}
	directoryOffset := int64(byteOrder.Uint32(tiff[4:]))
	if directoryOffset+2 > int64(len(tiff)) {
		return upright
	}
	entries := tiff[directoryOffset+2:]
	entryCount := min(int(byteOrder.Uint16(tiff[directoryOffset:])), len(entries)/ifdEntryBytes)
	for index := range entryCount {
		entry := entries[index*ifdEntryBytes:]
		if value := byteOrder.Uint16(entry[8:]); byteOrder.Uint16(entry) == orientationTag && value >= 1 && value <= 8 {
			return orientation(value)
		}
	}
	return upright
}
