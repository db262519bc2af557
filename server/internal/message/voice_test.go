package message_test

import (
	"encoding/binary"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

// encodeAudioMP4 returns the headers of an audio-only MP4 file.
func encodeAudioMP4(seconds uint32) []byte {
	encodeBox := func(boxType string, payload []byte) []byte {
		return slices.Concat(binary.BigEndian.AppendUint32(nil, uint32(8+len(payload))), []byte(boxType), payload)
	}
	movieHeader, handler := make([]byte, 100), make([]byte, 25)
	binary.BigEndian.PutUint32(movieHeader[12:], 1)
	binary.BigEndian.PutUint32(movieHeader[16:], seconds)
	copy(handler[8:], "soun")
	track := encodeBox("trak", encodeBox("mdia", encodeBox("hdlr", handler)))
	return append(encodeBox("ftyp", []byte("M4A \x00\x00\x00\x00")), encodeBox("moov", append(encodeBox("mvhd", movieHeader), track...))...)
}

func postVoice(crew apptest.Crew, content []byte, durationMs int) apptest.Response {
	return crew.Pim.PostMessage(crew.RoomID, api.SendMessageRequest{
		AttachmentIDs: []string{crew.Pim.Upload("voice", content).ID}, Voice: &api.Voice{DurationMs: durationMs, Waveform: []int{0, 100}},
	})
}

func TestFiveMinuteRecordingIsServedInline(t *testing.T) {
	crew := apptest.StartCrew(t)

	for mimeType, content := range map[string][]byte{"audio/mp4": encodeAudioMP4(300), "audio/wav": []byte("RIFF\x24\x00\x00\x00WAVEfmt \x10\x00\x00\x00")} {
		sent := apptest.Decode[api.Message](postVoice(crew, content, 300_000))

		header := crew.Lek.Download(sent.Attachments[0].ID).Header
		require.Equal(t, &api.Voice{DurationMs: 300_000, Waveform: []int{0, 100}}, sent.Voice)
		require.Equal(t, mimeType, header.Get("Content-Type"))
		require.Contains(t, header.Get("Content-Disposition"), "inline")
	}
}

func TestLongerRecordingIsRefused(t *testing.T) {
	crew := apptest.StartCrew(t)

	postVoice(crew, encodeAudioMP4(10), 302_000).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeVoiceTooLong)
	postVoice(crew, encodeAudioMP4(302), 1000).RequireError(http.StatusRequestEntityTooLarge, api.ErrorCodeVoiceTooLong)
}

func TestVoiceNeedsAudio(t *testing.T) {
	postVoice(apptest.StartCrew(t), []byte("plain text"), 1000).RequireError(http.StatusBadRequest, api.ErrorCodeAudioRequired)
}

func TestVoiceNotificationHasALabel(t *testing.T) {
	crew := apptest.StartCrew(t)

	postVoice(crew, encodeAudioMP4(3), 3000).RequireOK()

	require.Equal(t, "Pim: Voice message", crew.ListPushes(crew.Lek, api.NotificationKindMessage)[0].Body)
}

func TestDeletionErasesTheRecordingAndItsReactions(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := apptest.Decode[api.Message](postVoice(crew, encodeAudioMP4(3), 3000))
	setReaction(crew.Lek, sent.ID, new(api.ReactionTypeLike))

	crew.Pim.Request(http.MethodDelete, "/messages/"+sent.ID, nil).RequireOK()
	crew.AdvanceClock(time.Minute)

	deleted := crew.Lek.GetMessage(crew.RoomID, sent.ID)
	require.Nil(t, deleted.Voice)
	require.Empty(t, deleted.Reactions)
	require.Zero(t, crew.CountMediaFiles())
}
