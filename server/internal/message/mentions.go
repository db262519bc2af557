package message

import (
	"cmp"
	"slices"
	"unicode/utf16"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/textinput"
)

// maxMemberCountForEveryone is the largest group in which any member may mention everyone.
const maxMemberCountForEveryone = 50

// resolveMentions validates the ranges and returns them in text order. It drops mentions of
// non-members, because a queued message can mention someone who has left since.
func resolveMentions(tx *gorm.DB, sender model.Membership, text string, requested []api.Mention) ([]api.Mention, error) {
	if len(requested) == 0 {
		return nil, nil
	}
	memberIDs, err := membership.ListMemberIDs(tx, sender.RoomID)
	if err != nil {
		return nil, err
	}
	units := utf16.Encode([]rune(text))
	var mentions []api.Mention
	previousEnd := 0
	for _, mention := range slices.SortedFunc(slices.Values(requested), compareMentions) {
		end := mention.Start + mention.Length
		if mention.Start < previousEnd || !textinput.IsUTF16Boundary(units, mention.Start) || !textinput.IsUTF16Boundary(units, end) {
			return nil, apperror.NewForField(apperror.Invalid, "mentions", api.ErrorCodeMentionInvalid,
				"mention with start %d and length %d overlaps another, passes the end of text or splits a surrogate pair",
				mention.Start, mention.Length)
		}
		previousEnd = end
		isEveryone := mention.UserID == model.MentionEveryone
		if isEveryone && len(memberIDs) > maxMemberCountForEveryone && sender.Role != api.RoleAdmin {
			return nil, apperror.NewForField(apperror.Forbidden, "mentions", api.ErrorCodeMentionEveryoneForbidden,
				"only admins may mention everyone in a group of more than %d members", maxMemberCountForEveryone)
		}
		if isEveryone || slices.Contains(memberIDs, mention.UserID) {
			mentions = append(mentions, mention)
		}
	}
	return mentions, nil
}

func compareMentions(first, second api.Mention) int {
	return cmp.Compare(first.Start, second.Start)
}
