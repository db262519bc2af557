package gamesession

import (
	cryptorand "crypto/rand"
	"encoding/json"
	"math/rand/v2"
	"slices"

	"nangan.app/server/api"
	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/catalog"
	"nangan.app/server/internal/model"
)

// PresentSession returns the game as the player userID sees it, without its Users.
func PresentSession(row model.Game, userID string) (api.GameSession, error) {
	session := api.GameSession{Game: row.ToAPI(), Version: row.Version}
	if row.State == "" {
		return session, nil
	}
	state, err := decodeState(row)
	if err != nil {
		return session, err
	}
	// game.View and api.GameView have the same JSON.
	view, err := json.Marshal(state.View(getPlayer(row, userID)))
	if err != nil {
		return session, err
	}
	err = json.Unmarshal(view, &session.View)
	return session, err
}

func getPlayer(row model.Game, userID string) game.Player {
	return game.Player(slices.Index(row.PlayerIDs, userID))
}

func findRules(row model.Game) (catalog.Rules, error) {
	if row.Variant == nil {
		return catalog.FindRules(string(row.Name), "")
	}
	return catalog.FindRules(string(row.Name), string(*row.Variant))
}

func decodeState(row model.Game) (game.State, error) {
	rules, err := findRules(row)
	if err != nil {
		return nil, err
	}
	return rules.DecodeState([]byte(row.State))
}

// setState stores state in row, with the fields of the card that follow from it.
func setState(row *model.Game, state game.State) error {
	encoded, err := json.Marshal(state)
	row.State, row.Status, row.TurnUserIDs = string(encoded), api.GameStatusPlaying, nil
	for _, player := range state.ActivePlayers() {
		row.TurnUserIDs = append(row.TurnUserIDs, row.PlayerIDs[player])
	}
	if outcome := state.Outcome(); outcome != nil {
		row.Status, row.EndReason = api.GameStatusFinished, new(api.GameEndReason(outcome.Reason))
		if outcome.Winner.IsValid() {
			row.WinnerID = &row.PlayerIDs[outcome.Winner]
		}
	}
	return err
}

// newRandom returns a generator that players cannot predict.
func newRandom() *rand.Rand {
	var seed [32]byte
	_, _ = cryptorand.Read(seed[:]) // It never fails.
	return rand.New(rand.NewChaCha8(seed))
}
