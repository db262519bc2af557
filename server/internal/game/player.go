package game

// Player is an index into per-player arrays, or NoPlayer.
type Player int

const (
	// NoPlayer is the winner of a draw, the owner of an empty cell and the viewer who is not playing.
	NoPlayer Player = -1
	First    Player = 0
	Second   Player = 1
)

// Players lists both players in turn order.
var Players = [2]Player{First, Second}

// IsValid reports whether p is First or Second.
func (p Player) IsValid() bool {
	return p == First || p == Second
}

// Opponent returns the other player.
func (p Player) Opponent() Player {
	return 1 - p
}

// Empty is the value of a cell without a piece.
const Empty = 0

// EncodePiece returns the cell value of owner's piece of the given zero-based kind.
func EncodePiece(owner Player, kind int) int {
	return 2*kind + EncodeOwner(owner)
}

// EncodeOwner returns the cell value of owner's piece in a game with one kind of piece.
func EncodeOwner(owner Player) int {
	return int(owner) + 1
}

// DecodeOwner returns the owner of a cell value, or NoPlayer for Empty.
func DecodeOwner(value int) Player {
	if value == Empty {
		return NoPlayer
	}
	return Player((value - 1) % 2)
}

// DecodeKind returns the kind of the piece in a cell value other than Empty.
func DecodeKind(value int) int {
	return (value - 1) / 2
}

// CountPieces returns the number of cells that each player owns.
func CountPieces(cells []int) [2]int {
	var pieceCounts [2]int
	for _, value := range cells {
		if value != Empty {
			pieceCounts[DecodeOwner(value)]++
		}
	}
	return pieceCounts
}

// ListCells returns the indexes of the cells that equal value.
func ListCells(cells []int, value int) []int {
	indexes := make([]int, 0, len(cells))
	for index := range cells {
		if cells[index] == value {
			indexes = append(indexes, index)
		}
	}
	return indexes
}
