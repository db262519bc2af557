package notification

import (
	"cmp"
	"fmt"
	"slices"
	"strings"
	"unicode/utf16"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/model"
)

// maxNameCount is how many users a body names before it counts the rest.
const maxNameCount = 5

// subject is the message of a notice with what its text needs.
type subject struct {
	model.Message
	roomName      *string
	attachments   []api.Attachment
	namesByUserID map[string]string
}

func loadSubject(tx *gorm.DB, notice model.Notice) (subject, error) {
	var row struct {
		model.Message
		RoomName   *string
		SenderName string
	}
	err := tx.Raw(`
		SELECT messages.id, seq, sender_id, kind, text, mentions, is_forwarded, deleted_for_all,
			rooms.name AS room_name, display_name AS sender_name
		FROM messages JOIN rooms ON rooms.id = room_id JOIN users ON users.id = sender_id WHERE messages.id = ?`,
		notice.MessageID).Scan(&row).Error
	if err != nil {
		return subject{}, err
	}
	loaded := subject{Message: row.Message, roomName: row.RoomName, namesByUserID: map[string]string{row.SenderID: row.SenderName}}
	if userIDs := slices.Concat(model.ListMentionedUserIDs(row.Mentions), notice.NamedUserIDs); len(userIDs) > 0 {
		var users []model.User
		if err := tx.Select("id", "display_name").Find(&users, "id IN ?", userIDs).Error; err != nil {
			return loaded, err
		}
		for _, user := range users {
			loaded.namesByUserID[user.ID] = user.DisplayName
		}
	}
	if row.Text != nil {
		return loaded, nil
	}
	attachments, err := attachment.LoadByOwner(tx, []string{row.ID})
	loaded.attachments = attachments[row.ID]
	return loaded, err
}

func (subject subject) getName(userID string, language api.Language) string {
	return cmp.Or(subject.namesByUserID[userID], model.DeletedUserNames[language])
}

func (subject subject) getTitle() string {
	if subject.roomName != nil {
		return *subject.roomName
	}
	return subject.namesByUserID[subject.SenderID]
}

func (subject subject) formatBody(notice model.Notice, kind api.NotificationKind, language api.Language) string {
	template := notice.Template
	if template == nil {
		template = templatesByKind[kind]
		if kind == api.NotificationKindMessage && subject.roomName == nil {
			template = directMessageTemplate
		}
	}
	// A Replacer makes one pass, so braces in users' text stay text.
	return strings.NewReplacer(
		"{sender}", subject.namesByUserID[subject.SenderID],
		"{preview}", subject.formatPreview(language),
		"{names}", subject.formatNames(notice.NamedUserIDs, language),
	).Replace(template[language])
}

// formatPreview returns the start of the text with current names, or describes the attachments.
func (subject subject) formatPreview(language api.Language) string {
	text, mentions := subject.GetExcerpt()
	if text == nil {
		return cmp.Or(messageLabels[subject.Kind][language], describeAttachments(subject.attachments, language))
	}
	units := utf16.Encode([]rune(*text))
	var preview strings.Builder
	end := 0
	for _, mention := range mentions {
		name := subject.getName(mention.UserID, language)
		if mention.UserID == model.MentionEveryone {
			name = everyoneLabel[language]
		}
		preview.WriteString(string(utf16.Decode(units[end:mention.Start])) + "@" + name)
		end = mention.Start + mention.Length
	}
	return preview.String() + string(utf16.Decode(units[end:]))
}

func (subject subject) formatNames(userIDs []string, language api.Language) string {
	var names []string
	for _, userID := range userIDs {
		names = append(names, subject.getName(userID, language))
	}
	slices.Sort(names)
	if len(names) <= maxNameCount {
		return strings.Join(names, ", ")
	}
	return fmt.Sprintf(moreNamesFormat[language], strings.Join(names[:maxNameCount], ", "), len(names)-maxNameCount)
}

func describeAttachments(attachments []api.Attachment, language api.Language) string {
	if len(attachments) == 0 {
		return ""
	}
	first := attachments[0]
	if len(attachments) == 1 {
		return cmp.Or(attachmentLabels[first.Kind][language], first.Name)
	}
	if slices.ContainsFunc(attachments, func(other api.Attachment) bool { return other.Kind != api.AttachmentKindImage }) {
		return fmt.Sprintf(fileCountFormat[language], len(attachments))
	}
	return fmt.Sprintf(photoCountFormat[language], len(attachments))
}
