package gamesession

import (
	"time"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/block"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/membership"
	"nangan.app/server/internal/message"
	"nangan.app/server/internal/model"
)

func selectCheckersVariant(tx *gorm.DB, inviterID string) (api.GameVariant, error) {
	var inviter model.User
	err := tx.Select("language").Take(&inviter, "id = ?", inviterID).Error
	if inviter.Language == api.LanguageTh {
		return api.GameVariantThai, err
	}
	return api.GameVariantEnglish, err
}

// postInvitation stores row with its card, and returns their ID.
func postInvitation(tx *database.Tx, row model.Game, clientMessageID string, now time.Time) (string, error) {
	if _, err := findRules(row); err != nil {
		return "", apperror.NewForField(apperror.Invalid, "variant", api.ErrorCodeInvalidValue, "%v", err)
	}
	if err := membership.RequireOtherMembers(tx.DB, row.RoomID, row.InviterID, "opponentId", row.OpponentID); err != nil {
		return "", err
	}
	if err := block.RequireReachable(tx.DB, row.InviterID, row.OpponentID); err != nil {
		return "", err
	}
	card := model.Message{
		RoomID: row.RoomID, SenderID: row.InviterID, ClientMessageID: &clientMessageID, Kind: api.MessageKindGame, CreatedAt: model.NewTimestamp(now),
	}
	if err := message.Append(tx, &card); err != nil {
		return "", err
	}
	row.ID, row.Status = card.ID, api.GameStatusInvited
	notifyOpponent(tx, row, row.InviterID, invitedTemplate, now)
	return row.ID, saveGame(tx, row, now)
}

func startRematch(tx *database.Tx, finished model.Game, callerID, clientMessageID string, now time.Time) (string, error) {
	if finished.Status != api.GameStatusFinished {
		return "", newActionError(finished, "rematch")
	}
	var existing model.Game
	if err := tx.Find(&existing, "id = ? AND status NOT IN ('declined', 'cancelled')", finished.RematchID).Error; err != nil {
		return "", err
	}
	if existing.Status == api.GameStatusInvited && existing.OpponentID == callerID {
		return existing.ID, acceptInvitation(tx, existing, now)
	}
	if existing.ID != "" {
		return existing.ID, block.RequireReachable(tx.DB, callerID, finished.GetOtherPlayerID(callerID))
	}
	rematchID, err := postInvitation(tx, model.Game{
		RoomID: finished.RoomID, Name: finished.Name, Variant: finished.Variant, PlayerIDs: []string{finished.PlayerIDs[1], finished.PlayerIDs[0]},
		InviterID: callerID, OpponentID: finished.GetOtherPlayerID(callerID),
	}, clientMessageID, now)
	if err != nil {
		return "", err
	}
	finished.RematchID = &rematchID
	return rematchID, saveGame(tx, finished, now)
}

func applyAction(tx *database.Tx, row model.Game, callerID string, action api.GameAction, now time.Time) error {
	isInviter, isInvited := callerID == row.InviterID, row.Status == api.GameStatusInvited
	switch {
	case action == api.GameActionAccept && !isInviter && isInvited:
		return acceptInvitation(tx, row, now)
	case action == api.GameActionDecline && !isInviter && isInvited:
		return closeInvitation(tx, row, api.GameStatusDeclined, now)
	case action == api.GameActionCancel && isInviter && isInvited:
		return closeInvitation(tx, row, api.GameStatusCancelled, now)
	case action == api.GameActionResign && row.Status == api.GameStatusPlaying:
		return resignGame(tx, row, callerID, now)
	case isRepeated(row, callerID, action):
		return nil
	default:
		return newActionError(row, string(action))
	}
}

// isRepeated reports whether callerID has already taken action.
func isRepeated(row model.Game, callerID string, action api.GameAction) bool {
	switch action {
	case api.GameActionAccept:
		return callerID == row.OpponentID && row.State != ""
	case api.GameActionDecline:
		return callerID == row.OpponentID && row.Status == api.GameStatusDeclined
	case api.GameActionCancel:
		return callerID == row.InviterID && row.Status == api.GameStatusCancelled
	default:
		return row.WinnerID != nil && *row.WinnerID != callerID && *row.EndReason == api.GameEndReasonResignation
	}
}

func acceptInvitation(tx *database.Tx, row model.Game, now time.Time) error {
	if err := block.RequireReachable(tx.DB, row.OpponentID, row.InviterID); err != nil {
		return err
	}
	rules, err := findRules(row)
	if err != nil {
		return err
	}
	if err := setState(&row, rules.NewState(newRandom())); err != nil {
		return err
	}
	row.MinVersions = [2]int64{row.Version + 1, row.Version + 1}
	withdrawNotifications(tx, row, row.OpponentID, now)
	notifyOpponent(tx, row, row.OpponentID, acceptedTemplate, now)
	return saveGame(tx, row, now)
}

func closeInvitation(tx *database.Tx, row model.Game, status api.GameStatus, now time.Time) error {
	row.Status = status
	withdrawNotifications(tx, row, row.OpponentID, now)
	return saveGame(tx, row, now)
}

func newActionError(row model.Game, action string) error {
	return apperror.New(apperror.Conflict, api.ErrorCodeGameActionInvalid, "the caller cannot %s game %s in status %s", action, row.ID, row.Status)
}
