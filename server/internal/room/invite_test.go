package room_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func getInvite(crew apptest.Crew) api.CodeRequest {
	return api.CodeRequest{Code: apptest.Fetch[api.ShareCode](crew.Pim, "/rooms/"+crew.RoomID+"/invite").Code}
}

func TestPreviewingAnInviteDoesNotJoin(t *testing.T) {
	crew := apptest.StartCrew(t)

	preview := apptest.Decode[api.InvitePreview](crew.CreateUser("Niran").Request(http.MethodPost, "/invites/preview", getInvite(crew)))

	require.Equal(t, "Pim", preview.Admins[0].DisplayName)
	require.Equal(t, 3, crew.Pim.GetRoom(crew.RoomID).MemberCount)
}

func TestJoiningTwiceAddsOneMember(t *testing.T) {
	crew := apptest.StartCrew(t)
	niran := crew.CreateUser("Niran")

	niran.Request(http.MethodPost, "/invites/join", getInvite(crew)).RequireOK()
	joined := apptest.Decode[api.Room](niran.Request(http.MethodPost, "/invites/join", getInvite(crew)))

	require.Equal(t, 4, joined.MemberCount)
}

func TestAResetInviteAdmitsNobody(t *testing.T) {
	crew := apptest.StartCrew(t)
	previous := getInvite(crew)

	crew.Pim.Request(http.MethodPost, "/rooms/"+crew.RoomID+"/invite/reset", nil).RequireOK()

	crew.CreateUser("Niran").Request(http.MethodPost, "/invites/join", previous).RequireError(http.StatusNotFound, api.ErrorCodeInviteInvalid)
}

func TestOnlyAdminsSeeTheInvite(t *testing.T) {
	crew := apptest.StartCrew(t)

	crew.Lek.Request(http.MethodGet, "/rooms/"+crew.RoomID+"/invite", nil).RequireError(http.StatusForbidden, api.ErrorCodeAdminRequired)
}

func TestARemovedMemberCannotReturnWithTheOldInvite(t *testing.T) {
	crew := apptest.StartCrew(t)
	code := apptest.Fetch[api.ShareCode](crew.Pim, "/rooms/"+crew.RoomID+"/invite").Code
	crew.Pim.Request(http.MethodDelete, "/rooms/"+crew.RoomID+"/members/"+crew.Lek.ID, nil).RequireOK()

	response := crew.Lek.Request(http.MethodPost, "/invites/join", map[string]string{"code": code})

	response.RequireError(http.StatusNotFound, api.ErrorCodeInviteInvalid)
}
