package apptest

import (
	"bytes"
	"cmp"
	"fmt"
	"image"
	"image/png"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/model"
)

// Fetch requests path and returns its JSON body.
func Fetch[T any](client *Client, path string) T {
	client.t.Helper()
	return Decode[T](client.Request(http.MethodGet, path, nil))
}

// UploadImage uploads a PNG whose content depends on width.
func (client *Client) UploadImage(width int) string {
	var content bytes.Buffer
	require.NoError(client.t, png.Encode(&content, image.NewGray(image.Rect(0, 0, width, 1))))
	return client.Upload("photo.png", content.Bytes()).ID
}

// HandOver posts a handover and returns its message's ID.
func (client *Client) HandOver(roomID, title string, assignee *Client) string {
	request := api.CreateHandoverRequest{ClientMessageID: model.NewID(), Title: title, AssigneeID: assignee.ID}
	return Decode[api.Message](client.Request(http.MethodPost, "/rooms/"+roomID+"/handovers", request)).ID
}

// PostStep sends a handover step, with a new clientStepId unless it has one.
func (client *Client) PostStep(messageID string, request api.HandoverStepRequest) Response {
	request.ClientStepID = cmp.Or(request.ClientStepID, model.NewID())
	return client.Request(http.MethodPost, "/handovers/"+messageID+"/steps", request)
}

// RequestApproval posts an approval request and returns its message's ID.
func (client *Client) RequestApproval(roomID, subject string, approvers ...*Client) string {
	request := api.CreateApprovalRequest{ClientMessageID: model.NewID(), Subject: subject, ApproverIDs: ListIDs(approvers...)}
	return Decode[api.Message](client.Request(http.MethodPost, "/rooms/"+roomID+"/approvals", request)).ID
}

// PostDecision sends a decision without a comment.
func (client *Client) PostDecision(messageID string, decision api.Decision) Response {
	return client.Request(http.MethodPost, "/approvals/"+messageID+"/decisions", api.DecisionRequest{Decision: decision})
}

// AddChecklistItem appends an item and returns its ID.
func (client *Client) AddChecklistItem(roomID, text string) string {
	return Decode[api.ChecklistItem](client.Request(http.MethodPost, "/rooms/"+roomID+"/checklist/items", api.AddChecklistItemRequest{Text: text})).ID
}

// GetChecklist returns the room's checklist.
func (client *Client) GetChecklist(roomID string) api.ChecklistSnapshot {
	return Fetch[api.ChecklistSnapshot](client, "/rooms/"+roomID+"/checklist")
}

// PutTick sends a tick, with a new clientTickId unless it has one.
func (client *Client) PutTick(itemID string, request api.TickRequest) Response {
	request.ClientTickID = cmp.Or(request.ClientTickID, model.NewID())
	return client.Request(http.MethodPut, "/checklist-items/"+itemID+"/tick", request)
}

// ResetChecklist asks to end the run runID.
func (client *Client) ResetChecklist(roomID, runID string) Response {
	return client.Request(http.MethodPost, "/rooms/"+roomID+"/checklist/reset", api.ResetChecklistRequest{RunID: runID})
}

// CreateNote stores a note.
func (client *Client) CreateNote(roomID, title, body string) api.Note {
	return Decode[api.Note](client.Request(http.MethodPost, "/rooms/"+roomID+"/notes", api.CreateNoteRequest{Title: title, Body: body}))
}

// CreateAlbum stores an album and returns its ID.
func (client *Client) CreateAlbum(roomID, name string) string {
	return Decode[api.Album](client.Request(http.MethodPost, "/rooms/"+roomID+"/albums", api.CreateAlbumRequest{Name: name})).ID
}

// AddAlbumPhoto adds an uploaded image and returns the ID of the album's last photo.
func (client *Client) AddAlbumPhoto(albumID, attachmentID, caption string) string {
	request := api.AddAlbumPhotosRequest{Photos: []api.NewAlbumPhoto{{AttachmentID: attachmentID, Caption: caption}}}
	client.Request(http.MethodPost, "/albums/"+albumID+"/photos", request).RequireOK()
	photos := Fetch[api.AlbumDetail](client, "/albums/"+albumID).Photos
	return photos[len(photos)-1].ID
}

// ListRecords returns the first page of the room's records.
func (client *Client) ListRecords(roomID string) []api.WorkRecord {
	return Fetch[api.RecordPage](client, "/rooms/"+roomID+"/records").Records
}

// ListTasks returns client's tasks.
func (client *Client) ListTasks() []api.Task {
	return Fetch[api.TaskList](client, "/tasks").Tasks
}

// ListUserChanges returns the first page of client's own log after afterSeq.
func (client *Client) ListUserChanges(afterSeq int64) []api.UserChange {
	return Fetch[api.UserChangePage](client, fmt.Sprintf("/me/changes?after=%d", afterSeq)).Changes
}

// LeaveRoom takes client out of a group.
func (client *Client) LeaveRoom(roomID string) {
	client.Request(http.MethodDelete, "/rooms/"+roomID+"/members/"+client.ID, nil).RequireOK()
}

// Block blocks other.
func (client *Client) Block(other *Client) {
	client.Request(http.MethodPut, "/blocks/"+other.ID, nil).RequireOK()
}

// ReportMedian runs request b.N times and reports its median duration.
func ReportMedian(b *testing.B, request func()) {
	var durations []time.Duration
	for b.Loop() {
		requestStart := time.Now()
		request()
		durations = append(durations, time.Since(requestStart))
	}
	slices.Sort(durations)
	b.ReportMetric(float64(durations[len(durations)/2].Microseconds())/1000, "median-ms")
}
