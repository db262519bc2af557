package model

// ClientRequest records that a request has been applied, so that its replay changes nothing.
type ClientRequest struct {
	UserID          string
	ClientRequestID string
	EntityID        string
}
