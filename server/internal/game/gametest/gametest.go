// Package gametest holds the helpers that the tests of the games share.
package gametest

import (
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
)

// NewRandom returns a deterministic generator.
func NewRandom(seed int) *rand.Rand {
	return rand.New(rand.NewPCG(uint64(seed), 0))
}

// ParseCells converts a diagram to cell values. The value of a character is its index in symbols.
func ParseCells(t testing.TB, symbols string, rows ...string) []int {
	t.Helper()
	var cells []int
	for _, symbol := range strings.Join(rows, "") {
		require.Contains(t, symbols, string(symbol))
		cells = append(cells, strings.IndexRune(symbols, symbol))
	}
	return cells
}

// ApplyMoves applies each move for the first active player, and fails the test if one is illegal.
func ApplyMoves(t testing.TB, state game.State, moves ...game.Move) {
	t.Helper()
	for _, move := range moves {
		activePlayers := state.ActivePlayers()
		require.NotEmpty(t, activePlayers, "no active player for move %v", move)
		require.NoError(t, state.ApplyMove(activePlayers[0], move, NewRandom(0)))
	}
}

// ApplyCellMoves applies a one-index move for each of indexes.
func ApplyCellMoves(t testing.TB, state game.State, indexes ...int) {
	t.Helper()
	for _, index := range indexes {
		ApplyMoves(t, state, game.Move{index})
	}
}

// RequireOutcome fails the test unless state has finished with this winner and reason.
func RequireOutcome(t testing.TB, state game.State, expectedWinner game.Player, expectedReason game.Reason) {
	t.Helper()
	require.Equal(t, &game.Outcome{Winner: expectedWinner, Reason: expectedReason}, state.Outcome())
}

// CountSequences returns the number of legal move sequences (perft) for each depth from 1 to
// maxDepth. It copies states by assignment, so ApplyMove must not overwrite slice elements.
func CountSequences[S any, P interface {
	*S
	game.State
}](t testing.TB, initialState P, maxDepth int) []int {
	t.Helper()
	counts := make([]int, maxDepth)
	statesByDepth := make([]S, maxDepth)
	var visitState func(state P, depth int)
	visitState = func(state P, depth int) {
		for _, player := range game.Players {
			moves := state.LegalMoves(player)
			counts[depth] += len(moves)
			if depth+1 == maxDepth {
				continue
			}
			for _, move := range moves {
				next := P(&statesByDepth[depth])
				*next = *state
				if err := next.ApplyMove(player, move, nil); err != nil {
					t.Fatal(err)
				}
				visitState(next, depth+1)
			}
		}
	}
	visitState(initialState, 0)
	return counts
}

// NewHistory returns a history of plyCount plies in which no position repeats.
func NewHistory(plyCount int) game.History {
	history := make(game.History, plyCount+1)
	for index := range history {
		history[index] = uint64(index)
	}
	return history
}
