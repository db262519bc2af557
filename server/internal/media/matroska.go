package media

import (
	"bufio"
	"fmt"
	"io"
	"math"

	"github.com/at-wat/ebml-go"
)

const (
	ebmlSignature = "\x1a\x45\xdf\xa3"
	// maxElementBytes bounds one frame or attachment, which the library holds in memory.
	maxElementBytes = 4 << 20
	// maxReadCount bounds the time spent on tiny elements. A frame takes about ten reads.
	maxReadCount = 4_000_000

	defaultTimecodeScale = 1_000_000
	trackTypeVideo       = 1
	trackTypeAudio       = 2
)

type matroskaTrack struct {
	TrackType uint64
	Video     struct {
		PixelWidth, PixelHeight uint64
		Projection              struct{ ProjectionPoseRoll float64 }
	}
}

// matroskaDocument has no slices: each repeated element overwrites the previous one after the
// read hook has seen it, which keeps memory constant.
type matroskaDocument struct {
	EBML    struct{ EBMLDocType string }
	Segment struct {
		Info struct {
			TimecodeScale uint64
			Duration      float64
		}
		Tracks  struct{ TrackEntry *matroskaTrack }
		Cluster struct {
			Timecode    uint64
			SimpleBlock ebml.Block
			BlockGroup  struct{ Block ebml.Block }
		}
	}
}

func hasMatroskaSignature(content *io.SectionReader) bool {
	signature, err := readAt(content, 0, int64(len(ebmlSignature)))
	return err == nil && string(signature) == ebmlSignature
}

// parseMatroska reads WebM and Matroska. The duration is the later of the header's and the
// last frame's timestamp, because a MediaRecorder stream has none in its header.
func parseMatroska(content *io.SectionReader) (container, error) {
	result := container{subtype: "matroska"}
	var document matroskaDocument
	segment := &document.Segment
	segment.Info.TimecodeScale = defaultTimecodeScale
	lastFrameTicks := 0.0

	handleElement := func(element *ebml.Element) {
		if block, isBlock := element.Value.(ebml.Block); isBlock {
			lastFrameTicks = max(lastFrameTicks, float64(segment.Cluster.Timecode)+float64(block.Timecode))
		} else if element.Type == ebml.ElementTrackEntry {
			result.addMatroskaTrack(segment.Tracks.TrackEntry)
		}
	}
	err := ebml.Unmarshal(&countingReader{source: bufio.NewReader(content)}, &document,
		ebml.WithElementReadHooks(handleElement), ebml.WithMaxLeafElementSize(maxElementBytes))

	if document.EBML.EBMLDocType == "webm" {
		result.subtype = "webm"
	}
	result.seconds = max(segment.Info.Duration, lastFrameTicks) * float64(segment.Info.TimecodeScale) / 1e9
	return result, err
}

func (c *container) addMatroskaTrack(track *matroskaTrack) {
	switch track.TrackType {
	case trackTypeAudio:
		c.hasAudio = true
	case trackTypeVideo:
		swapsAxes := math.Round(math.Abs(track.Video.Projection.ProjectionPoseRoll)) == 90
		c.addVideoTrack(int(track.Video.PixelWidth), int(track.Video.PixelHeight), swapsAxes)
	}
}

// countingReader fails after maxReadCount reads.
type countingReader struct {
	source    io.Reader
	readCount int
}

func (r *countingReader) Read(buffer []byte) (int, error) {
	if r.readCount++; r.readCount > maxReadCount {
		return 0, fmt.Errorf("%w: more than %d reads", errMalformed, maxReadCount)
	}
	return r.source.Read(buffer)
}
