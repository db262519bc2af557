package httpapi

import "context"

func (handlers *handlers) GetMe(ctx context.Context, _ GetMeRequestObject) (GetMeResponseObject, error) {
	user, err := handlers.Accounts.GetUser(ctx, getCaller(ctx).UserID)
	return GetMe200JSONResponse{UserJSONResponse(user)}, err
}

func (handlers *handlers) UpdateMe(ctx context.Context, request UpdateMeRequestObject) (UpdateMeResponseObject, error) {
	user, err := handlers.Accounts.UpdateUser(ctx, getCaller(ctx).UserID, *request.Body)
	return UpdateMe200JSONResponse{UserJSONResponse(user)}, err
}
