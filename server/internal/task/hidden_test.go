package task_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func TestAHiddenApprovalStaysInTheApproversTasksUntilDecided(t *testing.T) {
	crew := apptest.StartCrew(t)
	messageID := crew.Lek.RequestApproval(crew.RoomID, "Pour", crew.Pim)

	crew.Pim.HideMessage(messageID)

	require.Len(t, crew.Pim.ListTasks(), 1)
	crew.Pim.PostDecision(messageID, api.DecisionApproved).RequireOK()
	require.Empty(t, crew.Pim.ListTasks())
}

func TestHidingEndsAWaitingTask(t *testing.T) {
	crew := apptest.StartCrew(t)

	crew.Lek.HideMessage(crew.Lek.RequestApproval(crew.RoomID, "Pour", crew.Pim))

	require.Empty(t, crew.Lek.ListTasks())
}

func TestACardThatABlockWithheldGivesNoTaskAfterUnblocking(t *testing.T) {
	crew := apptest.StartCrew(t)
	roomID := crew.Pim.CreateDirectRoom(crew.Lek)
	crew.Pim.Block(crew.Lek)
	crew.Lek.HandOver(roomID, "Pump", crew.Pim)

	crew.Pim.Request(http.MethodDelete, "/blocks/"+crew.Lek.ID, nil).RequireOK()

	require.Empty(t, crew.Pim.ListTasks())
}
