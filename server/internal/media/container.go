package media

import (
	"fmt"
	"io"
	"math"
	"slices"
	"time"

	"github.com/abema/go-mp4"
)

const (
	// durationTolerance accepts a recording that the camera stopped at MaxVideoDuration,
	// which ends a few frames later.
	durationTolerance = time.Second
	// maxSeconds keeps a declared duration within the range of time.Duration.
	maxSeconds   = 1e9
	maxVideoSide = 65_535
)

// specificVideoTypes are kept as detected; any other video gets its container's general type.
var specificVideoTypes = []string{"video/quicktime", "video/3gpp", "video/3gpp2"}

// container is what a parser found in an audio or video file.
type container struct {
	// subtype is the MIME subtype, such as "mp4".
	subtype            string
	hasVideo, hasAudio bool
	// width and height are the upright size of the first video track.
	width, height int
	seconds       float64
	// metadataBoxes is empty unless the container is MP4.
	metadataBoxes []*mp4.BoxInfo
}

func inspectContainer(content *io.SectionReader, mimeType string, parse func(*io.SectionReader) (container, error)) (Info, error) {
	parsed, err := parse(cloneReader(content))
	if err != nil {
		return Info{}, err
	}
	if math.IsNaN(parsed.seconds) || parsed.seconds <= 0 {
		return Info{}, fmt.Errorf("%w: duration of %v seconds", errMalformed, parsed.seconds)
	}
	duration := time.Duration(min(parsed.seconds, maxSeconds) * float64(time.Second)).Round(time.Millisecond)
	switch {
	case !parsed.hasVideo && !parsed.hasAudio:
		return Info{}, fmt.Errorf("%w: no audio or video track", errMalformed)
	case !parsed.hasVideo:
		return Info{Kind: KindAudio, MIMEType: "audio/" + parsed.subtype, Duration: duration}, nil
	case duration > MaxVideoDuration+durationTolerance:
		return Info{}, fmt.Errorf("%w: duration is %s", ErrVideoTooLong, duration)
	case min(parsed.width, parsed.height) < 1 || max(parsed.width, parsed.height) > maxVideoSide:
		return Info{}, fmt.Errorf("%w: video size %d x %d", errMalformed, parsed.width, parsed.height)
	}
	if !slices.Contains(specificVideoTypes, mimeType) {
		mimeType = "video/" + parsed.subtype
	}
	return Info{Kind: KindVideo, MIMEType: mimeType, Width: parsed.width, Height: parsed.height, Duration: duration}, nil
}

// addVideoTrack records the size of the first video track only.
func (c *container) addVideoTrack(width, height int, swapsAxes bool) {
	if c.hasVideo {
		return
	}
	c.hasVideo, c.width, c.height = true, width, height
	if swapsAxes {
		c.width, c.height = height, width
	}
}
