package gomoku_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/gametest"
	"nangan.app/server/internal/game/gomoku"
)

func TestLineOfFiveOrMoreWins(t *testing.T) {
	for name, stones := range map[string][]int{
		"row":           {10, 11, 12, 13, 14},
		"column":        {0, 15, 30, 45, 60},
		"diagonal":      {0, 16, 48, 64, 32},
		"anti-diagonal": {14, 28, 42, 56, 70},
		"six stones":    {0, 1, 2, 4, 5, 3},
	} {
		t.Run(name, func(t *testing.T) {
			state := playBlackStones(t, stones)

			gametest.RequireOutcome(t, state, game.First, game.ReasonLine)
			require.ElementsMatch(t, stones, state.View(game.Second).WinningCells)
		})
	}
}

func TestIncompleteLineDoesNotWin(t *testing.T) {
	for name, stones := range map[string][]int{
		"four stones":              {0, 1, 2, 3},
		"gap":                      {0, 1, 2, 3, 5},
		"row across the edge":      {12, 13, 14, 15, 16},
		"diagonal across the edge": {12, 28, 44, 60, 76},
	} {
		t.Run(name, func(t *testing.T) {
			require.Nil(t, playBlackStones(t, stones).Outcome())
		})
	}
}

func TestOccupiedIntersectionIsIllegal(t *testing.T) {
	state := playBlackStones(t, []int{112})

	require.ErrorIs(t, state.ApplyMove(game.Second, game.Move{112}, nil), game.ErrIllegalMove)
}

func TestFullBoardWithoutLineDraws(t *testing.T) {
	state := gomoku.NewState()
	// Pairs of stones alternate along each row and between rows, so no line exceeds two.
	for index := 1; index < len(state.Cells); index++ {
		state.Cells[index] = game.EncodeOwner(game.Players[(index%15/2+index/15)%2])
	}

	gametest.ApplyCellMoves(t, state, 0)

	gametest.RequireOutcome(t, state, game.NoPlayer, game.ReasonBoardFull)
}

// playBlackStones plays stones for black, while white plays every other cell of the bottom row.
func playBlackStones(t *testing.T, stones []int) game.State {
	t.Helper()
	state := gomoku.NewState()
	for moveIndex, stone := range stones {
		if moveIndex > 0 {
			gametest.ApplyCellMoves(t, state, 210+2*moveIndex)
		}
		gametest.ApplyCellMoves(t, state, stone)
	}
	return state
}
