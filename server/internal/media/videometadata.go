package media

import (
	"fmt"
	"io"

	"github.com/abema/go-mp4"
)

// boxTypeOffset is the position of the four-character type in the header of an MP4 box.
const boxTypeOffset = 4

// MaskVideoMetadata returns a view of KindVideo content in which each MP4 box that can hold a
// location is a zero-filled "free" box. No byte moves, so sample offsets and range requests stay
// valid and no second copy is stored. Matroska content and timed metadata tracks are unchanged.
func MaskVideoMetadata(content *io.SectionReader) (*io.SectionReader, error) {
	if !hasMP4Signature(content) {
		return content, nil
	}
	parsed, err := parseMP4(cloneReader(content))
	if err != nil {
		return nil, fmt.Errorf("find MP4 metadata: %w", err)
	}
	return io.NewSectionReader(maskingReader{content, parsed.metadataBoxes}, 0, content.Size()), nil
}

type maskingReader struct {
	source      io.ReaderAt
	maskedBoxes []*mp4.BoxInfo
}

func (r maskingReader) ReadAt(buffer []byte, offset int64) (int, error) {
	count, err := r.source.ReadAt(buffer, offset)
	for _, box := range r.maskedBoxes {
		maskBox(buffer[:count], int64(box.Offset)-offset, box)
	}
	return count, err
}

// maskBox masks the part of box that is inside buffer. boxStart is relative to buffer and can lie outside it.
func maskBox(buffer []byte, boxStart int64, box *mp4.BoxInfo) {
	clampIndex := func(index int64) int64 { return min(max(index, 0), int64(len(buffer))) }
	clear(buffer[clampIndex(boxStart+int64(box.HeaderSize)):clampIndex(boxStart+int64(box.Size))])

	typeStart := boxStart + boxTypeOffset
	freeType := mp4.BoxTypeFree()
	for index := clampIndex(typeStart); index < clampIndex(typeStart+int64(len(freeType))); index++ {
		buffer[index] = freeType[index-typeStart]
	}
}
