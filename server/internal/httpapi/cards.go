package httpapi

import "context"

func (handlers *handlers) CreateHandover(ctx context.Context, request CreateHandoverRequestObject) (CreateHandoverResponseObject, error) {
	messageID, err := handlers.Handovers.Create(ctx, getCaller(ctx).UserID, request.RoomID, *request.Body)
	response, err := handlers.loadWrittenMessage(ctx, messageID, err)
	return CreateHandover200JSONResponse{response}, err
}

func (handlers *handlers) AddHandoverStep(ctx context.Context, request AddHandoverStepRequestObject) (AddHandoverStepResponseObject, error) {
	err := handlers.Handovers.AddStep(ctx, getCaller(ctx).UserID, request.MessageID, *request.Body)
	response, err := handlers.loadWrittenMessage(ctx, request.MessageID, err)
	return AddHandoverStep200JSONResponse{response}, err
}

func (handlers *handlers) CreateApproval(ctx context.Context, request CreateApprovalRequestObject) (CreateApprovalResponseObject, error) {
	messageID, err := handlers.Approvals.Create(ctx, getCaller(ctx).UserID, request.RoomID, *request.Body)
	response, err := handlers.loadWrittenMessage(ctx, messageID, err)
	return CreateApproval200JSONResponse{response}, err
}

func (handlers *handlers) DecideApproval(ctx context.Context, request DecideApprovalRequestObject) (DecideApprovalResponseObject, error) {
	err := handlers.Approvals.Decide(ctx, getCaller(ctx).UserID, request.MessageID, *request.Body)
	response, err := handlers.loadWrittenMessage(ctx, request.MessageID, err)
	return DecideApproval200JSONResponse{response}, err
}

func (handlers *handlers) WithdrawApproval(ctx context.Context, request WithdrawApprovalRequestObject) (WithdrawApprovalResponseObject, error) {
	err := handlers.Approvals.Withdraw(ctx, getCaller(ctx).UserID, request.MessageID)
	response, err := handlers.loadWrittenMessage(ctx, request.MessageID, err)
	return WithdrawApproval200JSONResponse{response}, err
}

func (handlers *handlers) ListTasks(ctx context.Context, _ ListTasksRequestObject) (ListTasksResponseObject, error) {
	list, err := handlers.Timeline.ListTasks(ctx, getCaller(ctx).UserID, handlers.Clock.Now())
	return ListTasks200JSONResponse(list), err
}
