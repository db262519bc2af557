package game

import (
	"fmt"
	"slices"
)

// Progress holds the fields that every State has. A game embeds it to get ActivePlayers, Outcome
// and Resign.
type Progress struct {
	Turn     Player      `json:"turn"`
	LastMove *MoveRecord `json:"lastMove,omitempty"`
	Result   *Outcome    `json:"result,omitempty"`
}

// ActivePlayers implements State.
func (p *Progress) ActivePlayers() []Player {
	if p.Result != nil {
		return []Player{}
	}
	return []Player{p.Turn}
}

// Outcome implements State.
func (p *Progress) Outcome() *Outcome {
	return p.Result
}

// Resign implements State.
func (p *Progress) Resign(player Player) error {
	if p.Result != nil || !player.IsValid() {
		return fmt.Errorf("%w: resignation by player %d", ErrIllegalMove, player)
	}
	p.Finish(player.Opponent(), ReasonResignation)
	return nil
}

// HasTurn reports whether the game is in progress and player is to move.
func (p *Progress) HasTurn(player Player) bool {
	return p.Result == nil && p.Turn == player
}

// EndTurn stores record as the last move and gives the turn to the mover's opponent.
func (p *Progress) EndTurn(record MoveRecord) {
	record.Path = slices.Clone(record.Path)
	p.LastMove = &record
	p.Turn = record.Player.Opponent()
}

// Finish ends the game. A winner of NoPlayer is a draw.
func (p *Progress) Finish(winner Player, reason Reason) {
	p.Result = &Outcome{Winner: winner, Reason: reason}
}

// FinishByScore ends the game as a win for the higher score, or as a draw if scores are equal.
func (p *Progress) FinishByScore(scores [2]int) {
	switch {
	case scores[First] > scores[Second]:
		p.Finish(First, ReasonScore)
	case scores[Second] > scores[First]:
		p.Finish(Second, ReasonScore)
	default:
		p.Finish(NoPlayer, ReasonScore)
	}
}
