package attachment

import (
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textinput"
)

// defaultName is the name of an attachment whose uploader gave none.
const defaultName = "file"

// readableAttachment is an attachment with the name under which one user knows it.
type readableAttachment struct {
	model.Attachment
	Name string
}

// readableQuery lists the caller's grounds for access, the preferred source of a name first.
const readableQuery = `
	WITH target AS (SELECT * FROM attachments WHERE %s = @value)
	SELECT target.*, grants.name FROM target, (
		SELECT name, 0 AS priority FROM uploads
		WHERE attachment_id = (SELECT id FROM target) AND user_id = @user AND expires_at > @now
		UNION ALL
		SELECT name, CASE WHEN attachment_id = (SELECT id FROM target) THEN 1 ELSE 2 END
		FROM attachment_references AS reference
		WHERE (attachment_id = (SELECT id FROM target) OR poster_id = (SELECT id FROM target))
		AND (room_id IS NULL OR EXISTS (SELECT 1 FROM memberships WHERE room_id = reference.room_id AND user_id = @user))
	) AS grants
	ORDER BY grants.priority LIMIT 1`

// findReadable returns the attachment whose column has value, if userID uploaded it recently or
// can see a reference to it. A missing and an unreadable attachment give the same error.
func findReadable(tx *gorm.DB, userID string, now time.Time, column, value string) (readableAttachment, error) {
	var found readableAttachment
	arguments := map[string]any{"value": value, "user": userID, "now": model.NewTimestamp(now)}
	result := tx.Raw(fmt.Sprintf(readableQuery, column), arguments).Scan(&found)
	if result.Error == nil && result.RowsAffected == 0 {
		return found, newNotFoundError()
	}
	return found, result.Error
}

func newNotFoundError() error {
	return apperror.New(apperror.NotFound, api.ErrorCodeAttachmentNotFound,
		"the attachment does not exist or the caller cannot read it")
}

// selectName returns typedName on one line, or fallbackName when it is blank.
func selectName(typedName, fallbackName string) string {
	if name, err := textinput.NormalizeName("name", strings.ToValidUTF8(typedName, "")); err == nil {
		return name
	}
	return fallbackName
}
