package apptest

import (
	"cmp"
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// The size of the history that StartWithLargeHistory generates.
const (
	largeRoomCount    = 50
	largeMemberCount  = 20
	largeMessageCount = 1_000_000
	vocabularySize    = 20_000
	insertBatchSize   = 100_000
)

// LargeHistory is a running server with generated text messages, spread at random over groups of 20.
type LargeHistory struct {
	*Server
	// Reader is the admin of every group, and has read all messages.
	Reader *Client
	// Words is the vocabulary of the messages, most frequent first. Every fourth word is Latin and
	// the others are Thai.
	Words []string
}

// StartWithLargeHistory runs a server with 1,000,000 messages in 50 groups. If NANGAN_BENCH_DIRECTORY
// is set, the database is generated there once and then reused.
func StartWithLargeHistory(b *testing.B) LargeHistory {
	return StartWithHistory(b, largeRoomCount, largeMessageCount, func(options *app.Options) {
		options.DataDirectory = cmp.Or(os.Getenv("NANGAN_BENCH_DIRECTORY"), options.DataDirectory)
	})
}

// StartWithHistory is StartWithLargeHistory for another size, in a temporary directory.
func StartWithHistory(t testing.TB, roomCount, messageCount int, options ...Option) LargeHistory {
	random := rand.New(rand.NewPCG(1, 2))
	history := LargeHistory{Words: generateWords(random), Server: Start(t, options...)}
	var reader model.User
	require.NoError(t, history.DB.Reader(t.Context()).Find(&reader, "display_name = 'Reader'").Error)
	if reader.ID == "" {
		history.Reader = history.CreateUser("Reader")
		history.generateMessages(random, roomCount, messageCount)
	} else {
		history.Reader = history.CreateDevice(&Client{ID: reader.ID})
	}
	history.AdvanceClock(0)
	return history
}

func generateWords(random *rand.Rand) []string {
	consonants, vowels := []rune("กขคงจชซดตถทนบปผพฟมยรลวสหอ"), []string{"า", "ี", "ู", "ั", "ิ", "ุ", "ือ", "้า", "่อ", "ว"}
	words := make([]string, vocabularySize)
	for index := range words {
		for range 1 + random.IntN(2) {
			if index%4 == 3 {
				words[index] += string([]byte{"bcdfghklmnprstw"[random.IntN(15)], "aeiou"[random.IntN(5)], "dlmnrst"[random.IntN(7)]})
			} else {
				words[index] += fmt.Sprintf("%c%s%c", consonants[random.IntN(len(consonants))], vowels[random.IntN(len(vowels))], consonants[random.IntN(len(consonants))])
			}
		}
	}
	return words
}

// generateMessages gives each message 2 to 12 words with Zipf frequencies. The words are already
// normalized, so a text is its own search text.
func (history LargeHistory) generateMessages(random *rand.Rand, roomCount, messageCount int) {
	members := make([]*Client, largeMemberCount-1)
	for index := range members {
		members[index] = history.CreateUser(fmt.Sprintf("Worker %d", index))
	}
	rooms := make([]api.Room, roomCount)
	for index := range rooms {
		rooms[index] = history.Reader.GetRoom(history.Reader.CreateGroup(members...))
	}
	// A cache of 1 GB keeps the indexes in memory; the second value is SQLite's default.
	history.setCacheSize(1_000_000)
	defer history.setCacheSize(2000)
	frequencies := rand.NewZipf(random, 1.1, 3, vocabularySize-1)
	var batch [][]any
	for index := range messageCount {
		room := &rooms[random.IntN(len(rooms))]
		room.Seq++
		var text string
		for range 2 + random.IntN(11) {
			text += history.Words[frequencies.Uint64()] + []string{"", " "}[random.IntN(2)]
		}
		createdAt := model.NewTimestamp(startTime.Add(time.Duration(index-messageCount) * 30 * time.Second))
		batch = append(batch, []any{model.NewID(), room.ID, room.Seq, members[random.IntN(len(members))].ID, text, createdAt})
		if len(batch) == insertBatchSize || index == messageCount-1 {
			history.insertMessages(batch)
			batch = nil
		}
	}
}

func (history LargeHistory) setCacheSize(sizeKiB int) {
	require.NoError(history.t, history.DB.Write(history.t.Context(), func(tx *database.Tx) error {
		return tx.Exec(fmt.Sprintf("PRAGMA cache_size = -%d", sizeKiB)).Error
	}))
}

func (history LargeHistory) insertMessages(batch [][]any) {
	encoded, err := json.Marshal(batch)
	require.NoError(history.t, err)
	require.NoError(history.t, history.DB.Write(history.t.Context(), func(tx *database.Tx) error {
		return tx.Exec(`
			CREATE TEMP TABLE batch AS SELECT value ->> 0 AS id, value ->> 1 AS room_id, value ->> 2 AS seq,
				value ->> 3 AS sender_id, value ->> 4 AS text, value ->> 5 AS created_at FROM json_each(?);
			INSERT INTO messages (id, room_id, seq, sender_id, client_message_id, kind, text, created_at)
				SELECT id, room_id, seq, sender_id, id, 'text', text, created_at FROM batch;
			INSERT INTO room_changes SELECT room_id, seq, 'message:new', id FROM batch;
			INSERT INTO message_texts SELECT room_id, seq, created_at, text FROM batch;
			UPDATE memberships SET last_read_seq = (SELECT MAX(seq) FROM room_changes WHERE room_id = memberships.room_id);
			DROP TABLE batch`, string(encoded)).Error
	}))
}
