package httpapi

import "context"

func (handlers *handlers) ListContacts(ctx context.Context, _ ListContactsRequestObject) (ListContactsResponseObject, error) {
	list, err := handlers.Contacts.List(ctx, getCaller(ctx).UserID)
	return ListContacts200JSONResponse(list), err
}

func (handlers *handlers) LookUpContact(ctx context.Context, request LookUpContactRequestObject) (LookUpContactResponseObject, error) {
	profile, err := handlers.Contacts.LookUp(ctx, getCaller(ctx).UserID, request.Body.Phone)
	return LookUpContact200JSONResponse{ProfileJSONResponse(profile)}, err
}

func (handlers *handlers) AddContact(ctx context.Context, request AddContactRequestObject) (AddContactResponseObject, error) {
	profile, err := handlers.Contacts.Add(ctx, getCaller(ctx).UserID, request.UserID)
	return AddContact200JSONResponse{ProfileJSONResponse(profile)}, err
}

func (handlers *handlers) RemoveContact(ctx context.Context, request RemoveContactRequestObject) (RemoveContactResponseObject, error) {
	err := handlers.Contacts.Remove(ctx, getCaller(ctx).UserID, request.UserID)
	return RemoveContact204Response{}, err
}
