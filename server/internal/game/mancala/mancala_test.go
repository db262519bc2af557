package mancala_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/gametest"
	"nangan.app/server/internal/game/mancala"
)

type cells = [14]int

// The counts were computed for this project; they are not from a published table.
func TestSequenceCountsMatchReference(t *testing.T) {
	expectedCounts := []int{6, 35, 185, 942, 4690, 23233, 114430}

	require.Equal(t, expectedCounts, gametest.CountSequences(t, mancala.NewState(), 7))
}

func TestLastSeedInStoreKeepsTurn(t *testing.T) {
	state := mancala.NewState()

	gametest.ApplyCellMoves(t, state, 2)

	require.Equal(t, []game.Player{game.First}, state.ActivePlayers())
}

func TestSowingSkipsOpponentStore(t *testing.T) {
	state := &mancala.State{Cells: cells{0: 1, 5: 8}}

	gametest.ApplyCellMoves(t, state, 5)

	require.Equal(t, []int{6, 7, 8, 9, 10, 11, 12, 0}, state.LastMove.AffectedCells)
}

func TestCaptureRules(t *testing.T) {
	for name, testCase := range map[string]struct{ initialCells, expectedCells cells }{
		"empty own pit captures the seeds opposite": {cells{0: 1, 5: 1, 7: 1, 11: 5}, cells{5: 1, 6: 6, 7: 1}},
		"empty pit opposite prevents a capture":     {cells{0: 1, 7: 1}, cells{1: 1, 7: 1}},
		"occupied own pit does not capture":         {cells{0: 1, 1: 1, 11: 5}, cells{1: 2, 11: 5}},
		"empty opposing pit does not capture":       {cells{0: 7}, cells{0, 1, 1, 1, 1, 1, 1, 1}},
		"full lap captures from the origin":         {cells{0: 13}, cells{0, 1, 1, 1, 1, 1, 3, 1, 1, 1, 1, 1, 0, 0}},
	} {
		t.Run(name, func(t *testing.T) {
			state := &mancala.State{Cells: testCase.initialCells}

			gametest.ApplyCellMoves(t, state, 0)

			require.Equal(t, testCase.expectedCells, state.Cells)
		})
	}
}

func TestLastMoveSeparatesCapturesFromSweeps(t *testing.T) {
	state := &mancala.State{Cells: cells{0: 1, 4: 2, 11: 5}}

	gametest.ApplyCellMoves(t, state, 0)

	require.Equal(t, []game.Capture{{Index: 1, Value: 1}, {Index: 11, Value: 5}}, state.LastMove.Captures)
	require.Equal(t, []game.Capture{{Index: 4, Value: 2}}, state.LastMove.Sweeps)
}

func TestEmptyRowFinishesGameAfterSweep(t *testing.T) {
	for name, testCase := range map[string]struct {
		initialCells   cells
		expectedScores []int
		expectedWinner game.Player
	}{
		"win":  {cells{5: 1, 6: 24, 8: 3, 13: 20}, []int{25, 23}, game.First},
		"draw": {cells{5: 1, 6: 23, 8: 4, 13: 20}, []int{24, 24}, game.NoPlayer},
		"loss": {cells{5: 1, 6: 22, 8: 5, 13: 20}, []int{23, 25}, game.Second},
	} {
		t.Run(name, func(t *testing.T) {
			state := &mancala.State{Cells: testCase.initialCells}

			gametest.ApplyCellMoves(t, state, 5)

			require.Equal(t, testCase.expectedScores, state.View(game.First).Scores)
			gametest.RequireOutcome(t, state, testCase.expectedWinner, game.ReasonScore)
		})
	}
}
