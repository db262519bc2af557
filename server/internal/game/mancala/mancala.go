// Package mancala implements Kalah with six pits of four seeds per player.
//
// A player sows the seeds of one pit counterclockwise, skipping the opponent's store. A last seed
// in the player's store earns another move. A last seed in an empty pit of the player's own
// captures itself and the seeds opposite, provided that there are any. When either row is empty,
// the seeds of the other row go to its owner's store and the game finishes.
//
// There are 14 cells, each a seed count. Player 0 owns pits 0-5 and store 6; player 1 owns pits
// 7-12 and store 13. From player 0's side:
//
//	    12 11 10  9  8  7
//	13                     6
//	     0  1  2  3  4  5
//
// The other fields of the view are:
//
//   - Move: [pit].
//   - LastMove: affectedCells holds the cell of each sown seed in order, so a cell can repeat.
//     Then captures (the last pit and the one opposite) go to the mover's store, and sweeps go to
//     the store of each pit's owner. The value of a capture or sweep is its seed count.
//   - Scores: seeds in each store.
//   - Reasons: score (win or draw).
package mancala

import (
	"math/rand/v2"

	"nangan.app/server/internal/game"
)

const (
	pitsPerPlayer  = 6
	seedsPerPit    = 4
	cellsPerPlayer = pitsPerPlayer + 1
	cellCount      = 2 * cellsPerPlayer
)

// State implements game.State.
type State struct {
	game.Progress
	Cells [cellCount]int `json:"cells"`
}

// NewState returns the initial position.
func NewState() *State {
	state := &State{}
	for index := range state.Cells {
		if index != getStore(getOwner(index)) {
			state.Cells[index] = seedsPerPit
		}
	}
	return state
}

// LegalMoves implements game.State.
func (s *State) LegalMoves(player game.Player) []game.Move {
	if !s.HasTurn(player) {
		return nil
	}
	return game.NewCellMoves(s.listOccupiedPits(player))
}

// ApplyMove implements game.State.
func (s *State) ApplyMove(player game.Player, move game.Move, _ *rand.Rand) error {
	if err := game.ValidateMove(s.LegalMoves(player), move); err != nil {
		return err
	}
	sownCells := s.sowSeeds(player, move[0])
	last := sownCells[len(sownCells)-1]
	record := game.MoveRecord{Player: player, Path: move, AffectedCells: sownCells}
	if s.isCapture(player, last) {
		record.Captures = s.storeSeeds(player, last, getOppositePit(last))
	}

	firstPits, secondPits := s.listOccupiedPits(game.First), s.listOccupiedPits(game.Second)
	if len(firstPits) == 0 || len(secondPits) == 0 {
		record.Sweeps = append(s.storeSeeds(game.First, firstPits...), s.storeSeeds(game.Second, secondPits...)...)
		s.FinishByScore(s.getScores())
	}
	s.EndTurn(record)
	if last == getStore(player) {
		s.Turn = player
	}
	return nil
}

// View implements game.State.
func (s *State) View(viewer game.Player) game.View {
	view := s.NewView(s, viewer, s.Cells[:])
	scores := s.getScores()
	view.Scores = scores[:]
	return view
}

// sowSeeds empties pit and returns the cell that received each seed.
func (s *State) sowSeeds(player game.Player, pit int) []int {
	seedCount := s.Cells[pit]
	s.Cells[pit] = 0
	sownCells := make([]int, 0, seedCount)
	for index := pit; len(sownCells) < seedCount; {
		index = (index + 1) % cellCount
		if index != getStore(player.Opponent()) {
			s.Cells[index]++
			sownCells = append(sownCells, index)
		}
	}
	return sownCells
}

func (s *State) isCapture(player game.Player, last int) bool {
	isOwnPit := getOwner(last) == player && last != getStore(player)
	return isOwnPit && s.Cells[last] == 1 && s.Cells[getOppositePit(last)] > 0
}

// storeSeeds moves the seeds of pits to player's store.
func (s *State) storeSeeds(player game.Player, pits ...int) []game.Capture {
	var captures []game.Capture
	for _, pit := range pits {
		captures = append(captures, game.Capture{Index: pit, Value: s.Cells[pit]})
		s.Cells[getStore(player)] += s.Cells[pit]
		s.Cells[pit] = 0
	}
	return captures
}

func (s *State) listOccupiedPits(player game.Player) []int {
	pits := make([]int, 0, pitsPerPlayer)
	for pit := getStore(player) - pitsPerPlayer; pit < getStore(player); pit++ {
		if s.Cells[pit] > 0 {
			pits = append(pits, pit)
		}
	}
	return pits
}

func (s *State) getScores() [2]int {
	return [2]int{s.Cells[getStore(game.First)], s.Cells[getStore(game.Second)]}
}

func getOwner(index int) game.Player {
	return game.Player(index / cellsPerPlayer)
}

func getStore(player game.Player) int {
	return int(player)*cellsPerPlayer + pitsPerPlayer
}

func getOppositePit(pit int) int {
	return 2*pitsPerPlayer - pit
}
