package messageindex

import (
	"fmt"
	"math"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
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

const cursorFormat = "%d.%d.%s"

// Search returns the IDs of the matching messages that the user can see, newest first.
func Search(tx *gorm.DB, query Query) (messageIDs []string, nextCursor *string, err error) {
	previous, err := parseCursor(query.Cursor)
	if err != nil || query.Text == "" {
		return nil, nil, err
	}
	collector := hitCollector{tx: tx, query: query, previous: previous}
	if err := collector.searchUnsegmentedRows(); err != nil {
		return nil, nil, err
	}
	if err := collector.searchSegments(); err != nil {
		return nil, nil, err
	}
	hits := collector.hits
	if len(hits) > query.Limit {
		hits = hits[:query.Limit]
		nextCursor = new(formatCursor(hits[len(hits)-1]))
	}
	for _, found := range hits {
		messageIDs = append(messageIDs, found.ID)
	}
	return messageIDs, nextCursor, nil
}

func formatCursor(last hit) string {
	return fmt.Sprintf(cursorFormat, last.CreatedAt, last.Seq, last.RoomID)
}

// parseCursor returns the last hit of the previous page. Without a cursor, every hit follows the result.
func parseCursor(cursor *string) (previous hit, err error) {
	if cursor == nil {
		return hit{CreatedAt: math.MaxInt64}, nil
	}
	if _, err := fmt.Sscanf(*cursor, cursorFormat, &previous.CreatedAt, &previous.Seq, &previous.RoomID); err != nil {
		return hit{}, apperror.NewForField(apperror.Invalid, "cursor", api.ErrorCodeInvalidValue, "cursor is not a nextCursor")
	}
	return previous, nil
}
