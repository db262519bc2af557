package httpapi

import "context"

func (handlers *handlers) ListMembers(ctx context.Context, request ListMembersRequestObject) (ListMembersResponseObject, error) {
	list, err := handlers.Timeline.ListMembers(ctx, getCaller(ctx).UserID, request.RoomID)
	return ListMembers200JSONResponse(list), err
}

func (handlers *handlers) AddMembers(ctx context.Context, request AddMembersRequestObject) (AddMembersResponseObject, error) {
	err := handlers.Rooms.AddMembers(ctx, getCaller(ctx).UserID, request.RoomID, request.Body.MemberIDs)
	return AddMembers204Response{}, err
}

func (handlers *handlers) SetMemberRole(ctx context.Context, request SetMemberRoleRequestObject) (SetMemberRoleResponseObject, error) {
	err := handlers.Rooms.SetMemberRole(ctx, getCaller(ctx).UserID, request.RoomID, request.UserID, request.Body.Role)
	return SetMemberRole204Response{}, err
}

func (handlers *handlers) RemoveMember(ctx context.Context, request RemoveMemberRequestObject) (RemoveMemberResponseObject, error) {
	err := handlers.Rooms.RemoveMember(ctx, getCaller(ctx).UserID, request.RoomID, request.UserID)
	return RemoveMember204Response{}, err
}
