package message

import (
	"slices"

	"gorm.io/gorm"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/model"
)

// maxVoiceSeconds is 5 minutes, and a second for a recorder that stops late.
const maxVoiceSeconds = 5*60 + 1

// voiceMIMETypes are the formats that phones and browsers all play.
var voiceMIMETypes = []string{"audio/mp4", "audio/wav"}

// requireVoice returns an error unless references is one recording within the time limit.
func requireVoice(tx *gorm.DB, voice api.Voice, references []model.AttachmentReference) error {
	var recording model.Attachment
	if len(references) == 1 && references[0].Kind == api.AttachmentKindAudio {
		if err := tx.Take(&recording, "id = ?", references[0].AttachmentID).Error; err != nil {
			return err
		}
	}
	if !slices.Contains(voiceMIMETypes, recording.Mime) {
		return apperror.NewForField(apperror.Invalid, "attachmentIds", api.ErrorCodeAudioRequired,
			"voice needs exactly one attachment of a type in %v", voiceMIMETypes)
	}
	if voice.DurationMs > 1000*maxVoiceSeconds || recording.DurationSec != nil && *recording.DurationSec > maxVoiceSeconds {
		return apperror.NewForField(apperror.TooLarge, "voice", api.ErrorCodeVoiceTooLong, "voice exceeds %d seconds", maxVoiceSeconds)
	}
	return nil
}
