package tictactoe_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/alignment"
	"nangan.app/server/internal/game/gametest"
	"nangan.app/server/internal/game/tictactoe"
)

func TestCompleteGameCountsMatchReference(t *testing.T) {
	gameCountsByWinner := map[game.Player]int{}
	var visitState func(state *alignment.State)
	visitState = func(state *alignment.State) {
		if outcome := state.Outcome(); outcome != nil {
			gameCountsByWinner[outcome.Winner]++
		}
		for _, move := range state.LegalMoves(state.Turn) {
			next := *state
			next.Cells = slices.Clone(state.Cells)
			require.NoError(t, next.ApplyMove(state.Turn, move, nil))
			visitState(&next)
		}
	}

	visitState(tictactoe.NewState())

	// The total of 255,168 games is OEIS A061526.
	expectedCounts := map[game.Player]int{game.First: 131184, game.Second: 77904, game.NoPlayer: 46080}
	require.Equal(t, expectedCounts, gameCountsByWinner)
}

func TestThreeInLineWins(t *testing.T) {
	state := tictactoe.NewState()

	gametest.ApplyCellMoves(t, state, 0, 2, 1, 4, 8, 6)

	gametest.RequireOutcome(t, state, game.Second, game.ReasonLine)
	require.Equal(t, []int{2, 4, 6}, state.View(game.First).WinningCells)
}

func TestLastMoveCompletingTwoLinesMarksBoth(t *testing.T) {
	state := tictactoe.NewState()

	gametest.ApplyCellMoves(t, state, 1, 4, 2, 5, 3, 7, 6, 8, 0)

	gametest.RequireOutcome(t, state, game.First, game.ReasonLine)
	require.Equal(t, []int{0, 1, 2, 3, 6}, state.View(game.First).WinningCells)
}

func TestFullBoardWithoutLineDraws(t *testing.T) {
	state := tictactoe.NewState()

	gametest.ApplyCellMoves(t, state, 0, 1, 2, 4, 3, 5, 7, 6, 8)

	gametest.RequireOutcome(t, state, game.NoPlayer, game.ReasonBoardFull)
}
