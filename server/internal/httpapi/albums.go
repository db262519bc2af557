package httpapi

import "context"

func (handlers *handlers) ListAlbums(ctx context.Context, request ListAlbumsRequestObject) (ListAlbumsResponseObject, error) {
	list, err := handlers.Timeline.ListAlbums(ctx, getCaller(ctx).UserID, request.RoomID)
	return ListAlbums200JSONResponse(list), err
}

func (handlers *handlers) CreateAlbum(ctx context.Context, request CreateAlbumRequestObject) (CreateAlbumResponseObject, error) {
	created, err := handlers.Albums.Create(ctx, getCaller(ctx).UserID, request.RoomID, *request.Body)
	return CreateAlbum200JSONResponse(created), err
}

func (handlers *handlers) GetAlbum(ctx context.Context, request GetAlbumRequestObject) (GetAlbumResponseObject, error) {
	detail, err := handlers.Timeline.GetAlbum(ctx, getCaller(ctx).UserID, request.AlbumID)
	return GetAlbum200JSONResponse(detail), err
}

func (handlers *handlers) RenameAlbum(ctx context.Context, request RenameAlbumRequestObject) (RenameAlbumResponseObject, error) {
	return RenameAlbum204Response{}, handlers.Albums.Rename(ctx, getCaller(ctx).UserID, request.AlbumID, request.Body.Name)
}

func (handlers *handlers) DeleteAlbum(ctx context.Context, request DeleteAlbumRequestObject) (DeleteAlbumResponseObject, error) {
	return DeleteAlbum204Response{}, handlers.Albums.Delete(ctx, getCaller(ctx).UserID, request.AlbumID)
}

func (handlers *handlers) AddAlbumPhotos(ctx context.Context, request AddAlbumPhotosRequestObject) (AddAlbumPhotosResponseObject, error) {
	return AddAlbumPhotos204Response{}, handlers.Albums.AddPhotos(ctx, getCaller(ctx).UserID, request.AlbumID, *request.Body)
}

func (handlers *handlers) SetPhotoCaption(ctx context.Context, request SetPhotoCaptionRequestObject) (SetPhotoCaptionResponseObject, error) {
	return SetPhotoCaption204Response{}, handlers.Albums.SetCaption(ctx, getCaller(ctx).UserID, request.PhotoID, request.Body.Caption)
}

func (handlers *handlers) DeleteAlbumPhoto(ctx context.Context, request DeleteAlbumPhotoRequestObject) (DeleteAlbumPhotoResponseObject, error) {
	return DeleteAlbumPhoto204Response{}, handlers.Albums.DeletePhoto(ctx, getCaller(ctx).UserID, request.PhotoID)
}
