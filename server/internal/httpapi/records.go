package httpapi

import (
	"bytes"
	"context"
)

func (handlers *handlers) ListRecords(ctx context.Context, request ListRecordsRequestObject) (ListRecordsResponseObject, error) {
	page, err := handlers.Timeline.ListRecords(ctx, getCaller(ctx).UserID, request.RoomID, request.Params)
	return ListRecords200JSONResponse(page), err
}

func (handlers *handlers) ExportRecords(ctx context.Context, request ExportRecordsRequestObject) (ExportRecordsResponseObject, error) {
	content, err := handlers.Timeline.ExportRecords(ctx, getCaller(ctx).UserID, request.RoomID, request.Params)
	return ExportRecords200TextCsvResponse{Body: bytes.NewReader(content)}, err
}
