package message_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func setReaction(client *apptest.Client, messageID string, reactionType *api.ReactionType) []api.Reaction {
	return apptest.Decode[api.Message](client.Request(http.MethodPut, "/messages/"+messageID+"/reaction", api.ReactionRequest{Type: reactionType})).Reactions
}

func TestReactionReplacesTheUsersPreviousOne(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.RoomID, "Done")
	setReaction(crew.Lek, sent.ID, new(api.ReactionTypeLove))
	setReaction(crew.Mali, sent.ID, new(api.ReactionTypeLike))

	reactions := setReaction(crew.Lek, sent.ID, new(api.ReactionTypeLike))

	require.Equal(t, []api.Reaction{{Type: api.ReactionTypeLike, UserIDs: apptest.ListIDs(crew.Mali, crew.Lek)}}, reactions)
}

func TestRepeatedReactionLogsOneChange(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.RoomID, "Done")

	setReaction(crew.Lek, sent.ID, new(api.ReactionTypeLike))
	setReaction(crew.Lek, sent.ID, new(api.ReactionTypeLike))

	require.Equal(t, sent.Seq+1, crew.Pim.GetRoom(crew.RoomID).Seq)
}

func TestReactionWithoutATypeRemovesIt(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendText(crew.RoomID, "Done")
	setReaction(crew.Lek, sent.ID, new(api.ReactionTypeLike))

	require.Empty(t, setReaction(crew.Lek, sent.ID, nil))
}

func TestAccountPurgeRemovesReactions(t *testing.T) {
	crew := apptest.StartCrew(t)
	sent := crew.Pim.SendAttachments(crew.RoomID, crew.Pim.UploadImage(1))
	setReaction(crew.Lek, sent.ID, new(api.ReactionTypeLike))

	crew.DeleteAccount(crew.Lek)

	require.Equal(t, sent, crew.Pim.GetMessage(crew.RoomID, sent.ID))
}
