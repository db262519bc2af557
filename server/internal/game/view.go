package game

import "slices"

// View is everything that a board needs to draw a game for one viewer and to accept a move.
// In JSON, activePlayers, cells and legalMoves are always arrays; empty optional fields are omitted.
type View struct {
	Viewer        Player   `json:"viewer"`
	Phase         Phase    `json:"phase"`
	ActivePlayers []Player `json:"activePlayers"`
	Cells         []int    `json:"cells"`
	// LegalMoves holds the viewer's moves only.
	LegalMoves []Move      `json:"legalMoves"`
	LastMove   *MoveRecord `json:"lastMove,omitempty"`
	Outcome    *Outcome    `json:"outcome,omitempty"`
	// Scores is indexed by player, and is empty in a game without a score.
	Scores []int `json:"scores,omitempty"`
	// Reserves counts, per player, the pieces that are still to be placed.
	Reserves []int `json:"reserves,omitempty"`
	// WinningCells holds the cells of the winning line or lines.
	WinningCells []int `json:"winningCells,omitempty"`
	// CheckedCells holds the cell of a general that is in check.
	CheckedCells []int `json:"checkedCells,omitempty"`
	// Ships holds the cells of each ship that the viewer may see.
	Ships [][]int `json:"ships,omitempty"`
}

// Phase is the stage of a game. Only battleship and nine men's morris have PhasePlacement.
type Phase string

const (
	PhasePlacement Phase = "placement"
	PhasePlay      Phase = "play"
	PhaseFinished  Phase = "finished"
)

// MoveRecord describes a move in enough detail to mark and animate it.
type MoveRecord struct {
	Player Player `json:"player"`
	Path   Move   `json:"path"`
	// Captures holds what the move took, in order.
	Captures []Capture `json:"captures,omitempty"`
	// AffectedCells holds other cells that the move involved, such as flipped discs or sown pits.
	AffectedCells []int `json:"affectedCells,omitempty"`
	// Sweeps holds the cells that were emptied because the move finished the game.
	Sweeps      []Capture `json:"sweeps,omitempty"`
	IsPromotion bool      `json:"isPromotion,omitempty"`
}

// Capture is a cell and the value that it had when it was taken.
type Capture struct {
	Index int `json:"index"`
	Value int `json:"value"`
}

// NewView fills the fields of a View that all games share. state is the State that embeds p.
func (p *Progress) NewView(state State, viewer Player, cells []int) View {
	phase := PhasePlay
	if p.Result != nil {
		phase = PhaseFinished
	}
	return View{
		Viewer:        viewer,
		Phase:         phase,
		ActivePlayers: state.ActivePlayers(),
		Cells:         slices.Clone(cells),
		LegalMoves:    append([]Move{}, state.LegalMoves(viewer)...),
		LastMove:      p.LastMove,
		Outcome:       p.Result,
	}
}
