package xiangqi

import (
	"slices"

	"nangan.app/server/internal/game"
)

const (
	kindGeneral = iota
	kindAdvisor
	kindElephant
	kindHorse
	kindChariot
	kindCannon
	kindSoldier
)

const (
	rowCount    = 10
	columnCount = 9
	cellCount   = rowCount * columnCount
)

var grid = game.Grid{RowCount: rowCount, ColumnCount: columnCount}

type board [cellCount]int

func newBoard() board {
	// These are black's cells. Red's are the same after a rotation by 180°.
	initialCellsByKind := [][]int{
		kindGeneral:  {4},
		kindAdvisor:  {3, 5},
		kindElephant: {2, 6},
		kindHorse:    {1, 7},
		kindChariot:  {0, 8},
		kindCannon:   {19, 25},
		kindSoldier:  {27, 29, 31, 33, 35},
	}
	var cells board
	for kind, indexes := range initialCellsByKind {
		for _, index := range indexes {
			cells[index] = game.EncodePiece(game.Second, kind)
			cells[cellCount-1-index] = game.EncodePiece(game.First, kind)
		}
	}
	return cells
}

func (b *board) findGeneral(owner game.Player) int {
	return slices.Index(b[:], game.EncodePiece(owner, kindGeneral))
}

// getRank returns the number of rows between index and player's edge of the board.
func getRank(player game.Player, index int) int {
	if player == game.First {
		return rowCount - 1 - index/columnCount
	}
	return index / columnCount
}

func isAcrossRiver(player game.Player, index int) bool {
	return getRank(player, index) >= rowCount/2
}

func isInPalace(player game.Player, index int) bool {
	column := index % columnCount
	return getRank(player, index) <= 2 && column >= 3 && column <= 5
}
