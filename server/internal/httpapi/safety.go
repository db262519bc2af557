package httpapi

import "context"

func (handlers *handlers) ListBlocks(ctx context.Context, _ ListBlocksRequestObject) (ListBlocksResponseObject, error) {
	list, err := handlers.Blocks.List(ctx, getCaller(ctx).UserID)
	return ListBlocks200JSONResponse(list), err
}

func (handlers *handlers) BlockUser(ctx context.Context, request BlockUserRequestObject) (BlockUserResponseObject, error) {
	profile, err := handlers.Blocks.Add(ctx, getCaller(ctx).UserID, request.UserID)
	return BlockUser200JSONResponse{ProfileJSONResponse(profile)}, err
}

func (handlers *handlers) UnblockUser(ctx context.Context, request UnblockUserRequestObject) (UnblockUserResponseObject, error) {
	return UnblockUser204Response{}, handlers.Blocks.Remove(ctx, getCaller(ctx).UserID, request.UserID)
}

func (handlers *handlers) CreateReport(ctx context.Context, request CreateReportRequestObject) (CreateReportResponseObject, error) {
	return CreateReport204Response{}, handlers.Reports.Create(ctx, getCaller(ctx).UserID, *request.Body)
}
