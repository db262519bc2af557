package catalog_test

import (
	"encoding/json"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/catalog"
	"nangan.app/server/internal/game/gametest"
)

func runForEachGame(t *testing.T, runTest func(t *testing.T, rules catalog.Rules)) {
	for _, rules := range catalog.ListRules() {
		t.Run(strings.TrimSpace(rules.Name+" "+rules.Variant), func(t *testing.T) { runTest(t, rules) })
	}
}

func encodeJSON(t *testing.T, value any) []byte {
	data, err := json.Marshal(value)
	require.NoError(t, err)
	return data
}

func TestFindRulesReturnsNamedGame(t *testing.T) {
	for _, testCase := range []struct {
		name, variant                        string
		expectedCellCount, expectedMoveCount int
	}{
		{"checkers", "english", 64, 7},
		{"checkers", "thai", 64, 7},
		{"othello", "", 64, 4},
		{"gomoku", "", 225, 225},
		{"tic_tac_toe", "", 9, 9},
		{"connect_four", "", 42, 7},
		{"dots_and_boxes", "", 85, 60},
		{"mancala", "", 14, 6},
		{"battleship", "", 200, 2},
		{"nine_mens_morris", "", 24, 24},
		{"chinese_chess", "", 90, 44},
	} {
		rules, err := catalog.FindRules(testCase.name, testCase.variant)

		require.NoError(t, err)
		view := rules.NewState(gametest.NewRandom(1)).View(game.First)
		require.Len(t, view.Cells, testCase.expectedCellCount, testCase.name)
		require.Len(t, view.LegalMoves, testCase.expectedMoveCount, testCase.name)
	}
}

func TestCheckersVariantSelectsPieceCount(t *testing.T) {
	for variant, expectedCounts := range map[string][2]int{"english": {12, 12}, "thai": {8, 8}} {
		rules, err := catalog.FindRules("checkers", variant)

		require.NoError(t, err)
		require.Equal(t, expectedCounts, game.CountPieces(rules.NewState(nil).View(game.First).Cells))
	}
}

func TestFindRulesRejectsUnknownNameOrVariant(t *testing.T) {
	for name, variant := range map[string]string{"poker": "", "checkers": "", "othello": "thai"} {
		_, err := catalog.FindRules(name, variant)

		require.ErrorIs(t, err, catalog.ErrUnknownGame)
	}
}

func TestDecodeStateRejectsTruncatedJSON(t *testing.T) {
	runForEachGame(t, func(t *testing.T, rules catalog.Rules) {
		_, err := rules.DecodeState([]byte(`{"turn":`))

		require.Error(t, err)
	})
}

func TestMalformedMoveLeavesStateUnchanged(t *testing.T) {
	runForEachGame(t, func(t *testing.T, rules catalog.Rules) {
		state := rules.NewState(gametest.NewRandom(1))
		expectedJSON := encodeJSON(t, state)
		overlongMove := append(state.LegalMoves(game.First)[0], 0)

		for _, move := range []game.Move{nil, {-9}, {1000}, {1000, 0}, {54, 1000}, overlongMove} {
			require.ErrorIs(t, state.ApplyMove(game.First, move, nil), game.ErrIllegalMove, "move %v", move)
		}

		require.Equal(t, expectedJSON, encodeJSON(t, state))
	})
}

func TestMoveOutOfTurnIsIllegal(t *testing.T) {
	runForEachGame(t, func(t *testing.T, rules catalog.Rules) {
		state := rules.NewState(gametest.NewRandom(1))
		firstMoves := state.LegalMoves(game.First)
		gametest.ApplyMoves(t, state, firstMoves[0])
		// Battleship's first move is a shuffle, which keeps the player active; its last is ready.
		if len(state.LegalMoves(game.First)) > 0 {
			gametest.ApplyMoves(t, state, firstMoves[len(firstMoves)-1])
		}

		err := state.ApplyMove(game.First, state.LegalMoves(game.Second)[0], nil)

		require.ErrorIs(t, err, game.ErrIllegalMove)
	})
}

func TestNonPlayerCannotMoveOrResign(t *testing.T) {
	runForEachGame(t, func(t *testing.T, rules catalog.Rules) {
		state := rules.NewState(gametest.NewRandom(1))

		for _, player := range []game.Player{game.NoPlayer, 2} {
			require.ErrorIs(t, state.ApplyMove(player, state.LegalMoves(game.First)[0], nil), game.ErrIllegalMove)
			require.ErrorIs(t, state.Resign(player), game.ErrIllegalMove)
		}
	})
}

func TestResignationFinishesGame(t *testing.T) {
	runForEachGame(t, func(t *testing.T, rules catalog.Rules) {
		state := rules.NewState(gametest.NewRandom(1))

		require.NoError(t, state.Resign(game.Second))

		gametest.RequireOutcome(t, state, game.First, game.ReasonResignation)
		require.Equal(t, game.PhaseFinished, state.View(game.First).Phase)
	})
}

func TestFinishedGameRejectsMoveAndResignation(t *testing.T) {
	runForEachGame(t, func(t *testing.T, rules catalog.Rules) {
		state := rules.NewState(gametest.NewRandom(1))
		move := state.LegalMoves(game.First)[0]
		require.NoError(t, state.Resign(game.Second))

		require.ErrorIs(t, state.ApplyMove(game.First, move, nil), game.ErrIllegalMove)
		require.ErrorIs(t, state.Resign(game.First), game.ErrIllegalMove)
	})
}

func TestViewJSONHasNoNull(t *testing.T) {
	runForEachGame(t, func(t *testing.T, rules catalog.Rules) {
		state := rules.NewState(gametest.NewRandom(1))
		gametest.ApplyMoves(t, state, state.LegalMoves(game.First)[0])
		require.NoError(t, state.Resign(game.First))

		require.NotContains(t, string(encodeJSON(t, state.View(game.First))), "null")
	})
}
