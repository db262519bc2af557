package httpapi

import "context"

func (handlers *handlers) CreateDesktopLink(ctx context.Context, request CreateDesktopLinkRequestObject) (CreateDesktopLinkResponseObject, error) {
	created, err := handlers.Accounts.CreateDesktopLink(ctx, getClientAddress(ctx), request.Body.DeviceName)
	return CreateDesktopLink200JSONResponse(created), err
}

func (handlers *handlers) PreviewDesktopLink(ctx context.Context, request PreviewDesktopLinkRequestObject) (PreviewDesktopLinkResponseObject, error) {
	preview, err := handlers.Accounts.PreviewDesktopLink(ctx, request.Body.Token)
	return PreviewDesktopLink200JSONResponse(preview), err
}

func (handlers *handlers) ApproveDesktopLink(ctx context.Context, request ApproveDesktopLinkRequestObject) (ApproveDesktopLinkResponseObject, error) {
	return ApproveDesktopLink204Response{}, handlers.Accounts.ApproveDesktopLink(ctx, getCaller(ctx), request.Body.Token)
}

func (handlers *handlers) CollectDesktopSession(ctx context.Context, request CollectDesktopSessionRequestObject) (CollectDesktopSessionResponseObject, error) {
	status, err := handlers.Accounts.CollectDesktopSession(ctx, *request.Body)
	return CollectDesktopSession200JSONResponse(status), err
}
