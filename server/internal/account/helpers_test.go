package account_test

import (
	"errors"
	"net/http"
	"sync"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

const (
	testEmail   = "lek@nangan.test"
	testPhone   = "+66812345678"
	newPassword = "another-password"
)

var errProviderDown = errors.New("provider is down")

func postPublic(server *apptest.Server, path string, body any) apptest.Response {
	return server.NewClient("").Request(http.MethodPost, path, body)
}

func getMe(client *apptest.Client) api.User {
	return apptest.Decode[api.User](client.Request(http.MethodGet, "/me", nil))
}

func updateMe(client *apptest.Client, request api.UpdateMeRequest) apptest.Response {
	return client.Request(http.MethodPatch, "/me", request)
}

func verifyEmail(server *apptest.Server, token string) apptest.Response {
	return postPublic(server, "/auth/verify-email", api.VerifyEmailRequest{Token: token})
}

func resendVerification(client *apptest.Client) apptest.Response {
	return client.Request(http.MethodPost, "/auth/resend", nil)
}

func startPhoneLink(client *apptest.Client, phone string) apptest.Response {
	return client.Request(http.MethodPost, "/auth/phone/start", api.PhoneNumber{Phone: phone})
}

func confirmPhoneLink(client *apptest.Client, code string) apptest.Response {
	return client.Request(http.MethodPost, "/auth/phone/confirm", api.ConfirmPhoneRequest{Code: code})
}

func startRecovery(server *apptest.Server, email string) apptest.Response {
	return postPublic(server, "/auth/recover", api.RecoverRequest{Email: email})
}

func resetPassword(server *apptest.Server, token string) apptest.Response {
	return postPublic(server, "/auth/reset-password", api.ResetPasswordRequest{Token: token, Password: newPassword})
}

func requestResetToken(server *apptest.Server, email string) string {
	startRecovery(server, email).RequireOK()
	return server.GetLastToken()
}

func requestSMSCode(server *apptest.Server, client *apptest.Client, phone string) string {
	startPhoneLink(client, phone).RequireOK()
	return server.GetLastSMSCode()
}

func signUpVerified(server *apptest.Server, email string) *apptest.Client {
	client := server.SignUp(email)
	verifyEmail(server, server.GetLastToken()).RequireOK()
	return client
}

// countConcurrentStatuses sends requestCount requests at once and counts each response status.
func countConcurrentStatuses(requestCount int, send func(index int) apptest.Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range statuses {
		requests.Go(func() { statuses[index] = send(index).Status })
	}
	requests.Wait()
	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}
