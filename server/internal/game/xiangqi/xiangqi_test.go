package xiangqi

import (
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/gametest"
)

// parsePosition reads the board field of a FEN string. Red is upper case and moves first.
func parsePosition(t *testing.T, fen string) *State {
	for emptyCount := 1; emptyCount <= 9; emptyCount++ {
		fen = strings.ReplaceAll(fen, strconv.Itoa(emptyCount), strings.Repeat(".", emptyCount))
	}
	return newStateFromBoard(board(gametest.ParseCells(t, ".KkAaBbNnRrCcPp", strings.Split(fen, "/")...)))
}

// The counts in both tests are from the test suite of the Px0 engine.
func TestSequenceCountsFromInitialPositionMatchReference(t *testing.T) {
	require.Equal(t, []int{44, 1920, 79666, 3290240}, gametest.CountSequences(t, NewState(), 4))
}

func TestSequenceCountsFromLaterPositionsMatchReference(t *testing.T) {
	for fen, expectedCounts := range map[string][]int{
		"r1ba1a3/4kn3/2n1b4/pNp1p1p1p/4c4/6P2/P1P2R2P/1CcC5/9/2BAKAB2": {38, 1128, 43929},
		"1cbak4/9/n2a5/2p1p3p/5cp2/2n2N3/6PCP/3AB4/2C6/3A1K1N1":        {7, 281, 8620},
		"5a3/3k5/3aR4/9/5r3/5n3/9/3A1A3/5K3/2BC2B2":                    {25, 424, 9850},
	} {
		require.Equal(t, expectedCounts, gametest.CountSequences(t, parsePosition(t, fen), 3), fen)
	}
}

func TestDestinationsOfOnePiece(t *testing.T) {
	for name, testCase := range map[string]struct {
		fen           string
		from          int
		expectedCells []int
	}{
		"general does not face the other general": {"3k5/9/9/9/9/9/9/9/9/4K4", 85, []int{76, 86}},
		"general stays in the palace":             {"3k5/9/9/9/9/9/9/5K3/9/9", 68, []int{67, 77}},
		"sole piece between generals is pinned":   {"4k4/9/9/9/4P4/9/9/9/9/4K4", 40, []int{31}},
		"advisor stays in the palace":             {"3k5/9/9/9/9/9/9/9/9/4KA3", 86, []int{76}},
		"elephant does not cross the river":       {"3k5/9/9/9/9/2B6/9/9/9/4K4", 47, []int{63, 67}},
		"elephant is blocked at the midpoint":     {"3k5/9/9/9/9/2B6/1P7/9/9/4K4", 47, []int{67}},
		"horse is blocked by an adjacent piece":   {"3k5/9/9/9/9/9/9/9/R8/N3K4", 81, []int{74}},
		"cannon captures over exactly one piece":  {"r2k5/9/9/9/9/9/p8/9/p8/CN2K4", 81, []int{54}},
		"soldier advances before the river":       {"3k5/9/9/9/9/2P6/9/9/9/4K4", 47, []int{38}},
		"soldier moves sideways after the river":  {"3k5/9/9/9/2P6/9/9/9/9/4K4", 38, []int{29, 37, 39}},
		"check must be answered":                  {"3kr4/9/9/9/9/R8/9/9/9/4K4", 45, []int{49}},
	} {
		t.Run(name, func(t *testing.T) {
			var destinations []int
			for _, move := range parsePosition(t, testCase.fen).LegalMoves(game.First) {
				if move[0] == testCase.from {
					destinations = append(destinations, move[1])
				}
			}

			require.ElementsMatch(t, testCase.expectedCells, destinations)
		})
	}
}

func TestMovingOpponentPieceIsIllegal(t *testing.T) {
	require.ErrorIs(t, NewState().ApplyMove(game.First, game.Move{0, 9}, nil), game.ErrIllegalMove)
}

func TestCaptureIsRecordedAndScored(t *testing.T) {
	state := NewState()

	gametest.ApplyMoves(t, state, game.Move{64, 1})

	view := state.View(game.First)
	require.Equal(t, []game.Capture{{Index: 1, Value: 8}}, view.LastMove.Captures)
	require.Equal(t, []int{1, 0}, view.Scores)
}

func TestViewMarksGeneralInCheck(t *testing.T) {
	state := parsePosition(t, "3k5/R8/9/9/9/9/9/9/9/5K3")

	gametest.ApplyMoves(t, state, game.Move{9, 0})

	require.Equal(t, []int{3}, state.View(game.First).CheckedCells)
}

func TestOutcomes(t *testing.T) {
	for name, testCase := range map[string]struct {
		fen            string
		moves          []game.Move
		expectedWinner game.Player
		expectedReason game.Reason
	}{
		"checkmate wins":  {"4k4/R8/1R7/9/9/9/9/9/9/3K5", []game.Move{{19, 1}}, game.First, game.ReasonCheckmate},
		"stalemate loses": {"3k5/9/R8/9/9/9/9/9/9/4K4", []game.Move{{18, 9}}, game.First, game.ReasonNoMoves},
		"perpetual check by red loses": {
			"3k5/R8/9/9/9/9/9/9/9/5K3",
			slices.Repeat([]game.Move{{9, 0}, {3, 12}, {0, 9}, {12, 3}}, 2),
			game.Second, game.ReasonPerpetualCheck,
		},
		"perpetual check by black loses": {
			"3k5/9/9/9/9/9/9/9/9/r4K3",
			slices.Repeat([]game.Move{{86, 77}, {81, 72}, {77, 86}, {72, 81}}, 2),
			game.First, game.ReasonPerpetualCheck,
		},
		"repetition with intermittent check draws": {
			"3k5/9/R8/9/9/9/9/9/9/5K3",
			slices.Repeat([]game.Move{{18, 0}, {3, 12}, {0, 18}, {12, 3}}, 2),
			game.NoPlayer, game.ReasonRepetition,
		},
		"repetition without check draws": {
			"3k5/9/R8/9/9/9/9/9/9/5K3",
			slices.Repeat([]game.Move{{18, 27}, {3, 12}, {27, 18}, {12, 3}}, 2),
			game.NoPlayer, game.ReasonRepetition,
		},
	} {
		t.Run(name, func(t *testing.T) {
			state := parsePosition(t, testCase.fen)

			gametest.ApplyMoves(t, state, testCase.moves...)

			gametest.RequireOutcome(t, state, testCase.expectedWinner, testCase.expectedReason)
		})
	}
}

func TestSixtyMovesEachWithoutCaptureDraw(t *testing.T) {
	state := NewState()
	state.History = gametest.NewHistory(118)

	gametest.ApplyMoves(t, state, game.Move{82, 63}, game.Move{1, 18})

	gametest.RequireOutcome(t, state, game.NoPlayer, game.ReasonMoveLimit)
}

func TestCaptureResetsMoveLimit(t *testing.T) {
	state := NewState()
	state.History = gametest.NewHistory(119)

	gametest.ApplyMoves(t, state, game.Move{64, 1})

	require.Nil(t, state.Outcome())
}
