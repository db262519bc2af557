package account_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"nangan.app/server/api"
	"nangan.app/server/internal/apptest"
)

func TestVerificationTokenVerifiesOnlyItsOwner(t *testing.T) {
	server := apptest.Start(t)
	other := server.SignUp("pim@nangan.test")
	owner := server.SignUp(testEmail)

	verifyEmail(server, server.GetLastToken()).RequireOK()

	require.True(t, getMe(owner).EmailVerified)
	require.False(t, getMe(other).EmailVerified)
}

func TestVerificationTokenIsSingleUse(t *testing.T) {
	server := apptest.Start(t)
	signUpVerified(server, testEmail)

	verifyEmail(server, server.GetLastToken()).RequireError(http.StatusBadRequest, api.ErrorCodeTokenInvalid)
}

func TestVerificationTokenExpiresAfterTwentyFourHours(t *testing.T) {
	server := apptest.Start(t)
	server.SignUp("pim@nangan.test")
	expiredToken := server.GetLastToken()
	server.Clock.Advance(time.Second)
	server.SignUp(testEmail)

	server.Clock.Advance(24*time.Hour - time.Second)

	verifyEmail(server, expiredToken).RequireError(http.StatusBadRequest, api.ErrorCodeTokenInvalid)
	verifyEmail(server, server.GetLastToken()).RequireOK()
}

func TestResendWaitsSixtySecondsAfterTheLastMail(t *testing.T) {
	server := apptest.Start(t)
	client := server.SignUp(testEmail)

	server.Clock.Advance(45 * time.Second)
	body := resendVerification(client).RequireError(http.StatusTooManyRequests, api.ErrorCodeRateLimited)
	server.Clock.Advance(15 * time.Second)
	resendVerification(client).RequireOK()

	require.Equal(t, 15, *body.RetryAfterSeconds)
	require.Len(t, server.Mail.ListMessages(), 2)
}

func TestResendLeavesTheEarlierLinkValid(t *testing.T) {
	server := apptest.Start(t)
	client := server.SignUp(testEmail)
	firstToken := server.GetLastToken()
	server.Clock.Advance(time.Minute)

	resendVerification(client).RequireOK()

	verifyEmail(server, firstToken).RequireOK()
}

func TestAFailedResendDoesNotStartTheWait(t *testing.T) {
	server := apptest.Start(t)
	client := server.SignUp(testEmail)
	server.Clock.Advance(time.Minute)
	server.Mail.SetError(errProviderDown)
	resendVerification(client).RequireError(http.StatusServiceUnavailable, api.ErrorCodeMailUnavailable)

	server.Mail.SetError(nil)

	resendVerification(client).RequireOK()
	verifyEmail(server, server.GetLastToken()).RequireOK()
}

func TestResendRefusesAVerifiedEmail(t *testing.T) {
	server := apptest.Start(t)
	client := signUpVerified(server, testEmail)

	resendVerification(client).RequireError(http.StatusConflict, api.ErrorCodeEmailAlreadyVerified)
}
