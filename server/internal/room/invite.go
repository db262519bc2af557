package room

import (
	"context"
	"errors"
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/model"
	"nangan.app/server/internal/sharecode"
)

// GetInviteCode returns a group's invite code. It creates one on first use, or when replace is
// true. Only the group's admins may call it.
func (service *Service) GetInviteCode(ctx context.Context, callerID, roomID string, replace bool) (code string, err error) {
	err = service.db.Write(ctx, func(tx *database.Tx) error {
		if err := requireGroupAdmin(tx.DB, roomID, callerID); err != nil {
			return err
		}
		return tx.Raw("UPDATE rooms SET invite_code = CASE WHEN ? OR invite_code IS NULL THEN ? ELSE invite_code END WHERE id = ? RETURNING invite_code",
			replace, sharecode.Generate(), roomID).Scan(&code).Error
	})
	return code, err
}

// PreviewInvite describes the group of typedCode. Anyone who has the code may call it.
func (service *Service) PreviewInvite(ctx context.Context, callerID, typedCode string) (api.InvitePreview, error) {
	return database.Read(ctx, service.db, func(tx *gorm.DB) (preview api.InvitePreview, err error) {
		group, memberIDs, err := requireInvitingGroup(tx, typedCode)
		if err != nil {
			return preview, err
		}
		preview = api.InvitePreview{RoomID: group.ID, Name: *group.Name, MemberCount: len(memberIDs), IsMember: slices.Contains(memberIDs, callerID)}
		var admins []model.User
		err = tx.Joins("JOIN memberships ON user_id = users.id").Order("joined_at, users.id").
			Find(&admins, "room_id = ? AND role = ?", group.ID, api.RoleAdmin).Error
		for _, admin := range admins {
			preview.Admins = append(preview.Admins, admin.ToProfile())
		}
		return preview, err
	})
}

// JoinByInvite adds the caller to the group of typedCode and returns its ID. It is idempotent.
func (service *Service) JoinByInvite(ctx context.Context, callerID, typedCode string) (roomID string, err error) {
	err = service.db.Write(ctx, func(tx *database.Tx) error {
		group, memberIDs, err := requireInvitingGroup(tx.DB, typedCode)
		roomID = group.ID
		if err != nil || slices.Contains(memberIDs, callerID) {
			return err
		}
		event := api.SystemEvent{Code: api.SystemEventCodeMemberJoined, UserIDs: []string{callerID}}
		return admitMembers(tx, roomID, callerID, event, service.clock.Now())
	})
	return roomID, err
}

// requireInvitingGroup refuses the code of a group that everyone has left, as it does an unknown one.
func requireInvitingGroup(tx *gorm.DB, typedCode string) (group model.Room, memberIDs []string, err error) {
	err = tx.Take(&group, "invite_code = ? AND EXISTS (SELECT 1 FROM memberships WHERE room_id = rooms.id)", sharecode.Normalize(typedCode)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		err = apperror.New(apperror.NotFound, api.ErrorCodeInviteInvalid, "the invite code is unknown or has been reset")
	}
	if err != nil {
		return group, nil, err
	}
	memberIDs, err = membership.ListMemberIDs(tx, group.ID)
	return group, memberIDs, err
}
