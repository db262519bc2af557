package handover_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/realtime/sockettest"
)

var (
	acceptStep   = api.HandoverStepRequest{Action: api.HandoverActionAccept}
	declineStep  = api.HandoverStepRequest{Action: api.HandoverActionDecline, Note: "On leave"}
	completeStep = api.HandoverStepRequest{Action: api.HandoverActionComplete}
	cancelStep   = api.HandoverStepRequest{Action: api.HandoverActionCancel}
)

func takeStep(client *apptest.Client, messageID string, request api.HandoverStepRequest) *api.Handover {
	return apptest.Decode[api.Message](client.PostStep(messageID, request)).Handover
}

func TestEachRoleCanTakeExactlyTheActionsOfItsState(t *testing.T) {
	crew := apptest.StartCrew(t)
	cases := []struct {
		setupSteps []api.HandoverStepRequest
		expected   []string
	}{
		{nil, []string{"Lek accept", "Lek decline", "Mali reassign", "Mali cancel"}},
		{[]api.HandoverStepRequest{acceptStep}, []string{"Lek complete", "Lek decline", "Mali reassign", "Mali cancel"}},
		{[]api.HandoverStepRequest{declineStep}, []string{"Mali reassign", "Mali cancel"}},
		{[]api.HandoverStepRequest{acceptStep, completeStep}, nil},
		{[]api.HandoverStepRequest{cancelStep}, nil},
	}
	reassignStep := api.HandoverStepRequest{Action: api.HandoverActionReassign, AssigneeID: crew.Lek.ID}
	for _, testCase := range cases {
		createCard := func() string {
			messageID := crew.Mali.HandOver(crew.RoomID, "Strip formwork", crew.Lek)
			for _, step := range testCase.setupSteps {
				actor := crew.Lek
				if step.Action == api.HandoverActionCancel {
					actor = crew.Mali
				}
				takeStep(actor, messageID, step)
			}
			return messageID
		}
		messageID := createCard()
		var allowed []string

		for name, client := range map[string]*apptest.Client{"Pim": crew.Pim, "Lek": crew.Lek, "Mali": crew.Mali} {
			for _, step := range []api.HandoverStepRequest{acceptStep, declineStep, completeStep, reassignStep, cancelStep} {
				status := client.PostStep(messageID, step).Status
				require.Contains(t, []int{http.StatusOK, http.StatusForbidden, http.StatusConflict}, status)
				if status == http.StatusOK {
					allowed, messageID = append(allowed, name+" "+string(step.Action)), createCard()
				}
			}
		}

		require.ElementsMatch(t, testCase.expected, allowed)
	}
}

func TestTheCardListsTheActionsOfEachRole(t *testing.T) {
	crew := apptest.StartCrew(t)

	card := takeStep(crew.Lek, crew.Pim.HandOver(crew.RoomID, "Strip formwork", crew.Lek), acceptStep)

	require.Equal(t, []api.HandoverAction{api.HandoverActionComplete, api.HandoverActionDecline}, card.AssigneeActions)
	require.Equal(t, []api.HandoverAction{api.HandoverActionReassign, api.HandoverActionCancel}, card.SenderActions)
}

func TestAStepReplayedAfterLaterStepsChangesNothing(t *testing.T) {
	crew := apptest.StartCrew(t)
	messageID := crew.Pim.HandOver(crew.RoomID, "Strip formwork", crew.Lek)
	queuedStep := api.HandoverStepRequest{ClientStepID: "queued", Action: api.HandoverActionAccept}
	takeStep(crew.Lek, messageID, queuedStep)
	expected := takeStep(crew.Lek, messageID, completeStep)

	require.Equal(t, expected, takeStep(crew.Lek, messageID, queuedStep))
}

func TestARepeatedHandoverIsStoredAndPushedOnce(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := api.CreateHandoverRequest{
		ClientMessageID: "queued", Title: "Strip formwork", AssigneeID: crew.Lek.ID, AttachmentIDs: []string{crew.Pim.UploadImage(1)},
	}
	first := apptest.Decode[api.Message](crew.Pim.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/handovers", request))

	second := apptest.Decode[api.Message](crew.Pim.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/handovers", request))

	require.Equal(t, first, second)
	require.Len(t, second.Attachments, 1)
	pushes := crew.ListPushes(crew.Lek, api.NotificationKindTask)
	require.Len(t, pushes, 1)
	require.Equal(t, "Pim handed you a job: Strip formwork", pushes[0].Body)
}

func TestAQueuedStepKeepsItsTapTimeAndPhotos(t *testing.T) {
	crew := apptest.StartCrew(t)
	messageID := crew.Pim.HandOver(crew.RoomID, "Strip formwork", crew.Lek)
	takeStep(crew.Lek, messageID, acceptStep)
	tapTime := crew.Clock.Now().Add(time.Minute)
	crew.Clock.Advance(time.Hour)

	card := takeStep(crew.Lek, messageID, api.HandoverStepRequest{
		Action: api.HandoverActionComplete, TappedAt: &tapTime, AttachmentIDs: []string{crew.Lek.UploadImage(1)},
	})

	require.Equal(t, tapTime, card.Steps[2].At)
	require.Equal(t, crew.Clock.Now(), card.Steps[2].ReceivedAt)
	crew.Mali.Download(card.Steps[2].Photos[0].ID).RequireOK()
}

func TestDecliningNeedsAReason(t *testing.T) {
	crew := apptest.StartCrew(t)

	response := crew.Lek.PostStep(crew.Pim.HandOver(crew.RoomID, "Strip formwork", crew.Lek), api.HandoverStepRequest{Action: api.HandoverActionDecline})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeRequired)
}

func TestAnOutsiderCannotBeTheAssignee(t *testing.T) {
	crew := apptest.StartCrew(t)
	request := api.HandoverStepRequest{Action: api.HandoverActionReassign, AssigneeID: crew.CreateUser("Outsider").ID}

	response := crew.Pim.PostStep(crew.Pim.HandOver(crew.RoomID, "Strip formwork", crew.Lek), request)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeMemberRequired)
}

func TestTheHandoverReturnsToItsSenderWhenTheAssigneeLeaves(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.HandOver(crew.RoomID, "Strip formwork", crew.Lek)

	crew.Lek.LeaveRoom(crew.RoomID)

	tasks := crew.Pim.ListTasks()
	require.Equal(t, api.TaskGroupForMe, tasks[0].Group)
	require.Equal(t, api.HandoverStateDeclined, tasks[0].Handover.State)
}

func TestAStepIsEmittedToOtherMembers(t *testing.T) {
	crew := apptest.StartCrew(t)
	socket := sockettest.Dial(t, crew.URL, crew.Mali.Token)

	takeStep(crew.Lek, crew.Pim.HandOver(crew.RoomID, "Strip formwork", crew.Lek), acceptStep)

	socket.WaitForEvent("handover:update")
}

func TestADueTimeBeyondYear9999InUTCIsRefused(t *testing.T) {
	crew := apptest.StartCrew(t)
	dueAt := time.Date(9999, time.December, 31, 23, 59, 59, 0, time.FixedZone("", -7*60*60))
	request := api.CreateHandoverRequest{ClientMessageID: "1", Title: "Pump", AssigneeID: crew.Lek.ID, DueAt: &dueAt}

	response := crew.Mali.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/handovers", request)

	response.RequireError(http.StatusBadRequest, api.ErrorCodeInvalidValue)
}
