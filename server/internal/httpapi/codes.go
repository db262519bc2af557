package httpapi

import (
	"context"

	"nangan.app/server/internal/sharecode"
)

func (handlers *handlers) GetContactCode(ctx context.Context, _ GetContactCodeRequestObject) (GetContactCodeResponseObject, error) {
	code, err := handlers.Contacts.GetCode(ctx, getCaller(ctx).UserID, false)
	return GetContactCode200JSONResponse(sharecode.Present(handlers.PublicURL, sharecode.Contact, code)), err
}

func (handlers *handlers) ResetContactCode(ctx context.Context, _ ResetContactCodeRequestObject) (ResetContactCodeResponseObject, error) {
	code, err := handlers.Contacts.GetCode(ctx, getCaller(ctx).UserID, true)
	return ResetContactCode200JSONResponse(sharecode.Present(handlers.PublicURL, sharecode.Contact, code)), err
}

func (handlers *handlers) LookUpContactCode(ctx context.Context, request LookUpContactCodeRequestObject) (LookUpContactCodeResponseObject, error) {
	profile, err := handlers.Contacts.LookUpCode(ctx, request.Body.Code)
	return LookUpContactCode200JSONResponse{ProfileJSONResponse(profile)}, err
}

func (handlers *handlers) GetInvite(ctx context.Context, request GetInviteRequestObject) (GetInviteResponseObject, error) {
	code, err := handlers.Rooms.GetInviteCode(ctx, getCaller(ctx).UserID, request.RoomID, false)
	return GetInvite200JSONResponse(sharecode.Present(handlers.PublicURL, sharecode.Invite, code)), err
}

func (handlers *handlers) ResetInvite(ctx context.Context, request ResetInviteRequestObject) (ResetInviteResponseObject, error) {
	code, err := handlers.Rooms.GetInviteCode(ctx, getCaller(ctx).UserID, request.RoomID, true)
	return ResetInvite200JSONResponse(sharecode.Present(handlers.PublicURL, sharecode.Invite, code)), err
}

func (handlers *handlers) PreviewInvite(ctx context.Context, request PreviewInviteRequestObject) (PreviewInviteResponseObject, error) {
	preview, err := handlers.Rooms.PreviewInvite(ctx, getCaller(ctx).UserID, request.Body.Code)
	return PreviewInvite200JSONResponse(preview), err
}

func (handlers *handlers) JoinByInvite(ctx context.Context, request JoinByInviteRequestObject) (JoinByInviteResponseObject, error) {
	roomID, err := handlers.Rooms.JoinByInvite(ctx, getCaller(ctx).UserID, request.Body.Code)
	if err != nil {
		return nil, err
	}
	joined, err := handlers.Timeline.GetRoom(ctx, getCaller(ctx).UserID, roomID)
	return JoinByInvite200JSONResponse{RoomJSONResponse(joined)}, err
}
