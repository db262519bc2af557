package gamesession_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/catalog"
)

func TestEveryGameAcceptsAMoveAndMatchesTheContract(t *testing.T) {
	crew := apptest.StartCrew(t)
	contract, err := api.LoadContract()
	require.NoError(t, err)

	for _, rules := range catalog.ListRules() {
		session := getGame(crew.Pim, startGame(crew, api.GameName(rules.Name)).Game.ID)
		body := apptest.Decode[any](postMove(crew.Pim, session, session.View.LegalMoves[0]...))

		require.NoError(t, contract.Components.Schemas["GameSession"].Value.VisitJSON(body), rules.Name)
	}
}

func TestCardShowsTheTurnAndThenTheWinner(t *testing.T) {
	crew := apptest.StartCrew(t)
	session := startGame(crew, api.GameNameTicTacToe)
	players := []*apptest.Client{crew.Pim, crew.Lek}

	for index, cell := range []int{0, 3, 1, 4, 2} {
		require.Equal(t, []string{players[index%2].ID}, crew.Mali.GetMessage(crew.RoomID, session.Game.ID).Game.TurnUserIDs)
		session = makeMove(players[index%2], session, cell)
	}

	require.Equal(t, &crew.Pim.ID, crew.Mali.GetMessage(crew.RoomID, session.Game.ID).Game.WinnerID)
}

func TestRefusedMoveChangesNothing(t *testing.T) {
	crew := apptest.StartCrew(t)
	initial := startGame(crew, api.GameNameTicTacToe)
	current := makeMove(crew.Pim, initial, 4)

	postMove(crew.Pim, initial, 4).RequireError(http.StatusConflict, api.ErrorCodeGameVersionStale)
	postMove(crew.Lek, initial, 0).RequireError(http.StatusConflict, api.ErrorCodeGameVersionStale)
	postMove(crew.Pim, current, 0).RequireError(http.StatusConflict, api.ErrorCodeGameOutOfTurn)
	postMove(crew.Lek, current, 4).RequireError(http.StatusBadRequest, api.ErrorCodeGameMoveIllegal)
	postMove(crew.Lek, current, -99).RequireError(http.StatusBadRequest, api.ErrorCodeGameMoveIllegal)

	require.Equal(t, current, getGame(crew.Pim, current.Game.ID))
}

func TestBothPlayersPlaceTheirFleetsFromOneVersion(t *testing.T) {
	crew := apptest.StartCrew(t)
	initial := startGame(crew, api.GameNameBattleship)

	makeMove(crew.Pim, makeMove(crew.Pim, initial, game.ActionShuffle), game.ActionReady)

	require.Equal(t, api.GamePhasePlay, makeMove(crew.Lek, initial, game.ActionReady).View.Phase)
}

func TestRepeatedShuffleIsStale(t *testing.T) {
	crew := apptest.StartCrew(t)
	initial := startGame(crew, api.GameNameBattleship)

	makeMove(crew.Pim, initial, game.ActionShuffle)

	postMove(crew.Pim, initial, game.ActionShuffle).RequireError(http.StatusConflict, api.ErrorCodeGameVersionStale)
}

func TestFleetReachesOnlyItsOwner(t *testing.T) {
	crew := apptest.StartCrew(t)
	socket := crew.Connect(crew.Lek)
	initial := startGame(crew, api.GameNameBattleship)
	ready := makeMove(crew.Pim, initial, game.ActionReady)
	fleet, err := json.Marshal(ready.View.Ships)
	require.NoError(t, err)

	change := apptest.WaitForEvent(socket, "game:move", func(next api.UserChange) bool { return next.Game.Version == ready.Version })

	require.Equal(t, initial.View.Ships, change.Game.View.Ships)
	for _, path := range []string{"/games/" + ready.Game.ID, "/me/changes", "/rooms/" + crew.RoomID + "/changes", "/rooms/" + crew.RoomID + "/messages"} {
		require.NotContains(t, string(crew.Lek.Request(http.MethodGet, path, nil).Body), strings.Trim(string(fleet), "[]"))
	}
	crew.Mali.Request(http.MethodGet, "/games/"+ready.Game.ID, nil).RequireError(http.StatusForbidden, api.ErrorCodePlayerRequired)
}

func TestFleetsDifferBetweenGames(t *testing.T) {
	crew := apptest.StartCrew(t)

	require.NotEqual(t, startGame(crew, api.GameNameBattleship).View.Ships, startGame(crew, api.GameNameBattleship).View.Ships)
}

func TestTurnNotifiesOnlyAfterAPause(t *testing.T) {
	crew := apptest.StartCrew(t)
	session := makeMove(crew.Lek, makeMove(crew.Pim, startGame(crew, api.GameNameTicTacToe), 0), 1)
	crew.AdvanceClock(2 * time.Minute)

	makeMove(crew.Pim, session, 2)

	pushes := crew.ListPushes(crew.Lek, api.NotificationKindGame)
	require.Len(t, pushes, 2)
	require.Equal(t, "Your turn in tic-tac-toe with Pim", pushes[1].Body)
}

func TestGameResumesAfterARestart(t *testing.T) {
	crew := apptest.StartCrew(t)
	session := makeMove(crew.Pim, startGame(crew, api.GameNameGomoku), 112)

	server := crew.Restart()

	require.Equal(t, session, getGame(server.CreateDevice(crew.Pim), session.Game.ID))
}
