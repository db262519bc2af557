package messageindex

import (
	"cmp"
	"errors"
	"slices"

	"gorm.io/gorm"
)

// searchedRoomsQuery selects the rooms that a Query covers.
const searchedRoomsQuery = `
	SELECT room_id FROM memberships WHERE user_id = @user AND room_id = COALESCE(@room, room_id)
	EXCEPT SELECT room_id FROM hidden_rooms WHERE user_id = @user`

// hitCollector keeps the first query.Limit+1 hits that follow previous.
type hitCollector struct {
	tx       *gorm.DB
	query    Query
	previous hit
	hits     []hit
	// minCreatedAt is the time of the last hit once hits is full. No older row can enter it.
	minCreatedAt int64
}

// searchUnsegmentedRows reads the newest rows of each room, which have no filter yet.
func (collector *hitCollector) searchUnsegmentedRows() error {
	return collector.searchRows(collector.tx.Table("(?) AS tail CROSS JOIN message_texts USING (room_id)",
		collector.selectFromRooms(unsegmentedRangesQuery+" WHERE id IN ("+searchedRoomsQuery+")")).Where("seq >= first_seq"))
}

// searchSegments reads segments newest first, until the remaining ones are too old for the page.
// The subquery sorts index entries only, so a filter is read when the loop reaches its segment.
func (collector *hitCollector) searchSegments() (err error) {
	newestFirst := collector.tx.Table("message_segments").Select("rowid AS segment_id, newest_at").
		Where("room_id IN (?)", collector.selectFromRooms(searchedRoomsQuery)).
		Where("newest_at >= ? AND oldest_at <= ?", collector.minCreatedAt, collector.previous.CreatedAt).
		Order("newest_at DESC")
	// SQLite drops the ORDER BY of a subquery that has no LIMIT.
	rows, err := collector.tx.Table("(? LIMIT -1) AS sorted CROSS JOIN message_segments ON message_segments.rowid = segment_id", newestFirst).
		Select("room_id, first_seq, last_seq, sorted.newest_at").
		Scopes(matchFilter(collector.query.Text)).Order("sorted.newest_at DESC").Rows()
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	for rows.Next() {
		var span seqRange
		var newestAt int64
		if err := rows.Scan(&span.RoomID, &span.FirstSeq, &span.LastSeq, &newestAt); err != nil || newestAt < collector.minCreatedAt {
			return err
		}
		texts := collector.tx.Table("message_texts").Where("room_id = ? AND seq BETWEEN ? AND ?", span.RoomID, span.FirstSeq, span.LastSeq)
		if err := collector.searchRows(texts); err != nil {
			return err
		}
	}
	return rows.Err()
}

func (collector *hitCollector) selectFromRooms(statement string) *gorm.DB {
	return collector.tx.Raw(statement, map[string]any{"user": collector.query.UserID, "room": collector.query.RoomID})
}

// searchRows merges the hits among texts, a selection of message_texts, into collector.hits.
func (collector *hitCollector) searchRows(texts *gorm.DB) error {
	query, previous := collector.query, collector.previous
	matches := texts.Select("created_at, seq, room_id").
		Where("created_at >= ? AND instr(text, ?)", collector.minCreatedAt, query.Text).
		Where("(created_at, seq, room_id) < (?, ?, ?)", previous.CreatedAt, previous.Seq, previous.RoomID).
		Where("(room_id, seq) NOT IN (SELECT room_id, seq FROM hidden_messages CROSS JOIN messages ON id = message_id WHERE user_id = ?)", query.UserID).
		Order("created_at DESC, seq DESC, room_id DESC").Limit(query.Limit + 1)
	var found []hit
	if err := collector.tx.Raw("SELECT matches.*, id FROM (?) AS matches CROSS JOIN messages USING (room_id, seq)", matches).Scan(&found).Error; err != nil {
		return err
	}
	collector.hits = append(collector.hits, found...)
	slices.SortFunc(collector.hits, func(left, right hit) int {
		return cmp.Or(cmp.Compare(right.CreatedAt, left.CreatedAt), cmp.Compare(right.Seq, left.Seq), cmp.Compare(right.RoomID, left.RoomID))
	})
	if len(collector.hits) > query.Limit {
		collector.hits = collector.hits[:query.Limit+1]
		collector.minCreatedAt = collector.hits[query.Limit].CreatedAt
	}
	return nil
}
