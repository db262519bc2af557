package game

// Outcome is the result of a finished game.
type Outcome struct {
	// Winner is NoPlayer for a draw.
	Winner Player `json:"winner"`
	Reason Reason `json:"reason"`
}

// Reason is the code of the rule that finished a game. Any game can finish with
// ReasonResignation; each game's package comment lists its other reasons.
type Reason string

const (
	ReasonResignation    Reason = "resignation"
	ReasonLine           Reason = "line"
	ReasonBoardFull      Reason = "board_full"
	ReasonScore          Reason = "score"
	ReasonNoPieces       Reason = "no_pieces"
	ReasonTooFewPieces   Reason = "too_few_pieces"
	ReasonNoMoves        Reason = "no_moves"
	ReasonFleetSunk      Reason = "fleet_sunk"
	ReasonCheckmate      Reason = "checkmate"
	ReasonPerpetualCheck Reason = "perpetual_check"
	ReasonRepetition     Reason = "repetition"
	ReasonMoveLimit      Reason = "move_limit"
)
