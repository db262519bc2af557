package httpapi

import "context"

func (handlers *handlers) ListRoomChanges(ctx context.Context, request ListRoomChangesRequestObject) (ListRoomChangesResponseObject, error) {
	page, err := handlers.Timeline.ListRoomChanges(ctx, getCaller(ctx).UserID, request.RoomID, request.Params.After)
	return ListRoomChanges200JSONResponse(page), err
}

func (handlers *handlers) ListUserChanges(ctx context.Context, request ListUserChangesRequestObject) (ListUserChangesResponseObject, error) {
	page, err := handlers.Timeline.ListUserChanges(ctx, getCaller(ctx).UserID, request.Params.After)
	return ListUserChanges200JSONResponse(page), err
}
