package httpapi

import "context"

func (handlers *handlers) ListRooms(ctx context.Context, _ ListRoomsRequestObject) (ListRoomsResponseObject, error) {
	callerID := getCaller(ctx).UserID
	list, err := handlers.Timeline.ListRooms(ctx, callerID)
	if err != nil {
		return nil, err
	}
	list.Epoch = handlers.Epoch
	list.ReadMessageIDs, err = handlers.Activity.ListReadMessageIDs(ctx, callerID, list.Rooms)
	return ListRooms200JSONResponse(list), err
}

func (handlers *handlers) CreateRoom(ctx context.Context, request CreateRoomRequestObject) (CreateRoomResponseObject, error) {
	callerID := getCaller(ctx).UserID
	roomID, err := handlers.Rooms.Create(ctx, callerID, *request.Body)
	if err != nil {
		return nil, err
	}
	room, err := handlers.Timeline.GetRoom(ctx, callerID, roomID)
	return CreateRoom200JSONResponse{RoomJSONResponse(room)}, err
}

func (handlers *handlers) GetRoom(ctx context.Context, request GetRoomRequestObject) (GetRoomResponseObject, error) {
	room, err := handlers.Timeline.GetRoom(ctx, getCaller(ctx).UserID, request.RoomID)
	return GetRoom200JSONResponse{RoomJSONResponse(room)}, err
}

func (handlers *handlers) UpdateRoom(ctx context.Context, request UpdateRoomRequestObject) (UpdateRoomResponseObject, error) {
	err := handlers.Rooms.Rename(ctx, getCaller(ctx).UserID, request.RoomID, request.Body.Name)
	return UpdateRoom204Response{}, err
}

func (handlers *handlers) SetRoomMuted(ctx context.Context, request SetRoomMutedRequestObject) (SetRoomMutedResponseObject, error) {
	err := handlers.Rooms.SetMuted(ctx, getCaller(ctx).UserID, request.RoomID, request.Body.Muted)
	return SetRoomMuted204Response{}, err
}

func (handlers *handlers) SetReadMarker(ctx context.Context, request SetReadMarkerRequestObject) (SetReadMarkerResponseObject, error) {
	if epoch := request.Body.Epoch; epoch != nil && *epoch != handlers.Epoch {
		_, err := handlers.Timeline.GetRoom(ctx, getCaller(ctx).UserID, request.RoomID)
		return SetReadMarker204Response{}, err
	}
	err := handlers.Rooms.SetReadMarker(ctx, getCaller(ctx).UserID, request.RoomID, request.Body.Seq)
	if err == nil {
		handlers.Activity.AddReader(request.RoomID, getCaller(ctx).UserID)
	}
	return SetReadMarker204Response{}, err
}

func (handlers *handlers) SetRoomPhoto(ctx context.Context, request SetRoomPhotoRequestObject) (SetRoomPhotoResponseObject, error) {
	return SetRoomPhoto204Response{}, handlers.Rooms.SetPhoto(ctx, getCaller(ctx).UserID, request.RoomID, request.Body.AttachmentID)
}

func (handlers *handlers) ListReadMarkers(ctx context.Context, request ListReadMarkersRequestObject) (ListReadMarkersResponseObject, error) {
	list, err := handlers.Activity.ListMarkers(ctx, getCaller(ctx).UserID, request.RoomID)
	return ListReadMarkers200JSONResponse(list), err
}
