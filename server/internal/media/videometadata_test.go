package media

import (
	"encoding/binary"
	"io"
	"slices"
	"testing"
	"testing/iotest"

	"github.com/abema/go-mp4"
	"github.com/stretchr/testify/require"
)

func buildRawBox(boxType string, payload []byte) []byte {
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(payload)+8)), []byte(boxType), payload)
}

// buildMP4WithBox returns a video that has box at the top level, in the movie and in a track.
func buildMP4WithBox(t *testing.T, box []byte) []byte {
	return slices.Concat(
		buildMP4(t, "isom", "vide", 10, identityMatrix),
		box,
		buildBox(t, &mp4.Moov{}, box, buildBox(t, &mp4.Trak{}, box)),
		buildRawBox("mdat", []byte("samples")))
}

func maskBytes(t *testing.T, data []byte) *io.SectionReader {
	masked, err := MaskVideoMetadata(newReader(data))
	require.NoError(t, err)
	return masked
}

func TestMaskVideoMetadataReplacesOnlyMetadataBoxes(t *testing.T) {
	expected := buildMP4WithBox(t, buildRawBox("free", make([]byte, len(gpsText))))
	for _, boxType := range []string{"udta", "meta"} {
		masked := maskBytes(t, buildMP4WithBox(t, buildRawBox(boxType, []byte(gpsText))))

		// TestReader also reads single bytes at every offset, as range requests can.
		require.NoError(t, iotest.TestReader(masked, expected), boxType)
	}
}

func TestMaskVideoMetadataRemovesXMP(t *testing.T) {
	video := slices.Concat(buildMP4(t, "isom", "vide", 10, identityMatrix), buildRawBox("uuid", []byte(gpsText)))

	masked, err := io.ReadAll(maskBytes(t, video))

	require.NoError(t, err)
	require.NotContains(t, string(masked), gpsText)
}

func TestMaskVideoMetadataRemovesATrailerThatIsNoBox(t *testing.T) {
	video := slices.Concat(buildMP4WithBox(t, buildRawBox("udta", []byte(gpsText))), []byte("vendor trailer "+gpsText))
	require.Equal(t, KindVideo, inspectBytes(t, video).Kind)

	masked, err := io.ReadAll(maskBytes(t, video))

	require.NoError(t, err)
	require.NotContains(t, string(masked), gpsText)
}

func TestMP4WithTooManyMetadataBoxesIsAFile(t *testing.T) {
	video := buildMP4WithBox(t, slices.Repeat(buildRawBox("udta", nil), maxMetadataBoxCount))

	require.Equal(t, KindFile, inspectBytes(t, video).Kind)
}

func TestMaskVideoMetadataKeepsWebM(t *testing.T) {
	video := buildWebM(t, trackTypeVideo, 3, 0)

	require.NoError(t, iotest.TestReader(maskBytes(t, video), video))
}
