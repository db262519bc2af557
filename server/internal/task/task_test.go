package task_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func indexTasks(tasks []api.Task) map[string]api.Task {
	tasksByID := map[string]api.Task{}
	for _, entry := range tasks {
		tasksByID[entry.ID] = entry
	}
	return tasksByID
}

// applyChanges updates list as the app does.
func applyChanges(list *api.TaskList, changes []api.UserChange) {
	for _, change := range changes {
		list.UserSeq = change.Seq
		if change.Type == api.UserChangeTypeTaskUpdate {
			list.Tasks = append(slices.DeleteFunc(list.Tasks, func(entry api.Task) bool { return entry.Message.ID == change.EntityID }), change.Tasks...)
		}
	}
}

func TestCachedTasksPlusChangesEqualAFreshFetch(t *testing.T) {
	crew := apptest.StartCrew(t)
	pim, lek, mali, roomPath := crew.Pim, crew.Lek, crew.Mali, "/rooms/"+crew.RoomID
	var handoverID, approvalID string
	writes := []func(){
		func() { handoverID = mali.HandOver(crew.RoomID, "Strip formwork", lek) },
		func() { approvalID = lek.RequestApproval(crew.RoomID, "Overtime", pim, mali) },
		func() { pim.Request(http.MethodPut, "/messages/"+handoverID+"/important", nil).RequireOK() },
		func() {
			lek.Request(http.MethodPut, "/messages/"+handoverID+"/confirmation", api.ConfirmRequest{}).RequireOK()
		},
		func() {
			mali.PostStep(handoverID, api.HandoverStepRequest{Action: api.HandoverActionReassign, AssigneeID: pim.ID}).RequireOK()
		},
		func() { pim.PostDecision(approvalID, api.DecisionApproved).RequireOK() },
		func() { lek.LeaveRoom(crew.RoomID) },
		func() {
			pim.Request(http.MethodPost, roomPath+"/members", api.AddMembersRequest{MemberIDs: apptest.ListIDs(lek)}).RequireOK()
		},
		func() { mali.Request(http.MethodPut, "/messages/"+approvalID+"/hidden", nil).RequireOK() },
		func() { mali.Request(http.MethodDelete, "/messages/"+handoverID, nil).RequireOK() },
		func() { pim.HandOver(pim.CreateDirectRoom(lek), "Order cement", lek) },
		func() { lek.Block(pim) },
		func() { lek.Request(http.MethodDelete, "/blocks/"+pim.ID, nil).RequireOK() },
		func() { handoverID = mali.HandOver(crew.RoomID, "Pump", lek) },
		func() {
			lek.PostStep(handoverID, api.HandoverStepRequest{Action: api.HandoverActionDecline, Note: "Sick"}).RequireOK()
		},
		func() { mali.LeaveRoom(crew.RoomID) },
		func() { pim.LeaveRoom(crew.RoomID) },
		func() {
			lek.Request(http.MethodPost, roomPath+"/members", api.AddMembersRequest{MemberIDs: apptest.ListIDs(mali)}).RequireOK()
		},
	}
	caches := map[*apptest.Client]*api.TaskList{pim: {}, lek: {}, mali: {}}

	for index, write := range writes {
		write()

		for client, cache := range caches {
			applyChanges(cache, client.ListUserChanges(cache.UserSeq))
			require.Equal(t, indexTasks(client.ListTasks()), indexTasks(cache.Tasks), "after write %d", index)
		}
	}
}

func TestAMemberWhoIsNotInvolvedGetsNoChange(t *testing.T) {
	crew := apptest.StartCrew(t)
	userSeq := apptest.Fetch[api.TaskList](crew.Mali, "/tasks").UserSeq

	crew.Lek.PostDecision(crew.Pim.RequestApproval(crew.RoomID, "Overtime", crew.Lek), api.DecisionApproved).RequireOK()

	require.Empty(t, crew.Mali.ListUserChanges(userSeq))
}

func TestAnOverdueTaskPrecedesNewerOnes(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/handovers", api.CreateHandoverRequest{
		ClientMessageID: "1", Title: "Strip formwork", AssigneeID: crew.Lek.ID, DueAt: new(crew.Clock.Now().Add(time.Minute)),
	}).RequireOK()
	crew.Clock.Advance(time.Hour)
	crew.Lek.RequestApproval(crew.Lek.CreateDirectRoom(crew.Mali), "Overtime", crew.Mali)

	tasks := crew.Lek.ListTasks()

	require.Equal(t, []api.TaskType{api.TaskTypeHandover, api.TaskTypeApproval}, []api.TaskType{tasks[0].Type, tasks[1].Type})
	require.Equal(t, []api.TaskGroup{api.TaskGroupForMe, api.TaskGroupWaiting}, []api.TaskGroup{tasks[0].Group, tasks[1].Group})
}

// Each room has one open task and one closed approval.
func BenchmarkTasksIn100Rooms(b *testing.B) {
	crew := apptest.StartCrew(b)
	for index := range 100 {
		roomID := crew.Pim.CreateGroup(crew.Lek, crew.Mali)
		crew.Lek.PostDecision(crew.Mali.RequestApproval(roomID, "Props", crew.Lek), api.DecisionApproved).RequireOK()
		switch index % 3 {
		case 0:
			crew.Pim.HandOver(roomID, "Strip formwork", crew.Lek)
		case 1:
			crew.Lek.RequestApproval(roomID, "Overtime", crew.Pim, crew.Mali)
		default:
			crew.Pim.SendMessage(roomID, api.SendMessageRequest{Text: "Crane lift at 14:00", Important: true})
		}
	}
	require.Len(b, crew.Lek.ListTasks(), 100)
	apptest.ReportMedian(b, func() { crew.Lek.Request(http.MethodGet, "/tasks", nil).RequireOK() })
}
