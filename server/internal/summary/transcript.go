package summary

import (
	"cmp"
	"fmt"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/summarizer"
	"nangan.app/server/internal/textinput"
)

var messageCountsByRange = map[api.SummaryRange]int{
	api.SummaryRangeLast100:   100,
	api.SummaryRangeLast300:   300,
	api.SummaryRangeLast500:   500,
	api.SummaryRangeSinceRead: 500,
}

// transcript is the summarizer's input. It has at least one line.
type transcript struct {
	lines         []summarizer.Line
	language      summarizer.Language
	first, latest transcriptRow
}

type transcriptRow struct {
	ID         string
	Seq        int64
	Kind       api.MessageKind
	Text       string
	CardState  string
	CardBody   string
	SenderName string
	CreatedAt  model.Timestamp
}

// loadTranscript reads the newest messages of the range that have text and that member can see.
func loadTranscript(tx *gorm.DB, member model.Membership, request api.SummaryRequest) (input transcript, err error) {
	query := tx.Table("messages").Select(`messages.id, seq, kind, text, messages.created_at, display_name AS sender_name,
			COALESCE(handovers.state, approvals.state) AS card_state, COALESCE(details, description) AS card_body`).
		Joins("JOIN users ON users.id = sender_id").
		Joins("LEFT JOIN handovers ON handovers.message_id = messages.id").
		Joins("LEFT JOIN approvals ON approvals.message_id = messages.id").
		Where("room_id = ? AND text IS NOT NULL AND NOT is_deleted", member.RoomID).Scopes(model.VisibleMessages(member.UserID))
	if request.Range == api.SummaryRangeSinceRead {
		query = query.Where("seq > ?", *cmp.Or(request.AfterSeq, &member.LastReadSeq))
	}
	var rows []transcriptRow
	if err := query.Order("seq DESC").Limit(messageCountsByRange[request.Range]).Scan(&rows).Error; err != nil {
		return input, err
	}
	if len(rows) == 0 {
		return input, apperror.New(apperror.Conflict, api.ErrorCodeSummaryEmpty, "range %s has no message with text", request.Range)
	}
	input.first, input.latest = rows[len(rows)-1], rows[0]
	location := textinput.ParseTimeZone(request.TimeZone)
	for _, row := range slices.Backward(rows) {
		input.lines = append(input.lines, summarizer.Line{SenderName: row.SenderName, SentAt: row.CreatedAt.Time().In(location), Text: formatText(row)})
	}
	err = tx.Raw("SELECT language FROM users WHERE id = ?", member.UserID).Scan(&input.language).Error
	return input, err
}

func formatText(row transcriptRow) string {
	if row.CardState == "" {
		return row.Text
	}
	return fmt.Sprintf("[%s, %s] %s\n%s", row.Kind, row.CardState, row.Text, row.CardBody)
}

func (input transcript) describeRange(row *model.Summary) {
	row.FromMessageID, row.FromSeq = input.first.ID, input.first.Seq
	row.ToMessageID, row.ToSeq = input.latest.ID, input.latest.Seq
	row.MessageCount = len(input.lines)
}
