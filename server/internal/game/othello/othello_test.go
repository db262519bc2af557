package othello_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/gametest"
	"nangan.app/server/internal/game/othello"
)

// newState fills the top of the board from rows, with x for black and o for white.
func newState(t *testing.T, rows ...string) *othello.State {
	state := &othello.State{}
	copy(state.Cells[:], gametest.ParseCells(t, ".xo", rows...))
	return state
}

// The counts are Aart Bik's perft results.
func TestSequenceCountsMatchReference(t *testing.T) {
	expectedCounts := []int{4, 12, 56, 244, 1396, 8200, 55092, 390216}

	require.Equal(t, expectedCounts, gametest.CountSequences(t, othello.NewState(), 8))
}

func TestMoveFlipsOnlyEnclosedLines(t *testing.T) {
	state := newState(t,
		".ooxo...",
		"oo......",
		"..x.....",
	)

	gametest.ApplyCellMoves(t, state, 0)

	expectedState := newState(t,
		"xxxxo...",
		"ox......",
		"..x.....",
	)
	require.Equal(t, expectedState.Cells, state.Cells)
	require.Equal(t, []int{1, 2, 9}, state.LastMove.AffectedCells)
}

func TestPlayerWithoutPlacementMustPass(t *testing.T) {
	state := newState(t, "ox......")

	require.Equal(t, []game.Move{{game.ActionPass}}, state.LegalMoves(game.First))
}

func TestPassGivesTurnToOpponent(t *testing.T) {
	state := newState(t, "ox......")

	gametest.ApplyMoves(t, state, game.Move{game.ActionPass})

	require.Equal(t, []game.Move{{2}}, state.LegalMoves(game.Second))
}

func TestPassIsIllegalWhenPlacementExists(t *testing.T) {
	err := othello.NewState().ApplyMove(game.First, game.Move{game.ActionPass}, nil)

	require.ErrorIs(t, err, game.ErrIllegalMove)
}

func TestDiscCountDecidesWhenNeitherPlayerCanPlace(t *testing.T) {
	for row, expectedWinner := range map[string]game.Player{
		"xo....oo": game.First,
		"xo...ooo": game.NoPlayer,
		"xo..oooo": game.Second,
	} {
		t.Run(row, func(t *testing.T) {
			state := newState(t, row)

			gametest.ApplyCellMoves(t, state, 2)

			gametest.RequireOutcome(t, state, expectedWinner, game.ReasonScore)
		})
	}
}

func TestScoresCountDiscs(t *testing.T) {
	state := othello.NewState()

	gametest.ApplyCellMoves(t, state, 19)

	require.Equal(t, []int{4, 1}, state.View(game.First).Scores)
}
