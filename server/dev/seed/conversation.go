package seed

import (
	"context"
	"encoding/binary"
	"errors"
	"math"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/realtime"
)

// callUser makes the message a direct call that callee answers and ends after duration.
func callUser(callee string, duration time.Duration) messageOption {
	return func(entry *chatMessage) {
		entry.postCard = func(ctx context.Context, seeder *seeder, roomID string, _ api.SendMessageRequest) (string, error) {
			calleeDevice := realtime.Identity{UserID: seeder.userIDs[callee], DeviceID: model.NewID()}
			session, err := seeder.Calls.Invite(ctx, realtime.Identity{UserID: seeder.userIDs[entry.sender], DeviceID: model.NewID()},
				api.CallInviteRequest{RoomID: roomID})
			request := api.CallRequest{CallID: session.Call.ID}
			_, joinError := seeder.Calls.Join(ctx, calleeDevice, request)
			seeder.clock.Advance(duration)
			return request.CallID, errors.Join(err, joinError, seeder.Calls.End(ctx, calleeDevice, request))
		}
	}
}

// playGame makes the message a game in which the players have taken turns to play cells.
func playGame(name api.GameName, opponent string, cells ...int) messageOption {
	return func(entry *chatMessage) {
		entry.postCard = func(ctx context.Context, seeder *seeder, roomID string, request api.SendMessageRequest) (string, error) {
			playerIDs := seeder.listUserIDs([]string{entry.sender, opponent})
			gameID, err := seeder.Games.Create(ctx, playerIDs[0], roomID,
				api.CreateGameRequest{ClientMessageID: request.ClientMessageID, Name: name, OpponentID: playerIDs[1]})
			err = errors.Join(err, seeder.Games.AddAction(ctx, playerIDs[1], gameID, api.GameActionAccept))
			for index, cell := range cells {
				session, loadError := seeder.Timeline.GetGame(ctx, playerIDs[0], gameID)
				move := api.GameMoveRequest{Version: session.Version, Move: []int{cell}}
				err = errors.Join(err, loadError, seeder.Games.AddMove(ctx, playerIDs[index%2], gameID, move))
			}
			return gameID, err
		}
	}
}

// recordVoice makes the message a voice message.
func recordVoice(entry *chatMessage) {
	entry.postCard = func(ctx context.Context, seeder *seeder, roomID string, request api.SendMessageRequest) (string, error) {
		file, voice := synthesizeRecording()
		stored, err := seeder.uploadFile(ctx, seeder.userIDs[entry.sender], file)
		if err != nil {
			return "", err
		}
		request.AttachmentIDs, request.Voice = []string{stored.ID}, &voice
		row, err := seeder.Messages.Send(ctx, seeder.userIDs[entry.sender], roomID, request)
		return row.ID, err
	}
}

// synthesizeRecording returns four seconds of a hum with the rhythm of speech, as 16-bit mono WAV.
func synthesizeRecording() (seedFile, api.Voice) {
	const sampleRate, seconds, levelCount = 8000, 4, 40
	const sampleCount = sampleRate * seconds
	voice := api.Voice{DurationMs: 1000 * seconds, Waveform: make([]int, levelCount)}
	content := binary.LittleEndian.AppendUint32([]byte("RIFF"), 36+2*sampleCount)
	content = append(content, "WAVEfmt \x10\x00\x00\x00\x01\x00\x01\x00"...)
	content = binary.LittleEndian.AppendUint32(content, sampleRate)
	content = binary.LittleEndian.AppendUint32(content, 2*sampleRate)
	content = binary.LittleEndian.AppendUint32(append(content, "\x02\x00\x10\x00data"...), 2*sampleCount)
	for index := range sampleCount {
		offset := float64(index) / sampleRate
		loudness := math.Abs(math.Sin(7*offset)) * (0.65 + 0.35*math.Sin(2.3*offset))
		voice.Waveform[index*levelCount/sampleCount] = int(100 * loudness)
		content = binary.LittleEndian.AppendUint16(content, uint16(int16(9000*loudness*math.Sin(2*math.Pi*220*offset))))
	}
	return seedFile{"voice.wav", content}, voice
}
