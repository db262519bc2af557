package migrations

import (
	"context"
	"database/sql"
	"strings"

	"github.com/pressly/goose/v3"

	"nangan.app/server/internal/textsearch"
)

// ListGoMigrations returns the migrations that SQL cannot express. Their versions are in the same
// sequence as those of Files.
func ListGoMigrations() []*goose.Migration {
	return []*goose.Migration{goose.NewGoMigration(10, &goose.GoFunc{RunTx: indexMessages}, nil)}
}

// indexMessages fills message_texts from the messages that precede that table.
func indexMessages(ctx context.Context, tx *sql.Tx) error {
	rows, err := tx.QueryContext(ctx, `
		SELECT room_id, seq, created_at, COALESCE(text, ''), COALESCE((
			SELECT group_concat(name, char(10)) FROM attachment_references WHERE owner_id = messages.id AND NOT is_card), '')
		FROM messages WHERE kind <> 'system' AND NOT deleted_for_all ORDER BY room_id, seq`)
	if err != nil {
		return err
	}
	defer func() { _ = rows.Close() }()
	for rows.Next() {
		var roomID, text, names string
		var seq, createdAt int64
		if err := rows.Scan(&roomID, &seq, &createdAt, &text, &names); err != nil {
			return err
		}
		searchText := textsearch.Normalize(text)
		for name := range strings.Lines(names) {
			searchText += "\n" + textsearch.Normalize(strings.TrimSuffix(name, "\n"))
		}
		_, err := tx.ExecContext(ctx, "INSERT INTO message_texts (room_id, seq, created_at, text) VALUES (?, ?, ?, ?)",
			roomID, seq, createdAt, searchText)
		if err != nil {
			return err
		}
	}
	return rows.Err()
}
