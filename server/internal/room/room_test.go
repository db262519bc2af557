package room_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

type group struct {
	server        *apptest.Server
	admin, member *apptest.Client
	id, path      string
}

func createGroup(t *testing.T) group {
	t.Helper()
	server := apptest.Start(t)
	admin, member := server.CreateUser("Pim"), server.CreateUser("Lek")
	roomID := admin.CreateGroup(member)
	return group{server: server, admin: admin, member: member, id: roomID, path: "/rooms/" + roomID}
}

func (group group) addMember(displayName string) *apptest.Client {
	user := group.server.CreateUser(displayName)
	group.admin.Request(http.MethodPost, group.path+"/members", api.AddMembersRequest{MemberIDs: []string{user.ID}}).RequireOK()
	return user
}

func TestPairCreatingAtOnceGetsOneDirectRoom(t *testing.T) {
	server := apptest.Start(t)
	pim, lek := server.CreateUser("Pim"), server.CreateUser("Lek")

	var pimRoomID, lekRoomID string
	var requests sync.WaitGroup
	requests.Go(func() { pimRoomID = pim.CreateDirectRoom(lek) })
	requests.Go(func() { lekRoomID = lek.CreateDirectRoom(pim) })
	requests.Wait()

	require.Equal(t, pimRoomID, lekRoomID)
}

func TestDirectRoomCannotGainAMember(t *testing.T) {
	server := apptest.Start(t)
	pim, lek, mali := server.CreateUser("Pim"), server.CreateUser("Lek"), server.CreateUser("Mali")

	response := pim.Request(http.MethodPost, "/rooms/"+pim.CreateDirectRoom(lek)+"/members", api.AddMembersRequest{MemberIDs: []string{mali.ID}})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeGroupRequired)
}

func TestGroupWithAnUnknownMemberIsNotCreated(t *testing.T) {
	pim := apptest.Start(t).CreateUser("Pim")

	response := pim.Request(http.MethodPost, "/rooms", api.CreateRoomRequest{Type: api.RoomTypeGroup, Name: "Crew", MemberIDs: []string{"unknown"}})

	response.RequireError(http.StatusNotFound, api.ErrorCodeUserNotFound)
	require.Empty(t, apptest.Decode[api.RoomList](pim.Request(http.MethodGet, "/rooms", nil)).Rooms)
}

func TestGroupHoldsAtMostTwoHundredMembers(t *testing.T) {
	server := apptest.Start(t)
	users := make([]*apptest.Client, 201)
	for index := range users {
		users[index] = server.CreateUser(fmt.Sprint("Worker ", index))
	}
	roomID := users[0].CreateGroup(users[1:200]...)

	response := users[0].Request(http.MethodPost, "/rooms/"+roomID+"/members", api.AddMembersRequest{MemberIDs: []string{users[200].ID}})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeGroupFull)
}

func TestRenameNormalisesWhitespace(t *testing.T) {
	group := createGroup(t)

	group.admin.Request(http.MethodPatch, group.path, api.UpdateRoomRequest{Name: "  งานระบบ \n ชั้น 12 "}).RequireOK()

	require.Equal(t, "งานระบบ ชั้น 12", *group.member.GetRoom(group.id).Name)
}

func TestInvisibleNameIsRefused(t *testing.T) {
	group := createGroup(t)

	response := group.admin.Request(http.MethodPatch, group.path, api.UpdateRoomRequest{Name: " \u200b "})

	response.RequireError(http.StatusBadRequest, api.ErrorCodeRequired)
}

func TestOnlyAdminsManageAGroup(t *testing.T) {
	group := createGroup(t)

	for _, response := range []apptest.Response{
		group.member.Request(http.MethodPatch, group.path, api.UpdateRoomRequest{Name: "Mine"}),
		group.member.Request(http.MethodPost, group.path+"/members", api.AddMembersRequest{MemberIDs: []string{group.admin.ID}}),
		group.member.Request(http.MethodPatch, group.path+"/members/"+group.member.ID, api.RoleRequest{Role: api.RoleAdmin}),
		group.member.Request(http.MethodDelete, group.path+"/members/"+group.admin.ID, nil),
	} {
		response.RequireError(http.StatusForbidden, api.ErrorCodeAdminRequired)
	}
}

func TestNewMemberSeesTheHistoryAsRead(t *testing.T) {
	group := createGroup(t)
	message := group.admin.SendText(group.id, "Gate 2 is closed")

	mali := group.addMember("Mali")

	require.Contains(t, mali.ListMessages(group.id), message)
	require.Zero(t, mali.GetRoom(group.id).UnreadCount)
}

func TestRemovedMemberCannotReadTheRoom(t *testing.T) {
	group := createGroup(t)

	group.admin.Request(http.MethodDelete, group.path+"/members/"+group.member.ID, nil).RequireOK()

	group.member.Request(http.MethodGet, group.path+"/messages", nil).RequireError(http.StatusNotFound, api.ErrorCodeRoomNotFound)
}

func TestLongestStandingMemberSucceedsTheLastAdmin(t *testing.T) {
	group := createGroup(t)
	group.server.Clock.Advance(time.Hour)
	mali := group.addMember("Mali")

	group.admin.Request(http.MethodDelete, group.path+"/members/"+group.admin.ID, nil).RequireOK()

	require.Equal(t, api.RoleAdmin, group.member.GetRoom(group.id).Role)
	require.Equal(t, api.RoleMember, mali.GetRoom(group.id).Role)
}

func TestLastAdminCannotBeDemoted(t *testing.T) {
	group := createGroup(t)

	response := group.admin.Request(http.MethodPatch, group.path+"/members/"+group.admin.ID, api.RoleRequest{Role: api.RoleMember})

	response.RequireError(http.StatusConflict, api.ErrorCodeLastAdmin)
}

func TestMuteAppliesToTheCallerOnly(t *testing.T) {
	group := createGroup(t)

	group.member.Request(http.MethodPut, group.path+"/mute", api.MuteRequest{Muted: true}).RequireOK()

	require.True(t, group.member.GetRoom(group.id).Muted)
	require.False(t, group.admin.GetRoom(group.id).Muted)
}

func TestReadMarkerNeverMovesBack(t *testing.T) {
	group := createGroup(t)
	first, second := group.admin.SendText(group.id, "1"), group.admin.SendText(group.id, "2")
	group.admin.SendText(group.id, "3")

	group.member.Request(http.MethodPut, group.path+"/read-marker", api.ReadMarkerRequest{Seq: second.Seq}).RequireOK()
	group.member.Request(http.MethodPut, group.path+"/read-marker", api.ReadMarkerRequest{Seq: first.Seq}).RequireOK()

	require.Equal(t, 1, group.member.GetRoom(group.id).UnreadCount)
}

func TestReadMarkerOfAnotherEpochIsIgnored(t *testing.T) {
	group := createGroup(t)
	unseen := group.admin.SendText(group.id, "Sent after the restore")

	group.member.Request(http.MethodPut, group.path+"/read-marker", api.ReadMarkerRequest{Seq: unseen.Seq, Epoch: new("earlier")}).RequireOK()

	require.Equal(t, 1, group.member.GetRoom(group.id).UnreadCount)
}

func TestReadMarkerCannotCoverFutureMessages(t *testing.T) {
	group := createGroup(t)
	group.member.Request(http.MethodPut, group.path+"/read-marker", api.ReadMarkerRequest{Seq: 1000}).RequireOK()

	group.admin.SendText(group.id, "Later")

	require.Equal(t, 1, group.member.GetRoom(group.id).UnreadCount)
}
