package main

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func TestSignUpRecoversFromAnSMTPOutage(t *testing.T) {
	endpoints := startProviders(t)
	process := startProcess(t, t.TempDir(), endpoints.variables...)
	endpoints.isDown.Store(true)
	apptest.NewRemoteClient(t, process.url, "").Request(http.MethodPost, "/auth/signup", apptest.NewSignUpRequest("lek@nangan.test")).
		RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)

	endpoints.isDown.Store(false)

	require.True(t, apptest.Fetch[struct{ EmailVerified bool }](signUp(t, process, endpoints, "lek@nangan.test"), "/me").EmailVerified)
}

func TestPhoneLinkRecoversFromAnSMSOutage(t *testing.T) {
	endpoints := startProviders(t)
	lek := signUp(t, startProcess(t, t.TempDir(), endpoints.variables...), endpoints, "lek@nangan.test")
	request := api.PhoneNumber{Phone: "0612345678"}
	endpoints.isDown.Store(true)
	lek.Request(http.MethodPost, "/auth/phone/start", request).RequireError(http.StatusServiceUnavailable, api.ErrorCodeSMSUnavailable)

	endpoints.isDown.Store(false)

	lek.Request(http.MethodPost, "/auth/phone/start", request).RequireOK()
	require.Contains(t, receiveBody(t, endpoints.texts), "+66612345678")
}

func TestPushesResumeAfterARelayOutage(t *testing.T) {
	endpoints := startProviders(t)
	process := startProcess(t, t.TempDir(), endpoints.variables...)
	pim := onboardUser(t, process, endpoints, "Pim", "0812345678")
	lek := onboardUser(t, process, endpoints, "Lek", "0612345678")
	roomID := pim.CreateDirectRoom(lek)
	lek.Request(http.MethodPut, "/me/push-token", api.PushTokenRequest{Token: "lek-token"}).RequireOK()
	endpoints.isDown.Store(true)
	pim.SendText(roomID, "during the outage")
	receiveBody(t, endpoints.droppedRequests)

	endpoints.isDown.Store(false)

	sent := pim.SendText(roomID, "after the outage")
	require.Contains(t, receiveBody(t, endpoints.pushes), sent.ID)
}

func TestSummariesRecoverFromAModelServerOutage(t *testing.T) {
	endpoints := startProviders(t)
	dataDirectory, token, roomID := prepareData(t)
	lek := apptest.NewRemoteClient(t, startProcess(t, dataDirectory, endpoints.variables...).url, token)
	lek.SendText(roomID, "เทคอนกรีต 14:00")
	path, request := "/rooms/"+roomID+"/summary", api.SummaryRequest{Range: api.SummaryRangeLast100}
	endpoints.isDown.Store(true)
	lek.Request(http.MethodPost, path, request).RequireError(http.StatusServiceUnavailable, api.ErrorCodeSummaryFailed)

	endpoints.isDown.Store(false)

	require.Contains(t, string(lek.Request(http.MethodPost, path, request).Body), "Concrete at 14:00")
}
