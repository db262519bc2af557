package connectfour_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/alignment"
	"nangan.app/server/internal/game/connectfour"
	"nangan.app/server/internal/game/gametest"
)

// The counts are OEIS A212693.
func TestDistinctPositionCountsMatchReference(t *testing.T) {
	expectedCounts := []int{7, 49, 238, 1120, 4263, 16422, 54859, 184275}

	counts := make([]int, len(expectedCounts))
	isVisited := map[[42]int]bool{}
	var visitState func(state *alignment.State, depth int)
	visitState = func(state *alignment.State, depth int) {
		for _, move := range state.LegalMoves(state.Turn) {
			cells := [42]int(state.Cells)
			cells[move[0]] = game.EncodeOwner(state.Turn)
			if isVisited[cells] {
				continue
			}
			isVisited[cells] = true
			counts[depth]++
			if depth+1 < len(counts) {
				next := *state
				next.Cells = slices.Clone(state.Cells)
				require.NoError(t, next.ApplyMove(state.Turn, move, nil))
				visitState(&next, depth+1)
			}
		}
	}

	visitState(connectfour.NewState(), 0)

	require.Equal(t, expectedCounts, counts)
}

func TestMovesAreLowestEmptyCellsOfOpenColumns(t *testing.T) {
	state := connectfour.NewState()

	gametest.ApplyCellMoves(t, state, 35, 28, 21, 14, 7, 0, 38)

	require.ElementsMatch(t, []game.Move{{36}, {37}, {31}, {39}, {40}, {41}}, state.LegalMoves(game.Second))
}

func TestFourInLineWins(t *testing.T) {
	for name, testCase := range map[string]struct{ moves, expectedCells []int }{
		"row":           {[]int{35, 28, 36, 29, 37, 30, 38}, []int{35, 36, 37, 38}},
		"column":        {[]int{35, 36, 28, 29, 21, 22, 14}, []int{14, 21, 28, 35}},
		"diagonal":      {[]int{41, 40, 33, 39, 32, 38, 25, 31, 24, 35, 17}, []int{17, 25, 33, 41}},
		"anti-diagonal": {[]int{35, 36, 29, 37, 30, 38, 23, 31, 24, 41, 17}, []int{17, 23, 29, 35}},
	} {
		t.Run(name, func(t *testing.T) {
			state := connectfour.NewState()

			gametest.ApplyCellMoves(t, state, testCase.moves...)

			gametest.RequireOutcome(t, state, game.First, game.ReasonLine)
			require.Equal(t, testCase.expectedCells, state.View(game.First).WinningCells)
		})
	}
}

func TestFullBoardWithoutLineDraws(t *testing.T) {
	state := connectfour.NewState()
	state.Cells = gametest.ParseCells(t, ".xo",
		"..ooxxo",
		"ooxxoox",
		"xxooxxo",
		"ooxxoox",
		"xxooxxo",
		"ooxxoox",
	)

	gametest.ApplyCellMoves(t, state, 0, 1)

	gametest.RequireOutcome(t, state, game.NoPlayer, game.ReasonBoardFull)
}
