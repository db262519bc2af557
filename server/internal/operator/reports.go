package operator

import (
	"encoding/json"
	"fmt"
	"io"
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

type reportEntry struct {
	ID           string           `json:"id"`
	Reason       api.ReportReason `json:"reason"`
	Note         string           `json:"note,omitempty"`
	ReporterID   string           `json:"reporterId"`
	ReporterName string           `json:"reporterName"`
	TargetUserID string           `json:"targetUserId"`
	TargetName   string           `json:"targetName"`
	IsSuspended  bool             `json:"isTargetSuspended"`
	MessageText  string           `json:"messageText,omitempty"`
	FileDigests  []string         `json:"fileDigests,omitempty" gorm:"serializer:json"`
	CreatedTime  string           `json:"createdAt"`
	ResolvedTime string           `json:"resolvedAt,omitempty"`
}

// printReports writes JSON, whose escaping keeps users' text from controlling the terminal.
func printReports(tx *gorm.DB, includeResolved bool, output io.Writer) error {
	entries := []reportEntry{}
	err := tx.Raw(`
		SELECT reports.*, reporter.display_name AS reporter_name, target.display_name AS target_name, target.is_suspended,
			strftime('%FT%TZ', reports.created_at / 1000, 'unixepoch') AS created_time,
			strftime('%FT%TZ', resolved_at / 1000, 'unixepoch') AS resolved_time,
			(SELECT json_group_array(sha256) FROM report_attachments JOIN attachments ON attachments.id = attachment_id
				WHERE report_id = reports.id) AS file_digests
		FROM reports JOIN users AS reporter ON reporter.id = reporter_id JOIN users AS target ON target.id = target_user_id
		WHERE ? OR resolved_at IS NULL ORDER BY reports.id`, includeResolved).Scan(&entries).Error
	if err != nil {
		return err
	}
	encoder := json.NewEncoder(output)
	encoder.SetIndent("", "  ")
	return encoder.Encode(entries)
}

func resolveReport(tx *database.Tx, reportID string, now time.Time) (string, error) {
	result := tx.Exec("UPDATE reports SET resolved_at = COALESCE(resolved_at, ?) WHERE id = ?", model.NewTimestamp(now), reportID)
	if result.Error != nil {
		return "", result.Error
	}
	if result.RowsAffected == 0 {
		return "", fmt.Errorf("no report has the ID %q", reportID)
	}
	var attachmentIDs []string
	if err := tx.Raw("DELETE FROM report_attachments WHERE report_id = ? RETURNING attachment_id", reportID).Scan(&attachmentIDs).Error; err != nil {
		return "", err
	}
	return "resolved report " + reportID, attachment.SchedulePurge(tx, attachmentIDs, now)
}
