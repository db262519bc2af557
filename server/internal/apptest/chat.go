package apptest

import (
	"net/http"
	"testing"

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
	return client.SendMessage(roomID, api.SendMessageRequest{Text: text})
}

// SendMessage sends request with a new clientMessageId and requires success.
func (client *Client) SendMessage(roomID string, request api.SendMessageRequest) api.Message {
	return Decode[api.Message](client.PostMessage(roomID, request))
}

// PostMessage sends request with a new clientMessageId.
func (client *Client) PostMessage(roomID string, request api.SendMessageRequest) Response {
	request.ClientMessageID = model.NewID()
	return client.Request(http.MethodPost, "/rooms/"+roomID+"/messages", request)
}

// ListRoomChanges returns the first page of the room's log.
func (client *Client) ListRoomChanges(roomID string) []api.RoomChange {
	return Decode[api.RoomChangePage](client.Request(http.MethodGet, "/rooms/"+roomID+"/changes", nil)).Changes
}

// MuteRoom mutes the room for client.
func (client *Client) MuteRoom(roomID string) {
	client.Request(http.MethodPut, "/rooms/"+roomID+"/mute", api.MuteRequest{Muted: true}).RequireOK()
}

// Crew is a running server with one group: Pim, its admin, and the members Lek and Mali.
type Crew struct {
	*Server
	Pim, Lek, Mali *Client
	RoomID         string
}

// StartCrew runs a server with a Crew.
func StartCrew(t testing.TB, options ...Option) Crew {
	t.Helper()
	server := Start(t, options...)
	crew := Crew{Server: server, Pim: server.CreateUser("Pim"), Lek: server.CreateUser("Lek"), Mali: server.CreateUser("Mali")}
	crew.RoomID = crew.Pim.CreateGroup(crew.Lek, crew.Mali)
	return crew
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

// HideMessage deletes a message for client only.
func (client *Client) HideMessage(messageID string) {
	client.Request(http.MethodPut, "/messages/"+messageID+"/hidden", nil).RequireOK()
}
