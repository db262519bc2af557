package httpapi

import "context"

func (handlers *handlers) ListMessages(ctx context.Context, request ListMessagesRequestObject) (ListMessagesResponseObject, error) {
	page, err := handlers.Timeline.ListMessages(ctx, getCaller(ctx).UserID, request.RoomID, request.Params)
	return ListMessages200JSONResponse(page), err
}

func (handlers *handlers) SendMessage(ctx context.Context, request SendMessageRequestObject) (SendMessageResponseObject, error) {
	row, err := handlers.Messages.Send(ctx, getCaller(ctx).UserID, request.RoomID, *request.Body)
	if err != nil {
		return nil, err
	}
	message, err := handlers.Timeline.PresentMessage(ctx, row)
	return SendMessage200JSONResponse{MessageJSONResponse(message)}, err
}

// loadWrittenMessage returns the message's current state, unless its write failed with writeError.
func (handlers *handlers) loadWrittenMessage(ctx context.Context, messageID string, writeError error) (MessageJSONResponse, error) {
	if writeError != nil {
		return MessageJSONResponse{}, writeError
	}
	message, err := handlers.Timeline.GetMessage(ctx, messageID)
	return MessageJSONResponse(message), err
}

func (handlers *handlers) DeleteMessage(ctx context.Context, request DeleteMessageRequestObject) (DeleteMessageResponseObject, error) {
	return DeleteMessage204Response{}, handlers.Messages.Delete(ctx, getCaller(ctx).UserID, request.MessageID)
}

func (handlers *handlers) HideMessage(ctx context.Context, request HideMessageRequestObject) (HideMessageResponseObject, error) {
	return HideMessage204Response{}, handlers.Messages.Hide(ctx, getCaller(ctx).UserID, request.MessageID)
}

func (handlers *handlers) PinMessage(ctx context.Context, request PinMessageRequestObject) (PinMessageResponseObject, error) {
	return PinMessage204Response{}, handlers.Messages.Pin(ctx, getCaller(ctx).UserID, request.RoomID, request.Body.MessageID)
}

func (handlers *handlers) UnpinMessage(ctx context.Context, request UnpinMessageRequestObject) (UnpinMessageResponseObject, error) {
	return UnpinMessage204Response{}, handlers.Messages.Unpin(ctx, getCaller(ctx).UserID, request.RoomID)
}

func (handlers *handlers) ListRoomMedia(ctx context.Context, request ListRoomMediaRequestObject) (ListRoomMediaResponseObject, error) {
	page, err := handlers.Timeline.ListMedia(ctx, getCaller(ctx).UserID, request.RoomID, request.Params)
	return ListRoomMedia200JSONResponse(page), err
}

func (handlers *handlers) CheckLink(_ context.Context, request CheckLinkRequestObject) (CheckLinkResponseObject, error) {
	result, err := handlers.Messages.CheckLink(request.Body.URL)
	return CheckLink200JSONResponse(result), err
}

func (handlers *handlers) EditMessage(ctx context.Context, request EditMessageRequestObject) (EditMessageResponseObject, error) {
	err := handlers.Messages.Edit(ctx, getCaller(ctx).UserID, request.MessageID, *request.Body)
	response, err := handlers.loadWrittenMessage(ctx, request.MessageID, err)
	return EditMessage200JSONResponse{response}, err
}

func (handlers *handlers) SetReaction(ctx context.Context, request SetReactionRequestObject) (SetReactionResponseObject, error) {
	err := handlers.Messages.SetReaction(ctx, getCaller(ctx).UserID, request.MessageID, request.Body.Type)
	response, err := handlers.loadWrittenMessage(ctx, request.MessageID, err)
	return SetReaction200JSONResponse{response}, err
}

func (handlers *handlers) SearchMessages(ctx context.Context, request SearchMessagesRequestObject) (SearchMessagesResponseObject, error) {
	page, err := handlers.Timeline.SearchMessages(ctx, getCaller(ctx).UserID, request.Params)
	return SearchMessages200JSONResponse(page), err
}
