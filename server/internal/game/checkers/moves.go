package checkers

import (
	"cmp"
	"slices"

	"nangan.app/server/internal/game"
)

// LegalMoves implements game.State.
func (s *State) LegalMoves(player game.Player) []game.Move {
	if !s.HasTurn(player) {
		return nil
	}
	var jumps, steps []game.Move
	// Jump generation removes and restores pieces, so it works on a copy.
	cells := s.Cells
	for from, piece := range s.Cells {
		if game.DecodeOwner(piece) != player {
			continue
		}
		mover := newMover(s.Variant, piece)
		cells[from] = game.Empty
		jumps = mover.appendJumps(jumps, cells[:], game.Move{from})
		cells[from] = piece
		if len(jumps) == 0 {
			steps = mover.appendSteps(steps, cells[:], from)
		}
	}
	if len(jumps) > 0 {
		return jumps
	}
	return steps
}

// mover generates the moves of one piece.
type mover struct {
	owner    game.Player
	isKing   bool
	canSlide bool
}

func newMover(variant Variant, piece int) mover {
	isKing := game.DecodeKind(piece) == kindKing
	return mover{owner: game.DecodeOwner(piece), isKing: isKing, canSlide: isKing && variant == Thai}
}

func (m mover) allowsOffset(offset game.Offset) bool {
	return m.isKing || offset.Rows == game.GetForwardRowOffset(m.owner)
}

func (m mover) appendSteps(moves []game.Move, cells []int, from int) []game.Move {
	for _, offset := range game.DiagonalOffsets {
		if !m.allowsOffset(offset) {
			continue
		}
		to, isInside := grid.AddOffset(from, offset)
		for isInside && cells[to] == game.Empty {
			moves = append(moves, game.Move{from, to})
			if !m.canSlide {
				break
			}
			to, isInside = grid.AddOffset(to, offset)
		}
	}
	return moves
}

// appendJumps appends every complete capture sequence that starts with path. cells must not
// contain the moving piece or the pieces that path has captured.
func (m mover) appendJumps(moves []game.Move, cells []int, path game.Move) []game.Move {
	isComplete := len(path) > 1
	for _, offset := range game.DiagonalOffsets {
		jumped, landing, canJump := m.findJump(cells, path[len(path)-1], offset)
		if !canJump {
			continue
		}
		isComplete = false
		jumpedPiece := cells[jumped]
		cells[jumped] = game.Empty
		moves = m.appendJumps(moves, cells, append(path, landing))
		cells[jumped] = jumpedPiece
	}
	if isComplete {
		moves = append(moves, slices.Clone(path))
	}
	return moves
}

func (m mover) findJump(cells []int, from int, offset game.Offset) (jumped, landing int, canJump bool) {
	if !m.allowsOffset(offset) {
		return 0, 0, false
	}
	jumped, isInside := grid.AddOffset(from, offset)
	if m.canSlide {
		jumped, isInside = grid.FindPiece(cells, from, offset)
	}
	if !isInside || game.DecodeOwner(cells[jumped]) != m.owner.Opponent() {
		return 0, 0, false
	}
	landing, isInside = grid.AddOffset(jumped, offset)
	return jumped, landing, isInside && cells[landing] == game.Empty
}

// getUnitOffset returns the one-square offset that leads from one square of a diagonal toward another.
func getUnitOffset(from, to int) game.Offset {
	return game.Offset{
		Rows:    cmp.Compare(to/boardSize, from/boardSize),
		Columns: cmp.Compare(to%boardSize, from%boardSize),
	}
}
