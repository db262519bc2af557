package httpapi

import "context"

func (handlers *handlers) SignUp(ctx context.Context, request SignUpRequestObject) (SignUpResponseObject, error) {
	session, err := handlers.Accounts.SignUp(ctx, getClientAddress(ctx), *request.Body)
	return SignUp200JSONResponse{SessionJSONResponse(session)}, err
}

func (handlers *handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	session, err := handlers.Accounts.SignIn(ctx, getClientAddress(ctx), *request.Body)
	return SignIn200JSONResponse{SessionJSONResponse(session)}, err
}

func (handlers *handlers) SignOut(ctx context.Context, _ SignOutRequestObject) (SignOutResponseObject, error) {
	caller := getCaller(ctx)
	return SignOut204Response{}, handlers.Accounts.RevokeDevice(ctx, caller.UserID, caller.DeviceID)
}

func (handlers *handlers) VerifyEmail(ctx context.Context, request VerifyEmailRequestObject) (VerifyEmailResponseObject, error) {
	return VerifyEmail204Response{}, handlers.Accounts.VerifyEmail(ctx, request.Body.Token)
}

func (handlers *handlers) ResendVerification(ctx context.Context, _ ResendVerificationRequestObject) (ResendVerificationResponseObject, error) {
	return ResendVerification204Response{}, handlers.Accounts.ResendVerification(ctx, getCaller(ctx).UserID)
}

func (handlers *handlers) StartPhoneLink(ctx context.Context, request StartPhoneLinkRequestObject) (StartPhoneLinkResponseObject, error) {
	number, err := handlers.Accounts.StartPhoneLink(ctx, getCaller(ctx).UserID, request.Body.Phone)
	return StartPhoneLink200JSONResponse{Phone: number}, err
}

func (handlers *handlers) ConfirmPhoneLink(ctx context.Context, request ConfirmPhoneLinkRequestObject) (ConfirmPhoneLinkResponseObject, error) {
	user, err := handlers.Accounts.ConfirmPhoneLink(ctx, getCaller(ctx).UserID, request.Body.Code)
	return ConfirmPhoneLink200JSONResponse{UserJSONResponse(user)}, err
}

func (handlers *handlers) StartRecovery(ctx context.Context, request StartRecoveryRequestObject) (StartRecoveryResponseObject, error) {
	return StartRecovery204Response{}, handlers.Accounts.StartRecovery(getClientAddress(ctx), request.Body.Email)
}

func (handlers *handlers) ResetPassword(ctx context.Context, request ResetPasswordRequestObject) (ResetPasswordResponseObject, error) {
	return ResetPassword204Response{}, handlers.Accounts.ResetPassword(ctx, request.Body.Token, request.Body.Password)
}
