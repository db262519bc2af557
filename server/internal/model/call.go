package model

import (
	"slices"

	"nangan.app/server/api"
)

// Call is a voice call. Its ID is that of its message.
type Call struct {
	ID        string
	RoomID    string
	State     api.CallState
	Version   int64
	StartedBy string
	// CalleeID is nil in a group.
	CalleeID   *string
	StartedAt  Timestamp
	AnsweredAt *Timestamp
	// EndedAt is nil while the call is live.
	EndedAt *Timestamp
	// Participants is in joining order.
	Participants []CallParticipant `gorm:"serializer:json"`
	AttendeeIDs  []string          `gorm:"serializer:json;column:attendee_ids"`
}

// CallParticipant is the one device with which a user is in a call.
type CallParticipant struct {
	PeerID   string
	UserID   string
	DeviceID string
	IsMuted  bool
	// DisconnectedAt is 0 while the device has a socket.
	DisconnectedAt Timestamp
}

// ListParticipantIDs returns the users who are in the call.
func (call Call) ListParticipantIDs() []string {
	userIDs := make([]string, len(call.Participants))
	for index, participant := range call.Participants {
		userIDs[index] = participant.UserID
	}
	return userIDs
}

// FindDevice returns the index of deviceID in Participants, or -1.
func (call Call) FindDevice(deviceID string) int {
	return slices.IndexFunc(call.Participants, func(participant CallParticipant) bool { return participant.DeviceID == deviceID })
}

// HasUser reports whether any device of userID is in the call.
func (call Call) HasUser(userID string) bool {
	return slices.Contains(call.ListParticipantIDs(), userID)
}

// IsRinging reports whether the call waits for userID to answer.
func (call Call) IsRinging(userID string) bool {
	return call.State == api.CallStateRinging && *call.CalleeID == userID
}

// ToAPI returns the call as every member of its room sees it.
func (call Call) ToAPI() api.Call {
	presented := api.Call{
		ID:             call.ID,
		RoomID:         call.RoomID,
		Kind:           api.RoomTypeGroup,
		State:          call.State,
		StartedBy:      call.StartedBy,
		CalleeID:       call.CalleeID,
		StartedAt:      call.StartedAt.Time(),
		AnsweredAt:     FormatOptionalTime(call.AnsweredAt),
		EndedAt:        FormatOptionalTime(call.EndedAt),
		ParticipantIDs: call.ListParticipantIDs(),
		AttendeeIDs:    append([]string{}, call.AttendeeIDs...),
	}
	if call.CalleeID != nil {
		presented.Kind = api.RoomTypeDirect
	}
	if call.State == api.CallStateEnded {
		presented.DurationSec = new(int(call.EndedAt.Time().Sub(call.AnsweredAt.Time()).Seconds()))
	}
	return presented
}

// ListCallUserIDs returns the users whom call names. call may be nil.
func ListCallUserIDs(call *api.Call) []string {
	if call == nil {
		return nil
	}
	userIDs := append([]string{call.StartedBy}, call.AttendeeIDs...)
	if call.CalleeID != nil {
		userIDs = append(userIDs, *call.CalleeID)
	}
	return userIDs
}
