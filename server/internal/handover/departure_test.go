package handover_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func declineAfterSenderLeft(crew apptest.Crew) string {
	messageID := crew.Mali.HandOver(crew.RoomID, "Pump", crew.Lek)
	crew.Mali.LeaveRoom(crew.RoomID)
	crew.Lek.PostStep(messageID, api.HandoverStepRequest{Action: api.HandoverActionDecline, Note: "Sick"}).RequireOK()
	return messageID
}

func TestAnAdminCanReassignTheHandoverOfASenderWhoLeft(t *testing.T) {
	crew := apptest.StartCrew(t)
	messageID := declineAfterSenderLeft(crew)

	crew.Pim.PostStep(messageID, api.HandoverStepRequest{Action: api.HandoverActionReassign, AssigneeID: crew.Lek.ID}).RequireOK()

	require.Len(t, crew.Lek.ListTasks(), 1)
}

func TestAMemberCannotCancelTheHandoverOfASenderWhoLeft(t *testing.T) {
	crew := apptest.StartCrew(t)

	response := crew.Lek.PostStep(declineAfterSenderLeft(crew), api.HandoverStepRequest{Action: api.HandoverActionCancel})

	response.RequireError(http.StatusForbidden, api.ErrorCodeSenderRequired)
}

func TestAnAdminIsToldOfADeclineWhenTheSenderHasLeft(t *testing.T) {
	crew := apptest.StartCrew(t)

	declineAfterSenderLeft(crew)

	require.Len(t, crew.Pim.ListTasks(), 1)
	require.Len(t, crew.ListPushes(crew.Pim, api.NotificationKindTask), 1)
}

func TestAHandoverCannotBeReassignedToADeletedPeer(t *testing.T) {
	crew := apptest.StartCrew(t)
	messageID := crew.Pim.HandOver(crew.Pim.CreateDirectRoom(crew.Lek), "Pump", crew.Lek)
	crew.DeleteAccount(crew.Lek)

	response := crew.Pim.PostStep(messageID, api.HandoverStepRequest{Action: api.HandoverActionReassign, AssigneeID: crew.Lek.ID})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeMemberRequired)
}
