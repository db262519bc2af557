package dotsandboxes_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/dotsandboxes"
	"nangan.app/server/internal/game/gametest"
)

func TestEdgeThatClosesNoBoxEndsTurn(t *testing.T) {
	state := dotsandboxes.NewState()

	gametest.ApplyCellMoves(t, state, 0, 5, 30)

	require.Equal(t, []game.Player{game.Second}, state.ActivePlayers())
}

func TestClosingBoxScoresAndKeepsTurn(t *testing.T) {
	state := dotsandboxes.NewState()

	gametest.ApplyCellMoves(t, state, 24, 29, 58, 59)

	view := state.View(game.Second)
	require.Equal(t, game.EncodeOwner(game.Second), view.Cells[84])
	require.Equal(t, []int{0, 1}, view.Scores)
	require.Equal(t, []game.Player{game.Second}, view.ActivePlayers)
}

func TestSharedEdgeClosesTwoBoxes(t *testing.T) {
	state := dotsandboxes.NewState()

	gametest.ApplyCellMoves(t, state, 0, 1, 5, 6, 30, 32, 31)

	require.Equal(t, []int{60, 61}, state.LastMove.AffectedCells)
}

func TestDrawnEdgeIsIllegal(t *testing.T) {
	state := dotsandboxes.NewState()
	gametest.ApplyCellMoves(t, state, 7)

	require.ErrorIs(t, state.ApplyMove(game.Second, game.Move{7}, nil), game.ErrIllegalMove)
}

func TestBoxCellIsIllegal(t *testing.T) {
	require.ErrorIs(t, dotsandboxes.NewState().ApplyMove(game.First, game.Move{60}, nil), game.ErrIllegalMove)
}

func TestMostBoxesWinsAfterLastEdge(t *testing.T) {
	state := dotsandboxes.NewState()

	// Each row's left edge closes nothing and hands the row's five boxes to the other player.
	for edge := range 60 {
		gametest.ApplyCellMoves(t, state, edge)
	}

	gametest.RequireOutcome(t, state, game.Second, game.ReasonScore)
	require.Equal(t, []int{10, 15}, state.View(game.First).Scores)
}
