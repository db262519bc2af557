package messageindex

import (
	"cmp"
	"fmt"
	"math"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/model"
)

// Query is one page of one user's search.
type Query struct {
	UserID string
	// RoomID is nil for all of the user's rooms.
	RoomID *string
	// Text is the result of textsearch.NormalizeQuery.
	Text   string
	Cursor *string
	Limit  int
}

// hit is a matching message. Hits are ordered by CreatedAt, then Seq, then RoomID.
type hit struct {
	CreatedAt, Seq int64
	RoomID, ID     string
}

// candidate is a range that can hold a match.
type candidate struct {
	Range    seqRange `gorm:"embedded"`
	NewestAt int64
}

const cursorFormat = "%d.%d.%s"

// Search returns the IDs of the matching messages that the user can see, newest first.
func Search(tx *gorm.DB, query Query) (messageIDs []string, nextCursor *string, err error) {
	previous := hit{CreatedAt: math.MaxInt64}
	if query.Cursor != nil {
		if _, err := fmt.Sscanf(*query.Cursor, cursorFormat, &previous.CreatedAt, &previous.Seq, &previous.RoomID); err != nil {
			return nil, nil, apperror.NewForField(apperror.Invalid, "cursor", api.ErrorCodeInvalidValue, "cursor is not a nextCursor")
		}
	}
	if query.Text == "" {
		return nil, nil, nil
	}
	hits, err := findHits(tx, query, previous)
	if len(hits) > query.Limit {
		hits = hits[:query.Limit]
		last := hits[len(hits)-1]
		nextCursor = new(fmt.Sprintf(cursorFormat, last.CreatedAt, last.Seq, last.RoomID))
	}
	for _, found := range hits {
		messageIDs = append(messageIDs, found.ID)
	}
	return messageIDs, nextCursor, err
}

// findHits returns up to query.Limit+1 hits that follow previous.
func findHits(tx *gorm.DB, query Query, previous hit) ([]hit, error) {
	candidates, err := listCandidates(tx, query, previous.CreatedAt)
	if err != nil {
		return nil, err
	}
	slices.SortFunc(candidates, func(left, right candidate) int { return cmp.Compare(right.NewestAt, left.NewestAt) })
	var hits []hit
	var minCreatedAt int64
	for _, span := range candidates {
		if span.NewestAt < minCreatedAt {
			break
		}
		var found []hit
		err := tx.Raw(`
			SELECT texts.created_at, seq, room_id, id FROM message_texts AS texts CROSS JOIN messages USING (room_id, seq)
			WHERE room_id = ? AND seq BETWEEN ? AND ? AND texts.created_at >= ? AND instr(texts.text, ?)
			AND (texts.created_at, seq, room_id) < (?, ?, ?)
			AND `+model.BuildVisibilityCondition("messages.id", "?")+`
			ORDER BY texts.created_at DESC, seq DESC LIMIT ?`,
			span.Range.RoomID, span.Range.FirstSeq, span.Range.LastSeq, minCreatedAt, query.Text,
			previous.CreatedAt, previous.Seq, previous.RoomID, query.UserID, query.Limit+1).Scan(&found).Error
		if err != nil {
			return nil, err
		}
		hits = append(hits, found...)
		slices.SortFunc(hits, func(left, right hit) int {
			return cmp.Or(cmp.Compare(right.CreatedAt, left.CreatedAt), cmp.Compare(right.Seq, left.Seq), cmp.Compare(right.RoomID, left.RoomID))
		})
		if len(hits) > query.Limit {
			hits, minCreatedAt = hits[:query.Limit+1], hits[query.Limit].CreatedAt
		}
	}
	return hits, nil
}

// listCandidates returns the unsegmented range of each room, and its segments that pass the filter.
func listCandidates(tx *gorm.DB, query Query, maxCreatedAt int64) ([]candidate, error) {
	var tails []seqRange
	err := tx.Raw(unsegmentedRangesQuery+`
		WHERE id IN (SELECT room_id FROM memberships WHERE user_id = @user EXCEPT SELECT room_id FROM hidden_rooms WHERE user_id = @user)
		AND id = COALESCE(@room, id)`, map[string]any{"user": query.UserID, "room": query.RoomID}).Scan(&tails).Error
	if err != nil {
		return nil, err
	}
	var candidates []candidate
	var roomIDs []string
	for _, tail := range tails {
		tail.LastSeq = math.MaxInt64
		candidates, roomIDs = append(candidates, candidate{tail, math.MaxInt64}), append(roomIDs, tail.RoomID)
	}
	var segments []candidate
	err = tx.Table("message_segments").Select("room_id, first_seq, last_seq, newest_at").
		Where("room_id IN ? AND oldest_at <= ?", roomIDs, maxCreatedAt).Scopes(matchFilter(query.Text)).Scan(&segments).Error
	return append(candidates, segments...), err
}
