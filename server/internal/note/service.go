// Package note keeps each room's notes.
package note

import (
	"context"
	"strings"

	"github.com/jonboulle/clockwork"
	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/changelog"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/idempotency"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textinput"
	"nangan.app/server/internal/textsearch"
)

// excerptLength is in code points.
const excerptLength = 200

// Service reads and writes single notes. Package timeline lists them.
type Service struct {
	db    *database.DB
	clock clockwork.Clock
}

// NewService returns a note service.
func NewService(db *database.DB, clock clockwork.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// Get returns a note. Any member may call it.
func (service *Service) Get(ctx context.Context, callerID, noteID string) (api.Note, error) {
	row, err := requireNote(service.db.Reader(ctx), noteID, callerID)
	return presentNote(row), err
}

// Create stores a new note. Any member may call it.
func (service *Service) Create(ctx context.Context, callerID, roomID string, request api.CreateNoteRequest) (api.Note, error) {
	row, err := buildContent(request.Title, request.Body)
	if err != nil {
		return api.Note{}, err
	}
	row.ID, row.RoomID, row.AuthorID = model.NewID(), roomID, callerID
	creation := model.ClientRequest{UserID: callerID, ClientRequestID: request.ClientRequestID, EntityID: row.ID}
	err = service.db.Write(ctx, func(tx *database.Tx) error {
		if _, err := membership.RequireMember(tx.DB, roomID, callerID); err != nil {
			return err
		}
		noteID, err := idempotency.ApplyOnce(tx, creation, func() error { return service.saveNote(tx, &row) })
		if err == nil && noteID != row.ID {
			row, err = requireNote(tx.DB, noteID, callerID)
		}
		return err
	})
	return presentNote(row), err
}

// Update saves a note over the version that was edited. Its author and the room's admins may call
// it. Saving the stored content again changes nothing, whatever the version.
func (service *Service) Update(ctx context.Context, callerID, noteID string, request api.UpdateNoteRequest) (api.Note, error) {
	row, err := buildContent(request.Title, request.Body)
	if err != nil {
		return api.Note{}, err
	}
	err = service.db.Write(ctx, func(tx *database.Tx) error {
		stored, err := requireEditableNote(tx.DB, noteID, callerID)
		if err != nil {
			return err
		}
		if stored.Title == row.Title && stored.Body == row.Body {
			row = stored
			return nil
		}
		if stored.Version != request.Version {
			return apperror.New(apperror.Conflict, api.ErrorCodeNoteConflict, "the note has version %d, not %d", stored.Version, request.Version)
		}
		row.ID, row.RoomID, row.AuthorID, row.Version = stored.ID, stored.RoomID, stored.AuthorID, stored.Version
		return service.saveNote(tx, &row)
	})
	return presentNote(row), err
}

// Delete erases a note. Its author and the room's admins may call it.
func (service *Service) Delete(ctx context.Context, callerID, noteID string) error {
	defer service.db.RequestScrub()
	return service.db.Write(ctx, func(tx *database.Tx) error {
		if _, err := requireEditableNote(tx.DB, noteID, callerID); err != nil {
			return err
		}
		return deleteNotes(tx, "id", noteID)
	})
}

// PurgeNotes deletes the notes that a user created.
func PurgeNotes(tx *database.Tx, userID string) error {
	return deleteNotes(tx, "author_id", userID)
}

// FindSummaries returns the notes that match the SQL condition, most recently changed first.
func FindSummaries(tx *gorm.DB, condition string, argument any) ([]api.NoteSummary, error) {
	var rows []model.Note
	err := tx.Omit("search_text", "body").Order("updated_at DESC, id DESC").Find(&rows, condition, argument).Error
	summaries := make([]api.NoteSummary, len(rows))
	for index, row := range rows {
		summaries[index] = api.NoteSummary{
			ID: row.ID, AuthorID: row.AuthorID, Title: row.Title, Excerpt: row.Excerpt, Version: row.Version, UpdatedAt: row.UpdatedAt.Time(),
		}
	}
	return summaries, err
}

// buildContent is linear in the length of body, so it runs outside the transaction.
func buildContent(typedTitle, body string) (model.Note, error) {
	title, err := textinput.NormalizeName("title", typedTitle)
	characters := []rune(strings.TrimSpace(body))
	return model.Note{
		Title:      title,
		Body:       body,
		Excerpt:    string(characters[:min(len(characters), excerptLength)]),
		SearchText: textsearch.Normalize(title) + "\n" + textsearch.Normalize(body),
	}, err
}

func (service *Service) saveNote(tx *database.Tx, row *model.Note) error {
	row.Version++
	row.UpdatedAt = model.NewTimestamp(service.clock.Now())
	if err := tx.Save(row).Error; err != nil {
		return err
	}
	_, err := changelog.AppendRoomChange(tx, row.RoomID, api.RoomChangeTypeNoteUpdate, row.ID)
	return err
}

func deleteNotes(tx *database.Tx, column, value string) error {
	var rows []model.Note
	if err := tx.Raw("DELETE FROM notes WHERE "+column+" = ? RETURNING id, room_id", value).Scan(&rows).Error; err != nil {
		return err
	}
	for _, row := range rows {
		if _, err := changelog.AppendRoomChange(tx, row.RoomID, api.RoomChangeTypeNoteUpdate, row.ID); err != nil {
			return err
		}
	}
	return nil
}

func requireNote(tx *gorm.DB, noteID, callerID string) (model.Note, error) {
	return membership.RequireEntity[model.Note](tx, noteID, callerID, api.ErrorCodeNoteNotFound)
}

func requireEditableNote(tx *gorm.DB, noteID, callerID string) (model.Note, error) {
	row, err := requireNote(tx, noteID, callerID)
	if err != nil {
		return row, err
	}
	return row, membership.RequireAuthorOrAdmin(tx, row.RoomID, callerID, row.AuthorID)
}

func presentNote(row model.Note) api.Note {
	return api.Note{
		ID: row.ID, RoomID: row.RoomID, AuthorID: row.AuthorID, Title: row.Title, Body: row.Body, Version: row.Version, UpdatedAt: row.UpdatedAt.Time(),
	}
}
