package model

import (
	"unicode/utf16"

	"nangan.app/server/api"
	"nangan.app/server/internal/textinput"
)

// excerptLength is in UTF-16 code units, like the ranges of mentions.
const excerptLength = 200

// GetExcerpt returns the start of the message's text with its mentions. It splits neither a
// mention nor a surrogate pair.
func (message Message) GetExcerpt() (*string, []api.Mention) {
	if message.Text == nil {
		return nil, nil
	}
	units := utf16.Encode([]rune(*message.Text))
	end := excerptLength
	var mentions []api.Mention
	for _, mention := range message.Mentions {
		if mention.Start < excerptLength {
			mentions = append(mentions, mention)
			end = max(end, mention.Start+mention.Length)
		}
	}
	if end >= len(units) {
		return message.Text, mentions
	}
	if !textinput.IsUTF16Boundary(units, end) {
		end++
	}
	return new(string(utf16.Decode(units[:end])) + "…"), mentions
}
