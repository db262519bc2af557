package media

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"io"
	"math"
	"slices"

	"github.com/abema/go-mp4"
)

// These limits bound the parser's time and memory, whatever the file declares.
const (
	maxBoxCount         = 200_000
	maxBoxBytes         = 1 << 20
	maxMetadataBoxCount = 256
	maxTrackCount       = 64
	maxRunSampleCount   = 100_000
	maxSampleCount      = 1_000_000
)

var (
	mp4FirstBoxes  = []string{"ftyp", "moov", "mdat", "wide", "free"}
	mp4MovieBoxes  = []string{"moov", "moof", "mdat"}
	mp4ParentPaths = []string{"/moov", "/moov/trak", "/moov/trak/mdia", "/moov/mvex", "/moof", "/moof/traf"}
	mp4LeafPaths   = []string{
		"/moov/mvhd", "/moov/trak/tkhd", "/moov/trak/mdia/mdhd", "/moov/trak/mdia/hdlr", "/moov/mvex/trex",
		"/moof/traf/tfhd", "/moof/traf/tfdt", "/moof/traf/trun",
	}
	// Cameras write the location to these boxes, as a tag or inside XMP. Playback needs none of them.
	mp4MetadataPaths = []string{
		"/meta", "/udta", "/uuid", "/moov/meta", "/moov/udta", "/moov/uuid", "/moov/trak/meta", "/moov/trak/udta",
	}
)

type mp4Track struct {
	header    mp4.Tkhd
	timescale uint32
	// defaultSampleTicks and fragmentEndTicks are in timescale units.
	defaultSampleTicks uint32
	fragmentEndTicks   float64
}

type mp4Parser struct {
	content *io.SectionReader
	result  container
	tracks  map[uint32]*mp4Track
	// track is the subject of the trak or traf box being read.
	track                 *mp4Track
	fragmentSampleTicks   uint32
	boxCount, sampleCount int
}

func hasMP4Signature(content *io.SectionReader) bool {
	boxType, err := readAt(content, 4, 4)
	return err == nil && slices.Contains(mp4FirstBoxes, string(boxType))
}

// parseMP4 reads MP4, QuickTime and 3GP. The duration is the later of the movie header's
// and the end of the last fragment.
func parseMP4(content *io.SectionReader) (container, error) {
	parser := mp4Parser{content: content, result: container{subtype: "mp4"}, tracks: map[uint32]*mp4Track{}, track: &mp4Track{}}
	err := parser.readBoxes("", 0, uint64(content.Size()))
	return parser.result, err
}

func (p *mp4Parser) readBoxes(parentPath string, offset, endOffset uint64) error {
	for offset+mp4.SmallHeaderSize <= endOffset {
		if p.boxCount++; p.boxCount > maxBoxCount {
			return fmt.Errorf("%w: more than %d MP4 boxes", errMalformed, maxBoxCount)
		}
		if _, err := p.content.Seek(int64(offset), io.SeekStart); err != nil {
			return err
		}
		info, err := mp4.ReadBoxInfo(p.content)
		if err != nil {
			return err
		}
		if info.Size < info.HeaderSize || info.Size > endOffset-offset {
			if parentPath == "" && len(p.tracks) > 0 && !slices.Contains(mp4MovieBoxes, string(info.Type[:])) {
				// Some phones append their own data, which players ignore.
				return p.addMetadataBox(&mp4.BoxInfo{Offset: offset, Size: endOffset - offset})
			}
			return fmt.Errorf("%w: MP4 box size %d at offset %d", errMalformed, info.Size, offset)
		}
		if path := parentPath + "/" + string(info.Type[:]); slices.Contains(mp4ParentPaths, path) {
			err = p.readBoxes(path, offset+info.HeaderSize, offset+info.Size)
		} else if slices.Contains(mp4LeafPaths, path) {
			err = p.readLeafBox(info)
		} else if slices.Contains(mp4MetadataPaths, path) {
			err = p.addMetadataBox(info)
		}
		if err != nil {
			return err
		}
		offset += info.Size
	}
	return nil
}

func (p *mp4Parser) addMetadataBox(info *mp4.BoxInfo) error {
	if len(p.result.metadataBoxes) == maxMetadataBoxCount {
		return fmt.Errorf("%w: more than %d metadata boxes", errMalformed, maxMetadataBoxCount)
	}
	p.result.metadataBoxes = append(p.result.metadataBoxes, info)
	return nil
}

func (p *mp4Parser) readLeafBox(info *mp4.BoxInfo) error {
	if info.Size > maxBoxBytes {
		return fmt.Errorf("%w: %s box size %d", errMalformed, info.Type, info.Size)
	}
	payload, err := readAt(p.content, int64(info.Offset+info.HeaderSize), int64(info.Size-info.HeaderSize))
	if err != nil {
		return err
	}
	// The library allocates an entry per declared sample, even when entries occupy no bytes.
	if info.Type == mp4.BoxTypeTrun() && len(payload) >= 8 {
		runSampleCount := int(binary.BigEndian.Uint32(payload[4:]))
		if p.sampleCount += runSampleCount; runSampleCount > maxRunSampleCount || p.sampleCount > maxSampleCount {
			return fmt.Errorf("%w: %d fragment samples", errMalformed, p.sampleCount)
		}
	}
	box, _, err := mp4.UnmarshalAny(bytes.NewReader(payload), info.Type, uint64(len(payload)), mp4.Context{})
	if err != nil {
		return err
	}
	p.applyBox(box)
	if len(p.tracks) > maxTrackCount {
		return fmt.Errorf("%w: more than %d tracks", errMalformed, maxTrackCount)
	}
	return nil
}

func (p *mp4Parser) applyBox(box mp4.IBox) {
	switch box := box.(type) {
	case *mp4.Mvhd:
		// All bits set means that the duration is unknown.
		if ticks := box.GetDuration(); ticks != math.MaxUint32 && ticks != math.MaxUint64 {
			p.extendDuration(float64(ticks), box.Timescale)
		}
	case *mp4.Tkhd:
		p.selectTrack(box.TrackID)
		p.track.header = *box
	case *mp4.Mdhd:
		p.track.timescale = box.Timescale
	case *mp4.Hdlr:
		p.applyHandler(string(box.HandlerType[:]))
	case *mp4.Trex:
		p.selectTrack(box.TrackID)
		p.track.defaultSampleTicks = box.DefaultSampleDuration
	case *mp4.Tfhd:
		p.selectTrack(box.TrackID)
		p.fragmentSampleTicks = p.track.defaultSampleTicks
		if box.CheckFlag(mp4.TfhdDefaultSampleDurationPresent) {
			p.fragmentSampleTicks = box.DefaultSampleDuration
		}
	case *mp4.Tfdt:
		p.track.fragmentEndTicks = float64(box.GetBaseMediaDecodeTime())
	case *mp4.Trun:
		p.applyRun(box)
	}
}

func (p *mp4Parser) applyHandler(handlerType string) {
	switch handlerType {
	case "soun":
		p.result.hasAudio = true
	case "vide":
		header := p.track.header
		// A rotation by 90 or 270 degrees moves the matrix's scale off its diagonal.
		swapsAxes := math.Abs(float64(header.Matrix[1])) > math.Abs(float64(header.Matrix[0]))
		p.result.addVideoTrack(int(header.GetWidthInt()), int(header.GetHeightInt()), swapsAxes)
	}
}

func (p *mp4Parser) applyRun(run *mp4.Trun) {
	const sampleDurationPresent = 0x000100
	if run.CheckFlag(sampleDurationPresent) {
		for _, entry := range run.Entries {
			p.track.fragmentEndTicks += float64(entry.SampleDuration)
		}
	} else {
		p.track.fragmentEndTicks += float64(run.SampleCount) * float64(p.fragmentSampleTicks)
	}
	p.extendDuration(p.track.fragmentEndTicks, p.track.timescale)
}

func (p *mp4Parser) selectTrack(trackID uint32) {
	if p.tracks[trackID] == nil {
		p.tracks[trackID] = &mp4Track{}
	}
	p.track = p.tracks[trackID]
}

func (p *mp4Parser) extendDuration(ticks float64, timescale uint32) {
	if timescale > 0 {
		p.result.seconds = max(p.result.seconds, ticks/float64(timescale))
	}
}
