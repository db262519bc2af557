package apptest

import (
	"net/http"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

// CreateGroup creates a group in which client is the admin, and returns its ID.
func (client *Client) CreateGroup(members ...*Client) string {
	request := api.CreateRoomRequest{Type: api.RoomTypeGroup, Name: "Tower B", MemberIDs: ListIDs(members...)}
	return Decode[api.Room](client.Request(http.MethodPost, "/rooms", request)).ID
}

// CreateDirectRoom returns the ID of the direct room of client and peer.
func (client *Client) CreateDirectRoom(peer *Client) string {
	request := api.CreateRoomRequest{Type: api.RoomTypeDirect, MemberIDs: ListIDs(peer)}
	return Decode[api.Room](client.Request(http.MethodPost, "/rooms", request)).ID
}

// GetRoom returns the room as client sees it.
func (client *Client) GetRoom(roomID string) api.Room {
	return Decode[api.Room](client.Request(http.MethodGet, "/rooms/"+roomID, nil))
}

// SendText sends a text message with a new clientMessageId.
func (client *Client) SendText(roomID, text string) api.Message {
	request := api.SendMessageRequest{ClientMessageID: model.NewID(), Text: text}
	return Decode[api.Message](client.Request(http.MethodPost, "/rooms/"+roomID+"/messages", request))
}

// ListMessages returns the room's newest page of messages.
func (client *Client) ListMessages(roomID string) []api.Message {
	return Decode[api.MessagePage](client.Request(http.MethodGet, "/rooms/"+roomID+"/messages", nil)).Messages
}

// ListIDs returns the user IDs of clients.
func ListIDs(clients ...*Client) []string {
	userIDs := make([]string, len(clients))
	for index, client := range clients {
		userIDs[index] = client.ID
	}
	return userIDs
}
