package media

import (
	"bufio"
	"io"
	"mime"
	"testing"

	"github.com/stretchr/testify/require"
)

func FuzzStripMetadata(f *testing.F) {
	f.Add(buildJPEG(f, drawPattern(8, 8), 6))
	f.Add(buildPNG(f, drawPattern(8, 8), 3))
	f.Add(buildWebP(8))
	f.Add(buildGIF(f))
	f.Fuzz(func(t *testing.T, data []byte) {
		for _, format := range imageFormats {
			if value, err := format.stripMetadata(bufio.NewWriter(io.Discard), newReader(data)); err == nil {
				require.Contains(t, expectedQuadrants, value)
			}
		}
	})
}

func FuzzParseOrientation(f *testing.F) {
	f.Add(buildEXIF(6))
	f.Add(orientation(3).encodeEXIF())
	f.Fuzz(func(t *testing.T, data []byte) {
		require.Contains(t, expectedQuadrants, parseOrientation(data))
	})
}

func FuzzInspectContainer(f *testing.F) {
	f.Add(buildMP4(f, "isom", "vide", 10, portraitMatrix))
	f.Add(buildFragmentedMP4(f, 5))
	f.Add(buildWebM(f, trackTypeVideo, 3, 90))
	f.Fuzz(func(t *testing.T, data []byte) {
		for _, parse := range []func(*io.SectionReader) (container, error){parseMP4, parseMatroska} {
			if info, err := inspectContainer(newReader(data), "", parse); err == nil && info.Kind == KindVideo {
				require.LessOrEqual(t, info.Duration, MaxVideoDuration+durationTolerance)
				require.Positive(t, info.Width*info.Height)
			}
		}
	})
}

func FuzzMaskVideoMetadata(f *testing.F) {
	f.Add(append(buildMP4(f, "isom", "vide", 10, portraitMatrix), buildRawBox("meta", []byte("+13.7563+100.5018/"))...))
	f.Fuzz(func(t *testing.T, data []byte) {
		if masked, err := MaskVideoMetadata(newReader(data)); err == nil {
			content, err := io.ReadAll(masked)
			require.NoError(t, err)
			require.Len(t, content, len(data))
		}
	})
}

func FuzzFormatContentDisposition(f *testing.F) {
	for _, fileName := range []string{"แบบ ชั้น 12.pdf", "a\"; filename=\"b\r\nSet-Cookie: c", `..\..`, "\xff"} {
		f.Add(fileName)
	}
	f.Fuzz(func(t *testing.T, fileName string) {
		header := FormatContentDisposition(KindFile, fileName)
		require.Regexp(t, `^[ -~]+$`, header)
		_, parameters, err := mime.ParseMediaType(header)
		require.NoError(t, err)
		require.Len(t, parameters, 1)
	})
}
