package checkers_test

import (
	"maps"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/checkers"
	"nangan.app/server/internal/game/gametest"
)

const (
	firstMan = iota + 1
	secondMan
	firstKing
	secondKing
)

// pieces maps a cell index to its value.
type pieces map[int]int

func newState(variant checkers.Variant, position pieces) *checkers.State {
	state := &checkers.State{Variant: variant}
	for index, value := range position {
		state.Cells[index] = value
	}
	return state
}

// The counts are Aart Bik's perft results.
func TestEnglishSequenceCountsMatchReference(t *testing.T) {
	expectedCounts := []int{7, 49, 302, 1469, 7361, 36768, 179740, 845931}

	require.Equal(t, expectedCounts, gametest.CountSequences(t, checkers.NewState(checkers.English), 8))
}

func TestThaiGameStartsWithEightMenEach(t *testing.T) {
	expectedCells := gametest.ParseCells(t, ".xo",
		".o.o.o.o",
		"o.o.o.o.",
		"........",
		"........",
		"........",
		"........",
		".x.x.x.x",
		"x.x.x.x.",
	)

	require.Equal(t, expectedCells, checkers.NewState(checkers.Thai).View(game.First).Cells)
}

type moveCase struct {
	position      pieces
	expectedMoves []game.Move
}

// runMoveCases runs variantCases and the cases that hold in both variants.
func runMoveCases(t *testing.T, variant checkers.Variant, variantCases map[string]moveCase) {
	cases := map[string]moveCase{
		"man steps forward only":        {pieces{35: firstMan}, []game.Move{{35, 26}, {35, 28}}},
		"man does not capture backward": {pieces{35: firstMan, 44: secondMan}, []game.Move{{35, 26}, {35, 28}}},
		"capture is compulsory":         {pieces{35: firstMan, 62: firstMan, 28: secondMan}, []game.Move{{35, 21}}},
		"multi-jump must be completed":  {pieces{56: firstMan, 49: secondMan, 35: secondMan}, []game.Move{{56, 42, 28}}},
		"shorter capture is allowed": {
			pieces{42: firstMan, 33: secondMan, 17: secondMan, 35: secondMan},
			[]game.Move{{42, 24, 10}, {42, 28}},
		},
		"promotion ends a capture": {pieces{17: firstMan, 10: secondMan, 12: secondMan}, []game.Move{{17, 3}}},
		"king captures backward":   {pieces{35: firstKing, 44: secondMan}, []game.Move{{35, 53}}},
		"king can return to its origin": {
			pieces{51: firstKing, 42: secondMan, 26: secondMan, 28: secondMan, 44: secondMan},
			[]game.Move{{51, 33, 19, 37, 51}, {51, 37, 19, 33, 51}},
		},
	}
	maps.Copy(cases, variantCases)
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			require.ElementsMatch(t, testCase.expectedMoves, newState(variant, testCase.position).LegalMoves(game.First))
		})
	}
}

func TestEnglishLegalMoves(t *testing.T) {
	runMoveCases(t, checkers.English, map[string]moveCase{
		"king steps one square":               {pieces{35: firstKing}, []game.Move{{35, 26}, {35, 28}, {35, 42}, {35, 44}}},
		"king does not capture at a distance": {pieces{56: firstKing, 35: secondMan}, []game.Move{{56, 49}}},
	})
}

func TestThaiLegalMoves(t *testing.T) {
	runMoveCases(t, checkers.Thai, map[string]moveCase{
		"king slides any distance": {
			pieces{56: firstKing},
			[]game.Move{{56, 49}, {56, 42}, {56, 35}, {56, 28}, {56, 21}, {56, 14}, {56, 7}},
		},
		"king lands directly behind the captured piece": {pieces{56: firstKing, 35: secondMan}, []game.Move{{56, 28}}},
		"king does not jump two adjacent pieces": {
			pieces{56: firstKing, 35: secondMan, 28: secondMan},
			[]game.Move{{56, 49}, {56, 42}},
		},
		"king turns between captures": {pieces{56: firstKing, 35: secondMan, 46: secondMan}, []game.Move{{56, 28, 55}}},
		"king crosses the square of a captured piece": {
			pieces{35: firstKing, 21: secondMan, 49: secondMan},
			[]game.Move{{35, 14, 56}, {35, 56, 14}},
		},
		"man does not capture at a distance": {pieces{56: firstMan, 35: secondMan}, []game.Move{{56, 49}}},
	})
}

func TestMultiJumpRecordsCapturesInOrder(t *testing.T) {
	state := newState(checkers.Thai, pieces{56: firstKing, 35: secondMan, 46: secondKing, 1: secondMan})

	gametest.ApplyMoves(t, state, game.Move{56, 28, 55})

	view := state.View(game.Second)
	require.Equal(t, []game.Capture{{Index: 35, Value: secondMan}, {Index: 46, Value: secondKing}}, view.LastMove.Captures)
	require.Equal(t, newState(checkers.Thai, pieces{55: firstKing, 1: secondMan}).Cells, state.Cells)
	require.Equal(t, []int{2, 0}, view.Scores)
}

func TestManOnFarRowBecomesKing(t *testing.T) {
	state := newState(checkers.English, pieces{8: firstMan, 55: secondMan})

	gametest.ApplyMoves(t, state, game.Move{8, 1}, game.Move{55, 62})

	require.Equal(t, newState(checkers.English, pieces{1: firstKing, 62: secondKing}).Cells, state.Cells)
	require.True(t, state.LastMove.IsPromotion)
}

func TestCapturingLastPieceWins(t *testing.T) {
	state := newState(checkers.English, pieces{35: firstMan, 28: secondMan})

	gametest.ApplyMoves(t, state, game.Move{35, 21})

	gametest.RequireOutcome(t, state, game.First, game.ReasonNoPieces)
}

func TestBlockingEveryPieceWins(t *testing.T) {
	state := newState(checkers.English, pieces{62: firstMan, 35: firstMan, 55: secondMan})

	gametest.ApplyMoves(t, state, game.Move{35, 28})

	gametest.RequireOutcome(t, state, game.First, game.ReasonNoMoves)
}

func TestFortyKingMovesEachDraw(t *testing.T) {
	state := newState(checkers.English, pieces{62: firstKing, 1: secondKing})

	for range 20 {
		gametest.ApplyMoves(t, state, game.Move{62, 55}, game.Move{1, 8}, game.Move{55, 62}, game.Move{8, 1})
	}

	gametest.RequireOutcome(t, state, game.NoPlayer, game.ReasonMoveLimit)
}

func TestCaptureOrManMoveResetsMoveLimit(t *testing.T) {
	for name, position := range map[string]pieces{
		"capture":  {56: firstKing, 49: secondMan, 1: secondKing},
		"man move": {56: firstMan, 1: secondKing},
	} {
		t.Run(name, func(t *testing.T) {
			state := newState(checkers.English, position)
			state.QuietPlyCount = 79

			gametest.ApplyMoves(t, state, state.LegalMoves(game.First)[0])

			require.Nil(t, state.Outcome())
			require.Zero(t, state.QuietPlyCount)
		})
	}
}
