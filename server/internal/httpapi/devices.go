package httpapi

import "context"

func (handlers *handlers) ListDevices(ctx context.Context, _ ListDevicesRequestObject) (ListDevicesResponseObject, error) {
	devices, err := handlers.Accounts.ListDevices(ctx, getCaller(ctx))
	return ListDevices200JSONResponse{Devices: devices}, err
}

func (handlers *handlers) RevokeDevice(ctx context.Context, request RevokeDeviceRequestObject) (RevokeDeviceResponseObject, error) {
	return RevokeDevice204Response{}, handlers.Accounts.RevokeDevice(ctx, getCaller(ctx).UserID, request.DeviceID)
}

func (handlers *handlers) SetPushToken(ctx context.Context, request SetPushTokenRequestObject) (SetPushTokenResponseObject, error) {
	return SetPushToken204Response{}, handlers.Pushes.Register(ctx, getCaller(ctx).DeviceID, request.Body.Token)
}
