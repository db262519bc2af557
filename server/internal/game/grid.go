package game

// Grid is the size of a rectangular board that is stored row by row from the top left.
type Grid struct {
	RowCount    int `json:"rowCount"`
	ColumnCount int `json:"columnCount"`
}

// Offset is a displacement on a Grid. Positive values point down and to the right.
type Offset struct {
	Rows    int
	Columns int
}

// Unit offsets to the neighbors of a cell.
var (
	OrthogonalOffsets = []Offset{{-1, 0}, {0, -1}, {0, 1}, {1, 0}}
	DiagonalOffsets   = []Offset{{-1, -1}, {-1, 1}, {1, -1}, {1, 1}}
)

// Reverse returns the offset that points the opposite way.
func (o Offset) Reverse() Offset {
	return Offset{-o.Rows, -o.Columns}
}

// GetForwardRowOffset returns the row offset that leads away from player's side of the board.
func GetForwardRowOffset(player Player) int {
	if player == First {
		return -1
	}
	return 1
}

// AddOffset returns the cell at offset from index, and false if that is outside the grid.
func (g Grid) AddOffset(index int, offset Offset) (int, bool) {
	row := index/g.ColumnCount + offset.Rows
	column := index%g.ColumnCount + offset.Columns
	if row < 0 || row >= g.RowCount || column < 0 || column >= g.ColumnCount {
		return 0, false
	}
	return row*g.ColumnCount + column, true
}

// ListRun returns the consecutive cells equal to value that follow index in the direction of offset.
func (g Grid) ListRun(cells []int, index int, offset Offset, value int) []int {
	var run []int
	next, isInside := g.AddOffset(index, offset)
	for isInside && cells[next] == value {
		run = append(run, next)
		next, isInside = g.AddOffset(next, offset)
	}
	return run
}

// FindPiece returns the first occupied cell after index in the direction of offset, and false if
// there is none.
func (g Grid) FindPiece(cells []int, index int, offset Offset) (int, bool) {
	next, isInside := g.AddOffset(index, offset)
	for isInside && cells[next] == Empty {
		next, isInside = g.AddOffset(next, offset)
	}
	return next, isInside
}
