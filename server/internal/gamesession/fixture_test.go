package gamesession_test

import (
	"net/http"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/model"
)

func postGame(client *apptest.Client, roomID string, name api.GameName, opponent *apptest.Client) apptest.Response {
	return client.Request(http.MethodPost, "/rooms/"+roomID+"/games",
		api.CreateGameRequest{ClientMessageID: model.NewID(), Name: name, OpponentID: opponent.ID})
}

func postAction(client *apptest.Client, gameID string, action api.GameAction) apptest.Response {
	return client.Request(http.MethodPost, "/games/"+gameID+"/actions", api.GameActionRequest{Action: action})
}

func postMove(client *apptest.Client, session api.GameSession, move ...int) apptest.Response {
	return client.Request(http.MethodPost, "/games/"+session.Game.ID+"/moves", api.GameMoveRequest{Version: session.Version, Move: move})
}

func makeMove(client *apptest.Client, session api.GameSession, move ...int) api.GameSession {
	return apptest.Decode[api.GameSession](postMove(client, session, move...))
}

func requestRematch(client *apptest.Client, gameID string) api.GameSession {
	return apptest.Decode[api.GameSession](client.Request(http.MethodPost, "/games/"+gameID+"/rematch", api.RematchRequest{ClientMessageID: model.NewID()}))
}

func getGame(client *apptest.Client, gameID string) api.GameSession {
	return apptest.Fetch[api.GameSession](client, "/games/"+gameID)
}

// inviteLek returns the ID of Pim's invitation.
func inviteLek(crew apptest.Crew, name api.GameName) string {
	return apptest.Decode[api.Message](postGame(crew.Pim, crew.RoomID, name, crew.Lek)).ID
}

// startGame returns a game in which Pim moves first, as Lek sees it.
func startGame(crew apptest.Crew, name api.GameName) api.GameSession {
	return apptest.Decode[api.GameSession](postAction(crew.Lek, inviteLek(crew, name), api.GameActionAccept))
}
