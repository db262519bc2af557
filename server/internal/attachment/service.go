// Package attachment stores uploads, decides who may read them and removes those that nothing uses.
//
// A feature uses an attachment through AddReferences and RemoveReferences, in its own transaction.
package attachment

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"sync"

	"github.com/jonboulle/clockwork"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/media"
	"nangan.app/server/internal/ratelimit"
	"nangan.app/server/internal/storage"
)

// Service moves content in and out of the store.
type Service struct {
	db            *database.DB
	clock         clockwork.Clock
	store         *storage.Store
	inspector     *media.Inspector
	uploadLimiter *ratelimit.Limiter
	// objectMutex keeps a purge from removing the object of a concurrent, identical upload.
	objectMutex sync.Mutex
}

// NewService returns a service that applies uploadLimit to each account.
func NewService(db *database.DB, clock clockwork.Clock, store *storage.Store, uploadLimit ratelimit.Limit) *Service {
	return &Service{
		db:            db,
		clock:         clock,
		store:         store,
		inspector:     media.NewInspector(),
		uploadLimiter: ratelimit.New(uploadLimit, clock),
	}
}

// Download is open content with what its response headers need. The caller closes it.
type Download struct {
	*storage.File
	Mime               string
	ContentDisposition string
	ETag               string
}

// FindByHash returns the attachment with this digest only if the caller can already read it.
func (service *Service) FindByHash(ctx context.Context, callerID, digest string) (api.Attachment, error) {
	key, err := parseDigest(digest)
	if err != nil {
		return api.Attachment{}, err
	}
	found, err := findReadable(service.db.Reader(ctx), callerID, service.clock.Now(), "sha256", string(key))
	return found.ToAPI(found.Name), err
}

// Open returns the content, or its thumbnail, to a caller who can read the attachment.
func (service *Service) Open(ctx context.Context, callerID, attachmentID string, isThumbnail bool) (Download, error) {
	found, err := findReadable(service.db.Reader(ctx), callerID, service.clock.Now(), "id", attachmentID)
	if err != nil {
		return Download{}, err
	}
	variant, mimeType := storage.Original, found.Mime
	if isThumbnail {
		variant, mimeType = storage.Thumbnail, "image/jpeg"
	} else if found.Kind == api.AttachmentKindImage {
		variant = storage.Sanitized
	}
	file, err := service.store.Open(storage.Key(found.SHA256), variant)
	if errors.Is(err, storage.ErrNotFound) {
		return Download{}, newNotFoundError()
	}
	if err != nil {
		return Download{}, err
	}
	if found.Kind == api.AttachmentKindVideo {
		if file.SectionReader, err = media.MaskVideoMetadata(file.SectionReader); err != nil {
			return Download{}, errors.Join(err, file.Close())
		}
	}
	return Download{
		File:               file,
		Mime:               mimeType,
		ContentDisposition: media.FormatContentDisposition(media.Kind(found.Kind), found.Name),
		ETag:               fmt.Sprintf(`"%s-%s"`, found.ID, variant),
	}, nil
}

func parseDigest(digest string) (storage.Key, error) {
	key, err := storage.ParseKey(strings.TrimSpace(digest))
	if err != nil {
		return "", apperror.NewForField(apperror.Invalid, "sha256", api.ErrorCodeInvalidValue,
			"sha256 must be 64 hexadecimal digits and precede file")
	}
	return key, nil
}
