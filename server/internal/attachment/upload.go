package attachment

import (
	"context"
	"errors"
	"io"
	"math"
	"time"

	"gorm.io/gorm/clause"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/media"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/storage"
)

// Size limits. An account that is still onboarding needs only a profile photo.
const (
	MaxFileBytes           = 100 << 20
	MaxOnboardingFileBytes = 10 << 20
)

// uploadLifetime is how long an upload waits for its first reference.
const uploadLifetime = 24 * time.Hour

// Upload is a file that a client is sending.
type Upload struct {
	// Digest is the hexadecimal SHA-256 that Content must have.
	Digest   string
	Name     string
	Content  io.Reader
	MaxBytes int64
}

// Store verifies and keeps an upload. Anyone may call it. Known content keeps its attachment ID.
func (service *Service) Store(ctx context.Context, callerID string, upload Upload) (api.Attachment, error) {
	key, err := parseDigest(upload.Digest)
	if err != nil {
		return api.Attachment{}, err
	}
	if err := service.uploadLimiter.Acquire(callerID); err != nil {
		return api.Attachment{}, err
	}
	staged, err := service.store.Stage(upload.Content, key, upload.MaxBytes)
	if err != nil {
		return api.Attachment{}, translateUploadError(err)
	}
	defer staged.Discard()
	row, err := service.inspectUpload(ctx, staged)
	if err != nil {
		return api.Attachment{}, translateUploadError(err)
	}
	row.SHA256 = string(key)
	name := selectName(upload.Name, defaultName)
	err = service.commitUpload(ctx, staged, &row, model.Upload{UserID: callerID, Name: name})
	return row.ToAPI(name), translateUploadError(err)
}

// inspectUpload describes the content and stages the derived files of an image.
func (service *Service) inspectUpload(ctx context.Context, staged *storage.Staged) (model.Attachment, error) {
	row := model.Attachment{ID: model.NewID(), Bytes: staged.Content().Size()}
	if row.Bytes == 0 {
		return row, apperror.New(apperror.Invalid, api.ErrorCodeFileEmpty, "file has 0 bytes")
	}
	info, err := service.inspector.Inspect(ctx, staged.Content())
	if err != nil {
		return row, err
	}
	row.Kind, row.Mime = api.AttachmentKind(info.Kind), info.MIMEType
	if info.Width > 0 {
		row.Width, row.Height = &info.Width, &info.Height
	}
	if info.Duration > 0 {
		row.DurationSec = new(max(1, int(math.Round(info.Duration.Seconds()))))
	}
	if info.Kind != media.KindImage {
		return row, nil
	}
	row.Mime = info.SanitizedMIMEType
	err = staged.AddDerived(storage.Thumbnail, func(output io.Writer) error {
		_, err := output.Write(info.Thumbnail)
		return err
	})
	if err != nil {
		return row, err
	}
	return row, staged.AddDerived(storage.Sanitized, func(output io.Writer) error {
		return service.inspector.WriteSanitizedImage(ctx, output, staged.Content())
	})
}

// commitUpload publishes the object and its rows. It replaces row with the stored one, if any.
func (service *Service) commitUpload(ctx context.Context, staged *storage.Staged, row *model.Attachment, grant model.Upload) error {
	service.objectMutex.Lock()
	defer service.objectMutex.Unlock()
	key := storage.Key(row.SHA256)
	err := staged.Commit()
	if err == nil {
		grant.ExpiresAt = model.NewTimestamp(service.clock.Now().Add(uploadLifetime))
		err = service.db.Write(ctx, func(tx *database.Tx) error { return insertUpload(tx, row, grant) })
	}
	if err != nil {
		return errors.Join(err, service.removeIfUnknown(ctx, key))
	}
	return nil
}

func insertUpload(tx *database.Tx, row *model.Attachment, grant model.Upload) error {
	if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(row).Error; err != nil {
		return err
	}
	if err := tx.Raw("UPDATE attachments SET purge_check_at = COALESCE(purge_check_at, ?) WHERE sha256 = ? RETURNING *",
		grant.ExpiresAt, row.SHA256).Scan(row).Error; err != nil {
		return err
	}
	grant.AttachmentID = row.ID
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&grant).Error
}

var uploadRefusals = []struct {
	cause error
	kind  apperror.Kind
	code  api.ErrorCode
}{
	{storage.ErrTooLarge, apperror.TooLarge, api.ErrorCodeFileTooLarge},
	{storage.ErrIncomplete, apperror.Invalid, api.ErrorCodeUploadIncomplete},
	{storage.ErrHashMismatch, apperror.Invalid, api.ErrorCodeHashMismatch},
	{storage.ErrDiskFull, apperror.StorageFull, api.ErrorCodeStorageFull},
	{media.ErrImageTooLarge, apperror.TooLarge, api.ErrorCodeImageTooLarge},
	{media.ErrVideoTooLong, apperror.TooLarge, api.ErrorCodeVideoTooLong},
}

func translateUploadError(err error) error {
	for _, refusal := range uploadRefusals {
		if errors.Is(err, refusal.cause) {
			return apperror.New(refusal.kind, refusal.code, "file: %v", refusal.cause)
		}
	}
	return err
}
