package seed

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"slices"
	"strings"
	"time"
	"unicode/utf16"

	"nangan.app/server/api"
	"nangan.app/server/internal/apperror"
	"nangan.app/server/internal/attachment"
	"nangan.app/server/internal/model"
)

type chatMessage struct {
	getTime relativeTime
	sender  string
	text    string
	// mentioned is the user whom the first word of text mentions.
	mentioned   string
	isReply     bool
	isPinned    bool
	isImportant bool
	confirmedBy []string
	likedBy     []string
	photoCount  int
	pdfName     string
	// postCard, if set, posts the request's content as a card or a voice message.
	postCard func(ctx context.Context, seeder *seeder, roomID string, request api.SendMessageRequest) (string, error)
}

type messageOption func(*chatMessage)

func newMessage(getTime relativeTime, sender, text string, options ...messageOption) chatMessage {
	entry := chatMessage{getTime: getTime, sender: sender, text: text}
	for _, applyOption := range options {
		applyOption(&entry)
	}
	return entry
}

func quotePrevious(entry *chatMessage) { entry.isReply = true }

func pinMessage(entry *chatMessage) { entry.isPinned = true }

func mentionFirstWord(user string) messageOption {
	return func(entry *chatMessage) { entry.mentioned = user }
}

func markImportant(confirmedBy ...string) messageOption {
	return func(entry *chatMessage) { entry.isImportant, entry.confirmedBy = true, confirmedBy }
}

func addLikes(likedBy ...string) messageOption {
	return func(entry *chatMessage) { entry.likedBy = likedBy }
}

func attachPhotos(photoCount int) messageOption {
	return func(entry *chatMessage) { entry.photoCount = photoCount }
}

func attachPDF(name string) messageOption {
	return func(entry *chatMessage) { entry.pdfName = name }
}

// sendMessages returns the IDs of the chat's messages, in order.
func (seeder *seeder) sendMessages(ctx context.Context, roomID string, chat chat) ([]string, error) {
	var messageIDs []string
	for index, entry := range chat.messages {
		seeder.setTime(entry.getTime(seeder.startTime))
		request, err := seeder.buildRequest(ctx, entry)
		if err != nil {
			return nil, err
		}
		if entry.isReply {
			request.ReplyToID = new(messageIDs[index-1])
		}
		var messageID string
		if entry.postCard != nil {
			messageID, err = entry.postCard(ctx, seeder, roomID, request)
		} else {
			var row model.Message
			row, err = seeder.Messages.Send(ctx, seeder.userIDs[entry.sender], roomID, request)
			messageID = row.ID
		}
		if err == nil && entry.isPinned {
			err = seeder.Messages.Pin(ctx, seeder.userIDs[chat.members[0]], roomID, messageID)
		}
		for _, member := range entry.likedBy {
			err = errors.Join(err, seeder.Messages.SetReaction(ctx, seeder.userIDs[member], messageID, new(api.ReactionTypeLike)))
		}
		for _, member := range entry.confirmedBy {
			seeder.clock.Advance(40 * time.Second)
			err = errors.Join(err, seeder.Important.Confirm(ctx, seeder.userIDs[member], messageID, nil))
		}
		if err != nil {
			return nil, err
		}
		messageIDs = append(messageIDs, messageID)
	}
	return messageIDs, nil
}

// buildRequest also uploads the message's attachments.
func (seeder *seeder) buildRequest(ctx context.Context, entry chatMessage) (request api.SendMessageRequest, err error) {
	request = api.SendMessageRequest{ClientMessageID: model.NewID(), Text: entry.text, Important: entry.isImportant}
	if entry.mentioned != "" {
		firstWord, _, _ := strings.Cut(entry.text, " ")
		request.Mentions = []api.Mention{{UserID: seeder.userIDs[entry.mentioned], Length: len(utf16.Encode([]rune(firstWord)))}}
	}
	request.AttachmentIDs, err = seeder.uploadFiles(ctx, entry.sender, entry.photoCount, entry.pdfName)
	return request, err
}

// uploadFiles uploads the first photoCount site photos and, unless pdfName is empty, the plan.
func (seeder *seeder) uploadFiles(ctx context.Context, uploader string, photoCount int, pdfName string) ([]string, error) {
	for len(seeder.photos) < photoCount {
		photo, err := drawSitePhoto(len(seeder.photos))
		if err != nil {
			return nil, err
		}
		seeder.photos = append(seeder.photos, photo)
	}
	files := slices.Clone(seeder.photos[:photoCount])
	if pdfName != "" {
		files = append(files, seedFile{pdfName, buildPlanPDF()})
	}
	var attachmentIDs []string
	for _, file := range files {
		stored, err := seeder.uploadFile(ctx, seeder.userIDs[uploader], file)
		if err != nil {
			return nil, err
		}
		attachmentIDs = append(attachmentIDs, stored.ID)
	}
	return attachmentIDs, nil
}

// uploadFile sends the bytes only when the uploader cannot read them yet, which saves decoding them again.
func (seeder *seeder) uploadFile(ctx context.Context, uploaderID string, file seedFile) (api.Attachment, error) {
	digest := fmt.Sprintf("%x", sha256.Sum256(file.content))
	stored, err := seeder.Attachments.FindByHash(ctx, uploaderID, digest)
	if apperror.GetCode(err) != api.ErrorCodeAttachmentNotFound {
		return stored, err
	}
	return seeder.Attachments.Store(ctx, uploaderID, attachment.Upload{
		Digest: digest, Name: file.name, Content: bytes.NewReader(file.content), MaxBytes: attachment.MaxFileBytes,
	})
}
