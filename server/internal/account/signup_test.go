package account_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/app"
	"nangan.app/server/internal/apptest"
	"nangan.app/server/internal/model"
)

func signUp(server *apptest.Server, email string) apptest.Response {
	return postPublic(server, "/auth/signup", apptest.NewSignUpRequest(email))
}

func TestSignUpCreatesAnUnverifiedAccountAndMailsIt(t *testing.T) {
	server := apptest.Start(t)

	client := server.SignUp(testEmail)

	require.False(t, getMe(client).EmailVerified)
	require.Len(t, server.Mail.ListMessages(), 1)
	require.Equal(t, testEmail, server.Mail.ListMessages()[0].To)
}

func TestSignUpNormalizesTheEmail(t *testing.T) {
	server := apptest.Start(t)

	client := server.SignUp("  Lek@Nangan.TEST\u200b ")

	require.Equal(t, testEmail, getMe(client).Email)
}

func TestSignUpRefusesAnInvalidEmail(t *testing.T) {
	server := apptest.Start(t)
	for _, email := range []string{
		"lek", "lek@", "@nangan.test", "lek@nangan", "lek@nangan..test", "lek@nangan.test.", "lek @nangan.test",
		"Lek <lek@nangan.test>", "lek@nangan.test,pim@nangan.test", "เล็ก@nangan.test", "lek@nangan.test\r\nBcc: x",
	} {
		body := signUp(server, email).RequireError(http.StatusBadRequest, api.ErrorCodeEmailInvalid)

		require.Equal(t, api.ErrorCodeEmailInvalid, body.Fields["email"], email)
	}
}

func TestSignUpRefusesATakenEmailInAnyCase(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp(testEmail)

	response := signUp(server, strings.ToUpper(testEmail))

	response.RequireError(http.StatusConflict, api.ErrorCodeEmailTaken)
	require.Len(t, server.Mail.ListMessages(), 1)
}

func TestSignUpRefusesAPasswordOutsideTheLengthLimits(t *testing.T) {
	server := apptest.Start(t)
	for length, expectedCode := range map[int]api.ErrorCode{7: api.ErrorCodeTooShort, 129: api.ErrorCodeTooLong} {
		request := apptest.NewSignUpRequest(testEmail)
		request.Password = strings.Repeat("ก", length)

		body := postPublic(server, "/auth/signup", request).RequireError(http.StatusBadRequest, api.ErrorCodeValidationFailed)

		require.Equal(t, expectedCode, body.Fields["password"])
	}
}

func TestConcurrentSignUpsWithOneEmailCreateOneAccount(t *testing.T) {
	server := apptest.Start(t)

	statusCounts := countConcurrentStatuses(8, func(int) apptest.Response { return signUp(server, testEmail) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 7}, statusCounts)
}

func TestSignUpCanBeRepeatedAtOnceAfterAMailFailure(t *testing.T) {
	server := apptest.Start(t)
	server.Mail.SetError(errProviderDown)
	signUp(server, testEmail).RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)

	server.Mail.SetError(nil)

	signUp(server, testEmail).RequireOK()
}

func TestSignUpMailsInTheRequestedLanguage(t *testing.T) {
	server := apptest.Start(t)
	request := apptest.NewSignUpRequest(testEmail)
	request.Language = new(api.LanguageTh)

	postPublic(server, "/auth/signup", request).RequireOK()

	require.Equal(t, "ยืนยันอีเมลสำหรับ Nangan", server.Mail.ListMessages()[0].Subject)
}

func TestFortyWorkersSignUpTogetherFromOneAddress(t *testing.T) {
	server := apptest.Start(t)

	statusCounts := countConcurrentStatuses(40, func(index int) apptest.Response {
		return signUp(server, fmt.Sprintf("worker%d@nangan.test", index))
	})

	require.Equal(t, map[int]int{http.StatusOK: 40}, statusCounts)
}

func TestSignUpsAreLimitedPerAddress(t *testing.T) {
	server := apptest.Start(t, func(options *app.Options) { options.Limits.SignUpsPerAddress.Count = 1 })
	server.SignUp(testEmail)

	signUp(server, "pim@nangan.test").RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
}

func TestSignUpStoresNoSecretInPlainText(t *testing.T) {
	server := apptest.Start(t)

	client := server.SignUp(testEmail)

	var user model.User
	var device model.Device
	var token model.EmailToken
	for _, row := range []any{&user, &device, &token} {
		require.NoError(t, server.DB.Reader(t.Context()).Take(row).Error)
	}
	for _, secret := range []string{apptest.Password, client.Token, server.GetLastToken()} {
		require.NotContains(t, fmt.Sprint(user, device, token), secret)
	}
}
