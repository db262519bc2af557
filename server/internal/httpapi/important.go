package httpapi

import "context"

func (handlers *handlers) MarkImportant(ctx context.Context, request MarkImportantRequestObject) (MarkImportantResponseObject, error) {
	return MarkImportant204Response{}, handlers.Important.Mark(ctx, getCaller(ctx).UserID, request.MessageID)
}

func (handlers *handlers) ConfirmMessage(ctx context.Context, request ConfirmMessageRequestObject) (ConfirmMessageResponseObject, error) {
	return ConfirmMessage204Response{}, handlers.Important.Confirm(ctx, getCaller(ctx).UserID, request.MessageID, request.Body.ConfirmedAt)
}

func (handlers *handlers) RestartReminders(ctx context.Context, request RestartRemindersRequestObject) (RestartRemindersResponseObject, error) {
	return RestartReminders204Response{}, handlers.Important.RestartReminders(ctx, getCaller(ctx).UserID, request.MessageID)
}

func (handlers *handlers) ListConfirmations(ctx context.Context, request ListConfirmationsRequestObject) (ListConfirmationsResponseObject, error) {
	list, err := handlers.Timeline.ListConfirmations(ctx, getCaller(ctx).UserID, request.MessageID)
	return ListConfirmations200JSONResponse(list), err
}
