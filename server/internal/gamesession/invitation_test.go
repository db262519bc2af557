package gamesession_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func TestInvitationNotifiesOnlyTheOpponent(t *testing.T) {
	crew := apptest.StartCrew(t)

	inviteLek(crew, api.GameNameOthello)

	require.Equal(t, "Pim invited you to play Othello", crew.ListPushes(crew.Lek, api.NotificationKindGame)[0].Body)
	require.Empty(t, crew.ListPushes(crew.Mali, api.NotificationKindGame))
}

func TestDeviceThatConnectsIsNotifiedOfAnOpenInvitation(t *testing.T) {
	crew := apptest.StartCrew(t)
	gameID := inviteLek(crew, api.GameNameOthello)
	require.NoError(t, crew.FlushNotifications(t.Context()))

	shown := apptest.WaitForEvent(crew.Connect(crew.Lek), "notification", func(api.Notification) bool { return true })

	require.Equal(t, &gameID, shown.MessageID)
}

func TestOnlyTheOpponentAnswersAnInvitation(t *testing.T) {
	crew := apptest.StartCrew(t)
	gameID := inviteLek(crew, api.GameNameOthello)

	postAction(crew.Pim, gameID, api.GameActionAccept).RequireError(http.StatusConflict, api.ErrorCodeGameActionInvalid)
	postAction(crew.Mali, gameID, api.GameActionAccept).RequireError(http.StatusForbidden, api.ErrorCodePlayerRequired)
}

func TestCancelledInvitationCannotBeAccepted(t *testing.T) {
	crew := apptest.StartCrew(t)
	gameID := inviteLek(crew, api.GameNameOthello)

	postAction(crew.Pim, gameID, api.GameActionCancel).RequireOK()

	postAction(crew.Lek, gameID, api.GameActionAccept).RequireError(http.StatusConflict, api.ErrorCodeGameActionInvalid)
}

func TestRepeatedActionChangesNothing(t *testing.T) {
	crew := apptest.StartCrew(t)
	gameID := inviteLek(crew, api.GameNameOthello)
	declined := apptest.Decode[api.GameSession](postAction(crew.Lek, gameID, api.GameActionDecline))

	require.Equal(t, declined, apptest.Decode[api.GameSession](postAction(crew.Lek, gameID, api.GameActionDecline)))
	require.Equal(t, api.GameStatusDeclined, declined.Game.Status)
}

func TestBlockStopsInvitationsBothWays(t *testing.T) {
	crew := apptest.StartCrew(t)

	crew.Pim.Block(crew.Lek)

	postGame(crew.Pim, crew.RoomID, api.GameNameGomoku, crew.Lek).RequireError(http.StatusForbidden, api.ErrorCodeUserBlocked)
	postGame(crew.Lek, crew.RoomID, api.GameNameGomoku, crew.Pim).RequireError(http.StatusConflict, api.ErrorCodeUserUnavailable)
}

func TestCheckersIsThaiForAThaiInviter(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.Request(http.MethodPatch, "/me", api.UpdateMeRequest{Language: new(api.LanguageTh)}).RequireOK()

	require.Equal(t, new(api.GameVariantThai), startGame(crew, api.GameNameCheckers).Game.Variant)
}

func TestBothAskingForARematchStartsOneWithSwappedSides(t *testing.T) {
	crew := apptest.StartCrew(t)
	gameID := startGame(crew, api.GameNameTicTacToe).Game.ID
	postAction(crew.Pim, gameID, api.GameActionResign).RequireOK()

	invitation, started := requestRematch(crew.Pim, gameID), requestRematch(crew.Lek, gameID)

	require.Equal(t, invitation.Game.ID, started.Game.ID)
	require.Equal(t, []string{crew.Lek.ID}, started.Game.TurnUserIDs)
}

func TestLeavingTheRoomResigns(t *testing.T) {
	crew := apptest.StartCrew(t)
	gameID := startGame(crew, api.GameNameMancala).Game.ID

	crew.Lek.LeaveRoom(crew.RoomID)

	require.Equal(t, &crew.Pim.ID, getGame(crew.Pim, gameID).Game.WinnerID)
}

func TestDeletedRematchLeavesTheLogAndItsPredecessor(t *testing.T) {
	crew := apptest.StartCrew(t)
	gameID := startGame(crew, api.GameNameMancala).Game.ID
	postAction(crew.Pim, gameID, api.GameActionResign).RequireOK()
	rematchID := requestRematch(crew.Pim, gameID).Game.ID

	crew.Pim.Request(http.MethodDelete, "/messages/"+rematchID, nil).RequireOK()

	require.Nil(t, getGame(crew.Lek, gameID).Game.RematchID)
	for _, change := range crew.Lek.ListUserChanges(0) {
		require.Equal(t, change.EntityID == gameID, change.Game != nil)
	}
}
