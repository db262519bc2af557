package seed

import (
	"context"
	"time"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

var siteTimeZone = time.FixedZone("Asia/Bangkok", 7*60*60)

// chat is a room with its history. Users are named by the part of their email before the @.
type chat struct {
	// name is empty for a direct chat.
	name string
	// members starts with the creator.
	members  []string
	messages []chatMessage
	// unreadCounts holds how many of the last messages a member has not read.
	unreadCounts map[string]int
	mutedBy      []string
}

type chatMessage struct {
	getTime relativeTime
	sender  string
	text    string
}

// relativeTime returns a time in the past of now.
type relativeTime func(now time.Time) time.Time

func minutesAgo(minuteCount int) relativeTime {
	return func(now time.Time) time.Time { return now.Add(-time.Duration(minuteCount) * time.Minute) }
}

// daysAgo returns a time of day at the site, dayCount days before today.
func daysAgo(dayCount, hour, minute int) relativeTime {
	return func(now time.Time) time.Time {
		year, month, day := now.In(siteTimeZone).Date()
		return time.Date(year, month, day-dayCount, hour, minute, 0, 0, siteTimeZone)
	}
}

func (seeder *seeder) createChat(ctx context.Context, chat chat) error {
	seeder.setTime(chat.messages[0].getTime(seeder.startTime).Add(-time.Minute))
	request := api.CreateRoomRequest{Type: api.RoomTypeGroup, Name: chat.name}
	if chat.name == "" {
		request.Type = api.RoomTypeDirect
	}
	for _, member := range chat.members[1:] {
		request.MemberIDs = append(request.MemberIDs, seeder.userIDs[member])
	}
	roomID, err := seeder.Rooms.Create(ctx, seeder.userIDs[chat.members[0]], request)
	if err != nil {
		return err
	}
	messageIDs, err := seeder.sendMessages(ctx, roomID, chat.messages)
	if err != nil {
		return err
	}
	for _, member := range chat.members {
		lastReadID := messageIDs[len(messageIDs)-1-chat.unreadCounts[member]]
		if err := seeder.markRead(ctx, seeder.userIDs[member], lastReadID); err != nil {
			return err
		}
	}
	for _, member := range chat.mutedBy {
		if err := seeder.Rooms.SetMuted(ctx, seeder.userIDs[member], roomID, true); err != nil {
			return err
		}
	}
	return nil
}

func (seeder *seeder) sendMessages(ctx context.Context, roomID string, messages []chatMessage) ([]string, error) {
	var messageIDs []string
	for _, message := range messages {
		seeder.setTime(message.getTime(seeder.startTime))
		request := api.SendMessageRequest{ClientMessageID: model.NewID(), Text: message.text}
		messageID, err := seeder.Messages.Send(ctx, seeder.userIDs[message.sender], roomID, request)
		if err != nil {
			return nil, err
		}
		messageIDs = append(messageIDs, messageID)
	}
	return messageIDs, nil
}

func (seeder *seeder) markRead(ctx context.Context, userID, messageID string) error {
	message, err := seeder.Timeline.GetMessage(ctx, messageID)
	if err != nil {
		return err
	}
	return seeder.Rooms.SetReadMarker(ctx, userID, message.RoomID, message.Seq)
}

// setTime also moves the clock back, because each chat is replayed from its own start.
func (seeder *seeder) setTime(instant time.Time) {
	seeder.clock.Advance(seeder.clock.Until(instant))
}
