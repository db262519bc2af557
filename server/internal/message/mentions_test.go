package message_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func buildMention(text, userID string, start, length int) api.SendMessageRequest {
	return api.SendMessageRequest{Text: text, Mentions: []api.Mention{{UserID: userID, Start: start, Length: length}}}
}

func TestMentionRangeCountsUTF16CodeUnits(t *testing.T) {
	crew := apptest.StartCrew(t)

	sent := crew.Pim.SendMessage(crew.RoomID, buildMention("👷 ดู @Lek", crew.Lek.ID, 6, 4))

	require.Equal(t, []api.Mention{{UserID: crew.Lek.ID, Start: 6, Length: 4}}, sent.Mentions)
}

func TestInvalidMentionRangeIsRefused(t *testing.T) {
	crew := apptest.StartCrew(t)
	rangesByFault := map[string][]api.Mention{
		"past the end":               {{UserID: crew.Lek.ID, Start: 6, Length: 5}},
		"starts in a surrogate pair": {{UserID: crew.Lek.ID, Start: 1, Length: 4}},
		"ends in a surrogate pair":   {{UserID: crew.Lek.ID, Start: 0, Length: 1}},
		"overlapping":                {{UserID: crew.Lek.ID, Start: 6, Length: 4}, {UserID: crew.Mali.ID, Start: 3, Length: 4}},
	}

	for fault, mentions := range rangesByFault {
		t.Log(fault)
		crew.Pim.PostMessage(crew.RoomID, api.SendMessageRequest{Text: "👷 ดู @Lek", Mentions: mentions}).
			RequireError(http.StatusBadRequest, api.ErrorCodeMentionInvalid)
	}
}

func TestMentionOfNonMemberIsDropped(t *testing.T) {
	crew := apptest.StartCrew(t)

	sent := crew.Pim.SendMessage(crew.RoomID, buildMention("@Noi", crew.CreateUser("Noi").ID, 0, 4))

	require.Empty(t, sent.Mentions)
}

func TestHistoryHasTheCurrentNameOfAMentionedUser(t *testing.T) {
	crew := apptest.StartCrew(t)
	crew.Pim.SendMessage(crew.RoomID, buildMention("@Lek", crew.Lek.ID, 0, 4))

	crew.Lek.Request(http.MethodPatch, "/me", api.UpdateMeRequest{DisplayName: new("เล็ก")}).RequireOK()

	require.Contains(t, string(crew.Mali.Request(http.MethodGet, "/rooms/"+crew.RoomID+"/messages", nil).Body), "เล็ก")
}

func TestUnreadMentionIsFlaggedOnlyForTheMentionedUser(t *testing.T) {
	crew := apptest.StartCrew(t)

	crew.Pim.SendMessage(crew.RoomID, buildMention("@Lek", crew.Lek.ID, 0, 4))

	require.True(t, crew.Lek.GetRoom(crew.RoomID).HasUnreadMention)
	require.False(t, crew.Mali.GetRoom(crew.RoomID).HasUnreadMention)
}

func TestOnlyAdminsMentionEveryoneAbove50Members(t *testing.T) {
	server := apptest.Start(t)
	admin := server.CreateUser("Pim")
	var members []*apptest.Client
	for range 50 {
		members = append(members, server.CreateUser("Worker"))
	}
	request := buildMention("@everyone", "everyone", 0, 9)
	largeRoomID := admin.CreateGroup(members...)

	members[0].PostMessage(admin.CreateGroup(members[:49]...), request).RequireOK()
	admin.PostMessage(largeRoomID, request).RequireOK()
	members[0].PostMessage(largeRoomID, request).RequireError(http.StatusForbidden, api.ErrorCodeMentionEveryoneForbidden)
}
