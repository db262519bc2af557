package catalog_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/catalog"
	"nangan.app/server/internal/game/gametest"
)

const (
	gameCount   = 200
	maxPlyCount = 5000
	// roundTripInterval is in plies. JSON decoding costs more than a move, and the seed shifts the
	// interval, so the games together still cover every ply index.
	roundTripInterval = 15
)

func TestRandomGamesFinishThroughJSONRoundTrips(t *testing.T) {
	runForEachGame(t, func(t *testing.T, rules catalog.Rules) {
		for seed := range gameCount {
			playRandomGame(t, rules, seed)
		}
	})
}

func playRandomGame(t *testing.T, rules catalog.Rules, seed int) {
	random := gametest.NewRandom(seed)
	state := rules.NewState(random)
	for plyIndex := range maxPlyCount {
		activePlayers := state.ActivePlayers()
		if state.Outcome() != nil {
			require.Empty(t, activePlayers, "seed %d", seed)
			require.Empty(t, state.View(game.First).LegalMoves, "seed %d", seed)
			require.Empty(t, state.View(game.Second).LegalMoves, "seed %d", seed)
			return
		}
		player := activePlayers[random.IntN(len(activePlayers))]
		moves := state.View(player).LegalMoves
		require.NotEmpty(t, moves, "seed %d, ply %d: neither finished nor playable", seed, plyIndex)
		move := moves[random.IntN(len(moves))]
		require.Equal(t, 1, countMovesWithPrefix(moves, move), "seed %d, ply %d: ambiguous move", seed, plyIndex)
		require.NoError(t, state.ApplyMove(player, move, random), "seed %d, ply %d", seed, plyIndex)

		if (seed+plyIndex)%roundTripInterval == 0 || state.Outcome() != nil {
			decodedState, err := rules.DecodeState(encodeJSON(t, state))
			require.NoError(t, err, "seed %d, ply %d", seed, plyIndex)
			require.Equal(t, state, decodedState, "seed %d, ply %d", seed, plyIndex)
			state = decodedState
		}
	}
	t.Fatalf("seed %d: game is unfinished after %d plies", seed, maxPlyCount)
}

func countMovesWithPrefix(moves []game.Move, prefix game.Move) int {
	moveCount := 0
	for _, move := range moves {
		if len(move) >= len(prefix) && slices.Equal(move[:len(prefix)], prefix) {
			moveCount++
		}
	}
	return moveCount
}
