package battleship

import "nangan.app/server/internal/game"

const (
	cellShip = iota + 1
	cellMiss
	cellHit
	cellSunk
)

// View implements game.State.
func (s *State) View(viewer game.Player) game.View {
	cells := make([]int, cellCount)
	for _, index := range s.Shots {
		cells[index] = cellMiss
	}
	var visibleShips [][]int
	for _, owner := range game.Players {
		for _, ship := range s.Fleets[owner] {
			isSunk := s.isSunk(ship)
			isVisible := owner == viewer || isSunk || s.Result != nil
			if isVisible {
				visibleShips = append(visibleShips, ship)
			}
			for _, index := range ship {
				switch {
				case isSunk:
					cells[index] = cellSunk
				case s.isShot(index):
					cells[index] = cellHit
				case isVisible:
					cells[index] = cellShip
				}
			}
		}
	}

	view := s.NewView(s, viewer, cells)
	view.Ships = visibleShips
	view.Scores = []int{len(s.listSunkShips(game.Second)), len(s.listSunkShips(game.First))}
	if s.isPlacementPhase() {
		view.Phase = game.PhasePlacement
	}
	return view
}
