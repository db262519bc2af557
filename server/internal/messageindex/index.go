// Package messageindex finds substrings in messages. A send inserts one row of normalized text. A
// job then groups each room's rows into segments with a Bloom filter, so that a search reads only
// the segments that can match, and the rows that are in no segment yet.
package messageindex

import (
	"context"
	"errors"
	"slices"

	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textsearch"
)

// segmentSize is the number of rows that a segment has when it is created.
const segmentSize = 256

// Add indexes a new message. normalizedText is textsearch.Normalize of its text.
func Add(tx *database.Tx, row model.Message, normalizedText string, references []model.AttachmentReference) error {
	for _, reference := range references {
		normalizedText += "\n" + textsearch.Normalize(reference.Name)
	}
	return tx.Exec("INSERT INTO message_texts (room_id, seq, created_at, text) VALUES (?, ?, ?, ?)",
		row.RoomID, row.Seq, int64(row.CreatedAt), normalizedText).Error
}

// Replace indexes the current text of a message, and leaves no trace of the previous one.
func Replace(tx *database.Tx, row model.Message) error {
	var references []model.AttachmentReference
	// Any error rolls back all of them.
	return errors.Join(
		tx.Find(&references, "owner_id = ?", row.ID).Error,
		deleteText(tx, row),
		Add(tx, row, textsearch.Normalize(*row.Text), references),
		rebuildSegment(tx, row),
	)
}

// Remove leaves no trace of a message in the index.
func Remove(tx *database.Tx, row model.Message) error {
	return errors.Join(deleteText(tx, row), rebuildSegment(tx, row))
}

func deleteText(tx *database.Tx, row model.Message) error {
	return tx.Exec("DELETE FROM message_texts WHERE room_id = ? AND seq = ?", row.RoomID, row.Seq).Error
}

// seqRange is an inclusive range of one room's rows.
type seqRange struct {
	RoomID            string
	FirstSeq, LastSeq int64
}

// unsegmentedRangesQuery selects the first seq of each room that is in no segment.
const unsegmentedRangesQuery = `
	SELECT id AS room_id, COALESCE((SELECT MAX(last_seq) FROM message_segments WHERE room_id = rooms.id), 0) + 1 AS first_seq FROM rooms`

// CreateSegments creates every segment for which a room has enough rows. Each transaction creates
// a few, so that it holds back other writes only briefly.
func CreateSegments(ctx context.Context, db *database.DB) error {
	const batchSize = 8
	for {
		var ranges []seqRange
		err := db.Reader(ctx).Raw(`
			SELECT * FROM (
				SELECT room_id, first_seq, (SELECT seq FROM message_texts
					WHERE room_id = tail.room_id AND seq >= first_seq ORDER BY seq LIMIT 1 OFFSET ?) AS last_seq
				FROM (`+unsegmentedRangesQuery+`) AS tail
			) WHERE last_seq IS NOT NULL`, segmentSize-1).Scan(&ranges).Error
		if err != nil || len(ranges) == 0 {
			return err
		}
		for batch := range slices.Chunk(ranges, batchSize) {
			if err := db.Write(ctx, func(tx *database.Tx) error { return writeSegments(tx, batch) }); err != nil {
				return err
			}
		}
	}
}

// rebuildSegment changes nothing when the message is in no segment yet.
func rebuildSegment(tx *database.Tx, row model.Message) error {
	var ranges []seqRange
	err := tx.Raw("SELECT room_id, first_seq, last_seq FROM message_segments WHERE room_id = ? AND last_seq >= ? ORDER BY last_seq LIMIT 1",
		row.RoomID, row.Seq).Scan(&ranges).Error
	return errors.Join(err, writeSegments(tx, ranges))
}

func writeSegments(tx *database.Tx, ranges []seqRange) error {
	for _, span := range ranges {
		var texts string
		var oldestAt, newestAt int64
		err := tx.Raw(`
			SELECT COALESCE(group_concat(text, char(10)), ''), COALESCE(MIN(created_at), 0), COALESCE(MAX(created_at), 0)
			FROM message_texts WHERE room_id = ? AND seq BETWEEN ? AND ?`,
			span.RoomID, span.FirstSeq, span.LastSeq).Row().Scan(&texts, &oldestAt, &newestAt)
		if err != nil {
			return err
		}
		err = tx.Exec("REPLACE INTO message_segments (room_id, first_seq, last_seq, oldest_at, newest_at, bits) VALUES (?, ?, ?, ?, ?, ?)",
			span.RoomID, span.FirstSeq, span.LastSeq, oldestAt, newestAt, buildFilter(texts)).Error
		if err != nil {
			return err
		}
	}
	return nil
}
