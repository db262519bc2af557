// Package battleship implements battleship on two 10×10 grids with ships of 5, 4, 3, 3 and 2
// cells. Ships may touch. Each player starts with a random fleet and can shuffle it until ready.
// Then the players alternate shots, hit or miss, starting with player 0.
//
// There are 200 cells, index = owner*100 + row*10 + column: 0-99 is the grid that holds player 0's
// fleet and 100-199 the grid that holds player 1's. Neither grid is rotated. The values are:
//
//	0  not shot: water, or a ship that the viewer may not see
//	1  not shot: a ship that the viewer may see
//	2  miss
//	3  hit on a ship that is not sunk
//	4  part of a sunk ship
//
// The other fields of the view are:
//
//   - Phase: placement until both players are ready. activePlayers holds those who are not.
//   - Move: [-2] to shuffle or [-3] for ready during placement, then [cell] on the opponent's grid.
//   - Ships: the ascending cells of each visible ship; cell/100 is its owner. The viewer's own
//     ships and sunk ships are visible, and all ships once the game has finished.
//   - LastMove: the last shot; placement moves are not recorded. affectedCells holds the ship that
//     the shot sank, if any.
//   - Scores: ships sunk by each player.
//   - Reasons: fleet_sunk (win).
package battleship

import (
	"math/rand/v2"
	"slices"

	"nangan.app/server/internal/game"
)

const (
	gridSize     = 10
	cellsPerGrid = gridSize * gridSize
	cellCount    = 2 * cellsPerGrid
)

// State implements game.State. Its JSON contains both fleets.
type State struct {
	game.Progress
	// Fleets holds, per player, the cells of each ship.
	Fleets  [2][][]int `json:"fleets"`
	IsReady [2]bool    `json:"isReady"`
	// Shots holds the cells that either player has shot, in ascending order.
	Shots []int `json:"shots,omitempty"`
}

// NewState returns the placement phase with two random fleets.
func NewState(random *rand.Rand) *State {
	return &State{Fleets: [2][][]int{generateFleet(game.First, random), generateFleet(game.Second, random)}}
}

// ActivePlayers implements game.State.
func (s *State) ActivePlayers() []game.Player {
	if !s.isPlacementPhase() {
		return s.Progress.ActivePlayers()
	}
	var activePlayers []game.Player
	for _, player := range game.Players {
		if !s.IsReady[player] {
			activePlayers = append(activePlayers, player)
		}
	}
	return activePlayers
}

// LegalMoves implements game.State.
func (s *State) LegalMoves(player game.Player) []game.Move {
	if !slices.Contains(s.ActivePlayers(), player) {
		return nil
	}
	if s.isPlacementPhase() {
		return []game.Move{{game.ActionShuffle}, {game.ActionReady}}
	}
	targets := make([]int, 0, cellsPerGrid)
	gridStart := getGridStart(player.Opponent())
	for index := gridStart; index < gridStart+cellsPerGrid; index++ {
		if !s.isShot(index) {
			targets = append(targets, index)
		}
	}
	return game.NewCellMoves(targets)
}

// ApplyMove implements game.State.
func (s *State) ApplyMove(player game.Player, move game.Move, random *rand.Rand) error {
	if err := game.ValidateMove(s.LegalMoves(player), move); err != nil {
		return err
	}
	switch move[0] {
	case game.ActionShuffle:
		s.Fleets[player] = generateFleet(player, random)
	case game.ActionReady:
		s.IsReady[player] = true
	default:
		s.applyShot(player, move[0])
	}
	return nil
}

func (s *State) applyShot(player game.Player, target int) {
	s.Shots = append(s.Shots, target)
	slices.Sort(s.Shots)

	record := game.MoveRecord{Player: player, Path: game.Move{target}}
	sunkShips := s.listSunkShips(player.Opponent())
	for _, ship := range sunkShips {
		if slices.Contains(ship, target) {
			record.AffectedCells = ship
		}
	}
	s.EndTurn(record)
	if len(sunkShips) == len(shipLengths) {
		s.Finish(player, game.ReasonFleetSunk)
	}
}

func (s *State) isPlacementPhase() bool {
	return s.Result == nil && slices.Contains(s.IsReady[:], false)
}

func (s *State) isShot(index int) bool {
	_, isFound := slices.BinarySearch(s.Shots, index)
	return isFound
}

func (s *State) isSunk(ship []int) bool {
	for _, index := range ship {
		if !s.isShot(index) {
			return false
		}
	}
	return true
}

func (s *State) listSunkShips(owner game.Player) [][]int {
	var sunkShips [][]int
	for _, ship := range s.Fleets[owner] {
		if s.isSunk(ship) {
			sunkShips = append(sunkShips, ship)
		}
	}
	return sunkShips
}

func getGridStart(owner game.Player) int {
	return int(owner) * cellsPerGrid
}
