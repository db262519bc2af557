package xiangqi

import "nangan.app/server/internal/game"

// isInCheck reports whether player's general is attacked or faces the other general. Advisors and
// elephants never cross the river, so they cannot give check.
func (b *board) isInCheck(player game.Player) bool {
	general := b.findGeneral(player)
	attacker := player.Opponent()
	return b.isAttackedAlongLine(general, attacker) ||
		b.isAttackedByStep(general, game.EncodePiece(attacker, kindHorse)) ||
		b.isAttackedByStep(general, game.EncodePiece(attacker, kindSoldier))
}

func (b *board) isAttackedAlongLine(target int, attacker game.Player) bool {
	for _, offset := range game.OrthogonalOffsets {
		nearest, isFound := grid.FindPiece(b[:], target, offset)
		if !isFound {
			continue
		}
		if b[nearest] == game.EncodePiece(attacker, kindChariot) || b[nearest] == game.EncodePiece(attacker, kindGeneral) {
			return true
		}
		next, isFound := grid.FindPiece(b[:], nearest, offset)
		if isFound && b[next] == game.EncodePiece(attacker, kindCannon) {
			return true
		}
	}
	return false
}

// isAttackedByStep reports whether a cell with the value piece reaches target in one step.
func (b *board) isAttackedByStep(target, piece int) bool {
	for _, offset := range getStepOffsets(game.DecodeKind(piece)) {
		from, isInside := grid.AddOffset(target, offset.Reverse())
		if isInside && b[from] == piece && b.canStep(from, target, offset) {
			return true
		}
	}
	return false
}
