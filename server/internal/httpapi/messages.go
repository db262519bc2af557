package httpapi

import "context"

func (handlers *handlers) ListMessages(ctx context.Context, request ListMessagesRequestObject) (ListMessagesResponseObject, error) {
	page, err := handlers.Timeline.ListMessages(ctx, getCaller(ctx).UserID, request.RoomID, request.Params)
	return ListMessages200JSONResponse(page), err
}

func (handlers *handlers) SendMessage(ctx context.Context, request SendMessageRequestObject) (SendMessageResponseObject, error) {
	messageID, err := handlers.Messages.Send(ctx, getCaller(ctx).UserID, request.RoomID, *request.Body)
	if err != nil {
		return nil, err
	}
	message, err := handlers.Timeline.GetMessage(ctx, messageID)
	return SendMessage200JSONResponse{MessageJSONResponse(message)}, err
}
