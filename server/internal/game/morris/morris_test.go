package morris_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/gametest"
	"nangan.app/server/internal/game/morris"
)

// newState returns a position after the placement phase, with player 0 to move.
func newState(firstMen, secondMen []int) *morris.State {
	state := &morris.State{}
	for player, men := range [][]int{firstMen, secondMen} {
		for _, point := range men {
			state.Cells[point] = game.EncodeOwner(game.Player(player))
		}
	}
	state.History = state.History.AddPosition(state.Cells[:], game.First)
	return state
}

func listMovesFrom(state game.State, point int) []game.Move {
	var moves []game.Move
	for _, move := range state.LegalMoves(game.First) {
		if move[0] == point {
			moves = append(moves, move)
		}
	}
	return moves
}

func TestSequenceCountsMatchReference(t *testing.T) {
	expectedCounts := []int{24, 552, 12144, 255024, 5140800}

	require.Equal(t, expectedCounts, gametest.CountSequences(t, morris.NewState(), 5))
}

func TestPlacementThatFormsMillRemovesMan(t *testing.T) {
	state := morris.NewState()
	gametest.ApplyCellMoves(t, state, 0, 21, 1, 22)

	gametest.ApplyMoves(t, state, game.Move{2, 22})

	view := state.View(game.First)
	require.Equal(t, newState([]int{0, 1, 2}, []int{21}).Cells, state.Cells)
	require.Equal(t, []game.Capture{{Index: 22, Value: 2}}, view.LastMove.Captures)
	require.Equal(t, []int{0, 1, 2}, view.LastMove.AffectedCells)
	require.Equal(t, []int{6, 7}, view.Reserves)
	require.Equal(t, []int{1, 0}, view.Scores)
}

func TestPlacementPhaseEndsAfterEighteenMen(t *testing.T) {
	state := morris.NewState()
	gametest.ApplyCellMoves(t, state, 0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 17, 15)
	require.Equal(t, game.PhasePlacement, state.View(game.First).Phase)

	gametest.ApplyCellMoves(t, state, 18)

	require.Equal(t, game.PhasePlay, state.View(game.First).Phase)
}

func TestLegalMovesOfOneMan(t *testing.T) {
	for name, testCase := range map[string]struct {
		firstMen, secondMen []int
		expectedMoves       []game.Move
	}{
		"moves to adjacent empty points":       {[]int{4, 1, 21, 23}, []int{3, 15, 17}, []game.Move{{4, 5}, {4, 7}}},
		"sliding along its line forms no mill": {[]int{0, 2, 21, 23}, []int{9, 15, 17}, []game.Move{{0, 1}}},
		"cannot remove a man in a mill":        {[]int{14, 0, 1, 23}, []int{5, 13, 20, 6}, []game.Move{{14, 2, 6}}},
		"removes from a mill when all men are in mills": {
			[]int{14, 0, 1, 23}, []int{5, 13, 20},
			[]game.Move{{14, 2, 5}, {14, 2, 13}, {14, 2, 20}},
		},
	} {
		t.Run(name, func(t *testing.T) {
			state := newState(testCase.firstMen, testCase.secondMen)

			require.ElementsMatch(t, testCase.expectedMoves, listMovesFrom(state, testCase.firstMen[0]))
		})
	}
}

func TestTwoMillsRemoveOneMan(t *testing.T) {
	state := morris.NewState()

	gametest.ApplyCellMoves(t, state, 1, 4, 2, 13, 9, 19, 21, 11)

	require.ElementsMatch(t, []game.Move{{0, 4}, {0, 13}, {0, 19}, {0, 11}}, listMovesFrom(state, 0))
}

func TestThreeMenFlyToAnyEmptyPoint(t *testing.T) {
	state := newState([]int{0, 4, 8}, []int{15, 17, 21, 23})

	require.Len(t, listMovesFrom(state, 0), 17)
}

func TestReducingOpponentToTwoMenWins(t *testing.T) {
	state := newState([]int{0, 1, 14, 23}, []int{6, 15, 17})

	gametest.ApplyMoves(t, state, game.Move{14, 2, 6})

	gametest.RequireOutcome(t, state, game.First, game.ReasonTooFewPieces)
}

func TestBlockingEveryManWins(t *testing.T) {
	state := newState([]int{1, 9, 14, 19}, []int{0, 2, 21, 23})

	gametest.ApplyMoves(t, state, game.Move{19, 22})

	gametest.RequireOutcome(t, state, game.First, game.ReasonNoMoves)
}

func TestThreefoldRepetitionDraws(t *testing.T) {
	state := newState([]int{0, 5, 6, 17}, []int{3, 8, 15, 23})

	for range 2 {
		gametest.ApplyMoves(t, state, game.Move{0, 1}, game.Move{23, 22}, game.Move{1, 0}, game.Move{22, 23})
	}

	gametest.RequireOutcome(t, state, game.NoPlayer, game.ReasonRepetition)
}

func TestFiftyMovesEachWithoutRemovalDraw(t *testing.T) {
	state := newState([]int{0, 5, 6, 17}, []int{3, 8, 15, 23})
	state.History = gametest.NewHistory(98)

	gametest.ApplyMoves(t, state, game.Move{0, 1}, game.Move{23, 22})

	gametest.RequireOutcome(t, state, game.NoPlayer, game.ReasonMoveLimit)
}

func TestRemovalResetsMoveLimit(t *testing.T) {
	state := newState([]int{0, 1, 14, 23}, []int{6, 8, 15, 17})
	state.History = gametest.NewHistory(99)

	gametest.ApplyMoves(t, state, game.Move{14, 2, 6})

	require.Nil(t, state.Outcome())
}
