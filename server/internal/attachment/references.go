package attachment

import (
	"strings"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

// Owner is the entity that uses attachments.
type Owner struct {
	ID string
	// RoomID is the room whose members may read them. When nil, every signed-in user may.
	RoomID *string
}

// BuildReferences checks that callerID can read each of attachmentIDs, and returns references
// without an owner. options[index], when present, applies to attachmentIDs[index].
func BuildReferences(
	tx *gorm.DB, callerID string, attachmentIDs []string, options []api.AttachmentOptions, now time.Time,
) ([]model.AttachmentReference, error) {
	references := make([]model.AttachmentReference, len(attachmentIDs))
	for index, attachmentID := range attachmentIDs {
		found, err := requireReadable(tx, callerID, attachmentID, now)
		if err != nil {
			return nil, err
		}
		reference := model.AttachmentReference{Position: index, AttachmentID: found.ID, Kind: found.Kind, Name: found.Name}
		if index < len(options) {
			if err := applyOptions(tx, callerID, &reference, options[index], now); err != nil {
				return nil, err
			}
		}
		references[index] = reference
	}
	return references, nil
}

// AddImages makes the images attachmentIDs the references of an owner that has none yet.
func AddImages(tx *database.Tx, owner Owner, callerID string, attachmentIDs []string, now time.Time) error {
	references, err := BuildReferences(tx.DB, callerID, attachmentIDs, nil, now)
	if err != nil {
		return err
	}
	for _, reference := range references {
		if reference.Kind != api.AttachmentKindImage {
			return newImageRequiredError(reference.AttachmentID)
		}
	}
	return AddReferences(tx, owner, references)
}

// MoveReferences gives the references of ownerID to newOwnerID, which is in the same room.
func MoveReferences(tx *database.Tx, ownerID, newOwnerID string) error {
	return tx.Model(&model.AttachmentReference{}).Where("owner_id = ?", ownerID).Update("owner_id", newOwnerID).Error
}

// AddReferences stores the result of BuildReferences for an owner that has no references yet.
func AddReferences(tx *database.Tx, owner Owner, references []model.AttachmentReference) error {
	if len(references) == 0 {
		return nil
	}
	for index := range references {
		references[index].OwnerID, references[index].RoomID = owner.ID, owner.RoomID
	}
	return tx.Create(&references).Error
}

// RemoveReferences ends the access that ownerID gave, and callerID's own access as an uploader.
// The next purge removes the objects that nothing else uses.
func RemoveReferences(tx *database.Tx, ownerID, callerID string, now time.Time) error {
	var removed []model.AttachmentReference
	if err := tx.Clauses(clause.Returning{}).Delete(&removed, "owner_id = ?", ownerID).Error; err != nil || len(removed) == 0 {
		return err
	}
	var attachmentIDs []string
	for _, reference := range removed {
		attachmentIDs = append(attachmentIDs, reference.AttachmentID)
		if reference.PosterID != nil {
			attachmentIDs = append(attachmentIDs, *reference.PosterID)
		}
	}
	if err := tx.Delete(&model.Upload{}, "attachment_id IN ? AND user_id = ?", attachmentIDs, callerID).Error; err != nil {
		return err
	}
	return SchedulePurge(tx, attachmentIDs, now)
}

// ReplacePhoto makes the image attachmentID the owner's only reference, or removes it when
// attachmentID is empty.
func ReplacePhoto(tx *database.Tx, owner Owner, callerID, attachmentID string, now time.Time) error {
	var references []model.AttachmentReference
	if attachmentID != "" {
		found, err := requireImage(tx.DB, callerID, attachmentID, now)
		if err != nil {
			return err
		}
		// The uploader's file name stays private.
		name := "photo." + strings.TrimPrefix(found.Mime, "image/")
		references = append(references,
			model.AttachmentReference{AttachmentID: attachmentID, Kind: api.AttachmentKindImage, Name: name})
	}
	if err := RemoveReferences(tx, owner.ID, callerID, now); err != nil {
		return err
	}
	return AddReferences(tx, owner, references)
}

// LoadByOwner returns the attachments of each of ownerIDs, in order.
func LoadByOwner(tx *gorm.DB, ownerIDs []string) (map[string][]api.Attachment, error) {
	attachments := map[string][]api.Attachment{}
	if len(ownerIDs) == 0 {
		return attachments, nil
	}
	var rows []struct {
		model.Attachment
		OwnerID  string
		Name     string
		PosterID *string
	}
	err := tx.Raw(`
		SELECT owner_id, name, poster_id, reference.kind, id, mime, bytes, width, height, duration_sec
		FROM attachment_references AS reference JOIN attachments ON attachments.id = reference.attachment_id
		WHERE owner_id IN ? ORDER BY owner_id, position`, ownerIDs).Scan(&rows).Error
	for _, row := range rows {
		presented := row.ToAPI(row.Name)
		presented.PosterID = row.PosterID
		attachments[row.OwnerID] = append(attachments[row.OwnerID], presented)
	}
	return attachments, err
}

// LoadFirstByOwner returns the first attachment of each of ownerIDs that has one.
func LoadFirstByOwner(tx *gorm.DB, ownerIDs []string) (map[string]*api.Attachment, error) {
	attachments, err := LoadByOwner(tx, ownerIDs)
	firstAttachments := make(map[string]*api.Attachment, len(attachments))
	for ownerID, ofOwner := range attachments {
		firstAttachments[ownerID] = &ofOwner[0]
	}
	return firstAttachments, err
}

func applyOptions(tx *gorm.DB, callerID string, reference *model.AttachmentReference, options api.AttachmentOptions, now time.Time) error {
	if options.Name != nil {
		reference.Name = selectName(*options.Name, reference.Name)
	}
	if options.AsFile {
		reference.Kind = api.AttachmentKindFile
	}
	if options.PosterID == nil || reference.Kind != api.AttachmentKindVideo {
		return nil
	}
	reference.PosterID = options.PosterID
	_, err := requireImage(tx, callerID, *options.PosterID, now)
	return err
}

func requireReadable(tx *gorm.DB, callerID, attachmentID string, now time.Time) (readableAttachment, error) {
	found, err := findReadable(tx, callerID, now, "id", attachmentID)
	if apperror.GetCode(err) == api.ErrorCodeAttachmentNotFound {
		return found, apperror.New(apperror.Conflict, api.ErrorCodeAttachmentExpired,
			"attachment %q has expired or the caller cannot read it; upload it again", attachmentID)
	}
	return found, err
}

func requireImage(tx *gorm.DB, callerID, attachmentID string, now time.Time) (readableAttachment, error) {
	found, err := requireReadable(tx, callerID, attachmentID, now)
	if err == nil && found.Kind != api.AttachmentKindImage {
		return found, newImageRequiredError(attachmentID)
	}
	return found, err
}

func newImageRequiredError(attachmentID string) error {
	return apperror.New(apperror.Invalid, api.ErrorCodeImageRequired, "attachment %s is not an image", attachmentID)
}
