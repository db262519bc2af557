// Package catalog maps the name and variant of a game to its rules.
package catalog

import (
	"encoding/json"
	"errors"
	"fmt"
	"math/rand/v2"
	"slices"

	"nangan.app/server/internal/game"
	"nangan.app/server/internal/game/battleship"
	"nangan.app/server/internal/game/checkers"
	"nangan.app/server/internal/game/connectfour"
	"nangan.app/server/internal/game/dotsandboxes"
	"nangan.app/server/internal/game/gomoku"
	"nangan.app/server/internal/game/mancala"
	"nangan.app/server/internal/game/morris"
	"nangan.app/server/internal/game/othello"
	"nangan.app/server/internal/game/tictactoe"
	"nangan.app/server/internal/game/xiangqi"
)

// ErrUnknownGame reports a name, or a variant of that name, that is not in the catalog.
var ErrUnknownGame = errors.New("unknown game")

// Rules creates and restores the states of one variant of one game.
type Rules struct {
	Name string
	// Variant is "english" or "thai" for checkers, and empty for every other game.
	Variant string
	// NewState returns the initial state. Battleship fleets are drawn from random, so players must
	// not be able to predict it.
	NewState func(random *rand.Rand) game.State
	// DecodeState restores a state from the output of json.Marshal.
	DecodeState func(data []byte) (game.State, error)
}

var allRules = []Rules{
	defineCheckers(checkers.English),
	defineCheckers(checkers.Thai),
	defineGame("othello", othello.NewState),
	defineGame("gomoku", gomoku.NewState),
	defineGame("tic_tac_toe", tictactoe.NewState),
	defineGame("connect_four", connectfour.NewState),
	defineGame("dots_and_boxes", dotsandboxes.NewState),
	defineGame("mancala", mancala.NewState),
	{
		Name:        "battleship",
		NewState:    func(random *rand.Rand) game.State { return battleship.NewState(random) },
		DecodeState: decodeState[*battleship.State],
	},
	defineGame("nine_mens_morris", morris.NewState),
	defineGame("chinese_chess", xiangqi.NewState),
}

// ListRules returns every variant of every game.
func ListRules() []Rules {
	return slices.Clone(allRules)
}

// FindRules returns the rules with exactly this name and variant, or ErrUnknownGame.
func FindRules(name, variant string) (Rules, error) {
	for _, rules := range allRules {
		if rules.Name == name && rules.Variant == variant {
			return rules, nil
		}
	}
	return Rules{}, fmt.Errorf("%w: name %q, variant %q", ErrUnknownGame, name, variant)
}

func defineGame[S game.State](name string, newState func() S) Rules {
	return Rules{
		Name:        name,
		NewState:    func(*rand.Rand) game.State { return newState() },
		DecodeState: decodeState[S],
	}
}

func defineCheckers(variant checkers.Variant) Rules {
	rules := defineGame("checkers", func() *checkers.State { return checkers.NewState(variant) })
	rules.Variant = string(variant)
	return rules
}

func decodeState[S game.State](data []byte) (game.State, error) {
	var state S
	if err := json.Unmarshal(data, &state); err != nil {
		return nil, fmt.Errorf("decode %T: %w", state, err)
	}
	return state, nil
}
