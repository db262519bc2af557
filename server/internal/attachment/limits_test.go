package attachment_test

import (
	"bytes"
	"encoding/binary"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func encodeBox(boxType string, payloads ...[]byte) []byte {
	payload := slices.Concat(payloads...)
	return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(len(payload)+8)), []byte(boxType), payload)
}

// encodeWords returns wordCount big-endian 32-bit words, which are zero unless in valuesByIndex.
func encodeWords(wordCount int, valuesByIndex map[int]uint32) (content []byte) {
	for index := range wordCount {
		content = binary.BigEndian.AppendUint32(content, valuesByIndex[index])
	}
	return content
}

// encodeVideo returns the headers of a 640×360 MP4 with a timescale of one unit a second.
func encodeVideo(seconds uint32) []byte {
	timing := map[int]uint32{3: 1, 4: seconds}
	return slices.Concat(
		encodeBox("ftyp", []byte("isom\x00\x00\x00\x00")),
		encodeBox("moov", encodeBox("mvhd", encodeWords(25, timing)), encodeBox("trak",
			encodeBox("tkhd", encodeWords(21, map[int]uint32{3: 1, 19: 640 << 16, 20: 360 << 16})),
			encodeBox("mdia",
				encodeBox("mdhd", encodeWords(6, timing)),
				encodeBox("hdlr", make([]byte, 8), []byte("vide"), make([]byte, 13))))))
}

func TestVideoOfThreeMinutesIsAccepted(t *testing.T) {
	uploaded := apptest.Start(t).CreateUser("Pim").Upload("pour.mp4", encodeVideo(180))

	require.Equal(t, new(180), uploaded.DurationSec)
}

func TestVideoOverThreeMinutesLeavesNoObject(t *testing.T) {
	server, content := apptest.Start(t), encodeVideo(185)

	response := server.CreateUser("Pim").PostUpload(apptest.HashContent(content), "pour.mp4", content)

	response.RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeVideoTooLong)
	require.Zero(t, server.CountMediaFiles())
}

func TestFileOver100MiBLeavesNoObject(t *testing.T) {
	server := apptest.Start(t)
	var body bytes.Buffer

	status := sendRequest(t, buildUploadRequest(t, server, server.CreateUser("Pim"), 0, 100<<20+1), &body)

	require.Equal(t, http.StatusRequestEntityTooLarge, status)
	require.Contains(t, body.String(), api.ErrorCodeFileTooLarge)
	require.Zero(t, server.CountMediaFiles())
}
