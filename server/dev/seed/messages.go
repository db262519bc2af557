package seed

import (
	"bytes"
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"strings"
	"time"
	"unicode/utf16"

	"nangan.app/server/api"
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
	photoCount  int
	pdfName     string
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
		messageID, err := seeder.Messages.Send(ctx, seeder.userIDs[entry.sender], roomID, request)
		if err == nil && entry.isPinned {
			err = seeder.Messages.Pin(ctx, seeder.userIDs[chat.members[0]], roomID, messageID)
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
func (seeder *seeder) buildRequest(ctx context.Context, entry chatMessage) (api.SendMessageRequest, error) {
	request := api.SendMessageRequest{ClientMessageID: model.NewID(), Text: entry.text, Important: entry.isImportant}
	if entry.mentioned != "" {
		firstWord, _, _ := strings.Cut(entry.text, " ")
		request.Mentions = []api.Mention{{UserID: seeder.userIDs[entry.mentioned], Length: len(utf16.Encode([]rune(firstWord)))}}
	}
	var files []seedFile
	for index := range entry.photoCount {
		photo, err := drawSitePhoto(index)
		if err != nil {
			return request, err
		}
		files = append(files, photo)
	}
	if entry.pdfName != "" {
		files = append(files, seedFile{entry.pdfName, buildPlanPDF()})
	}
	for _, file := range files {
		stored, err := seeder.Attachments.Store(ctx, seeder.userIDs[entry.sender], attachment.Upload{
			Digest:   fmt.Sprintf("%x", sha256.Sum256(file.content)),
			Name:     file.name,
			Content:  bytes.NewReader(file.content),
			MaxBytes: attachment.MaxFileBytes,
		})
		if err != nil {
			return request, err
		}
		request.AttachmentIDs = append(request.AttachmentIDs, stored.ID)
	}
	return request, nil
}
