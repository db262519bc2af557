package httpapi

import (
	"context"
)

func (handlers *handlers) CreateGame(ctx context.Context, request CreateGameRequestObject) (CreateGameResponseObject, error) {
	gameID, err := handlers.Games.Create(ctx, getCaller(ctx).UserID, request.RoomID, *request.Body)
	response, err := handlers.loadWrittenMessage(ctx, gameID, err)
	return CreateGame200JSONResponse{response}, err
}

func (handlers *handlers) GetGame(ctx context.Context, request GetGameRequestObject) (GetGameResponseObject, error) {
	response, err := handlers.loadGame(ctx, request.MessageID, nil)
	return GetGame200JSONResponse{response}, err
}

func (handlers *handlers) AddGameAction(ctx context.Context, request AddGameActionRequestObject) (AddGameActionResponseObject, error) {
	err := handlers.Games.AddAction(ctx, getCaller(ctx).UserID, request.MessageID, request.Body.Action)
	response, err := handlers.loadGame(ctx, request.MessageID, err)
	return AddGameAction200JSONResponse{response}, err
}

func (handlers *handlers) AddGameMove(ctx context.Context, request AddGameMoveRequestObject) (AddGameMoveResponseObject, error) {
	err := handlers.Games.AddMove(ctx, getCaller(ctx).UserID, request.MessageID, *request.Body)
	response, err := handlers.loadGame(ctx, request.MessageID, err)
	return AddGameMove200JSONResponse{response}, err
}

func (handlers *handlers) CreateRematch(ctx context.Context, request CreateRematchRequestObject) (CreateRematchResponseObject, error) {
	gameID, err := handlers.Games.Rematch(ctx, getCaller(ctx).UserID, request.MessageID, request.Body.ClientMessageID)
	response, err := handlers.loadGame(ctx, gameID, err)
	return CreateRematch200JSONResponse{response}, err
}

// loadGame returns the caller's view of the game, unless its write failed with writeError.
func (handlers *handlers) loadGame(ctx context.Context, gameID string, writeError error) (GameSessionJSONResponse, error) {
	if writeError != nil {
		return GameSessionJSONResponse{}, writeError
	}
	session, err := handlers.Timeline.GetGame(ctx, getCaller(ctx).UserID, gameID)
	return GameSessionJSONResponse(session), err
}
