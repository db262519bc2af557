package httpapi

import "context"

func (handlers *handlers) GetSummaryStatus(ctx context.Context, request GetSummaryStatusRequestObject) (GetSummaryStatusResponseObject, error) {
	status, err := handlers.Summaries.GetStatus(ctx, getCaller(ctx).UserID, request.RoomID)
	return GetSummaryStatus200JSONResponse(status), err
}

func (handlers *handlers) CreateSummary(ctx context.Context, request CreateSummaryRequestObject) (CreateSummaryResponseObject, error) {
	created, err := handlers.Summaries.Create(ctx, getCaller(ctx).UserID, request.RoomID, *request.Body)
	return CreateSummary200JSONResponse(created), err
}
