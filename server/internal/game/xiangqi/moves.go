package xiangqi

import "nangan.app/server/internal/game"

// maxTargetCount is the number of cells that a chariot reaches on an empty board.
const maxTargetCount = rowCount + columnCount - 2

var horseOffsets = []game.Offset{
	{Rows: -2, Columns: -1}, {Rows: -2, Columns: 1}, {Rows: -1, Columns: -2}, {Rows: -1, Columns: 2},
	{Rows: 1, Columns: -2}, {Rows: 1, Columns: 2}, {Rows: 2, Columns: -1}, {Rows: 2, Columns: 1},
}

var elephantOffsets = []game.Offset{
	{Rows: -2, Columns: -2}, {Rows: -2, Columns: 2}, {Rows: 2, Columns: -2}, {Rows: 2, Columns: 2},
}

func (b *board) hasLegalMove(player game.Player) bool {
	for from, piece := range b {
		if game.DecodeOwner(piece) == player && len(b.appendLegalMoves(nil, from)) > 0 {
			return true
		}
	}
	return false
}

// appendLegalMoves appends the legal moves of the piece at from.
func (b *board) appendLegalMoves(moves []game.Move, from int) []game.Move {
	owner := game.DecodeOwner(b[from])
	trial := *b
	trial[from] = game.Empty
	for _, to := range b.appendTargets(make([]int, 0, maxTargetCount), from) {
		if game.DecodeOwner(b[to]) == owner {
			continue
		}
		trial[to] = b[from]
		if !trial.isInCheck(owner) {
			moves = append(moves, game.Move{from, to})
		}
		trial[to] = b[to]
	}
	return moves
}

// appendTargets appends the cells that the piece at from reaches, whoever occupies them.
func (b *board) appendTargets(targets []int, from int) []int {
	kind := game.DecodeKind(b[from])
	if kind == kindChariot || kind == kindCannon {
		return b.appendSlideTargets(targets, from)
	}
	for _, offset := range getStepOffsets(kind) {
		if to, isInside := grid.AddOffset(from, offset); isInside && b.canStep(from, to, offset) {
			targets = append(targets, to)
		}
	}
	return targets
}

func (b *board) appendSlideTargets(targets []int, from int) []int {
	for _, offset := range game.OrthogonalOffsets {
		to, isInside := grid.AddOffset(from, offset)
		for isInside && b[to] == game.Empty {
			targets = append(targets, to)
			to, isInside = grid.AddOffset(to, offset)
		}
		if isInside && game.DecodeKind(b[from]) == kindCannon {
			to, isInside = grid.FindPiece(b[:], to, offset)
		}
		if isInside {
			targets = append(targets, to)
		}
	}
	return targets
}

func getStepOffsets(kind int) []game.Offset {
	switch kind {
	case kindAdvisor:
		return game.DiagonalOffsets
	case kindElephant:
		return elephantOffsets
	case kindHorse:
		return horseOffsets
	default:
		return game.OrthogonalOffsets
	}
}

// canStep reports whether the piece at from may use offset, one of its step offsets, to reach to.
func (b *board) canStep(from, to int, offset game.Offset) bool {
	owner := game.DecodeOwner(b[from])
	switch game.DecodeKind(b[from]) {
	case kindElephant:
		return !isAcrossRiver(owner, to) && !b.isBlocked(from, offset)
	case kindHorse:
		return !b.isBlocked(from, offset)
	case kindSoldier:
		return offset.Rows == game.GetForwardRowOffset(owner) || (offset.Rows == 0 && isAcrossRiver(owner, from))
	default:
		return isInPalace(owner, to)
	}
}

// isBlocked reports whether the first cell on the way of a horse or elephant is occupied.
// Integer division turns both pieces' offsets into the offset of that cell.
func (b *board) isBlocked(from int, offset game.Offset) bool {
	index, _ := grid.AddOffset(from, game.Offset{Rows: offset.Rows / 2, Columns: offset.Columns / 2})
	return b[index] != game.Empty
}
