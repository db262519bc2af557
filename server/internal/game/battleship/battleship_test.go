package battleship_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/battleship"
	"nangan.app/server/internal/game/gametest"
)

// newStateAfterPlacement returns a game in which both fleets lie at the left of the top five rows.
func newStateAfterPlacement() *battleship.State {
	return &battleship.State{
		IsReady: [2]bool{true, true},
		Fleets: [2][][]int{
			{{0, 1, 2, 3, 4}, {10, 11, 12, 13}, {20, 21, 22}, {30, 31, 32}, {40, 41}},
			{{100, 101, 102, 103, 104}, {110, 111, 112, 113}, {120, 121, 122}, {130, 131, 132}, {140, 141}},
		},
	}
}

func TestRandomFleetHasFiveStraightDisjointShipsOnOwnGrid(t *testing.T) {
	for seed := range 200 {
		for owner, fleet := range battleship.NewState(gametest.NewRandom(seed)).Fleets {
			var lengths []int
			for _, ship := range fleet {
				lengths = append(lengths, len(ship))
				first, last := ship[0], ship[len(ship)-1]
				isHorizontal := last-first == len(ship)-1 && first/10 == last/10
				isVertical := last-first == 10*(len(ship)-1)
				require.True(t, isHorizontal || isVertical, "seed %d: ship %v", seed, ship)
				require.Equal(t, []int{owner, owner}, []int{first / 100, last / 100}, "seed %d", seed)
			}
			require.Equal(t, []int{5, 4, 3, 3, 2}, lengths)
			shipCells := slices.Concat(fleet...)
			slices.Sort(shipCells)
			require.Len(t, slices.Compact(shipCells), 17, "seed %d", seed)
		}
	}
}

func TestBothPlayersAreActiveDuringPlacement(t *testing.T) {
	view := battleship.NewState(gametest.NewRandom(1)).View(game.Second)

	require.Equal(t, game.PhasePlacement, view.Phase)
	require.Equal(t, []game.Player{game.First, game.Second}, view.ActivePlayers)
	require.Equal(t, []game.Move{{game.ActionShuffle}, {game.ActionReady}}, view.LegalMoves)
}

func TestShuffleChangesOnlyOwnFleet(t *testing.T) {
	state := battleship.NewState(gametest.NewRandom(1))
	initialFleets := state.Fleets

	require.NoError(t, state.ApplyMove(game.Second, game.Move{game.ActionShuffle}, gametest.NewRandom(2)))

	require.Equal(t, initialFleets[game.First], state.Fleets[game.First])
	require.NotEqual(t, initialFleets[game.Second], state.Fleets[game.Second])
}

func TestReadyPlayerWaitsForOpponent(t *testing.T) {
	state := battleship.NewState(gametest.NewRandom(1))

	require.NoError(t, state.ApplyMove(game.First, game.Move{game.ActionReady}, nil))

	require.Equal(t, []game.Player{game.Second}, state.ActivePlayers())
}

func TestFirstPlayerShootsOnceBothAreReady(t *testing.T) {
	state := battleship.NewState(gametest.NewRandom(1))

	require.NoError(t, state.ApplyMove(game.Second, game.Move{game.ActionReady}, nil))
	require.NoError(t, state.ApplyMove(game.First, game.Move{game.ActionReady}, nil))

	view := state.View(game.First)
	require.Equal(t, game.PhasePlay, view.Phase)
	require.Len(t, view.LegalMoves, 100)
}

func TestHitEndsTurn(t *testing.T) {
	state := newStateAfterPlacement()

	gametest.ApplyCellMoves(t, state, 100)

	require.Equal(t, []game.Player{game.Second}, state.ActivePlayers())
}

func TestIllegalMovesAfterPlacement(t *testing.T) {
	for name, move := range map[string]game.Move{"repeated shot": {150}, "own grid": {5}, "shuffle": {game.ActionShuffle}} {
		t.Run(name, func(t *testing.T) {
			state := newStateAfterPlacement()
			gametest.ApplyCellMoves(t, state, 150, 50)

			require.ErrorIs(t, state.ApplyMove(game.First, move, nil), game.ErrIllegalMove)
		})
	}
}

func TestCellsEncodeShipsMissesAndHits(t *testing.T) {
	state := newStateAfterPlacement()

	gametest.ApplyCellMoves(t, state, 104, 4, 105, 5)

	cells := state.View(game.First).Cells
	require.Equal(t, []int{1, 1, 1, 1, 3, 2, 0}, cells[:7])
	require.Equal(t, []int{0, 0, 0, 0, 3, 2, 0}, cells[100:107])
}

func TestSunkShipIsRevealed(t *testing.T) {
	state := newStateAfterPlacement()

	gametest.ApplyCellMoves(t, state, 140, 99, 141)

	view := state.View(game.First)
	require.Equal(t, []int{4, 4}, view.Cells[140:142])
	require.Equal(t, append(state.Fleets[game.First], []int{140, 141}), view.Ships)
	require.Equal(t, []int{140, 141}, view.LastMove.AffectedCells)
	require.Equal(t, []int{1, 0}, view.Scores)
}

func TestSinkingEveryShipWins(t *testing.T) {
	state := newStateAfterPlacement()
	targets := slices.Concat(state.Fleets[game.First]...)

	for shotIndex, target := range targets {
		gametest.ApplyCellMoves(t, state, 199-shotIndex, target)
	}

	gametest.RequireOutcome(t, state, game.Second, game.ReasonFleetSunk)
}

func TestPlacementViewIsIndependentOfOpponentShuffle(t *testing.T) {
	state := battleship.NewState(gametest.NewRandom(1))
	expectedView := state.View(game.First)

	require.NoError(t, state.ApplyMove(game.Second, game.Move{game.ActionShuffle}, gametest.NewRandom(2)))

	require.Equal(t, expectedView, state.View(game.First))
}

func TestPlayViewIsIndependentOfUnsunkOpponentShips(t *testing.T) {
	state, otherState := newStateAfterPlacement(), newStateAfterPlacement()
	// The two fleets share only the sunk ship and the hit at 104.
	otherState.Fleets[game.Second] = [][]int{
		{105, 115, 125, 135, 145}, {104, 114, 124, 134}, {170, 171, 172}, {180, 181, 182}, {140, 141},
	}

	for _, target := range []int{140, 0, 141, 1, 199, 50, 104, 51} {
		gametest.ApplyCellMoves(t, state, target)
		gametest.ApplyCellMoves(t, otherState, target)

		require.Equal(t, state.View(game.First), otherState.View(game.First))
	}
}

func TestNonPlayerSeesNoUnsunkShip(t *testing.T) {
	view := newStateAfterPlacement().View(game.NoPlayer)

	require.Empty(t, view.Ships)
	require.Equal(t, make([]int, 200), view.Cells)
}

func TestResignationRevealsBothFleets(t *testing.T) {
	state := newStateAfterPlacement()

	require.NoError(t, state.Resign(game.First))

	view := state.View(game.First)
	require.Equal(t, slices.Concat(state.Fleets[:]...), view.Ships)
	require.Equal(t, []int{1, 1, 0}, view.Cells[140:143])
}
