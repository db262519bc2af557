package approval_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func decide(client *apptest.Client, messageID string, decision api.Decision) *api.Approval {
	return apptest.Decode[api.Message](client.PostDecision(messageID, decision)).Approval
}

// startRequest returns a crew in which Pim has asked Lek and Mali.
func startRequest(t *testing.T) (crew apptest.Crew, messageID string) {
	crew = apptest.StartCrew(t)
	return crew, crew.Pim.RequestApproval(crew.RoomID, "Overtime", crew.Lek, crew.Mali)
}

func TestARequestIsApprovedWhenAllHaveApproved(t *testing.T) {
	crew, messageID := startRequest(t)
	firstTime := crew.Clock.Now()
	require.Equal(t, api.ApprovalStatePending, decide(crew.Mali, messageID, api.DecisionApproved).State)
	crew.Clock.Advance(time.Minute)

	card := decide(crew.Lek, messageID, api.DecisionApproved)

	require.Equal(t, api.ApprovalStateApproved, card.State)
	require.Equal(t, []api.ApprovalDecision{
		{UserID: crew.Mali.ID, Decision: api.DecisionApproved, At: firstTime},
		{UserID: crew.Lek.ID, Decision: api.DecisionApproved, At: crew.Clock.Now()},
	}, card.Decisions)
}

func TestSimultaneousApprovalsGiveOneOutcome(t *testing.T) {
	crew, messageID := startRequest(t)
	var approvers sync.WaitGroup

	for _, approver := range []*apptest.Client{crew.Lek, crew.Mali, crew.Lek, crew.Mali} {
		approvers.Go(func() { assert.Equal(t, http.StatusOK, approver.PostDecision(messageID, api.DecisionApproved).Status) })
	}
	approvers.Wait()

	require.Len(t, crew.Pim.ListRecords(crew.RoomID)[0].Approval.Decisions, 2)
	pushes := crew.ListPushes(crew.Pim, api.NotificationKindTask)
	require.Len(t, pushes, 1)
	require.Equal(t, "Approved: Overtime", pushes[0].Body)
}

func TestARepeatedDecisionChangesNothing(t *testing.T) {
	crew, messageID := startRequest(t)
	expected := decide(crew.Lek, messageID, api.DecisionRejected)
	crew.Clock.Advance(time.Minute)

	require.Equal(t, expected, decide(crew.Lek, messageID, api.DecisionRejected))
}

func TestADecisionCannotBeReversed(t *testing.T) {
	crew, messageID := startRequest(t)
	decide(crew.Lek, messageID, api.DecisionApproved)

	crew.Lek.PostDecision(messageID, api.DecisionRejected).RequireError(http.StatusConflict, api.ErrorCodeDecisionFinal)
}

func TestARejectionClosesTheRequest(t *testing.T) {
	crew, messageID := startRequest(t)

	decide(crew.Lek, messageID, api.DecisionRejected)

	crew.Mali.PostDecision(messageID, api.DecisionApproved).RequireError(http.StatusConflict, api.ErrorCodeApprovalClosed)
	crew.Pim.Request(http.MethodPut, "/approvals/"+messageID+"/withdrawal", nil).RequireError(http.StatusConflict, api.ErrorCodeApprovalClosed)
}

func TestOnlyAnApproverDecides(t *testing.T) {
	crew, messageID := startRequest(t)

	crew.Pim.PostDecision(messageID, api.DecisionApproved).RequireError(http.StatusForbidden, api.ErrorCodeApproverRequired)
}

func TestOnlyTheRequesterWithdraws(t *testing.T) {
	crew, messageID := startRequest(t)
	path := "/approvals/" + messageID + "/withdrawal"

	crew.Lek.Request(http.MethodPut, path, nil).RequireError(http.StatusForbidden, api.ErrorCodeSenderRequired)
	require.Equal(t, api.ApprovalStateWithdrawn, apptest.Decode[api.Message](crew.Pim.Request(http.MethodPut, path, nil)).Approval.State)
}

func TestTheRequesterCannotBeAnApprover(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := api.CreateApprovalRequest{ClientMessageID: "1", Subject: "Overtime", ApproverIDs: apptest.ListIDs(crew.Pim)}

	crew.Pim.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/approvals", request).RequireError(http.StatusBadRequest, api.ErrorCodeUserIsSelf)
}

func TestARequestIsCancelledWhenAnUndecidedApproverLeaves(t *testing.T) {
	crew, _ := startRequest(t)

	crew.Lek.LeaveRoom(crew.RoomID)

	require.Equal(t, api.RecordStateCancelled, crew.Pim.ListRecords(crew.RoomID)[0].State)
}

func TestOnlyADecidedRequestOutlivesItsMessage(t *testing.T) {
	crew, decidedID := startRequest(t)
	decide(crew.Lek, decidedID, api.DecisionApproved)

	for _, messageID := range []string{decidedID, crew.Pim.RequestApproval(crew.RoomID, "Props", crew.Lek)} {
		crew.Pim.Request(http.MethodDelete, "/messages/"+messageID, nil).RequireOK()
	}

	records := crew.Mali.ListRecords(crew.RoomID)
	require.Len(t, records, 1)
	require.Nil(t, records[0].Message)
	require.Equal(t, "Overtime", records[0].Approval.Subject)
	require.Equal(t, api.RecordStateWithdrawn, records[0].State)
}
