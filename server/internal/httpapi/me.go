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

func (handlers *handlers) ChangePassword(ctx context.Context, request ChangePasswordRequestObject) (ChangePasswordResponseObject, error) {
	return ChangePassword204Response{}, handlers.Accounts.ChangePassword(ctx, getCaller(ctx), *request.Body)
}

func (handlers *handlers) StartPhoneChange(ctx context.Context, request StartPhoneChangeRequestObject) (StartPhoneChangeResponseObject, error) {
	number, err := handlers.Accounts.StartPhoneChange(ctx, getCaller(ctx).UserID, *request.Body)
	return StartPhoneChange200JSONResponse{Phone: number}, err
}

func (handlers *handlers) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	return DeleteAccount204Response{}, handlers.Deletions.DeleteAccount(ctx, getCaller(ctx).UserID, request.Body.Confirmation)
}
