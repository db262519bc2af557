package httpapi

import "context"

func (handlers *handlers) ListNotes(ctx context.Context, request ListNotesRequestObject) (ListNotesResponseObject, error) {
	list, err := handlers.Timeline.ListNotes(ctx, getCaller(ctx).UserID, request.RoomID)
	return ListNotes200JSONResponse(list), err
}

func (handlers *handlers) CreateNote(ctx context.Context, request CreateNoteRequestObject) (CreateNoteResponseObject, error) {
	created, err := handlers.Notes.Create(ctx, getCaller(ctx).UserID, request.RoomID, *request.Body)
	return CreateNote200JSONResponse(created), err
}

func (handlers *handlers) GetNote(ctx context.Context, request GetNoteRequestObject) (GetNoteResponseObject, error) {
	stored, err := handlers.Notes.Get(ctx, getCaller(ctx).UserID, request.NoteID)
	return GetNote200JSONResponse(stored), err
}

func (handlers *handlers) UpdateNote(ctx context.Context, request UpdateNoteRequestObject) (UpdateNoteResponseObject, error) {
	saved, err := handlers.Notes.Update(ctx, getCaller(ctx).UserID, request.NoteID, *request.Body)
	return UpdateNote200JSONResponse(saved), err
}

func (handlers *handlers) DeleteNote(ctx context.Context, request DeleteNoteRequestObject) (DeleteNoteResponseObject, error) {
	return DeleteNote204Response{}, handlers.Notes.Delete(ctx, getCaller(ctx).UserID, request.NoteID)
}

func (handlers *handlers) SearchRoom(ctx context.Context, request SearchRoomRequestObject) (SearchRoomResponseObject, error) {
	list, err := handlers.Search.SearchRoom(ctx, getCaller(ctx).UserID, request.RoomID, request.Params.Query)
	return SearchRoom200JSONResponse(list), err
}
