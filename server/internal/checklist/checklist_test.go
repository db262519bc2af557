package checklist_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/database"
	"nangan.app/server/internal/model"
)

type fixture struct {
	apptest.Crew
	itemID string
	tick   api.TickRequest
}

func startChecklist(t *testing.T) fixture {
	crew := apptest.StartCrew(t)
	itemID := crew.Pim.AddChecklistItem(crew.RoomID, "Check rebar")
	return fixture{crew, itemID, api.TickRequest{RunID: crew.Pim.GetChecklist(crew.RoomID).RunID, Done: true}}
}

func (crew fixture) getItem() api.ChecklistItem {
	return crew.Pim.GetChecklist(crew.RoomID).Items[0]
}

func TestTwoPeopleTickingOneItemSeeTheSameName(t *testing.T) {
	crew := startChecklist(t)
	var lekResponse, maliResponse apptest.Response
	var members sync.WaitGroup

	members.Go(func() { lekResponse = crew.Lek.PutTick(crew.itemID, crew.tick) })
	members.Go(func() { maliResponse = crew.Mali.PutTick(crew.itemID, crew.tick) })
	members.Wait()

	require.Equal(t, crew.getItem(), apptest.Decode[api.ChecklistItem](lekResponse))
	require.Equal(t, crew.getItem(), apptest.Decode[api.ChecklistItem](maliResponse))
}

func TestATickReplayedAfterAnUntickChangesNothing(t *testing.T) {
	crew := startChecklist(t)
	crew.tick.ClientTickID = "queued"
	crew.Lek.PutTick(crew.itemID, crew.tick).RequireOK()
	crew.Mali.PutTick(crew.itemID, api.TickRequest{RunID: crew.tick.RunID}).RequireOK()

	crew.Lek.PutTick(crew.itemID, crew.tick).RequireOK()

	require.False(t, crew.getItem().Done)
}

func TestAQueuedUntickKeepsSomeoneElsesLaterTick(t *testing.T) {
	crew := startChecklist(t)
	queuedUntick := api.TickRequest{RunID: crew.tick.RunID, TappedAt: new(crew.Clock.Now())}
	crew.Clock.Advance(time.Hour)
	crew.Mali.PutTick(crew.itemID, crew.tick).RequireOK()

	crew.Lek.PutTick(crew.itemID, queuedUntick).RequireOK()

	require.Equal(t, &crew.Mali.ID, crew.getItem().DoneBy)
}

func TestAQueuedTickRecordsTapAndArrival(t *testing.T) {
	crew := startChecklist(t)
	crew.tick.TappedAt = new(crew.Clock.Now())
	crew.Clock.Advance(time.Hour)

	crew.Lek.PutTick(crew.itemID, crew.tick).RequireOK()

	require.Equal(t, crew.tick.TappedAt, crew.getItem().DoneAt)
	require.Equal(t, crew.Clock.Now(), *crew.getItem().ReceivedAt)
}

func TestATickQueuedBeforeAResetIsRefused(t *testing.T) {
	crew := startChecklist(t)
	crew.Pim.ResetChecklist(crew.RoomID, crew.tick.RunID).RequireOK()

	crew.Lek.PutTick(crew.itemID, crew.tick).RequireError(http.StatusConflict, api.ErrorCodeChecklistRunEnded)
}

func TestAResetMovesTheRunAndItsPhotosToTheRecords(t *testing.T) {
	crew := startChecklist(t)
	crew.tick.PhotoID = new(crew.Lek.UploadImage(1))
	crew.Lek.PutTick(crew.itemID, crew.tick).RequireOK()

	crew.Pim.ResetChecklist(crew.RoomID, crew.tick.RunID).RequireOK()

	require.Equal(t, api.ChecklistItem{ID: crew.itemID, Text: "Check rebar"}, crew.getItem())
	record := crew.Mali.ListRecords(crew.RoomID)[0]
	require.Equal(t, api.RecordStateCompleted, record.State)
	crew.Mali.Download(record.ChecklistRun.Items[0].Photo.ID).RequireOK()
}

func TestAMoveKeepsTheOrderOfTheOtherItems(t *testing.T) {
	crew := startChecklist(t)
	secondID, thirdID := crew.Pim.AddChecklistItem(crew.RoomID, "Second"), crew.Pim.AddChecklistItem(crew.RoomID, "Third")

	crew.Pim.Request(http.MethodPut, "/checklist-items/"+crew.itemID+"/position", api.MoveChecklistItemRequest{AfterItemID: secondID}).RequireOK()
	crew.Pim.Request(http.MethodPut, "/checklist-items/"+thirdID+"/position", api.MoveChecklistItemRequest{}).RequireOK()

	changes := crew.Lek.ListRoomChanges(crew.RoomID)
	items := changes[len(changes)-1].Checklist.Items
	require.Equal(t, []string{thirdID, secondID, crew.itemID}, []string{items[0].ID, items[1].ID, items[2].ID})
}

func TestOnlyAdminsChangeTheStructure(t *testing.T) {
	crew := startChecklist(t)
	itemPath, request := "/checklist-items/"+crew.itemID, api.ChecklistItemRequest{Text: "Other"}

	for _, response := range []apptest.Response{
		crew.Lek.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/checklist/items", request),
		crew.Lek.Request(http.MethodPatch, itemPath, request),
		crew.Lek.Request(http.MethodPut, itemPath+"/position", api.MoveChecklistItemRequest{}),
		crew.Lek.Request(http.MethodDelete, itemPath, nil),
		crew.Lek.ResetChecklist(crew.RoomID, crew.tick.RunID),
	} {
		response.RequireError(http.StatusForbidden, api.ErrorCodeAdminRequired)
	}
}

func TestASecondMembersTickKeepsTheFirstPhoto(t *testing.T) {
	crew := apptest.StartCrew(t)
	itemID := crew.Pim.AddChecklistItem(crew.RoomID, "Scaffold")
	firstID, secondID := crew.Lek.UploadImage(2), crew.Mali.UploadImage(3)
	crew.Lek.PutTick(itemID, api.TickRequest{RunID: crew.RoomID, Done: true, PhotoID: &firstID}).RequireOK()

	crew.Mali.PutTick(itemID, api.TickRequest{RunID: crew.RoomID, Done: true, PhotoID: &secondID}).RequireOK()

	require.Equal(t, firstID, crew.Pim.GetChecklist(crew.RoomID).Items[0].Photo.ID)
}

func TestAChecklistHolds500Items(t *testing.T) {
	crew := apptest.StartCrew(t)
	items := make([]model.ChecklistItem, 499)
	for index := range items {
		items[index] = model.ChecklistItem{ID: model.NewID(), RoomID: crew.RoomID, Text: "Bolt", Position: index}
	}
	require.NoError(t, crew.DB.Write(t.Context(), func(tx *database.Tx) error { return tx.Create(items).Error }))
	crew.Pim.AddChecklistItem(crew.RoomID, "Item 500")

	response := crew.Pim.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/checklist/items", api.AddChecklistItemRequest{Text: "Item 501"})

	response.RequireError(http.StatusConflict, api.ErrorCodeChecklistFull)
}
