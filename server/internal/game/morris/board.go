package morris

import (
	"slices"

	"nangan.app/server/internal/game"
)

const pointCount = 24

type board [pointCount]int

// lines lists the points of each line in order, so consecutive points are adjacent.
var lines = [][3]int{
	{0, 1, 2}, {3, 4, 5}, {6, 7, 8}, {9, 10, 11}, {12, 13, 14}, {15, 16, 17}, {18, 19, 20}, {21, 22, 23},
	{0, 9, 21}, {3, 10, 18}, {6, 11, 15}, {1, 4, 7}, {16, 19, 22}, {8, 12, 17}, {5, 13, 20}, {2, 14, 23},
}

var linesByPoint, neighborsByPoint = indexLines()

func indexLines() (pointLines [pointCount][][3]int, neighbors [pointCount][]int) {
	for _, line := range lines {
		for _, point := range line {
			pointLines[point] = append(pointLines[point], line)
		}
		start, middle, end := line[0], line[1], line[2]
		neighbors[start] = append(neighbors[start], middle)
		neighbors[middle] = append(neighbors[middle], start, end)
		neighbors[end] = append(neighbors[end], middle)
	}
	return pointLines, neighbors
}

// listMillPoints returns, in ascending order, the points of each mill that includes the man at point.
func (b *board) listMillPoints(point int) []int {
	var millPoints []int
	for _, line := range linesByPoint[point] {
		if b.isMill(line) {
			millPoints = append(millPoints, line[:]...)
		}
	}
	slices.Sort(millPoints)
	return slices.Compact(millPoints)
}

func (b *board) isInMill(point int) bool {
	return slices.ContainsFunc(linesByPoint[point], b.isMill)
}

// isMill expects at least one point of line to be occupied.
func (b *board) isMill(line [3]int) bool {
	return b[line[0]] == b[line[1]] && b[line[1]] == b[line[2]]
}

// listRemovableMen returns owner's men outside mills, or all of them if each is in a mill.
func (b *board) listRemovableMen(owner game.Player) []int {
	men := game.ListCells(b[:], game.EncodeOwner(owner))
	if menOutsideMills := slices.DeleteFunc(slices.Clone(men), b.isInMill); len(menOutsideMills) > 0 {
		return menOutsideMills
	}
	return men
}
