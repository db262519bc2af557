package media

import (
	"bytes"
	"encoding/binary"
	"math"
	"slices"
	"testing"
	"time"

	"github.com/abema/go-mp4"
	"github.com/at-wat/ebml-go"
	"github.com/stretchr/testify/require"
)

var (
	identityMatrix = [9]int32{0: 1 << 16, 4: 1 << 16, 8: 1 << 30}
	portraitMatrix = [9]int32{1: 1 << 16, 3: -1 << 16, 8: 1 << 30}
)

func buildBox(t testing.TB, box mp4.IBox, children ...[]byte) []byte {
	var payload bytes.Buffer
	_, err := mp4.Marshal(&payload, box, mp4.Context{})
	require.NoError(t, err)
	payload.Write(slices.Concat(children...))
	boxType := box.GetType()
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(payload.Len()+8)), boxType[:], payload.Bytes())
}

func buildMP4(t testing.TB, brand, handlerType string, seconds uint32, matrix [9]int32) []byte {
	return slices.Concat(
		buildBox(t, &mp4.Ftyp{MajorBrand: [4]byte([]byte(brand))}),
		buildBox(t, &mp4.Moov{},
			buildBox(t, &mp4.Mvhd{Timescale: 600, DurationV0: seconds * 600}),
			buildBox(t, &mp4.Trak{},
				buildBox(t, &mp4.Tkhd{TrackID: 1, Width: 640 << 16, Height: 360 << 16, Matrix: matrix}),
				buildBox(t, &mp4.Mdia{},
					buildBox(t, &mp4.Mdhd{Timescale: 1000}),
					buildBox(t, &mp4.Hdlr{HandlerType: [4]byte([]byte(handlerType))}))),
			buildBox(t, &mp4.Mvex{}, buildBox(t, &mp4.Trex{TrackID: 1, DefaultSampleDuration: 1000}))))
}

// buildFragmentedMP4 returns a video of two fragments, each of sampleCount one-second samples.
func buildFragmentedMP4(t testing.TB, sampleCount uint32) []byte {
	run := binary.BigEndian.AppendUint32([]byte("\x00\x00\x00\x10trun\x00\x00\x00\x00"), sampleCount)
	fragment := buildBox(t, &mp4.Moof{}, buildBox(t, &mp4.Traf{}, buildBox(t, &mp4.Tfhd{TrackID: 1}), run))
	return slices.Concat(buildMP4(t, "iso5", "vide", 0, identityMatrix), fragment, fragment)
}

// buildWebM imitates MediaRecorder: no duration, and a segment and clusters of unknown size.
func buildWebM(t testing.TB, trackType, seconds uint64, roll float64) []byte {
	type cluster struct {
		Timecode    uint64
		SimpleBlock ebml.Block
	}
	var document struct {
		EBML    struct{ EBMLDocType string }
		Segment struct {
			Tracks  struct{ TrackEntry matroskaTrack }
			Cluster []cluster `ebml:",size=unknown"`
		} `ebml:",size=unknown"`
	}
	document.EBML.EBMLDocType = "webm"
	track := &document.Segment.Tracks.TrackEntry
	track.TrackType, track.Video.PixelWidth, track.Video.PixelHeight = trackType, 640, 360
	track.Video.Projection.ProjectionPoseRoll = roll
	for second := range seconds {
		block := ebml.Block{TrackNumber: 1, Timecode: 1000, Data: [][]byte{{0}}}
		document.Segment.Cluster = append(document.Segment.Cluster, cluster{second * 1000, block})
	}
	var encoded bytes.Buffer
	require.NoError(t, ebml.Marshal(&document, &encoded))
	return encoded.Bytes()
}

func TestInspectReadsVideo(t *testing.T) {
	for name, testCase := range map[string]struct {
		data          []byte
		mimeType      string
		width, height int
	}{
		"MP4":                  {buildMP4(t, "isom", "vide", 180, identityMatrix), "video/mp4", 640, 360},
		"rotated MOV":          {buildMP4(t, "qt  ", "vide", 180, portraitMatrix), "video/quicktime", 360, 640},
		"3GP":                  {buildMP4(t, "3gp4", "vide", 180, identityMatrix), "video/3gpp", 640, 360},
		"MP4 with audio brand": {buildMP4(t, "M4A ", "vide", 180, identityMatrix), "video/mp4", 640, 360},
		"fragmented MP4":       {buildFragmentedMP4(t, 90), "video/mp4", 640, 360},
		"WebM":                 {buildWebM(t, trackTypeVideo, 180, 0), "video/webm", 640, 360},
		"rotated WebM":         {buildWebM(t, trackTypeVideo, 180, -90), "video/webm", 360, 640},
	} {
		expected := Info{Kind: KindVideo, MIMEType: testCase.mimeType, Width: testCase.width, Height: testCase.height, Duration: 3 * time.Minute}

		require.Equal(t, expected, inspectBytes(t, testCase.data), name)
	}
}

func TestContainerWithoutVideoTrackIsAudio(t *testing.T) {
	for mimeType, data := range map[string][]byte{
		"audio/mp4":  buildMP4(t, "isom", "soun", 300, identityMatrix),
		"audio/webm": buildWebM(t, trackTypeAudio, 300, 0),
	} {
		require.Equal(t, Info{Kind: KindAudio, MIMEType: mimeType, Duration: 5 * time.Minute}, inspectBytes(t, data))
	}
}

func TestLongVideoIsRefused(t *testing.T) {
	for name, data := range map[string][]byte{
		"MP4":            buildMP4(t, "isom", "vide", 182, identityMatrix),
		"fragmented MP4": buildFragmentedMP4(t, 91),
		"WebM":           buildWebM(t, trackTypeVideo, 182, 0),
	} {
		_, err := NewInspector().Inspect(t.Context(), newReader(data))

		require.ErrorIs(t, err, ErrVideoTooLong, name)
	}
}

func TestMalformedContainerIsFile(t *testing.T) {
	for name, data := range map[string][]byte{
		"truncated MP4":          buildMP4(t, "isom", "vide", 10, identityMatrix)[:100],
		"MP4 without duration":   buildMP4(t, "isom", "vide", 0, identityMatrix),
		"excessive sample count": buildFragmentedMP4(t, math.MaxUint32),
		"truncated WebM":         buildWebM(t, trackTypeVideo, 10, 0)[:40],
	} {
		require.Equal(t, KindFile, inspectBytes(t, data).Kind, name)
	}
}
