package httpapi

import "context"

func (handlers *handlers) GetChecklist(ctx context.Context, request GetChecklistRequestObject) (GetChecklistResponseObject, error) {
	snapshot, err := handlers.Timeline.GetChecklist(ctx, getCaller(ctx).UserID, request.RoomID)
	return GetChecklist200JSONResponse(snapshot), err
}

func (handlers *handlers) AddChecklistItem(ctx context.Context, request AddChecklistItemRequestObject) (AddChecklistItemResponseObject, error) {
	item, err := handlers.Checklists.AddItem(ctx, getCaller(ctx).UserID, request.RoomID, *request.Body)
	return AddChecklistItem200JSONResponse(item), err
}

func (handlers *handlers) EditChecklistItem(ctx context.Context, request EditChecklistItemRequestObject) (EditChecklistItemResponseObject, error) {
	return EditChecklistItem204Response{}, handlers.Checklists.EditItem(ctx, getCaller(ctx).UserID, request.ItemID, request.Body.Text)
}

func (handlers *handlers) DeleteChecklistItem(ctx context.Context, request DeleteChecklistItemRequestObject) (DeleteChecklistItemResponseObject, error) {
	return DeleteChecklistItem204Response{}, handlers.Checklists.DeleteItem(ctx, getCaller(ctx).UserID, request.ItemID)
}

func (handlers *handlers) MoveChecklistItem(ctx context.Context, request MoveChecklistItemRequestObject) (MoveChecklistItemResponseObject, error) {
	return MoveChecklistItem204Response{}, handlers.Checklists.MoveItem(ctx, getCaller(ctx).UserID, request.ItemID, request.Body.AfterItemID)
}

func (handlers *handlers) TickChecklistItem(ctx context.Context, request TickChecklistItemRequestObject) (TickChecklistItemResponseObject, error) {
	item, err := handlers.Checklists.Tick(ctx, getCaller(ctx).UserID, request.ItemID, *request.Body)
	return TickChecklistItem200JSONResponse(item), err
}

func (handlers *handlers) ResetChecklist(ctx context.Context, request ResetChecklistRequestObject) (ResetChecklistResponseObject, error) {
	return ResetChecklist204Response{}, handlers.Checklists.Reset(ctx, getCaller(ctx).UserID, request.RoomID, request.Body.RunID)
}
