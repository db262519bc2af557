package battleship

import (
	"math/rand/v2"
	"slices"

	"nangan.app/server/internal/game"
)

var shipLengths = []int{5, 4, 3, 3, 2}

// generateFleet returns ships at random positions on owner's grid, none overlapping another.
func generateFleet(owner game.Player, random *rand.Rand) [][]int {
	var fleet [][]int
	var isOccupied [cellCount]bool
	for len(fleet) < len(shipLengths) {
		ship := generateShip(owner, shipLengths[len(fleet)], random)
		if slices.ContainsFunc(ship, func(index int) bool { return isOccupied[index] }) {
			continue
		}
		for _, index := range ship {
			isOccupied[index] = true
		}
		fleet = append(fleet, ship)
	}
	return fleet
}

func generateShip(owner game.Player, length int, random *rand.Rand) []int {
	row, column, stride := random.IntN(gridSize), random.IntN(gridSize-length+1), 1
	if isVertical := random.IntN(2) == 0; isVertical {
		row, column, stride = column, row, gridSize
	}
	ship := make([]int, length)
	for segment := range ship {
		ship[segment] = getGridStart(owner) + row*gridSize + column + segment*stride
	}
	return ship
}
