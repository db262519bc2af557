package timeline

import (
	"cmp"
	"context"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/approval"
	"nangan.app/server/internal/checklist"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/recordcsv"
	"nangan.app/server/internal/textinput"
)

const (
	defaultRecordPageSize = 50
	exportBatchSize       = 250
)

// ListRecords returns one page of the room's work records, newest first.
func (service *Service) ListRecords(ctx context.Context, callerID, roomID string, params api.ListRecordsParams) (api.RecordPage, error) {
	return membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) (api.RecordPage, error) {
		return loadRecordPage(tx, callerID, roomID, params)
	})
}

// ExportRecords returns all of the room's matching records as a CSV file.
func (service *Service) ExportRecords(ctx context.Context, callerID, roomID string, params api.ExportRecordsParams) ([]byte, error) {
	return membership.ReadRoom(ctx, service.db, callerID, roomID, func(tx *gorm.DB) ([]byte, error) {
		users, err := loadUsers(tx, []string{callerID})
		if err != nil {
			return nil, err
		}
		file := recordcsv.NewFile(*cmp.Or(params.Language, new(users[callerID].Language)), textinput.ParseTimeZone(params.TimeZone))
		pageParams := api.ListRecordsParams{Type: params.Type, State: params.State, Limit: new(exportBatchSize)}
		for {
			page, err := loadRecordPage(tx, callerID, roomID, pageParams)
			if err != nil {
				return nil, err
			}
			if err := exportPage(tx, file, page); err != nil {
				return nil, err
			}
			if pageParams.Cursor = page.NextCursor; page.NextCursor == nil {
				return file.Encode()
			}
		}
	})
}

func exportPage(tx *gorm.DB, file *recordcsv.File, page api.RecordPage) error {
	file.AddUsers(page.Users)
	for _, record := range page.Records {
		var recipients api.ConfirmationList
		if record.Type == api.RecordTypeImportant {
			var err error
			if recipients, err = loadConfirmations(tx, record.Message.RoomID, record.Message.ID); err != nil {
				return err
			}
			file.AddUsers(recipients.Users)
		}
		file.AddRecord(record, recipients.Confirmations)
	}
	return nil
}

func loadRecordPage(tx *gorm.DB, viewerID, roomID string, params api.ListRecordsParams) (page api.RecordPage, err error) {
	query := tx.Where("room_id = ?", roomID).Where(model.BuildVisibilityCondition("entity_id", "?"), viewerID)
	if params.Type != nil {
		query = query.Where("type = ?", *params.Type)
	}
	if params.State != nil {
		query = query.Where("state = ?", *params.State)
	}
	if params.Cursor != nil {
		query = query.Where("seq <= ? / 2 AND sort_key < ?", *params.Cursor, *params.Cursor)
	}
	rows, hasMore, err := findPage[model.WorkRecord](query.Order("seq DESC, sort_key DESC"), *cmp.Or(params.Limit, new(defaultRecordPageSize)))
	if err != nil {
		return page, err
	}
	if hasMore {
		page.NextCursor = &rows[len(rows)-1].SortKey
	}
	if page.Records, err = presentRecords(tx, rows); err != nil {
		return page, err
	}
	var userIDs []string
	for _, record := range page.Records {
		userIDs = append(userIDs, listRecordUserIDs(record)...)
	}
	page.Users, err = LoadProfiles(tx, userIDs)
	return page, err
}

func presentRecords(tx *gorm.DB, rows []model.WorkRecord) ([]api.WorkRecord, error) {
	entityIDs := make([]string, len(rows))
	for index, row := range rows {
		entityIDs[index] = row.EntityID
	}
	messages, err := loadMessagesByID(tx, entityIDs)
	if err != nil {
		return nil, err
	}
	approvals, err := approval.Load(tx, entityIDs)
	if err != nil {
		return nil, err
	}
	records := make([]api.WorkRecord, len(rows))
	for index, row := range rows {
		record := api.WorkRecord{
			ID: string(row.Type) + ":" + row.EntityID, Type: row.Type, State: row.State, AuthorID: row.AuthorID, CreatedAt: row.CreatedAt.Time(),
		}
		if content := messages[row.EntityID]; content != nil && !content.DeletedForAll {
			record.Message = content
		}
		switch row.Type {
		case api.RecordTypeApproval:
			record.Approval = approvals[row.EntityID]
		case api.RecordTypeChecklist:
			if record.ChecklistRun, err = checklist.LoadEndedRun(tx, row.EntityID); err != nil {
				return nil, err
			}
		}
		records[index] = record
	}
	return records, nil
}

func listRecordUserIDs(record api.WorkRecord) []string {
	userIDs := slices.Concat([]string{record.AuthorID}, listReferencedUserIDs(record.Message), approval.ListUserIDs(record.Approval))
	if record.ChecklistRun != nil {
		userIDs = append(userIDs, checklist.ListUserIDs(record.ChecklistRun.Items...)...)
	}
	return userIDs
}
