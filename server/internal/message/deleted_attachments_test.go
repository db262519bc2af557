package message_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

// deleteForAttachmentIDs deletes Pim's message and returns the attachments that its change names.
func deleteForAttachmentIDs(crew apptest.Crew, messageID string) []string {
	crew.Pim.Request(http.MethodDelete, "/messages/"+messageID, nil).RequireOK()
	changes := crew.Mali.ListRoomChanges(crew.RoomID)
	index := slices.IndexFunc(changes, func(change api.RoomChange) bool { return change.Type == api.RoomChangeTypeMessageDelete })
	return changes[index].DeletedAttachmentIDs
}

func TestADeletionNamesTheMessagesAttachments(t *testing.T) {
	crew := apptest.StartCrew(t)
	expectedIDs := []string{crew.Pim.UploadImage(1), crew.Pim.UploadImage(2)}
	sent := crew.Pim.SendAttachments(crew.RoomID, expectedIDs...)

	require.ElementsMatch(t, expectedIDs, deleteForAttachmentIDs(crew, sent.ID))
}

func TestADeletionNamesThePhotosOfHandoverSteps(t *testing.T) {
	crew := apptest.StartCrew(t)
	messageID, expectedIDs := crew.Pim.HandOver(crew.RoomID, "Pump", crew.Lek), []string{crew.Lek.UploadImage(1)}
	crew.Lek.PostStep(messageID, api.HandoverStepRequest{Action: api.HandoverActionAccept}).RequireOK()
	crew.Lek.PostStep(messageID, api.HandoverStepRequest{Action: api.HandoverActionComplete, AttachmentIDs: expectedIDs}).RequireOK()

	require.Equal(t, expectedIDs, deleteForAttachmentIDs(crew, messageID))
}
