package morris

import (
	"slices"

	"nangan.app/server/internal/game"
)

// LegalMoves implements game.State.
func (s *State) LegalMoves(player game.Player) []game.Move {
	if !s.HasTurn(player) {
		return nil
	}
	moves := make([]game.Move, 0, pointCount)
	cells := s.Cells
	emptyPoints := game.ListCells(cells[:], game.Empty)
	if s.Reserves[player] > 0 {
		for _, path := range game.NewCellMoves(emptyPoints) {
			moves = cells.appendCompleteMoves(moves, player, path)
		}
		return moves
	}

	men := game.ListCells(cells[:], game.EncodeOwner(player))
	for _, from := range men {
		destinations := neighborsByPoint[from]
		if len(men) == minimumManCount {
			destinations = emptyPoints
		}
		cells[from] = game.Empty
		for _, to := range destinations {
			if cells[to] == game.Empty {
				moves = cells.appendCompleteMoves(moves, player, game.Move{from, to})
			}
		}
		cells[from] = game.EncodeOwner(player)
	}
	return moves
}

// appendCompleteMoves appends path, or one move per removable man if path forms a mill. b must
// not contain the moving man.
func (b *board) appendCompleteMoves(moves []game.Move, player game.Player, path game.Move) []game.Move {
	to := path[len(path)-1]
	b[to] = game.EncodeOwner(player)
	formsMill := b.isInMill(to)
	b[to] = game.Empty
	if !formsMill {
		return append(moves, path)
	}
	for _, removed := range b.listRemovableMen(player.Opponent()) {
		moves = append(moves, slices.Concat(path, game.Move{removed}))
	}
	return moves
}
